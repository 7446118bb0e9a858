import { isRevisionChange, isRevisionRequired } from '@traklin/domain/items/approval';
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

/** Returns undefined for a local picture, whose upload sets `imageFileId` itself. */
export function getImageFileId(picture: PictureValue): string | null | undefined {
  if (picture === null) return null;
  return 'fileId' in picture ? picture.fileId : undefined;
}

/** Returns the current status and those that `item` may move to once the form is saved. */
export function listEditorStatuses(
  item: Item | undefined,
  decisions: readonly Decision[],
  values: Partial<Item>,
  picture: PictureValue,
): ItemStatus[] {
  if (item && isRevisionRequired(item, decisions)) {
    const hasLocalPicture = picture !== null && 'local' in picture;
    const changes = { ...values, imageFileId: getImageFileId(picture) };
    if (!hasLocalPicture && !isRevisionChange(item, decisions, changes)) return [item.status];
  }
  const status = item?.status ?? 'draft';
  const nextStatuses: ItemStatus[] = listNextStatuses({
    status,
    needsApproval: values.needsApproval ?? true,
  });
  return [status, ...ITEM_STATUSES.filter((candidate) => nextStatuses.includes(candidate))];
}
