import { addMinutes } from '@traklin/domain/core/dates';
import { DomainError } from '@traklin/domain/core/domain-error';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { loadRecipients } from '../mail/recipients';
import type { Services } from '../services';
import { runSystemWrite } from '../writes/run-write';
import { generateToken, hashToken } from './opaque-tokens';
import { hashPassword, saveAccount } from './passwords';
import { CURRENT_DATABASE_ID } from './restored-credentials';
import { endUserSessions } from './sessions';
import { passwordLinks, users } from './tables';

export type LinkPurpose = (typeof passwordLinks.$inferSelect)['purpose'];

const LIFETIME_MINUTES: Record<LinkPurpose, number> = { reset: 60, invitation: 14 * 24 * 60 };

/** Stores a new link for the user and returns its token. */
export async function createPasswordLink(
  db: Database,
  userId: string,
  purpose: LinkPurpose,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addMinutes(new Date().toISOString(), LIFETIME_MINUTES[purpose]);
  await db.insert(passwordLinks).values({
    hash: hashToken(token),
    userId,
    purpose,
    expiresAt,
    databaseId: CURRENT_DATABASE_ID,
  });
  return token;
}

export function buildPasswordUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/password?token=${token}`;
}

export async function deletePasswordLinks(db: Database, userId: string): Promise<void> {
  await db.delete(passwordLinks).where(eq(passwordLinks.userId, userId));
}

/** Finds a link and its user without using it up. */
export async function findPasswordLink(db: Database, token: string) {
  const [link] = await db
    .select()
    .from(passwordLinks)
    .where(eq(passwordLinks.hash, hashToken(token)));
  if (!link) return undefined;
  const [recipient] = await loadRecipients(db, eq(users.id, link.userId));
  return (
    recipient && {
      recipient,
      purpose: link.purpose,
      isExpired: link.expiresAt <= new Date().toISOString(),
    }
  );
}

async function requireLinkRecipient(db: Database, token: string) {
  const link = await findPasswordLink(db, token);
  if (!link) throw new DomainError('link_invalid', 'The token is unknown or has been used');
  if (link.isExpired) throw new DomainError('link_expired', 'The token has expired');
  return link.recipient;
}

/** Finishes a reset or an invitation. Every session and every other link of the user ends. */
export async function setPassword(
  { token, password, timeZone }: ParsedInput<'setPassword'>,
  { services }: { services: Services },
) {
  const { studioId } = await requireLinkRecipient(services.db, token);
  const passwordHash = await hashPassword(password);

  return runSystemWrite(services, studioId, async (write) => {
    // Checked again under the lock, so that only one of two concurrent uses succeeds.
    const { language: _language, ...user } = await requireLinkRecipient(write.db, token);
    await deletePasswordLinks(write.db, user.id);
    await saveAccount(write.db, { userId: user.id, passwordHash });
    await endUserSessions(write, user.id);
    if (user.status === 'invited') {
      const changes = { status: 'active', timeZone: timeZone ?? user.timeZone } as const;
      await write.save({ updated: { users: [{ ...user, ...changes }] } });
    }
    return { email: user.email };
  });
}
