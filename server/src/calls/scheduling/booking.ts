import { isClash, type Conflict, type ConflictReport } from '@traklin/domain/calls/conflicts';
import { DAY_MS, MINUTE_MS } from '@traklin/domain/core/dates';
import { DomainError } from '@traklin/domain/core/domain-error';
import { isStaff } from '@traklin/domain/core/roles';

import { findConflicts } from './conflicts';
import { getBoundingInterval, getCallInterval, padInterval, type Interval } from './intervals';
import { buildSchedule, type ScheduleSource } from './schedule';
import { isOfferedSlot, listSlots, MAX_ADVANCE_MS } from './slots';

const NEAREST_SLOT_COUNT = 3;
const NEAREST_SEARCH_MS = 7 * DAY_MS;
/** Bounds the search for a series, where each candidate is checked at every occurrence. */
const MAX_CANDIDATE_COUNT = 16;
/** Staff can still book a call that was meant to start while they filled in the form. */
const PAST_TOLERANCE_MS = 15 * MINUTE_MS;

export interface Booking {
  startsAt: string;
  durationMin: number;
  /** Returns the start of every occurrence when the first starts at `firstStartsAt`. */
  listStarts(firstStartsAt: string): string[];
  /** For each occurrence, the users to check. By default, all participants of the ScheduleSource. */
  userIdsByOccurrence?: string[][];
}

function getOccurrenceSource(
  source: ScheduleSource,
  booking: Booking,
  occurrenceIndex: number,
): ScheduleSource {
  const userIds = booking.userIdsByOccurrence?.[occurrenceIndex];
  if (!userIds) return source;
  return { ...source, participants: source.participants.filter(({ id }) => userIds.includes(id)) };
}

/** The range that a ScheduleSource must cover to check `booking` and find slots near it. */
export function getBookingRange(booking: Booking): Interval {
  const intervals = booking
    .listStarts(booking.startsAt)
    .map((startsAt) => getCallInterval({ ...booking, startsAt }));
  return padInterval(getBoundingInterval(intervals), NEAREST_SEARCH_MS + DAY_MS);
}

function isOfferedBooking(source: ScheduleSource, booking: Booking, startsAt: string): boolean {
  try {
    const starts = booking.listStarts(startsAt);
    return starts.every((start, index) =>
      isOfferedSlot(getOccurrenceSource(source, booking, index), start, booking.durationMin),
    );
  } catch (error) {
    if (error instanceof DomainError && error.code === 'local_time_missing') return false;
    throw error;
  }
}

function findNearestSlots(source: ScheduleSource, booking: Booking): string[] {
  const requestedMs = Date.parse(booking.startsAt);
  const getDistanceMs = (slot: string) => Math.abs(Date.parse(slot) - requestedMs);
  const searchRange = padInterval({ startMs: requestedMs, endMs: requestedMs }, NEAREST_SEARCH_MS);
  const candidates = listSlots(source, searchRange, booking.durationMin)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, MAX_CANDIDATE_COUNT);

  const nearestSlots: string[] = [];
  for (const candidate of candidates) {
    if (isOfferedBooking(source, booking, candidate)) nearestSlots.push(candidate);
    if (nearestSlots.length === NEAREST_SLOT_COUNT) break;
  }
  return nearestSlots.sort();
}

export function listCallConflicts(
  source: ScheduleSource,
  { startsAt, durationMin }: Pick<Booking, 'startsAt' | 'durationMin'>,
): Conflict[] {
  const interval = getCallInterval({ startsAt, durationMin });
  const schedule = buildSchedule(source, interval);
  return findConflicts(schedule, interval).map((conflict) => ({ ...conflict, startsAt }));
}

export function buildConflictReport(source: ScheduleSource, booking: Booking): ConflictReport {
  const conflicts = booking
    .listStarts(booking.startsAt)
    .flatMap((startsAt, index) =>
      listCallConflicts(getOccurrenceSource(source, booking, index), { ...booking, startsAt }),
    );
  const nearestSlots = conflicts.some(isClash) ? findNearestSlots(source, booking) : [];
  return { conflicts, nearestSlots };
}

export function assertStartInRange(startsAt: string, now: string): void {
  const leadMs = Date.parse(startsAt) - Date.parse(now);
  if (leadMs < -PAST_TOLERANCE_MS) {
    throw new DomainError('call_in_past', `startsAt ${startsAt} has passed`, {
      fields: { startsAt: 'call_in_past' },
    });
  }
  if (leadMs > MAX_ADVANCE_MS) {
    throw new DomainError('call_too_far_ahead', `startsAt ${startsAt} is over two years ahead`, {
      fields: { startsAt: 'call_too_far_ahead' },
    });
  }
}

/** Every refusal is identical, so a client cannot tell a call from a day off. */
function assertClientCanBook(source: ScheduleSource, booking: Booking): void {
  if (isOfferedBooking(source, booking, booking.startsAt)) return;
  throw new DomainError('slot_unavailable', `startsAt ${booking.startsAt} is not an offered slot`, {
    fields: { startsAt: 'slot_unavailable' },
    details: { conflicts: [], nearestSlots: findNearestSlots(source, booking) },
  });
}

export function assertNoClash(source: ScheduleSource, report: ConflictReport): void {
  const busyIds = report.conflicts.filter(isClash).map((conflict) => conflict.userId);
  if (busyIds.length === 0) return;

  const busyNames = source.participants
    .filter((user) => busyIds.includes(user.id))
    .map((user) => user.displayName);
  throw new DomainError('call_clash', `Busy participants: ${busyNames.join(', ')}`, {
    details: { ...report },
  });
}

/** A client may book only offered slots; staff are refused only a clash without `allowClash`. */
export function assertBookable(source: ScheduleSource, booking: Booking, allowClash: boolean) {
  if (!isStaff(source.actor)) assertClientCanBook(source, booking);
  else if (!allowClash) assertNoClash(source, buildConflictReport(source, booking));
}
