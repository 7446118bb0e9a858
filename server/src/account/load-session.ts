import type { Studio, User } from '@traklin/domain/account/records';
import { DomainError } from '@traklin/domain/core/domain-error';
import type { RecordKind, RecordOf } from '@traklin/domain/records';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { buildRecordQuery } from '../records/record-query';
import { sessions, studios, users } from './tables';

const sessionUser = alias(users, 'session_owner');

function selectRecord<Kind extends RecordKind>(kind: Kind, condition?: SQL) {
  const recordQuery = buildRecordQuery(kind, undefined, sessionUser, condition);
  return sql<RecordOf<Kind>>`(select to_json(record) from (${recordQuery}) record)`;
}

/** Loads a session's user and studio, or throws `unauthenticated` when the session has ended. */
export async function loadSession(
  db: Database,
  sessionId: string,
): Promise<{ actor: User; studio: Studio }> {
  const [session] = await prepareQuery(db, 'load_session', () =>
    db
      .select({
        actor: selectRecord('users', eq(users.id, sessionUser.id)),
        studio: selectRecord('studios'),
      })
      .from(sessions)
      .innerJoin(sessionUser, eq(sessionUser.id, sessions.userId))
      .where(and(eq(sessions.id, sql.placeholder('sessionId')), eq(sessionUser.status, 'active'))),
  ).execute({ sessionId });
  if (!session) throw new DomainError('unauthenticated', 'The session has ended');
  return session;
}

export async function loadStudio(db: Database, studioId: string): Promise<Studio> {
  const [studio] = await db.select().from(studios).where(eq(studios.id, studioId));
  if (!studio) throw new DomainError('not_found', `No studio has id ${studioId}`);
  return studio;
}
