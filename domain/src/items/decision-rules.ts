import { deriveId } from '../core/derived-id';
import { DomainError } from '../core/domain-error';
import { parseInput } from '../core/parse-input';
import { requireRecord } from '../core/record-reader';
import { isStaff } from '../core/roles';
import type { Rule } from '../core/rule';
import { decisionFieldsSchema, type decideItemSchema } from './inputs';
import type { Decision } from './records';

export const decideItem: Rule<typeof decideItemSchema> = (input, context) => {
  const { records, actor, now, writeKey } = context;
  const item = requireRecord(records, 'items', input.id);
  const { status, comment } = parseInput(decisionFieldsSchema, {
    status: input.status,
    comment: input.comment ?? '',
  });
  if (item.status !== 'awaiting_approval') {
    throw new DomainError('item_not_awaiting_approval', `Item ${item.id} is ${item.status}`);
  }
  if (input.revision !== item.revision) {
    throw new DomainError(
      'stale_revision',
      `revision is ${input.revision}, expected ${item.revision}`,
    );
  }

  const decision: Decision = {
    id: deriveId(writeKey, 'decision'),
    itemId: item.id,
    status,
    comment,
    revision: item.revision,
    quantity: item.quantity,
    unitPriceMinor: item.unitPriceMinor,
    currency: item.currency,
    at: now,
    byUserId: actor.id,
    recordedByStaff: isStaff(actor),
  };
  return {
    created: { decisions: [decision] },
    updated: { items: [{ ...item, status, approvalComment: comment || null, updatedAt: now }] },
  };
};
