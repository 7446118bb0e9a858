import { sessions } from '../account/tables';
import { isAnyOf } from '../database/conditions';
import { listIds } from '../records/by-kind';
import type { Services } from '../services';

const SWEEP_INTERVAL_MS = 30_000;

export async function disconnectEndedSessions({ io, db }: Services): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const liveSessions = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(isAnyOf(sessions.id, sessionIds));
  const liveSessionIds = new Set(listIds(liveSessions));
  for (const socket of sockets) {
    if (!liveSessionIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
}

/**
 * Ending a session disconnects its sockets at once. This covers a process that missed that
 * notification while its database connection was down.
 */
export function startSessionSweep(services: Services) {
  return setInterval(() => {
    disconnectEndedSessions(services).catch((error: unknown) => {
      services.logger.warn({ error }, 'Could not check the sessions of open sockets');
    });
  }, SWEEP_INTERVAL_MS);
}
