import { weakMapMemoize } from '@reduxjs/toolkit';

const getDateTimeFormat = weakMapMemoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hour12: false,
    }),
);

/** A spreadsheet has no time zones. Returns the date whose UTC fields are the time in `timeZone`. */
export function getWallClockDate(instant: string, timeZone: string): Date {
  const text = getDateTimeFormat(timeZone).format(new Date(instant));
  const [month = 1, day, year = 0, hour = 0, minute, second] = text.split(/\D+/).map(Number);
  // Some engines format the hour after midnight as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}
