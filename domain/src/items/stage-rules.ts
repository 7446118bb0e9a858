import { addMinutes, clampToNow, getDateInZone } from '../core/dates';
import { deriveId } from '../core/derived-id';
import { DomainError } from '../core/domain-error';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import { isRevisionRequired, markAwaitingApproval } from './approval';
import type { setItemStageSchema, undoStageEventSchema } from './inputs';
import { getExpectedDate, getStageIndex, isOrderStage, ORDER_STAGES } from './orders';
import type { Item } from './records';
import { assertStatusChange } from './statuses';

const UNDO_WINDOW_MINUTES = 10;

export function isWithinUndoWindow(movedAt: string, instant: string): boolean {
  return instant <= addMinutes(movedAt, UNDO_WINDOW_MINUTES);
}

export const setItemStage: Rule<typeof setItemStageSchema> = (input, context) => {
  const { records, actor, studio, now, writeKey } = context;
  const { id, status } = input;
  const storedItem = requireRecord(records, 'items', id);
  // Two users who record the same move agree, so the second write succeeds without a change.
  if (storedItem.status === status) return {};
  assertStatusChange(storedItem, status);

  if (status === 'awaiting_approval') {
    const isUnrevised = isRevisionRequired(storedItem, records.list('decisions', { itemId: id }));
    if (isUnrevised && !input.hasQueuedImage) {
      throw new DomainError('item_not_revised', `Revision ${storedItem.revision} was rejected`, {
        fields: { status: 'item_not_revised' },
      });
    }
    const revision = isUnrevised ? storedItem.revision + 1 : storedItem.revision;
    return { updated: { items: [markAwaitingApproval({ ...storedItem, revision }, now)] } };
  }

  const item = { ...storedItem, status, updatedAt: now };
  if (!isOrderStage(status)) return { updated: { items: [item] } };

  const at = clampToNow(input.at, now);
  if (status === 'ordered') {
    item.orderedAt = getDateInZone(at, studio.timeZone);
    item.expectedDate = getExpectedDate(item.orderedAt, item.leadTimeDays);
  }
  const stageEvent = {
    id: deriveId(writeKey, 'stageEvent'),
    itemId: id,
    status,
    at,
    byUserId: actor.id,
  };
  return { updated: { items: [item] }, created: { stageEvents: [stageEvent] } };
};

export const undoStageEvent: Rule<typeof undoStageEventSchema> = ({ id, at }, context) => {
  const { records, actor, now } = context;
  const stageEvent = requireRecord(records, 'stageEvents', id);
  const storedItem = requireRecord(records, 'items', stageEvent.itemId);
  if (stageEvent.byUserId !== actor.id) {
    throw new DomainError('undo_not_author', `byUserId of stage event ${id} is not ${actor.id}`);
  }
  if (stageEvent.status !== storedItem.status) {
    throw new DomainError('undo_superseded', `The item has since moved to ${storedItem.status}`);
  }
  if (!isWithinUndoWindow(stageEvent.at, clampToNow(at, now))) {
    throw new DomainError(
      'undo_expired',
      `Stage event ${id} is over ${UNDO_WINDOW_MINUTES} minutes old`,
    );
  }

  const previousStage = ORDER_STAGES[getStageIndex(stageEvent.status) - 1];
  const item: Item = previousStage
    ? { ...storedItem, status: previousStage, updatedAt: now }
    : { ...storedItem, status: 'approved', orderedAt: null, expectedDate: null, updatedAt: now };
  return { updated: { items: [item] }, removed: { stageEvents: [id] } };
};
