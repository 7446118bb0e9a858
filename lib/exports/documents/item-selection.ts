import { isStaff } from '@traklin/domain/core/roles';
import { getClientItemView, isItemVisibleToClient } from '@traklin/domain/items/client-view';
import type { Item } from '@traklin/domain/items/records';
import type { Money } from '@traklin/domain/money/totals';

import type { Omission } from '../model';
import type { DocumentContext } from './context';

export interface ItemSelection {
  /** Already redacted for the audience, so no figure derived from them can reveal a hidden price. */
  items: Item[];
  omissions: Omission[];
  hasPrices: boolean;
  hasVendors: boolean;
  /** A product's page shows both its price and its vendor. */
  hasLinks: boolean;
}

/** Applies the room and vendor filters, then the audience's visibility rules. */
export function selectItems(
  candidates: readonly Item[],
  { options, user }: Pick<DocumentContext, 'options' | 'user'>,
): ItemSelection {
  const { audience, roomIds, vendor, includeDrafts, includeRejected } = options;
  const filteredItems = candidates.filter(
    (item) =>
      (roomIds.length === 0 || roomIds.includes(item.roomId)) &&
      (vendor === null || item.vendor === vendor),
  );

  const isHiddenDraft = (item: Item) => audience !== 'studio' && !isItemVisibleToClient(item);
  const isRejected = (item: Item) => item.status === 'rejected';
  const items = filteredItems
    .filter((item) => includeDrafts || !isHiddenDraft(item))
    .filter((item) => includeRejected || !isRejected(item))
    .map((item) => (audience === 'studio' ? item : getClientItemView(item)));

  const hasPrices = options.includePrices && audience !== 'vendor';
  const canRevealPrices = hasPrices && isStaff(user);
  const omissions: Omission[] = [
    {
      reason: 'drafts',
      count: filteredItems.filter(isHiddenDraft).length,
      isIncluded: includeDrafts,
    },
    {
      reason: 'rejected',
      count: filteredItems.filter(isRejected).length,
      isIncluded: includeRejected,
    },
    { reason: 'hiddenPrices', count: canRevealPrices ? countHiddenPrices(items) : 0 },
  ];
  const hasVendors = options.includeVendors;
  return { items, omissions, hasPrices, hasVendors, hasLinks: hasPrices && hasVendors };
}

export function countHiddenPrices(items: readonly Item[]): number {
  return items.filter((item) => item.unitPriceMinor === null).length;
}

export function getUnitPrice(line: Pick<Item, 'unitPriceMinor' | 'currency'>): Money | null {
  if (line.unitPriceMinor === null) return null;
  return { amountMinor: line.unitPriceMinor, currency: line.currency };
}
