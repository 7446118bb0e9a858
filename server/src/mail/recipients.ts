import type { User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { accounts, users } from '../account/tables';
import type { Database } from '../database/connection';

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
    .where(and(inArray(users.status, ['invited', 'active']), condition));

  return rows.flatMap(
    ({ user: { accessCounter: _accessCounter, email, ...user }, accountLanguage }) => {
      const language = user.locale === 'system' ? (accountLanguage ?? 'en') : user.locale;
      return email ? [{ ...user, email, language }] : [];
    },
  );
}
