import type { User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { STATUSES_WITH_ACCESS } from '@traklin/domain/account/status';
import type { NotificationKind } from '@traklin/domain/notifications/kinds';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { accounts, users } from '../account/tables';
import { isAnyOf } from '../database/conditions';
import type { Database } from '../database/connection';
import type { ReadScope } from '../records/record-source';

export interface Recipient extends User {
  email: string;
  /** `locale`, or for `system` the language that the user's app last reported. */
  language: Language;
}

/** Loads the invited and active users who meet `condition`. Nobody else gets mail. */
export async function loadRecipients(
  db: Database,
  condition: SQL | undefined,
): Promise<Recipient[]> {
  const rows = await db
    .select({ user: users, accountLanguage: accounts.language })
    .from(users)
    .leftJoin(accounts, eq(accounts.userId, users.id))
    .where(and(inArray(users.status, STATUSES_WITH_ACCESS), condition));

  return rows.flatMap(
    ({ user: { accessCounter: _accessCounter, email, ...user }, accountLanguage }) => {
      const language = user.locale === 'system' ? (accountLanguage ?? 'en') : user.locale;
      return email ? [{ ...user, email, language }] : [];
    },
  );
}

/** Loads the studio's recipients among `userIds`, without those who have switched `kind` off. */
export async function loadSubscribedRecipients(
  { db, studio }: Omit<ReadScope, 'actor'>,
  userIds: readonly string[],
  kind: NotificationKind | null,
): Promise<Recipient[]> {
  const recipients = await loadRecipients(
    db,
    and(eq(users.studioId, studio.id), isAnyOf(users.id, userIds)),
  );
  return recipients.filter((recipient) => !kind || !recipient.mutedNotifications.includes(kind));
}
