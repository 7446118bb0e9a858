import { randomUUID } from 'node:crypto';

import type { EnterRoomInput } from '@traklin/domain/call-room/protocol';
import { MAX_VIDEO_PARTICIPANT_COUNT, type Call } from '@traklin/domain/calls/records';
import { DomainError } from '@traklin/domain/core/domain-error';
import { eq } from 'drizzle-orm';

import { calls } from '../calls/tables';
import type { CallerContext } from '../feature';
import { loadRecords } from '../records/load-records';
import { assertJoinable } from './join-call';
import { CONNECTED_EXPIRY, isLiveMember } from './leases';
import { callMembers, type MemberRow } from './tables';

interface Admission {
  call: Call;
  peerId: string;
  /** The user's membership on another device or in another call, which this one replaces. */
  replacedMember?: MemberRow;
}

/** Resumes or creates the caller's membership. `context.db` must hold the studio's lock. */
export async function admitMember(
  context: CallerContext,
  socketId: string,
  { roomId, previousPeerId, ...mediaState }: EnterRoomInput,
): Promise<Admission> {
  const { db, actor, studio, sessionId } = context;
  const isOwnRow = eq(callMembers.userId, actor.id);
  const connection = { ...mediaState, sessionId, socketId, expiresAt: CONNECTED_EXPIRY };
  const [call] = await loadRecords(context, 'calls', eq(calls.roomId, roomId));
  const [member] = await db.select().from(callMembers).where(isLiveMember(isOwnRow));

  if (call && member?.callId === call.id && member.peerId === previousPeerId) {
    await db.update(callMembers).set(connection).where(isOwnRow);
    return { call, peerId: member.peerId };
  }

  assertJoinable(call, actor.id);
  if (previousPeerId && member && member.sessionId !== sessionId) {
    throw new DomainError(
      'call_joined_elsewhere',
      `Another session replaced peer ${previousPeerId}`,
    );
  }
  await db.delete(callMembers).where(isOwnRow);
  const memberCount = await db.$count(callMembers, isLiveMember(eq(callMembers.callId, call.id)));
  if (memberCount >= MAX_VIDEO_PARTICIPANT_COUNT) {
    throw new DomainError('call_full', `Room ${roomId} has ${memberCount} members`);
  }

  const peerId = randomUUID();
  await db.insert(callMembers).values({
    ...connection,
    userId: actor.id,
    studioId: studio.id,
    callId: call.id,
    roomId,
    peerId,
  });
  return { call, peerId, replacedMember: member };
}
