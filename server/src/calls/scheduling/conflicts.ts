import type { Conflict } from '@traklin/domain/calls/conflicts';

import { isWithinAny, overlapsAny, padInterval, type Interval } from './intervals';
import type { ParticipantSchedule, Schedule } from './schedule';

type IntervalConflict = Omit<Conflict, 'startsAt'>;

/** Returns the most serious reason why `interval` does not suit the participant, or null. */
function getConflictReason(
  participant: ParticipantSchedule,
  interval: Interval,
): Conflict['reason'] | null {
  const { calls, timeBlocks, working, bufferMs, earliestStartMs } = participant;
  if (overlapsAny(interval, calls) || overlapsAny(interval, timeBlocks)) return 'busy';
  if (!isWithinAny(interval, working)) return 'outside_hours';
  if (overlapsAny(padInterval(interval, bufferMs), calls)) return 'buffer';
  if (interval.startMs < earliestStartMs) return 'short_notice';
  return null;
}

/** Decides both which slots are offered and which bookings are accepted. */
export function findConflicts(schedule: Schedule, interval: Interval): IntervalConflict[] {
  const conflicts: IntervalConflict[] = [];
  if (overlapsAny(interval, schedule.closures)) conflicts.push({ userId: null, reason: 'closure' });
  for (const participant of schedule.participants) {
    const reason = getConflictReason(participant, interval);
    if (reason) conflicts.push({ userId: participant.userId, reason });
  }
  return conflicts;
}
