import type { WorkingInterval } from '@traklin/domain/account/records';
import { MINUTE_MS, MINUTES_PER_DAY } from '@traklin/domain/core/dates';
import { dateSchema, nameSchema } from '@traklin/domain/core/fields';
import dayjs from 'dayjs';
import { z } from 'zod';

import type { InstantRange } from './agenda';

export const MAX_RANGES_PER_DAY = 4;

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** As the end of a range, 00:00 is the following midnight. */
function parseEndMinute(time: string): number {
  return parseMinuteOfDay(time) || MINUTES_PER_DAY;
}

function formatTimeValue(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

const timeRangeSchema = z
  .object({ startTime: z.string(), endTime: z.string() })
  .refine((range) => parseMinuteOfDay(range.startTime) < parseEndMinute(range.endTime), {
    path: ['endTime'],
    error: 'end_before_start',
  });
type TimeRange = z.infer<typeof timeRangeSchema>;

export const workingDayFormSchema = z.object({
  /** Empty on a day without calls. */
  ranges: z.array(timeRangeSchema).max(MAX_RANGES_PER_DAY),
  appliesToWorkingDays: z.boolean(),
});

export const timeBlockFormSchema = z.object({
  title: nameSchema,
  date: dateSchema,
  range: timeRangeSchema,
});

/** A null `endDate` closes one day. */
export const closureFormSchema = z.object({
  title: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
});

export function buildTimeRange(interval: Omit<WorkingInterval, 'weekday'>): TimeRange {
  return {
    startTime: formatTimeValue(interval.startMinute),
    endTime: formatTimeValue(interval.endMinute),
  };
}

/** Returns an hour that starts one hour after `range`, or the day's last hour. */
export function buildNextTimeRange(range: TimeRange): TimeRange {
  const startMinute = Math.min(parseEndMinute(range.endTime) + 60, MINUTES_PER_DAY - 60);
  return buildTimeRange({ startMinute, endMinute: startMinute + 60 });
}

/** Returns `workingHours` with the intervals of `weekday`, or of every working day, replaced. */
export function applyWorkingDay(
  workingHours: WorkingInterval[],
  weekday: number,
  { ranges, appliesToWorkingDays }: z.infer<typeof workingDayFormSchema>,
): WorkingInterval[] {
  const weekdays = new Set([weekday]);
  if (appliesToWorkingDays && ranges.length > 0) {
    for (const interval of workingHours) weekdays.add(interval.weekday);
  }
  const newIntervals = [...weekdays].flatMap((changedWeekday) =>
    ranges.map((range) => ({
      weekday: changedWeekday,
      startMinute: parseMinuteOfDay(range.startTime),
      endMinute: parseEndMinute(range.endTime),
    })),
  );
  return [
    ...workingHours.filter((interval) => !weekdays.has(interval.weekday)),
    ...newIntervals,
  ].sort(
    (first, second) => first.weekday - second.weekday || first.startMinute - second.startMinute,
  );
}

/** Resolves `range` on `date` in the phone's zone. */
export function resolveTimeRange(date: string, range: TimeRange): InstantRange {
  const getInstant = (minuteOfDay: number) =>
    dayjs(date)
      .hour(Math.floor(minuteOfDay / 60))
      .minute(minuteOfDay % 60)
      .toISOString();
  return {
    start: getInstant(parseMinuteOfDay(range.startTime)),
    end: getInstant(parseEndMinute(range.endTime)),
  };
}
