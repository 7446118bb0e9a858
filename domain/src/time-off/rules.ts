import { DomainError } from '../core/domain-error';
import type { idInputSchema } from '../core/fields';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import type { decideTimeOffSchema, requestTimeOffSchema } from './inputs';
import type { TimeOffRequest } from './records';

function assertPending({ id, status }: TimeOffRequest): void {
  if (status === 'pending') return;
  throw new DomainError('time_off_not_pending', `Time-off request ${id} has status ${status}`);
}

export const requestTimeOff: Rule<typeof requestTimeOffSchema> = (input, { actor }) => {
  const request: TimeOffRequest = {
    ...input,
    note: input.note ?? '',
    userId: actor.id,
    status: 'pending',
    decidedBy: null,
  };
  return { created: { timeOffRequests: [request] } };
};

export const decideTimeOff: Rule<typeof decideTimeOffSchema> = (
  { id, status },
  { records, actor },
) => {
  const request = requireRecord(records, 'timeOffRequests', id);
  assertPending(request);
  return { updated: { timeOffRequests: [{ ...request, status, decidedBy: actor.id }] } };
};

export const withdrawTimeOff: Rule<typeof idInputSchema> = ({ id }, { records, actor }) => {
  const request = requireRecord(records, 'timeOffRequests', id);
  if (request.userId !== actor.id) {
    throw new DomainError('forbidden', `Time-off request ${id} belongs to user ${request.userId}`);
  }
  assertPending(request);
  return { updated: { timeOffRequests: [{ ...request, status: 'withdrawn' }] } };
};
