import { DomainError } from '@traklin/domain/core/domain-error';
import type { IdsByKind } from '@traklin/domain/records';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { studioVersions, writes } from '../sync/tables';

/** Takes the studio's lock until the transaction ends, and returns the write's version. */
export async function raiseStudioVersion(db: Database, studioId: string): Promise<number> {
  const [row] = await prepareQuery(db, 'raise_studio_version', () =>
    db
      .update(studioVersions)
      .set({ version: sql`${studioVersions.version} + 1` })
      .where(eq(studioVersions.studioId, sql.placeholder('studioId')))
      .returning({ version: studioVersions.version }),
  ).execute({ studioId });
  if (!row) throw new DomainError('not_found', `No studio has id ${studioId}`);
  return row.version;
}

/** Returns what the user's earlier write with `idempotencyKey` changed, if there was one. */
export async function findLoggedWrite(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<IdsByKind | undefined> {
  const [row] = await prepareQuery(db, 'find_logged_write', () =>
    db
      .select({ changedIds: writes.changedIds })
      .from(writes)
      .where(
        and(
          eq(writes.userId, sql.placeholder('userId')),
          eq(writes.idempotencyKey, sql.placeholder('idempotencyKey')),
        ),
      ),
  ).execute({ userId, idempotencyKey });
  return row?.changedIds;
}

export async function logWrite(
  db: Database,
  entry: Omit<typeof writes.$inferSelect, 'nonce' | 'createdAt'>,
): Promise<void> {
  await prepareQuery(db, 'log_write', () =>
    db.insert(writes).values({
      studioId: sql.placeholder('studioId'),
      version: sql.placeholder('version'),
      userId: sql.placeholder('userId'),
      idempotencyKey: sql.placeholder('idempotencyKey'),
      changedIds: sql.placeholder('changedIds'),
    }),
  ).execute(entry);
}
