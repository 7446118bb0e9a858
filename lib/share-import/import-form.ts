import { itemSchema } from '@traklin/domain/items/records';
import type { ImportedItem } from '@traklin/domain/share-import/imported-item';
import { importItemSchema } from '@traklin/domain/share-import/inputs';
import type { z } from 'zod';

import type { ItemFormDefaults } from '@/lib/items/item-form';

export const importRequestSchema = importItemSchema.extend(
  itemSchema.pick({ projectId: true, roomId: true }).shape,
);

export type ImportRequest = z.output<typeof importRequestSchema>;

export function getImportOutcome({ isReadable, unitPriceMinor }: ImportedItem) {
  if (!isReadable) return 'unreadable';
  return unitPriceMinor === null ? 'noPrice' : 'complete';
}

/** An unreadable link gets price 0, so that it can be saved without further input. */
export function buildItemPrefill(item: ImportedItem): ItemFormDefaults {
  return {
    name: item.name,
    vendor: item.vendor ?? '',
    sku: item.sku ?? '',
    productUrl: item.productUrl,
    unitPriceMinor: item.isReadable ? item.unitPriceMinor : 0,
    ...(item.currency && { currency: item.currency }),
  };
}
