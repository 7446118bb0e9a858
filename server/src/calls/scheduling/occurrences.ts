import type { Call, Repeat } from '@traklin/domain/calls/records';
import { getOccurrenceIndex } from '@traklin/domain/calls/series';
import { DomainError } from '@traklin/domain/core/domain-error';

import { getLocalDateTime } from './zones';

/** Returns the instant with the wall-clock time of `startsAt`, `weekCount` weeks later. */
function addLocalWeeks(startsAt: string, weekCount: number, timeZone: string): string {
  if (weekCount === 0) return startsAt;
  const dateTime = getLocalDateTime(Date.parse(startsAt), timeZone).add({ weeks: weekCount });
  const zonedDateTime = dateTime.toZonedDateTime(timeZone);
  if (zonedDateTime.toPlainDateTime().equals(dateTime)) {
    return new Date(zonedDateTime.epochMilliseconds).toISOString();
  }

  const date = dateTime.toPlainDate().toString();
  const time = dateTime.toPlainTime().toString({ smallestUnit: 'minute' });
  throw new DomainError(
    'local_time_missing',
    `${time} does not exist on ${date} in ${timeZone}, because the clocks go forward`,
    { fields: { startsAt: 'local_time_missing' }, details: { date, time, timeZone } },
  );
}

/** Returns the start of every occurrence of a new call. */
export function listOccurrenceStarts(startsAt: string, repeat: Repeat | null): string[] {
  if (!repeat) return [startsAt];
  return Array.from({ length: repeat.occurrenceCount }, (_, index) =>
    addLocalWeeks(startsAt, index * repeat.intervalWeeks, repeat.timeZone),
  );
}

/**
 * Returns the new start of each of `calls` when the first moves to `startsAt`. The others take its
 * weekday and wall-clock time, and a gap left by a cancelled occurrence is kept.
 */
export function listMovedStarts(
  calls: Pick<Call, 'startsAt' | 'repeat'>[],
  startsAt: string,
): string[] {
  const [firstCall] = calls;
  if (!firstCall?.repeat) return [startsAt];
  if (firstCall.startsAt === startsAt) return calls.map((call) => call.startsAt);

  const { intervalWeeks, timeZone } = firstCall.repeat;
  return calls.map((call) => {
    const intervalCount = getOccurrenceIndex(call) - getOccurrenceIndex(firstCall);
    return addLocalWeeks(startsAt, intervalCount * intervalWeeks, timeZone);
  });
}
