import { addDays } from '@traklin/domain/core/dates';

import type { ExportOptions } from './options';

export const MAX_TIMESHEET_DAYS = 366;

export type DateFilter = Pick<ExportOptions, 'startDate' | 'endDate'>;

export function isWithinDates(date: string, { startDate, endDate }: DateFilter): boolean {
  return (startDate === null || date >= startDate) && (endDate === null || date <= endDate);
}

/** Sets one bound, and moves the other as far as it must to keep the range ordered and short enough. */
export function changeDateBound(
  { startDate, endDate }: DateFilter,
  bound: keyof DateFilter,
  date: string,
  maxDayCount?: number,
): DateFilter {
  const otherDate = bound === 'startDate' ? endDate : startDate;
  const allowedDates =
    bound === 'startDate'
      ? { startDate: date, endDate: maxDayCount ? addDays(date, maxDayCount - 1) : null }
      : { startDate: maxDayCount ? addDays(date, 1 - maxDayCount) : null, endDate: date };

  if (otherDate === null || isWithinDates(otherDate, allowedDates)) {
    return { startDate, endDate, [bound]: date };
  }
  const isReversed = bound === 'startDate' ? otherDate < date : otherDate > date;
  return isReversed ? { startDate: date, endDate: date } : allowedDates;
}
