import { hash, verify } from '@node-rs/argon2';
import { DomainError } from '@traklin/domain/core/domain-error';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import type { CallerContext } from '../feature';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { PASSWORD_CONFIRMATIONS } from './limits';
import { accounts } from './tables';

/** The algorithm is the library's default, Argon2id. `memoryCost` is in KiB. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards encode the same accented letter in different ways. */
const normalizePassword = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_COST);
}

/** Takes as long without a `passwordHash` as with one, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

/** Creates the user's account row, or updates the fields given. */
export async function saveAccount(
  db: Database,
  account: typeof accounts.$inferInsert,
): Promise<void> {
  await db
    .insert(accounts)
    .values(account)
    .onConflictDoUpdate({ target: accounts.userId, set: account });
}

/** Throws `wrong_password` on `fieldName` unless `password` is the caller's. */
export async function confirmPassword(
  { services, db, actor, sessionId }: CallerContext,
  password: string,
  fieldName: string,
): Promise<void> {
  await consumeRateLimit(services, PASSWORD_CONFIRMATIONS, sessionId);
  const [account] = await db.select().from(accounts).where(eq(accounts.userId, actor.id));
  if (await verifyPassword(account?.passwordHash, password)) return;
  throw new DomainError('wrong_password', `${fieldName} is not the caller's password`, {
    fields: { [fieldName]: 'wrong_password' },
  });
}
