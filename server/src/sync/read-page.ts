import { isStaff } from '@traklin/domain/core/roles';

import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import type { CallerContext } from '../feature';
import { readChangePage } from './change-page';
import { readClientPage } from './client-page';
import { decodeCursor, staffCursorSchema } from './cursor';
import type { SerializedPage } from './serialized-page';
import { readSnapshotPage } from './snapshot-page';
import { isCursorValid, loadSyncState } from './sync-state';

/** Reads the page that follows `encodedCursor`, all of it from one snapshot of the database. */
export async function readSyncPage(
  context: CallerContext,
  encodedCursor: string | undefined,
): Promise<SerializedPage> {
  const cursor = decodeCursor(staffCursorSchema, encodedCursor);
  if (isStaff(context.actor) && cursor && !cursor.snapshot) {
    const changePage = await readChangePage(context, cursor);
    if (changePage) return changePage;
  }

  async function readReplacementPage(db: Database): Promise<SerializedPage> {
    const state = await loadSyncState(db, context.actor.id, cursor);
    const scope = { db, studio: context.studio, actor: { ...context.actor, role: state.role } };
    if (!isStaff(scope.actor)) return readClientPage(scope, encodedCursor);

    const canResume = cursor?.snapshot && isCursorValid(cursor, state);
    return readSnapshotPage(scope, canResume ? cursor : undefined, state.latest);
  }

  return runTransaction(context.services.db, readReplacementPage, 'repeatable read, read only');
}
