import { Temporal } from 'temporal-polyfill';

import type { Interval } from './intervals';

export function getLocalDateTime(epochMs: number, timeZone: string): Temporal.PlainDateTime {
  const instant = Temporal.Instant.fromEpochMilliseconds(epochMs);
  return instant.toZonedDateTimeISO(timeZone).toPlainDateTime();
}

/** Returns every date in `timeZone` that `range` touches. */
export function listLocalDates(range: Interval, timeZone: string): Temporal.PlainDate[] {
  const firstDate = getLocalDateTime(range.startMs, timeZone).toPlainDate();
  const lastDate = getLocalDateTime(range.endMs, timeZone).toPlainDate();
  const dateCount = firstDate.until(lastDate).days + 1;
  return Array.from({ length: dateCount }, (_, index) => firstDate.add({ days: index }));
}

/**
 * Returns the epoch milliseconds at which a clock in `timeZone` shows `minuteOfDay` on `date`.
 * 1440 is the following midnight. A time that a clock change skips resolves to after the change.
 */
export function getEpochMs(
  date: Temporal.PlainDate | string,
  minuteOfDay: number,
  timeZone: string,
): number {
  const dateTime = Temporal.PlainDate.from(date).toPlainDateTime().add({ minutes: minuteOfDay });
  return dateTime.toZonedDateTime(timeZone).epochMilliseconds;
}
