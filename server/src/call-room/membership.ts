import {
  enterRoomSchema,
  leaveRoomSchema,
  updateMediaSchema,
  type EnterRoomReply,
} from '@traklin/domain/call-room/protocol';
import { DomainError } from '@traklin/domain/core/domain-error';
import { parseInput } from '@traklin/domain/core/parse-input';
import { and, eq } from 'drizzle-orm';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { CallerContext } from '../feature';
import type { UserSocket } from '../sockets/rooms';
import { runSystemWrite } from '../writes/run-write';
import { admitMember } from './admit-member';
import { isLiveMember } from './leases';
import { emitEjection, publishRoster } from './roster';
import { trackPresence } from './socket-presence';
import { callMembers } from './tables';
import { announceWaitingMember } from './waiting-banner';

const entryLimiter = new RateLimiterMemory({ points: 30, duration: 60 });

function isOwnMember(socket: UserSocket, peerId: string) {
  return isLiveMember(and(eq(callMembers.peerId, peerId), eq(callMembers.socketId, socket.id)));
}

export async function enterRoom(
  payload: unknown,
  context: CallerContext,
  socket: UserSocket,
): Promise<EnterRoomReply> {
  const { services, actor, studio } = context;
  const input = parseInput(enterRoomSchema, payload);
  await entryLimiter.consume(actor.id).catch(() => {
    throw new DomainError('rate_limited', `User ${actor.id} entered rooms too often`);
  });
  // The studio's lock orders this entry against other entries and against a cancellation.
  const { call, peerId, replacedMember } = await runSystemWrite(services, studio.id, ({ db }) =>
    admitMember({ ...context, db }, socket.id, input),
  );

  const room = { callId: call.id, roomId: call.roomId };
  await trackPresence(socket, { context, room });
  if (replacedMember) {
    emitEjection(services, replacedMember, 'call_joined_elsewhere');
    if (replacedMember.callId !== call.id) await publishRoster(context, replacedMember);
  }
  const roster = await publishRoster(context, room);
  if (roster.members.length === 1 && !input.previousPeerId)
    await announceWaitingMember(context, call);
  return { peerId, roster };
}

export async function leaveRoom(
  payload: unknown,
  context: CallerContext,
  socket: UserSocket,
): Promise<void> {
  const { peerId } = parseInput(leaveRoomSchema, payload);
  const [member] = await context.db
    .delete(callMembers)
    .where(isOwnMember(socket, peerId))
    .returning();
  if (member) await publishRoster(context, member);
}

export async function updateMediaState(
  payload: unknown,
  context: CallerContext,
  socket: UserSocket,
): Promise<void> {
  const { peerId, ...mediaState } = parseInput(updateMediaSchema, payload);
  const [member] = await context.db
    .update(callMembers)
    .set(mediaState)
    .where(isOwnMember(socket, peerId))
    .returning();
  if (!member) throw new DomainError('forbidden', `The socket is not in a room as peer ${peerId}`);
  await publishRoster(context, member);
}
