import type { Studio, User } from '@traklin/domain/account/records';
import { DomainError } from '@traklin/domain/core/domain-error';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { sessions, studios, users } from './tables';

const { accessCounter: _accessCounter, ...userColumns } = getTableColumns(users);

/** Loads a session's user and studio, or throws `unauthenticated` when the session has ended. */
export async function loadSession(
  db: Database,
  sessionId: string,
): Promise<{ actor: User; studio: Studio }> {
  const [session] = await prepareQuery(db, 'load_session', () =>
    db
      .select({ actor: userColumns, studio: studios })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .innerJoin(studios, eq(studios.id, users.studioId))
      .where(and(eq(sessions.id, sql.placeholder('sessionId')), eq(users.status, 'active'))),
  ).execute({ sessionId });
  if (!session) throw new DomainError('unauthenticated', 'The session has ended');
  return session;
}

export async function loadStudio(db: Database, studioId: string): Promise<Studio> {
  const [studio] = await db.select().from(studios).where(eq(studios.id, studioId));
  if (!studio) throw new DomainError('not_found', `No studio has id ${studioId}`);
  return studio;
}
