import { assertParticipants, hasDeclined } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { reviseCall } from '@traklin/domain/calls/revisions';
import { assertCanManageCalls, requireScheduledCalls } from '@traklin/domain/calls/series';
import { applyEdit } from '@traklin/domain/core/edit';
import { requireRecord, type RecordReader } from '@traklin/domain/core/record-reader';
import type { Actor } from '@traklin/domain/core/roles';
import type { ParsedInput } from '@traklin/domain/endpoints';

import { listIds } from '../records/by-kind';
import type { Write } from '../writes/write';
import { checkBooking, requireUsers } from './check-booking';
import { assertStartInRange } from './scheduling/booking';
import { listMovedStarts } from './scheduling/occurrences';

interface Revision {
  before: Call;
  after: Call;
}

function listAddedIds({ before, after }: Revision): string[] {
  return after.participantIds.filter((userId) => !before.participantIds.includes(userId));
}

/** Returns the participants whose schedules must be checked for conflicts with the revision. */
function listAffectedIds(revision: Revision): string[] {
  const { before, after } = revision;
  const takesOtherTime =
    after.startsAt !== before.startsAt || after.durationMin > before.durationMin;
  if (!takesOtherTime) return listAddedIds(revision);
  return after.participantIds.filter((userId) => !hasDeclined(after, userId));
}

function assertRevisedParticipants(records: RecordReader, revision: Revision, actor: Actor): void {
  const { projectId, participantIds, medium } = revision.after;
  const participants = requireUsers(records, participantIds);
  const project = projectId ? requireRecord(records, 'projects', projectId) : undefined;
  const isSameProject = projectId === revision.before.projectId;
  const invitees = isSameProject ? requireUsers(records, listAddedIds(revision)) : participants;
  assertParticipants({ actor, medium, project, participants, invitees });
}

/**
 * Applies the additions and removals that turn `previousIds` into `requestedIds`, so that each
 * occurrence keeps the participants who were added to it or removed from it alone.
 */
function applyParticipantChanges(
  call: Call,
  { previousIds, requestedIds }: { previousIds: string[]; requestedIds: string[] },
): string[] {
  const addedIds = requestedIds.filter((userId) => !previousIds.includes(userId));
  const removedIds = previousIds.filter((userId) => !requestedIds.includes(userId));
  const keptIds = call.participantIds.filter((userId) => !removedIds.includes(userId));
  return [...new Set([...keptIds, ...addedIds])];
}

export async function updateCall(write: Write, input: ParsedInput<'updateCall'>): Promise<void> {
  const { actor, now } = write;
  const { id, scope, allowClash, was, ...fields } = input;
  const calls = await write.read((records) => requireScheduledCalls(records, { id, scope }, now));
  assertCanManageCalls(calls, actor);

  const { startsAt, participantIds } = applyEdit(calls[0], { ...fields, was });
  if (startsAt !== calls[0].startsAt) assertStartInRange(startsAt, now);
  const listStarts = (firstStartsAt: string) => listMovedStarts(calls, firstStartsAt);
  const starts = listStarts(startsAt);
  const participantChanges = {
    previousIds: calls[0].participantIds,
    requestedIds: [actor.id, ...participantIds],
  };
  const revisions = calls.map((before, index) => {
    const changes = {
      ...fields,
      startsAt: starts[index],
      participantIds: applyParticipantChanges(before, participantChanges),
    };
    return { before, after: reviseCall(before, changes, { actorId: actor.id, now }) };
  });

  const userIdsByOccurrence = revisions.map(listAffectedIds);
  const participants = await write.read((records) => {
    for (const revision of revisions) assertRevisedParticipants(records, revision, actor);
    return requireUsers(records, [...new Set(userIdsByOccurrence.flat())]);
  });
  if (participants.length > 0) {
    const durationMin = Math.max(...revisions.map(({ after }) => after.durationMin));
    const booking = { startsAt, durationMin, listStarts, userIdsByOccurrence };
    await checkBooking(write, booking, {
      participants,
      ignoredCallIds: listIds(calls),
      allowClash,
    });
  }
  await write.save({ updated: { calls: revisions.map(({ after }) => after) } });
}
