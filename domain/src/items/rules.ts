import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import type { idInputSchema } from '../core/fields';
import { requireRecord, type RecordReader } from '../core/record-reader';
import type { Rule } from '../core/rule';
import { isImage } from '../files/images';
import { requireProjectRoom } from '../rooms/project-rooms';
import { isRevisionChange, markAwaitingApproval, needsReapproval } from './approval';
import type { createItemSchema, updateItemSchema } from './inputs';
import { getExpectedDate, isOrderStage } from './orders';
import type { Item } from './records';
import { assertStatusChange } from './statuses';

/** A client sees an item's image, so a message's photo would leak out of its thread. */
function assertItemImage(records: RecordReader, imageFileId: string, projectId: string): void {
  const file = requireRecord(records, 'files', imageFileId);
  if (file.projectId === projectId && !file.messageId && isImage(file)) return;
  throw new DomainError(
    'invalid_item_image',
    `imageFileId ${imageFileId} must be an image of project ${projectId} without a messageId`,
    { fields: { imageFileId: 'invalid_item_image' } },
  );
}

export const createItem: Rule<typeof createItemSchema> = (input, { records, now }) => {
  const { status = 'draft', needsApproval = true } = input;
  requireRecord(records, 'projects', input.projectId);
  requireProjectRoom(records, input.roomId, input.projectId);
  if (input.imageFileId) assertItemImage(records, input.imageFileId, input.projectId);
  if (status !== 'draft') assertStatusChange({ status: 'draft', needsApproval }, status);

  const item: Item = {
    ...input,
    status,
    needsApproval,
    priceVisible: input.priceVisible ?? true,
    vendor: input.vendor ?? '',
    sku: input.sku ?? '',
    dimensions: input.dimensions ?? '',
    finish: input.finish ?? '',
    description: input.description ?? '',
    productUrl: input.productUrl ?? null,
    imageFileId: input.imageFileId ?? null,
    leadTimeDays: input.leadTimeDays ?? null,
    trackingNumber: input.trackingNumber ?? null,
    revision: 1,
    orderedAt: null,
    expectedDate: null,
    approvalComment: null,
    createdAt: now,
    updatedAt: now,
  };
  return { created: { items: [item] } };
};

export const updateItem: Rule<typeof updateItemSchema> = (edit, { records, now }) => {
  const storedItem = requireRecord(records, 'items', edit.id);
  if (edit.roomId) requireProjectRoom(records, edit.roomId, storedItem.projectId);
  if (edit.imageFileId) assertItemImage(records, edit.imageFileId, storedItem.projectId);
  if (edit.expectedDate && !isOrderStage(storedItem.status)) {
    throw new DomainError(
      'item_not_ordered',
      `expectedDate is set in status ${storedItem.status}`,
      {
        fields: { expectedDate: 'item_not_ordered' },
      },
    );
  }

  const item = { ...applyEdit(storedItem, edit), updatedAt: now };
  if (item.leadTimeDays !== storedItem.leadTimeDays && edit.expectedDate === undefined) {
    item.expectedDate = getExpectedDate(item.orderedAt, item.leadTimeDays);
  }
  const decisions = records.list('decisions', { itemId: item.id });
  if (isRevisionChange(storedItem, decisions, edit)) item.revision += 1;
  if (needsReapproval(storedItem, decisions, edit)) {
    return { updated: { items: [markAwaitingApproval(item, now)] } };
  }
  return { updated: { items: [item] } };
};

export const deleteItem: Rule<typeof idInputSchema> = ({ id }, { records }) => {
  requireRecord(records, 'items', id);
  return { removed: { items: [id] } };
};
