import { addMinutes } from '../core/dates';
import { DomainError } from '../core/domain-error';
import { exceedsMaxLength, hasOverlap, MAX_ENTRY_MINUTES, type Interval } from './intervals';
import type { TimeEntry } from './records';

const MIN_UTC_OFFSET_MINUTES = -12 * 60;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Returns the earliest calendar date that `instant` has in any time zone. */
export function getEarliestDate(instant: string): string {
  return addMinutes(instant, MIN_UTC_OFFSET_MINUTES).slice(0, 10);
}

/** Returns the latest calendar date that `instant` has in any time zone. */
export function getLatestDate(instant: string): string {
  return addMinutes(instant, MAX_UTC_OFFSET_MINUTES).slice(0, 10);
}

/** The overlap check reads entries by `day`, so it relies on this constraint. */
export function assertDayMatchesStart({ day, start }: TimeEntry): void {
  if (day >= getEarliestDate(start) && day <= getLatestDate(start)) return;
  throw new DomainError('invalid_input', `day ${day} is not the date of ${start} in any zone`, {
    fields: { day: 'invalid_date' },
  });
}

export function assertValidLength({ start, end }: Interval): void {
  if (end <= start) {
    throw new DomainError('invalid_input', `end ${end} is not after start ${start}`, {
      fields: { end: 'end_not_after_start' },
    });
  }
  if (exceedsMaxLength({ start, end })) {
    const message = `${start} to ${end} exceeds ${MAX_ENTRY_MINUTES} minutes`;
    throw new DomainError('time_entry_too_long', message, {
      fields: { end: 'time_entry_too_long' },
    });
  }
}

/** A running timer occupies the time up to `now`, but no more than the maximum length. */
export function getOccupiedInterval(entry: TimeEntry, now: string): Interval {
  const { start } = entry;
  if (entry.end !== null) return { start, end: entry.stoppedAt ?? entry.end };
  const latestEnd = addMinutes(start, MAX_ENTRY_MINUTES);
  return { start, end: now < latestEnd ? now : latestEnd };
}

export function assertNoOverlap(interval: Interval, entries: TimeEntry[], now: string): void {
  const overlapping = entries.find((entry) =>
    hasOverlap(interval, getOccupiedInterval(entry, now)),
  );
  if (!overlapping) return;
  throw new DomainError(
    'time_entry_overlap',
    `${interval.start} to ${interval.end} overlaps time entry ${overlapping.id}`,
    { details: { overlappingEntryId: overlapping.id } },
  );
}
