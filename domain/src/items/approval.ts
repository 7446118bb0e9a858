import type { Decision, Item } from './records';

/** The fields that a client decides on. A change to any of them raises `revision`. */
const REVISION_FIELDS = ['name', 'quantity', 'unitPriceMinor', 'currency', 'finish'] as const;

export type RevisionFields = Pick<Item, (typeof REVISION_FIELDS)[number]>;

export function isRevisionChange(item: RevisionFields, changes: Partial<RevisionFields>): boolean {
  return REVISION_FIELDS.some(
    (field) => changes[field] !== undefined && changes[field] !== item[field],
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
  changes: Partial<RevisionFields>,
): boolean {
  return isRevisionChange(item, changes) && hasCurrentDecision(item, decisions, 'approved');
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
