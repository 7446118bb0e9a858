import type { User } from '@traklin/domain/account/records';
import { DAY_MS } from '@traklin/domain/core/dates';
import { and, arrayOverlaps, between, eq, gte, lte, ne } from 'drizzle-orm';

import { isAnyOf } from '../../database/conditions';
import { listIds } from '../../records/by-kind';
import { loadUnredactedRecords } from '../../records/load-records';
import { timeOffRequests } from '../../time-off/tables';
import type { Write } from '../../writes/write';
import { calls, closures, timeBlocks } from '../tables';
import { padInterval, type Interval } from './intervals';
import type { ScheduleSource } from './schedule';

export type ScheduleScope = Pick<Write, 'db' | 'studio' | 'actor' | 'now'>;

interface ScheduleRequest {
  participants: User[];
  range: Interval;
  /** The calls being rescheduled, which cannot clash with themselves. */
  ignoredCallIds: string[];
}

export async function loadScheduleSource(
  { db, studio, actor, now }: ScheduleScope,
  { participants, range, ignoredCallIds }: ScheduleRequest,
): Promise<ScheduleSource> {
  const scope = { db, studio, actor: null };
  const userIds = listIds(participants);
  // One day exceeds the longest call plus the longest buffer, and every UTC offset.
  const { startMs, endMs } = padInterval(range, DAY_MS);
  const start = new Date(startMs).toISOString();
  const end = new Date(endMs).toISOString();
  const [startDate, endDate] = [start.slice(0, 10), end.slice(0, 10)];

  const isBusyCall = and(
    between(calls.startsAt, start, end),
    ne(calls.status, 'cancelled'),
    arrayOverlaps(calls.participantIds, userIds),
  );
  const isBusyBlock = and(
    isAnyOf(timeBlocks.userId, userIds),
    lte(timeBlocks.start, end),
    gte(timeBlocks.end, start),
  );
  const isApprovedTimeOff = and(
    isAnyOf(timeOffRequests.userId, userIds),
    eq(timeOffRequests.status, 'approved'),
    lte(timeOffRequests.startDate, endDate),
    gte(timeOffRequests.endDate, startDate),
  );
  const isClosureInRange = and(lte(closures.startDate, endDate), gte(closures.endDate, startDate));

  const busyCalls = await loadUnredactedRecords(scope, 'calls', isBusyCall);
  return {
    actor,
    now,
    studio,
    participants,
    calls: busyCalls.filter((call) => !ignoredCallIds.includes(call.id)),
    timeBlocks: await loadUnredactedRecords(scope, 'timeBlocks', isBusyBlock),
    approvedTimeOff: await loadUnredactedRecords(scope, 'timeOffRequests', isApprovedTimeOff),
    closures: await loadUnredactedRecords(scope, 'closures', isClosureInRange),
  };
}
