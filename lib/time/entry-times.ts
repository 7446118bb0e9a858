import { addDays } from '@traklin/domain/core/dates';
import type { TimeEntry } from '@traklin/domain/time/records';

import { getLocalDate, getLocalTime, parseLocalInstant } from '@/lib/format/local-time';

/** A form's view of an entry, in the phone's zone. The times are `HH:mm`. */
export interface LocalTimes {
  date: string;
  startTime: string;
  /** Empty while a timer runs. */
  endTime: string;
}

type EntryTimes = Pick<TimeEntry, 'day' | 'start' | 'end'>;

export function getLocalTimes({ start, end }: EntryTimes): LocalTimes {
  return {
    date: getLocalDate(start),
    startTime: getLocalTime(start),
    endTime: end === null || end === start ? '' : getLocalTime(end),
  };
}

export function isOvernight({ startTime, endTime }: LocalTimes): boolean {
  return endTime !== '' && endTime < startTime;
}

/**
 * Converts typed times to instants. A time that still reads as it does in `original` keeps that
 * instant, so editing a timer's note changes neither its seconds nor its day.
 */
export function buildEntryTimes(times: LocalTimes, original?: EntryTimes): EntryTimes {
  const { date, startTime, endTime } = times;
  const endDate = isOvernight(times) ? addDays(date, 1) : date;
  const typed = {
    day: date,
    start: parseLocalInstant(date, startTime),
    end: endTime === '' ? null : parseLocalInstant(endDate, endTime),
  };
  if (!original) return typed;

  const isStartUnchanged = hasLocalValue(original.start, date, startTime);
  return {
    day: isStartUnchanged ? original.day : typed.day,
    start: isStartUnchanged ? original.start : typed.start,
    end: hasLocalValue(original.end, endDate, endTime) ? original.end : typed.end,
  };
}

function hasLocalValue(instant: string | null, date: string, time: string): boolean {
  return instant !== null && getLocalDate(instant) === date && getLocalTime(instant) === time;
}
