import { compareStrings } from '../core/compare';
import { MINUTE_MS } from '../core/dates';
import type { TimeEntry } from './records';

export const MAX_ENTRY_MINUTES = 16 * 60;

export interface Interval {
  start: string;
  end: string;
}

/** Returns the elapsed minutes, rounded up from whole seconds: 5:00.9 is 5 and 5:01 is 6. */
export function countMinutes({ start, end }: Interval): number {
  const wholeSeconds = Math.floor((Date.parse(end) - Date.parse(start)) / 1000);
  return Math.ceil(wholeSeconds / 60);
}

export function exceedsMaxLength(interval: Interval): boolean {
  return countMinutes(interval) > MAX_ENTRY_MINUTES;
}

export function spansFullMinute({ start, end }: Interval): boolean {
  return Date.parse(end) - Date.parse(start) >= MINUTE_MS;
}

/** Intervals that touch, or share less than a minute, do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return spansFullMinute({
    start: first.start > second.start ? first.start : second.start,
    end: first.end < second.end ? first.end : second.end,
  });
}

/**
 * True for a timer whose user must supply its end: one that has run past the maximum length, or
 * one that a later timer ended after that length, which is stored with `end` equal to `start`.
 */
export function needsRealEnd(entry: TimeEntry, now: string): boolean {
  if (entry.end === null) return exceedsMaxLength({ start: entry.start, end: now });
  return entry.end === entry.start && entry.stoppedAt === null;
}

/** Orders entries by start, and by id when they start together. */
export function compareByStart(first: TimeEntry, second: TimeEntry): number {
  return compareStrings(first.start, second.start) || compareStrings(first.id, second.id);
}
