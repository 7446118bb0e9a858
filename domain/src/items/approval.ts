import type { Decision, Item } from './records';

/** The fields that a client decides on. A change to any of them raises `revision`. */
const REVISION_FIELDS = ['name', 'quantity', 'unitPriceMinor', 'currency', 'finish'] as const;

/** The other fields that can answer a client's objection. They revise only a rejected item. */
const SPECIFICATION_FIELDS = [
  'imageFileId',
  'vendor',
  'sku',
  'dimensions',
  'description',
  'productUrl',
  'leadTimeDays',
  'roomId',
] as const;

function hasFieldChange(
  item: Item,
  changes: Partial<Item>,
  fields: readonly (keyof Item)[],
): boolean {
  return fields.some((field) => changes[field] !== undefined && changes[field] !== item[field]);
}

/** True when `changes` raise the `revision` of `item`. */
export function isRevisionChange(
  item: Item,
  decisions: readonly Decision[],
  changes: Partial<Item>,
): boolean {
  return (
    hasFieldChange(item, changes, REVISION_FIELDS) ||
    (isRevisionRequired(item, decisions) && hasFieldChange(item, changes, SPECIFICATION_FIELDS))
  );
}

function hasCurrentDecision(
  item: Item,
  decisions: readonly Decision[],
  status: Decision['status'],
): boolean {
  return (
    item.status === status &&
    decisions.some((decision) => decision.status === status && decision.revision === item.revision)
  );
}

/** True when `changes` revise an item that its client approved and that is not yet ordered. */
export function needsReapproval(
  item: Item,
  decisions: readonly Decision[],
  changes: Partial<Item>,
): boolean {
  return (
    isRevisionChange(item, decisions, changes) && hasCurrentDecision(item, decisions, 'approved')
  );
}

/** True while a rejected `item` is still at the revision that was rejected. */
export function isRevisionRequired(item: Item, decisions: readonly Decision[]): boolean {
  return hasCurrentDecision(item, decisions, 'rejected');
}

export function isSubmittableDraft(item: Item): boolean {
  return item.status === 'draft' && item.needsApproval;
}

/** Clears `approvalComment`, which refers to an earlier revision. Its decision keeps the text. */
export function markAwaitingApproval(item: Item, now: string): Item {
  return { ...item, status: 'awaiting_approval', approvalComment: null, updatedAt: now };
}
