import { eq } from 'drizzle-orm';

import type { CallerContext } from '../feature';
import type { Services } from '../services';
import type { UserSocket } from '../sockets/rooms';
import { CONNECTED_EXPIRY, DISCONNECTED_EXPIRY, isLiveMember } from './leases';
import { loadRoster, publishRoster, type RoomKey } from './roster';
import { callMembers } from './tables';

interface Presence {
  context: CallerContext;
  room: RoomKey;
}

/** Lets the heartbeat and disconnection of a socket outside any room skip the database. */
const presenceBySocket = new WeakMap<UserSocket, Presence>();

/** Also resends the roster, which drops expired members and repairs a missed event. */
async function renewLease(socket: UserSocket): Promise<void> {
  const presence = presenceBySocket.get(socket);
  if (!presence) return;
  const { db } = presence.context;
  const { rowCount } = await db
    .update(callMembers)
    .set({ expiresAt: CONNECTED_EXPIRY })
    .where(isLiveMember(eq(callMembers.socketId, socket.id)));
  const hasLeft = rowCount === 0 && presenceBySocket.get(socket) === presence;
  if (hasLeft) presenceBySocket.delete(socket);

  // `publishRoster` checks access, which a former member may have lost.
  if (rowCount === 0) await publishRoster(presence.context, presence.room);
  else socket.emit('call-room:roster', await loadRoster(db, presence.room));
}

/** After a sign-out the row has been deleted with its session, so the roster omits the member. */
async function markDisconnected(socket: UserSocket): Promise<void> {
  const presence = presenceBySocket.get(socket);
  if (!presence) return;
  await presence.context.db
    .update(callMembers)
    .set({ socketId: null, expiresAt: DISCONNECTED_EXPIRY })
    .where(isLiveMember(eq(callMembers.socketId, socket.id)));
  await publishRoster(presence.context, presence.room);
}

export async function trackPresence(socket: UserSocket, presence: Presence): Promise<void> {
  presenceBySocket.set(socket, presence);
  // The socket may have closed while its entry waited for the studio's lock.
  if (socket.disconnected) await markDisconnected(socket);
}

export function watchSocket(socket: UserSocket, { logger }: Services): void {
  const logError = (error: unknown) => logger.warn({ error }, 'Could not update a call member');

  socket.conn.on('heartbeat', () => renewLease(socket).catch(logError));
  socket.on('disconnect', (reason) => {
    // The full lease gives members time to resume after a restart.
    if (reason !== 'server shutting down') markDisconnected(socket).catch(logError);
  });
}
