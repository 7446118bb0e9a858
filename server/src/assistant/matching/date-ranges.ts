import {
  addDays,
  getWeekday,
  getWeekStartDate,
  type DateRange,
  type WeekStart,
} from '@traklin/domain/core/dates';
import { compareStrings } from '@traklin/domain/core/compare';
import { Temporal } from 'temporal-polyfill';

import type { BasePeriod, Period, PeriodUnit } from './periods';

interface Calendar {
  today: string;
  weekStart: WeekStart;
  /** Decides whether "on Monday" is the previous Monday (-1) or the next one (1). */
  defaultDirection: -1 | 1;
}

function addUnits(date: string, unit: PeriodUnit, count: number): string {
  return Temporal.PlainDate.from(date)
    .add({ [`${unit}s`]: count })
    .toString();
}

function getCalendarRange(unit: PeriodUnit, offset: number, { today, weekStart }: Calendar) {
  const currentStartDates = {
    day: today,
    week: getWeekStartDate(today, weekStart),
    month: `${today.slice(0, 7)}-01`,
    year: `${today.slice(0, 4)}-01-01`,
  };
  const startDate = addUnits(currentStartDates[unit], unit, offset);
  return { startDate, endDate: addDays(addUnits(startDate, unit, 1), -1) };
}

function getBaseRange(period: BasePeriod, calendar: Calendar): DateRange {
  if (period.kind === 'calendar') return getCalendarRange(period.unit, period.offset, calendar);

  const { today } = calendar;
  const direction = period.direction || calendar.defaultDirection;
  if (period.kind === 'rolling') {
    const limitDate = addUnits(today, period.unit, direction * period.count);
    return direction > 0
      ? { startDate: today, endDate: limitDate }
      : { startDate: addDays(limitDate, 1), endDate: today };
  }
  if (period.weekOffset !== undefined) {
    const { startDate } = getCalendarRange('week', period.weekOffset, calendar);
    const date = addDays(startDate, (period.index - getWeekday(startDate) + 7) % 7);
    return { startDate: date, endDate: date };
  }

  const isWeekday = period.kind === 'weekday';
  const cycleLength = isWeekday ? 7 : 12;
  const currentIndex = isWeekday ? getWeekday(today) : Temporal.PlainDate.from(today).month - 1;
  const distance = (direction * (period.index - currentIndex) + cycleLength) % cycleLength;
  // "Next Friday", asked on a Friday, is not today.
  const stepCount = distance === 0 && period.direction !== 0 ? cycleLength : distance;
  return getCalendarRange(isWeekday ? 'day' : 'month', direction * stepCount, calendar);
}

function getPeriodRange(period: Period, calendar: Calendar): DateRange {
  const { today } = calendar;
  const defaultDirection = period.bound === 'since' ? -1 : calendar.defaultDirection;
  const range = getBaseRange(period, { ...calendar, defaultDirection });
  if (period.bound === 'until' && range.startDate > today) return { ...range, startDate: today };
  if (period.bound === 'since' && range.endDate < today) return { ...range, endDate: today };
  return range;
}

/** Returns the dates that `periods` cover, or null when they do not form one unbroken range. */
export function resolveDateRange(periods: Period[], calendar: Calendar): DateRange | null {
  const [firstRange, ...laterRanges] = periods
    .map((period) => getPeriodRange(period, calendar))
    .sort((first, second) => compareStrings(first.startDate, second.startDate));
  if (!firstRange) return null;

  let { endDate } = firstRange;
  for (const range of laterRanges) {
    if (range.startDate > addDays(endDate, 1)) return null;
    if (range.endDate > endDate) endDate = range.endDate;
  }
  return { startDate: firstRange.startDate, endDate };
}
