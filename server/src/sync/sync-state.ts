import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import type { StaffCursor } from './cursor';
import { studioVersions, writes } from './tables';

const cursorWrite = alias(writes, 'cursor_write');

/**
 * Selects the role of `userId`, the cursor of a phone that has every change, and the nonce of the
 * write with `cursorVersion`. Both parameters are placeholders.
 */
export function buildSyncStateQuery(db: Database) {
  return db
    .select({
      role: users.role,
      latest: sql<StaffCursor>`json_build_object(
        'version', ${writes.version},
        'nonce', ${writes.nonce},
        'accessCounter', ${users.accessCounter})`.as('latest'),
      cursorNonce: cursorWrite.nonce,
    })
    .from(users)
    .innerJoin(studioVersions, eq(studioVersions.studioId, users.studioId))
    .innerJoin(
      writes,
      and(eq(writes.studioId, users.studioId), eq(writes.version, studioVersions.version)),
    )
    .leftJoin(
      cursorWrite,
      and(
        eq(cursorWrite.studioId, users.studioId),
        eq(cursorWrite.version, sql.placeholder('cursorVersion')),
      ),
    )
    .where(eq(users.id, sql.placeholder('userId')));
}

export async function loadSyncState(db: Database, userId: string, cursor: StaffCursor | undefined) {
  const [state] = await prepareQuery(db, 'load_sync_state', () => buildSyncStateQuery(db)).execute({
    userId,
    cursorVersion: cursor?.version ?? null,
  });
  if (!state) throw new Error(`The studio of user ${userId} has no latest write`);
  return state;
}

/** False after a change of role, and after a restore that lost the cursor's write. */
export function isCursorValid(
  cursor: StaffCursor,
  { latest, cursorNonce }: { latest: StaffCursor; cursorNonce: string | null },
): boolean {
  return cursor.nonce === cursorNonce && cursor.accessCounter === latest.accessCounter;
}
