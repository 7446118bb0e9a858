import { MINUTE_MS } from '@traklin/domain/core/dates';

/** A half-open range of epoch milliseconds, so intervals that touch do not overlap. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function getCallInterval(call: { startsAt: string; durationMin: number }): Interval {
  const startMs = Date.parse(call.startsAt);
  return { startMs, endMs: startMs + call.durationMin * MINUTE_MS };
}

export function padInterval(interval: Interval, paddingMs: number): Interval {
  return { startMs: interval.startMs - paddingMs, endMs: interval.endMs + paddingMs };
}

export function getBoundingInterval(intervals: Interval[]): Interval {
  return {
    startMs: Math.min(...intervals.map((interval) => interval.startMs)),
    endMs: Math.max(...intervals.map((interval) => interval.endMs)),
  };
}

export function overlapsAny(interval: Interval, others: Interval[]): boolean {
  return others.some((other) => other.startMs < interval.endMs && interval.startMs < other.endMs);
}

export function isWithinAny(interval: Interval, others: Interval[]): boolean {
  return others.some((other) => other.startMs <= interval.startMs && interval.endMs <= other.endMs);
}

/** Joins intervals that overlap or touch. The result is sorted by start. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const sortedIntervals = [...intervals].sort((first, second) => first.startMs - second.startMs);
  const merged: Interval[] = [];
  for (const interval of sortedIntervals) {
    const last = merged.at(-1);
    if (last && interval.startMs <= last.endMs) last.endMs = Math.max(last.endMs, interval.endMs);
    else merged.push({ ...interval });
  }
  return merged;
}
