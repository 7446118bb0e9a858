import type { Call, Closure, TimeBlock } from '@traklin/domain/calls/records';
import { getCallEnd } from '@traklin/domain/calls/timing';
import { addDays } from '@traklin/domain/core/dates';

import { getLocalDayStart } from '@/lib/format/local-time';

export interface InstantRange {
  start: string;
  end: string;
}

/** Returns the range from the start of `startDate` to the end of `endDate` in the phone's zone. */
export function getLocalRange(startDate: string, endDate: string): InstantRange {
  return { start: getLocalDayStart(startDate), end: getLocalDayStart(addDays(endDate, 1)) };
}

/** Returns the calls that overlap `range` and are not cancelled. */
export function listCallsInRange(calls: readonly Call[], range: InstantRange): Call[] {
  return calls.filter(
    (call) =>
      call.status !== 'cancelled' && call.startsAt < range.end && range.start < getCallEnd(call),
  );
}

export function listBlocksInRange(blocks: readonly TimeBlock[], range: InstantRange): TimeBlock[] {
  return blocks.filter((block) => block.start < range.end && range.start < block.end);
}

export function findClosure(closures: readonly Closure[], date: string): Closure | undefined {
  return closures.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}
