import { SLOT_STEP_MIN } from '@traklin/domain/calls/timing';
import { DAY_MS, MINUTE_MS } from '@traklin/domain/core/dates';

import { findConflicts } from './conflicts';
import type { Interval } from './intervals';
import { buildSchedule, type ScheduleSource } from './schedule';

const SLOT_STEP_MS = SLOT_STEP_MIN * MINUTE_MS;
export const MAX_ADVANCE_MS = 730 * DAY_MS;

/** Returns the conflict-free start times inside `startRange`, earliest first. */
export function listSlots(
  source: ScheduleSource,
  startRange: Interval,
  durationMin: number,
): string[] {
  const nowMs = Date.parse(source.now);
  const durationMs = durationMin * MINUTE_MS;
  const firstMs = Math.ceil(Math.max(startRange.startMs, nowMs) / SLOT_STEP_MS) * SLOT_STEP_MS;
  const limitMs = Math.min(startRange.endMs, nowMs + MAX_ADVANCE_MS);
  if (firstMs >= limitMs) return [];

  const schedule = buildSchedule(source, { startMs: firstMs, endMs: limitMs + durationMs });
  const slots: string[] = [];
  for (let startMs = firstMs; startMs < limitMs; startMs += SLOT_STEP_MS) {
    const conflicts = findConflicts(schedule, { startMs, endMs: startMs + durationMs });
    if (conflicts.length === 0) slots.push(new Date(startMs).toISOString());
  }
  return slots;
}

export function isOfferedSlot(source: ScheduleSource, startsAt: string, durationMin: number) {
  const startMs = Date.parse(startsAt);
  return listSlots(source, { startMs, endMs: startMs + 1 }, durationMin).length > 0;
}
