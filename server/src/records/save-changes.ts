import type { RecordChanges } from '@traklin/domain/core/rule';
import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import type { Database } from '../database/connection';
import { listEntriesByKind } from './by-kind';
import { getStudioColumn, getTable } from './sources';

/** Keeps the widest table's insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

/**
 * Stores `changes` without running any feature's hooks. `db` must be the transaction of a write,
 * or the changes get a version that phones have already passed.
 */
export async function saveChanges(
  db: Database,
  studioId: string,
  changes: RecordChanges,
): Promise<void> {
  for (const [kind, records] of listEntriesByKind<{ id: string }>(changes.created)) {
    const rows = records.map((record) => ({ ...record, studioId }));
    for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
      await db.insert(getTable(kind)).values(rows.slice(offset, offset + INSERT_BATCH_SIZE));
    }
  }
  for (const [kind, records] of listEntriesByKind<{ id: string }>(changes.updated)) {
    const table = getTable(kind);
    for (const { id, ...fields } of records) {
      await db
        .update(table)
        .set(fields)
        .where(and(eq(table.id, id), eq(getStudioColumn(kind), studioId)));
    }
  }
  for (const [kind, ids] of listEntriesByKind(changes.removed).reverse()) {
    const table = getTable(kind);
    await db.delete(table).where(and(isAnyOf(table.id, ids), eq(getStudioColumn(kind), studioId)));
  }
}
