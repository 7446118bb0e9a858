import { DomainError } from '../core/domain-error';
import type { Item, ItemStatus } from './records';

type StatusFields = Pick<Item, 'status' | 'needsApproval'>;

type NextStatus = Exclude<ItemStatus, 'rejected'>;

/** `approved` and `rejected` follow `awaiting_approval` only through a decision. */
const NEXT_STATUSES: Record<ItemStatus, NextStatus[]> = {
  draft: ['awaiting_approval'],
  awaiting_approval: ['draft'],
  rejected: ['awaiting_approval'],
  approved: ['ordered'],
  ordered: ['at_vendor_shipped'],
  at_vendor_shipped: ['at_warehouse'],
  at_warehouse: ['delivered'],
  delivered: [],
};

/** Returns the statuses that staff may move the item to. */
export function listNextStatuses({ status, needsApproval }: StatusFields): NextStatus[] {
  const nextStatuses = NEXT_STATUSES[status];
  return status === 'draft' && !needsApproval ? ['approved', ...nextStatuses] : nextStatuses;
}

export function assertStatusChange(item: StatusFields, status: ItemStatus): void {
  if (listNextStatuses(item).some((nextStatus) => nextStatus === status)) return;
  throw new DomainError(
    'illegal_status_change',
    `status cannot change from ${item.status} to ${status}`,
    { fields: { status: 'illegal_status_change' } },
  );
}
