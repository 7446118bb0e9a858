import { DomainError } from '@traklin/domain/core/domain-error';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { and, eq } from 'drizzle-orm';

import { runTransaction } from '../database/transaction';
import type { PublicContext } from '../feature';
import { assertWithinRateLimit, consumeRateLimit } from '../rate-limits/rate-limit';
import { LOGIN_FAILURES, NETWORK_LOGIN_FAILURES } from './limits';
import { saveAccount, verifyPassword } from './passwords';
import { startSession } from './sessions';
import { accounts, users } from './tables';

function createCredentialsError(): DomainError {
  return new DomainError('invalid_credentials', 'The email or the password is wrong');
}

export async function login(
  { email, password, deviceName, language }: ParsedInput<'login'>,
  { services, clientNetwork }: PublicContext,
) {
  const [account] = await services.db
    .select({ userId: users.id, passwordHash: accounts.passwordHash })
    .from(users)
    .innerJoin(accounts, eq(accounts.userId, users.id))
    .where(and(eq(users.email, email), eq(users.status, 'active')));

  // The hash is part of the key, so that a password reset lifts the limit.
  const failureKey = `${clientNetwork}/${email}/${account?.passwordHash}`;
  async function applyLimits(applyLimit: typeof consumeRateLimit): Promise<void> {
    await applyLimit(services, LOGIN_FAILURES, failureKey);
    await applyLimit(services, NETWORK_LOGIN_FAILURES, clientNetwork);
  }

  await applyLimits(assertWithinRateLimit);
  const isCorrect = await verifyPassword(account?.passwordHash, password);
  // Guesses sent in parallel all pass the first check, so a correct one is checked again.
  await applyLimits(isCorrect ? assertWithinRateLimit : consumeRateLimit);
  if (!account || !isCorrect) throw createCredentialsError();

  const { userId, passwordHash } = account;
  return runTransaction(services.db, async (db) => {
    // With the row locked, a concurrent reset either ends this session or fails this check.
    const [lockedAccount] = await db
      .select()
      .from(accounts)
      .where(eq(accounts.userId, userId))
      .for('update');
    if (lockedAccount?.passwordHash !== passwordHash) throw createCredentialsError();
    if (language) await saveAccount(db, { userId, language });
    return startSession(services, db, userId, deviceName);
  });
}
