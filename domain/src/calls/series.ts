import { compareStrings } from '../core/compare';
import { DomainError } from '../core/domain-error';
import { requireRecord, type RecordReader } from '../core/record-reader';
import type { Actor } from '../core/roles';
import type { SeriesScope } from './inputs';
import { canManageCall } from './participants';
import type { Call } from './records';
import { getCallStatus, isUpcomingCall } from './timing';

export function compareByStart(first: Call, second: Call): number {
  return compareStrings(first.startsAt, second.startsAt) || compareStrings(first.id, second.id);
}

export function getOccurrenceIndex(call: Pick<Call, 'repeat'>): number {
  return call.repeat?.occurrenceIndex ?? 0;
}

/** Returns the later occurrences of the call's series that are still scheduled, earliest first. */
export function listFollowingCalls(call: Call, calls: readonly Call[], now: string): Call[] {
  if (!call.seriesId) return [];
  return calls
    .filter((other) => other.seriesId === call.seriesId)
    .filter((other) => getOccurrenceIndex(other) > getOccurrenceIndex(call))
    .filter((other) => isUpcomingCall(other, now))
    .sort(compareByStart);
}

/** Returns the call `id` and, for the scope `following`, its later occurrences. */
export function requireScheduledCalls(
  records: RecordReader,
  { id, scope }: { id: string; scope: SeriesScope },
  now: string,
): [Call, ...Call[]] {
  const call = requireRecord(records, 'calls', id);
  const status = getCallStatus(call, now);
  if (status !== 'scheduled') {
    throw new DomainError('call_not_scheduled', `Call ${id} has status ${status}`);
  }
  if (scope === 'this' || !call.seriesId) return [call];
  const seriesCalls = records.list('calls', { seriesId: call.seriesId });
  return [call, ...listFollowingCalls(call, seriesCalls, now)];
}

export function assertCanManageCalls(calls: Call[], actor: Actor): void {
  const refusedCall = calls.find((call) => !canManageCall(call, actor));
  if (!refusedCall) return;
  throw new DomainError('forbidden', `User ${actor.id} does not manage call ${refusedCall.id}`);
}
