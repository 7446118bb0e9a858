import { isStaff } from '@traklin/domain/core/roles';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { runTransaction } from '../database/transaction';
import type { CallerContext } from '../feature';
import { readChangePage } from './change-page';
import { readClientPage } from './client-page';
import { decodeCursor, staffCursorSchema, type StaffCursor } from './cursor';
import type { SerializedPage } from './serialized-page';
import { readSnapshotPage } from './snapshot-page';
import { studioVersions, writes } from './tables';

const cursorWrite = alias(writes, 'cursor_write');

/** Loads the user's access, the studio's latest write, and the nonce of the cursor's version. */
async function loadSyncState(db: Database, userId: string, cursor: StaffCursor | undefined) {
  const [state] = await prepareQuery(db, 'load_sync_state', () =>
    db
      .select({
        role: users.role,
        accessCounter: users.accessCounter,
        version: writes.version,
        nonce: writes.nonce,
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
      .where(eq(users.id, sql.placeholder('userId'))),
  ).execute({ userId, cursorVersion: cursor?.version ?? null });
  if (!state) throw new Error(`The studio of user ${userId} has no latest write`);
  return state;
}

/** Reads the page that follows `encodedCursor`, all of it from one snapshot of the database. */
export function readSyncPage(
  context: CallerContext,
  encodedCursor: string | undefined,
): Promise<SerializedPage> {
  const cursor = decodeCursor(staffCursorSchema, encodedCursor);

  async function readPage(db: Database): Promise<SerializedPage> {
    const { role, cursorNonce, ...latest } = await loadSyncState(db, context.actor.id, cursor);
    const scope = { db, studio: context.studio, actor: { ...context.actor, role } };
    if (!isStaff(scope.actor)) return readClientPage(scope, encodedCursor);

    if (cursor?.nonce !== cursorNonce || cursor.accessCounter !== latest.accessCounter) {
      return readSnapshotPage(scope, undefined, latest);
    }
    return cursor.snapshot
      ? readSnapshotPage(scope, cursor, latest)
      : readChangePage(scope, cursor, latest);
  }

  return runTransaction(context.services.db, readPage, 'repeatable read, read only');
}
