import { randomUUID } from 'node:crypto';

import { buildUser } from '@traklin/domain/account/new-user';
import type { User } from '@traklin/domain/account/records';
import type { Call } from '@traklin/domain/calls/records';
import type { ScheduleSource } from '@traklin/server/calls/scheduling/schedule';

export function buildCall(fields: Partial<Call> = {}): Call {
  const participantIds = fields.participantIds ?? ['organizer', 'guest'];
  return {
    id: randomUUID(),
    projectId: null,
    title: 'Kitchen review',
    agenda: '',
    medium: 'video',
    startsAt: '2027-03-09T10:00:00.000Z',
    durationMin: 30,
    organizerId: participantIds[0] ?? 'organizer',
    participantIds,
    replies: [],
    status: 'scheduled',
    cancelReason: '',
    roomId: randomUUID(),
    seriesId: null,
    repeat: null,
    sequence: 0,
    scheduledAt: '2027-03-01T00:00:00.000Z',
    invitationSent: true,
    notes: '',
    ...fields,
  };
}

export function buildParticipant(fields: Partial<User> = {}): User {
  return buildUser({
    id: 'organizer',
    studioId: 'studio',
    role: 'member',
    status: 'active',
    displayName: 'Sample designer',
    email: 'designer@example.test',
    timeZone: 'UTC',
    callBufferMin: 15,
    callNoticeHours: 24,
    ...fields,
  });
}

/** By default: one designer who works Monday to Friday, 09:00 to 18:00 UTC. */
export function buildScheduleSource(fields: Partial<ScheduleSource> = {}): ScheduleSource {
  return {
    actor: { role: 'member' },
    now: '2027-03-01T00:00:00.000Z',
    studio: { weekStart: 'mon', timeZone: 'UTC' },
    participants: [buildParticipant()],
    calls: [],
    timeBlocks: [],
    approvedTimeOff: [],
    closures: [],
    ...fields,
  };
}
