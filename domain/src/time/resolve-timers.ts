import { addMinutes, getDateInZone } from '../core/dates';
import { deriveId } from '../core/derived-id';
import {
  compareByStart,
  countMinutes,
  exceedsMaxLength,
  hasOverlap,
  MAX_ENTRY_MINUTES,
  spansFullMinute,
} from './intervals';
import type { TimeEntry } from './records';

interface ResolveOptions {
  /** Sets the `day` of an entry that a split adds. */
  timeZone: string;
  writeKey: string;
}

function setEnd(entry: TimeEntry, end: string): TimeEntry {
  return { ...entry, end, minutes: countMinutes({ start: entry.start, end }) };
}

/** Ends a timer that its user has not stopped at the next entry, if a later timer exists. */
function resolveUnstoppedTimer(timer: TimeEntry, laterEntries: TimeEntry[]): TimeEntry {
  const [nextEntry] = laterEntries;
  if (!nextEntry || !laterEntries.some((entry) => entry.isTimer)) return timer;
  if (timer.end !== null && timer.end <= nextEntry.start) return timer;

  const isTooLong = exceedsMaxLength({ start: timer.start, end: nextEntry.start });
  return setEnd(timer, isTooLong ? timer.start : nextEntry.start);
}

/** Ends a stopped timer where a later one starts. Its time after that one becomes a new entry. */
function resolveStoppedTimer(
  timer: TimeEntry,
  stoppedAt: string,
  laterEntries: TimeEntry[],
  options: ResolveOptions,
): TimeEntry[] {
  const overlapping = laterEntries.find(({ start, end }) =>
    hasOverlap(
      { start: timer.start, end: stoppedAt },
      { start, end: end ?? addMinutes(start, MAX_ENTRY_MINUTES) },
    ),
  );
  if (!overlapping) return [setEnd(timer, stoppedAt)];

  // `stoppedAt` is kept, because the remainder is unknown until the running timer ends.
  if (overlapping.end === null) return [setEnd(timer, overlapping.start)];

  const remainder = {
    ...timer,
    id: deriveId(options.writeKey, timer.id),
    start: overlapping.end,
    day: getDateInZone(overlapping.end, options.timeZone),
  };
  const remainderParts = resolveStoppedTimer(remainder, stoppedAt, laterEntries, options);
  return [
    { ...setEnd(timer, overlapping.start), stoppedAt: overlapping.start },
    ...remainderParts.filter(({ start, end }) => end !== null && spansFullMinute({ start, end })),
  ];
}

/**
 * Removes the overlaps among one user's timers, which arise when phones start and stop them
 * offline. Each instant goes to the timer that started last, so the result does not depend on the
 * order in which the writes arrive. Returns every entry, changed or not.
 */
export function resolveTimers(entries: TimeEntry[], options: ResolveOptions): TimeEntry[] {
  const latestFirst = [...entries].sort((first, second) => compareByStart(second, first));

  let resolvedEntries: TimeEntry[] = [];
  for (const entry of latestFirst) {
    const parts = resolveEntry(entry, resolvedEntries, options);
    resolvedEntries = [...parts, ...resolvedEntries].sort(compareByStart);
  }
  return resolvedEntries;
}

function resolveEntry(entry: TimeEntry, laterEntries: TimeEntry[], options: ResolveOptions) {
  if (!entry.isTimer) return [entry];
  if (entry.stoppedAt === null) return [resolveUnstoppedTimer(entry, laterEntries)];
  return resolveStoppedTimer(entry, entry.stoppedAt, laterEntries, options);
}
