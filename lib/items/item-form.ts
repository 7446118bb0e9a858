import {
  isRevisionChange,
  isRevisionRequired,
  type RevisionFields,
} from '@traklin/domain/items/approval';
import { itemFieldsSchema } from '@traklin/domain/items/inputs';
import {
  ITEM_STATUSES,
  itemSchema,
  type Decision,
  type Item,
  type ItemStatus,
} from '@traklin/domain/items/records';
import { listNextStatuses } from '@traklin/domain/items/statuses';
import { z } from 'zod';

import type { PictureValue } from '@/lib/files/local-file';

export const itemFormSchema = itemFieldsSchema.omit({ imageFileId: true }).extend({
  ...itemSchema.pick({ projectId: true, status: true }).shape,
  picture: z.custom<PictureValue>(),
});

export type ItemFormValues = z.output<typeof itemFormSchema>;

/** A number field holds null while it is empty. */
export type ItemFormDefaults = Partial<
  Omit<ItemFormValues, 'unitPriceMinor'> & Pick<Item, 'unitPriceMinor'>
>;

export const NEW_ITEM_DEFAULTS: ItemFormDefaults = {
  projectId: '',
  roomId: '',
  picture: null,
  name: '',
  vendor: '',
  quantity: 1,
  unitPriceMinor: null,
  productUrl: null,
  status: 'draft',
  needsApproval: true,
  priceVisible: true,
  sku: '',
  dimensions: '',
  finish: '',
  description: '',
  leadTimeDays: null,
  expectedDate: null,
  trackingNumber: null,
};

/** Returns the current status and those that `item` may move to once `values` are saved. */
export function listEditorStatuses(
  item: Item | undefined,
  decisions: readonly Decision[],
  values: Partial<RevisionFields & Pick<Item, 'needsApproval'>>,
): ItemStatus[] {
  if (item && isRevisionRequired(item, decisions) && !isRevisionChange(item, values))
    return [item.status];
  const status = item?.status ?? 'draft';
  const nextStatuses: ItemStatus[] = listNextStatuses({
    status,
    needsApproval: values.needsApproval ?? true,
  });
  return [status, ...ITEM_STATUSES.filter((candidate) => nextStatuses.includes(candidate))];
}
