import { countDaysBetween, MINUTE_MS } from '@traklin/domain/core/dates';
import type { TFunction } from 'i18next';

const STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  day: { day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = Exclude<keyof typeof STYLES, 'time'>;

export function createDateFormats(locale: string, t: TFunction) {
  const formatsByKey = new Map<string, Intl.DateTimeFormat>();

  function formatInZone(value: Date, style: keyof typeof STYLES, timeZone?: string): string {
    // A format without `timeZone` keeps the zone it was built in, so travel must change its key.
    const key = `${style}/${timeZone ?? new Date().getTimezoneOffset()}`;
    let dateFormat = formatsByKey.get(key);
    if (!dateFormat) {
      dateFormat = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
      formatsByKey.set(key, dateFormat);
    }
    return dateFormat.format(value);
  }

  /** Formats a `YYYY-MM-DD` date, which never shifts with the phone's zone. */
  function formatDate(date: string, style: DateStyle = 'medium'): string {
    return formatInZone(new Date(`${date}T00:00:00Z`), style, 'UTC');
  }

  /** `timeZone` defaults to the phone's. */
  function formatTime(instant: string, timeZone?: string): string {
    return formatInZone(new Date(instant), 'time', timeZone);
  }

  function formatInstantDate(instant: string, style: DateStyle = 'medium', timeZone?: string) {
    return formatInZone(new Date(instant), style, timeZone);
  }

  function formatDateTime(instant: string, timeZone?: string): string {
    return `${formatInstantDate(instant, 'withWeekday', timeZone)}, ${formatTime(instant, timeZone)}`;
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return formatInZone(new Date(minuteOfDay * MINUTE_MS), 'time', 'UTC');
  }

  /** Returns Today, Tomorrow or Yesterday, or else the date, with its year if not `today`'s. */
  function formatRelativeDay(date: string, today: string, style: DateStyle = 'short'): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.tomorrow');
    if (dayCount === -1) return t('common.yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'medium');
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { count: hours });
    return t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatDate,
    formatTime,
    formatInstantDate,
    formatDateTime,
    formatMinuteOfDay,
    formatRelativeDay,
    formatDuration,
  };
}
