import { randomUUID } from 'node:crypto';

import { getClientStudioView } from '@traklin/domain/account/client-view';
import type { SessionGrant } from '@traklin/domain/account/session';
import { DomainError } from '@traklin/domain/core/domain-error';
import { isStaff } from '@traklin/domain/core/roles';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';
import type { CallerContext } from '../feature';
import type { Services } from '../services';
import { getSessionRoom } from '../sockets/rooms';
import { runWrite } from '../writes/run-write';
import type { Write } from '../writes/write';
import { loadSession } from './load-session';
import { generateToken, hashToken } from './opaque-tokens';
import { CURRENT_DATABASE_ID } from './restored-credentials';
import { refreshTokens, sessions } from './tables';

/** A session last used before this instant has expired: it has been idle for 180 whole days. */
export const SESSION_IDLE_CUTOFF = sql`now() - interval '181 days'`;

/** Issues new tokens for a session. `parentHash` is that of the refresh token being exchanged. */
export async function issueGrant(
  services: Services,
  db: Database,
  sessionId: string,
  parentHash: string | null,
): Promise<SessionGrant> {
  const { actor: user, studio } = await loadSession(db, sessionId);
  const refreshToken = generateToken();
  await db
    .insert(refreshTokens)
    .values({ hash: hashToken(refreshToken), sessionId, parentHash, createdAt: sql`now()` });
  return {
    accessToken: await services.accessTokens.issueToken(sessionId),
    refreshToken,
    user,
    studio: isStaff(user) ? studio : getClientStudioView(studio),
  };
}

export async function startSession(
  services: Services,
  db: Database,
  userId: string,
  deviceName = '',
): Promise<SessionGrant> {
  const id = randomUUID();
  await db.insert(sessions).values({
    id,
    userId,
    deviceName,
    createdAt: sql`now()`,
    lastUsedAt: sql`now()`,
    databaseId: CURRENT_DATABASE_ID,
  });
  return issueGrant(services, db, id, null);
}

/** Closes the sessions' sockets in every server process. */
export function disconnectSessions({ io }: Services, endedSessions: { id: string }[]): void {
  for (const { id } of endedSessions) io.in(getSessionRoom(id)).disconnectSockets(true);
}

/** Ends the user's sessions that meet `condition`, and returns how many there were. */
export async function endUserSessions(
  write: Pick<Write, 'services' | 'db' | 'afterCommit'>,
  userId: string,
  condition?: SQL,
): Promise<number> {
  const endedSessions = await write.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), condition))
    .returning({ id: sessions.id });
  write.afterCommit(() => disconnectSessions(write.services, endedSessions));
  return endedSessions.length;
}

export async function listSessions(_input: unknown, { db, actor, sessionId }: CallerContext) {
  const { id, deviceName, createdAt, lastUsedAt } = sessions;
  const rows = await db
    .select({ id, deviceName, createdAt, lastUsedAt })
    .from(sessions)
    .where(and(eq(sessions.userId, actor.id), gt(lastUsedAt, SESSION_IDLE_CUTOFF)))
    .orderBy(desc(lastUsedAt));
  return { sessions: rows.map((row) => ({ ...row, isCurrent: row.id === sessionId })) };
}

export function revokeSession({ id }: ParsedInput<'revokeSession'>, context: CallerContext) {
  return runWrite(context, async (write) => {
    const endedCount = await endUserSessions(write, write.actor.id, eq(sessions.id, id));
    if (endedCount === 0) throw new DomainError('not_found', `The caller has no session ${id}`);
  });
}
