import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export type WeekStart = 'sun' | 'mon';

/** Both dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTE_MS = 60_000;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateFormatsByZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let dateFormat = dateFormatsByZone.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByZone.set(timeZone, dateFormat);
  }
  return dateFormat;
}

/** Returns the calendar date, `YYYY-MM-DD`, of `instant` in `timeZone`. */
export function getDateInZone(instant: string, timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** The timesheet and the calendar follow the language, not `Studio.weekStart`. */
export function getLanguageWeekStart(language: string): WeekStart {
  return language === 'he' ? 'sun' : 'mon';
}

export function getWeekStartDate(date: string, weekStart: WeekStart): string {
  const firstWeekday = weekStart === 'sun' ? 0 : 1;
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function addMinutes(instant: string, minuteCount: number): string {
  return dayjs.utc(instant).add(minuteCount, 'minute').toISOString();
}

/** An offline write keeps its own time, but a phone's clock cannot date it in the future. */
export function clampToNow(instant: string | undefined, now: string): string {
  return instant !== undefined && instant < now ? instant : now;
}
