import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';

const LOCK_KEY = sql`hashtext('traklin_backup')`;

/** Postpones the removal of deleted records' files until the connection of `db` closes. */
export async function acquireBackupLock(db: Database): Promise<void> {
  await db.execute(sql`select pg_advisory_lock(${LOCK_KEY})`);
}

export async function isBackupRunning(db: Database): Promise<boolean> {
  const { rows } = await db.execute(
    sql`select pg_try_advisory_xact_lock_shared(${LOCK_KEY}) as "isLockFree"`,
  );
  return !rows[0]?.isLockFree;
}
