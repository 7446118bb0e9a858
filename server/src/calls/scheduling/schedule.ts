import type { Studio, User } from '@traklin/domain/account/records';
import { hasDeclined } from '@traklin/domain/calls/participants';
import type { Call, Closure, TimeBlock } from '@traklin/domain/calls/records';
import { getWorkingHours } from '@traklin/domain/calls/working-hours';
import { MINUTE_MS, MINUTES_PER_DAY } from '@traklin/domain/core/dates';
import { isStaff, type Actor } from '@traklin/domain/core/roles';
import type { TimeOffRequest } from '@traklin/domain/time-off/records';

import { getCallInterval, mergeIntervals, type Interval } from './intervals';
import { getEpochMs, listLocalDates } from './zones';

/** The stored facts that decide when a group is free, whether or not `actor` may see them. */
export interface ScheduleSource {
  actor: Pick<Actor, 'role'>;
  now: string;
  studio: Pick<Studio, 'weekStart' | 'timeZone'>;
  participants: User[];
  /** Excludes cancelled calls and the calls being rescheduled. */
  calls: Pick<Call, 'startsAt' | 'durationMin' | 'participantIds' | 'replies'>[];
  timeBlocks: Pick<TimeBlock, 'userId' | 'start' | 'end'>[];
  approvedTimeOff: Pick<TimeOffRequest, 'userId' | 'startDate' | 'endDate'>[];
  closures: Pick<Closure, 'startDate' | 'endDate'>[];
}

export interface ParticipantSchedule {
  userId: string;
  working: Interval[];
  calls: Interval[];
  timeBlocks: Interval[];
  bufferMs: number;
  /** The first start that respects the participant's minimum notice. */
  earliestStartMs: number;
}

/** A ScheduleSource resolved to instants. It is valid only inside the range it was built for. */
export interface Schedule {
  participants: ParticipantSchedule[];
  closures: Interval[];
}

function listWorkingIntervals(user: User, source: ScheduleSource, range: Interval): Interval[] {
  const workingHours = getWorkingHours(user, source.studio);
  const timeOff = source.approvedTimeOff.filter(({ userId }) => userId === user.id);
  const isDayOff = (date: string) =>
    timeOff.some(({ startDate, endDate }) => startDate <= date && date <= endDate);

  const intervals = listLocalDates(range, user.timeZone)
    .filter((date) => !isDayOff(date.toString()))
    .flatMap((date) =>
      workingHours
        // Temporal numbers Sunday 7, where a working interval numbers it 0.
        .filter(({ weekday }) => weekday === date.dayOfWeek % 7)
        .map(({ startMinute, endMinute }) => ({
          startMs: getEpochMs(date, startMinute, user.timeZone),
          endMs: getEpochMs(date, endMinute, user.timeZone),
        })),
    );
  return mergeIntervals(intervals);
}

function buildParticipantSchedule(
  user: User,
  source: ScheduleSource,
  range: Interval,
): ParticipantSchedule {
  const isBookedByClient = !isStaff(source.actor);
  // A client chooses for themselves; default office hours would leave a distant client no slot.
  const ignoresWorkingHours = isBookedByClient && !isStaff(user);
  const needsNotice = isBookedByClient && isStaff(user);
  const noticeMs = user.callNoticeHours * 60 * MINUTE_MS;

  return {
    userId: user.id,
    working: ignoresWorkingHours ? [range] : listWorkingIntervals(user, source, range),
    calls: source.calls
      .filter((call) => call.participantIds.includes(user.id) && !hasDeclined(call, user.id))
      .map(getCallInterval),
    timeBlocks: source.timeBlocks
      .filter(({ userId }) => userId === user.id)
      .map(({ start, end }) => ({ startMs: Date.parse(start), endMs: Date.parse(end) })),
    bufferMs: user.callBufferMin * MINUTE_MS,
    earliestStartMs: needsNotice ? Date.parse(source.now) + noticeMs : -Infinity,
  };
}

export function buildSchedule(source: ScheduleSource, range: Interval): Schedule {
  return {
    participants: source.participants.map((user) => buildParticipantSchedule(user, source, range)),
    closures: source.closures.map(({ startDate, endDate }) => ({
      startMs: getEpochMs(startDate, 0, source.studio.timeZone),
      endMs: getEpochMs(endDate, MINUTES_PER_DAY, source.studio.timeZone),
    })),
  };
}
