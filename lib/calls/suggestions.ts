import { SLOT_STEP_MIN } from '@traklin/domain/calls/timing';
import { addMinutes } from '@traklin/domain/core/dates';

const MAX_UNFILTERED_SLOT_COUNT = 12;
const NIGHT_START_HOUR = 23;
const NIGHT_END_HOUR = 7;

/** True when `slot` starts at night in the phone's zone, as a distant studio's morning does. */
export function isNightSlot(slot: string): boolean {
  const hour = new Date(slot).getHours();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Reduces a day of many quarter-hour slots to the half hours and the start of each free period. */
export function listSuggestedSlots(daySlots: readonly string[]): readonly string[] {
  if (daySlots.length <= MAX_UNFILTERED_SLOT_COUNT) return daySlots;
  return daySlots.filter((slot, index) => {
    const startsFreePeriod = daySlots[index - 1] !== addMinutes(slot, -SLOT_STEP_MIN);
    return startsFreePeriod || new Date(slot).getMinutes() % 30 === 0;
  });
}
