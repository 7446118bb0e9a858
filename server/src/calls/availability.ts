import type { ScheduleQuery } from '@traklin/domain/calls/inputs';
import type { Call } from '@traklin/domain/calls/records';
import { requireScheduledCalls } from '@traklin/domain/calls/series';
import { DAY_MS } from '@traklin/domain/core/dates';
import { DomainError } from '@traklin/domain/core/domain-error';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import { isStaff } from '@traklin/domain/core/roles';
import type { ParsedInput } from '@traklin/domain/endpoints';

import type { CallerContext } from '../feature';
import { listIds } from '../records/by-kind';
import { createRecordCache } from '../records/record-cache';
import { requireUsers } from './check-booking';
import { buildConflictReport, getBookingRange } from './scheduling/booking';
import { loadScheduleSource, type ScheduleScope } from './scheduling/load-source';
import { listMovedStarts, listOccurrenceStarts } from './scheduling/occurrences';
import { listSlots } from './scheduling/slots';

function assertTeamMembers(records: RecordReader, userIds: string[]): void {
  const teamIds = records.list('projects').flatMap((project) => project.memberIds);
  const refusedId = userIds.find((userId) => !teamIds.includes(userId));
  if (refusedId) {
    throw new DomainError(
      'forbidden',
      `User ${refusedId} is on none of the caller's project teams`,
    );
  }
}

/** Returns the people whom `query` names and the calls that it reschedules. */
function readQuerySubjects(scope: ScheduleScope, query: ScheduleQuery) {
  const { actor, now } = scope;
  return createRecordCache(scope).read((records) => {
    const movedCalls: Call[] = query.callId
      ? requireScheduledCalls(records, { id: query.callId, scope: query.scope }, now)
      : [];
    const currentIds = movedCalls[0]?.participantIds ?? [actor.id];
    const requestedIds = query.participantIds.length > 0 ? query.participantIds : currentIds;
    const participants = requireUsers(records, [...new Set([actor.id, ...requestedIds])]);
    const addedIds = requestedIds.filter((userId) => !currentIds.includes(userId));
    if (!isStaff(actor)) assertTeamMembers(records, addedIds);
    return { participants, movedCalls, ignoredCallIds: listIds(movedCalls) };
  });
}

export async function getCallAvailability(
  query: ParsedInput<'getCallAvailability'>,
  context: CallerContext,
) {
  const scope = { ...context, now: new Date().toISOString() };
  const subjects = await readQuerySubjects(scope, query);
  if (!subjects.participants.some(isStaff)) return { slots: [] };

  const startMs = Date.parse(query.from ?? scope.now);
  const range = { startMs, endMs: startMs + query.dayCount * DAY_MS };
  const source = await loadScheduleSource(scope, { ...subjects, range });
  return { slots: listSlots(source, range, query.durationMin) };
}

export async function getCallConflicts(
  query: ParsedInput<'getCallConflicts'>,
  context: CallerContext,
) {
  const { startsAt, durationMin, intervalWeeks, occurrenceCount } = query;
  const scope = { ...context, now: new Date().toISOString() };
  const subjects = await readQuerySubjects(scope, query);
  const timeZone = query.timeZone ?? context.actor.timeZone;
  const repeat =
    intervalWeeks && occurrenceCount ? { intervalWeeks, occurrenceCount, timeZone } : null;

  function listStarts(firstStartsAt: string): string[] {
    if (query.callId) return listMovedStarts(subjects.movedCalls, firstStartsAt);
    return listOccurrenceStarts(firstStartsAt, repeat);
  }

  const booking = { startsAt, durationMin, listStarts };
  const source = await loadScheduleSource(scope, { ...subjects, range: getBookingRange(booking) });
  return buildConflictReport(source, booking);
}
