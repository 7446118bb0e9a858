import { DomainError } from '@traklin/domain/core/domain-error';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { runTransaction } from '../database/transaction';
import type { PublicContext } from '../feature';
import { hashToken } from './opaque-tokens';
import { saveAccount } from './passwords';
import { disconnectSessions, issueGrant, SESSION_IDLE_CUTOFF } from './sessions';
import { refreshTokens, sessions } from './tables';

/** Ends the session that `refreshToken` belongs or belonged to. An unknown token changes nothing. */
export async function logout({ refreshToken }: ParsedInput<'logout'>, { services }: PublicContext) {
  const tokenSessionId = services.db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hashToken(refreshToken)));
  const endedSessions = await services.db
    .delete(sessions)
    .where(inArray(sessions.id, tokenSessionId))
    .returning({ id: sessions.id });
  disconnectSessions(services, endedSessions);
  return {};
}

/**
 * Accepts the token that was exchanged last, in case its reply was lost, and any token issued for
 * it. An older token means that two parties hold the session, which therefore ends.
 */
export async function refreshSession(input: ParsedInput<'refreshSession'>, context: PublicContext) {
  const { services } = context;
  const tokenHash = hashToken(input.refreshToken);

  const grant = await runTransaction(services.db, async (db) => {
    const [token] = await db.select().from(refreshTokens).where(eq(refreshTokens.hash, tokenHash));
    if (!token) return undefined;
    const [session] = await db
      .select()
      .from(sessions)
      .where(and(eq(sessions.id, token.sessionId), gt(sessions.lastUsedAt, SESSION_IDLE_CUTOFF)))
      .for('update');
    if (!session || ![tokenHash, token.parentHash].includes(session.lastUsedTokenHash))
      return undefined;

    await db
      .update(sessions)
      .set({ lastUsedTokenHash: tokenHash, lastUsedAt: sql`now()`, deviceName: input.deviceName })
      .where(eq(sessions.id, session.id));
    return issueGrant(services, db, session.id, tokenHash);
  });

  if (!grant) {
    await logout(input, context);
    throw new DomainError('unauthenticated', 'The refresh token is unknown, superseded or expired');
  }
  if (input.language)
    await saveAccount(services.db, { userId: grant.user.id, language: input.language });
  return grant;
}
