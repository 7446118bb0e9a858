import { randomUUID } from 'node:crypto';

import { assertParticipants } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { createAcceptance } from '@traklin/domain/calls/revisions';
import { deriveId } from '@traklin/domain/core/derived-id';
import { DomainError } from '@traklin/domain/core/domain-error';
import { requireRecord, type RecordReader } from '@traklin/domain/core/record-reader';
import { isStaff, type Actor } from '@traklin/domain/core/roles';
import type { ParsedInput } from '@traklin/domain/endpoints';

import type { Write } from '../writes/write';
import { checkBooking, requireUsers } from './check-booking';
import { assertStartInRange } from './scheduling/booking';
import { listOccurrenceStarts } from './scheduling/occurrences';

type CreateCallInput = ParsedInput<'createCall'>;

/** A client who names no project books under one whose team includes all the participants. */
function findProject(records: RecordReader, input: CreateCallInput, actor: Actor) {
  if (input.projectId) return requireRecord(records, 'projects', input.projectId);
  if (isStaff(actor)) return undefined;
  const inviteeIds = input.participantIds.filter((userId) => userId !== actor.id);
  return records
    .list('projects')
    .find((project) => inviteeIds.every((userId) => project.memberIds.includes(userId)));
}

export async function createCall(write: Write, input: CreateCallInput): Promise<void> {
  const { actor, now } = write;
  const { id, title, agenda, medium, startsAt, durationMin, allowClash } = input;
  const participantIds = [...new Set([actor.id, ...input.participantIds])];
  const repeat = input.repeat && {
    ...input.repeat,
    timeZone: input.repeat.timeZone ?? actor.timeZone,
  };

  const { existingCall, participants, project } = await write.read((records) => ({
    existingCall: records.get('calls', id),
    participants: requireUsers(records, participantIds),
    project: findProject(records, input, actor),
  }));
  // Without this check, a repeated request would be reported as a clash with its own call.
  if (existingCall) throw new DomainError('id_taken', `A call with id ${id} exists`);
  assertParticipants({ actor, medium, project, participants, invitees: participants });
  assertStartInRange(startsAt, now);

  const listStarts = (firstStartsAt: string) => listOccurrenceStarts(firstStartsAt, repeat);
  const booking = { startsAt, durationMin, listStarts };
  await checkBooking(write, booking, { participants, ignoredCallIds: [], allowClash });

  const calls = listStarts(startsAt).map((occurrenceStart, index): Call => ({
    id: index === 0 ? id : deriveId(id, 'occurrence', String(index)),
    projectId: project?.id ?? null,
    title,
    agenda,
    medium,
    startsAt: occurrenceStart,
    durationMin,
    organizerId: actor.id,
    participantIds,
    replies: [createAcceptance(actor.id)],
    status: 'scheduled',
    cancelReason: '',
    roomId: randomUUID(),
    seriesId: repeat ? id : null,
    repeat: repeat && { ...repeat, occurrenceIndex: index },
    sequence: 0,
    scheduledAt: now,
    invitationSent: index === 0,
    notes: '',
  }));
  await write.save({ created: { calls } });
}
