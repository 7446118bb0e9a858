import { sendSignalSchema } from '@traklin/domain/call-room/protocol';
import { DomainError } from '@traklin/domain/core/domain-error';
import { parseInput } from '@traklin/domain/core/parse-input';
import { eq, or, sql } from 'drizzle-orm';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { prepareQuery } from '../database/prepared-query';
import type { CallerContext } from '../feature';
import { getSocketEmitter, type UserSocket } from '../sockets/rooms';
import { isLiveMember } from './leases';
import { callMembers } from './tables';

/** Joining five others takes five session descriptions and up to about a hundred candidates. */
const signalLimiter = new RateLimiterMemory({ points: 500, duration: 10 });
const DESCRIPTION_POINTS = 10;

/** Forwards a signal to one member of the sender's room. */
export async function forwardSignal(
  payload: unknown,
  { services, db, actor }: CallerContext,
  socket: UserSocket,
): Promise<void> {
  const { toPeerId, signal } = parseInput(sendSignalSchema, payload);
  await signalLimiter.consume(actor.id, 'sdp' in signal ? DESCRIPTION_POINTS : 1).catch(() => {
    throw new DomainError('rate_limited', `User ${actor.id} sent too many signals`);
  });

  const { callId, peerId, socketId } = callMembers;
  const members = await prepareQuery(db, 'load_signal_members', () =>
    db
      .select({ callId, peerId, socketId })
      .from(callMembers)
      .where(
        isLiveMember(
          or(eq(socketId, sql.placeholder('socketId')), eq(peerId, sql.placeholder('toPeerId'))),
        ),
      ),
  ).execute({ socketId: socket.id, toPeerId });

  const sender = members.find((member) => member.socketId === socket.id);
  if (!sender) throw new DomainError('forbidden', 'The socket is not in a room');
  const recipient = members.find((member) => member.peerId === toPeerId);
  if (recipient?.callId !== sender.callId || !recipient.socketId) {
    throw new DomainError('not_found', `Peer ${toPeerId} is not connected to the sender's room`);
  }
  getSocketEmitter(services.io, recipient.socketId).emit('call-room:signal', {
    fromPeerId: sender.peerId,
    signal,
  });
}
