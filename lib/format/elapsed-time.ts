const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats 390 as `6:30`. */
export function formatHoursAndMinutes(totalMinutes: number): string {
  return `${Math.floor(totalMinutes / 60)}:${padToTwoDigits(totalMinutes % 60)}`;
}

/** Formats as `H:mm:ss`. A `start` after `now`, set by another phone's clock, gives zero. */
export function formatElapsedTime(start: string, now: string): string {
  const seconds = Math.max(0, Math.floor((Date.parse(now) - Date.parse(start)) / 1000));
  return `${formatHoursAndMinutes(Math.floor(seconds / 60))}:${padToTwoDigits(seconds % 60)}`;
}
