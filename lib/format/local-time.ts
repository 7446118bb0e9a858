import { getDateInZone } from '@traklin/domain/core/dates';
import { groupByKey } from '@traklin/domain/core/group-by-key';
import dayjs from 'dayjs';

/** Returns the date of `instant` in the phone's zone. */
export function getLocalDate(instant: string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the `HH:mm` time of `instant` in the phone's zone. */
export function getLocalTime(instant: string): string {
  return dayjs(instant).format('HH:mm');
}

/** Returns the first instant of `date` in the phone's zone. */
export function getLocalDayStart(date: string): string {
  return dayjs(date).toISOString();
}

/** Returns the instant of `time` on `date` in the phone's zone. */
export function parseLocalInstant(date: string, time: string): string {
  return dayjs(`${date}T${time}`).toISOString();
}

/** Like `parseLocalInstant`, but returns null if a clock change skips `time`. */
export function resolveLocalTime(date: string, time: string): string | null {
  const instant = parseLocalInstant(date, time);
  return getLocalTime(instant) === time ? instant : null;
}

/** Returns null when the phone's zone database is older than `timeZone`, such as Europe/Kyiv. */
export function findDateInZone(instant: string, timeZone: string): string | null {
  try {
    return getDateInZone(instant, timeZone);
  } catch {
    return null;
  }
}

/** Groups `items` by their date in the phone's zone, keeping their order. */
export function groupByLocalDate<Item>(
  items: readonly Item[],
  getInstant: (item: Item) => string,
): Map<string, Item[]> {
  return groupByKey(items, (item) => getLocalDate(getInstant(item)));
}
