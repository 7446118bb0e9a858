import type { RecordChanges } from '@traklin/domain/core/rule';
import type { RecordKind } from '@traklin/domain/records';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { listEntriesByKind } from './by-kind';
import { getRecordColumns, getStudioColumn, getTable } from './sources';

/** Keeps the widest table's insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

async function updateRecord(
  db: Database,
  studioId: string,
  kind: RecordKind,
  record: Record<string, unknown>,
): Promise<void> {
  const table = getTable(kind);
  const columns = Object.entries(getRecordColumns(kind));
  // Drizzle would encode a placeholder's null as the JSON value null, so values are encoded here.
  const values = columns.map(([field, column]) => [
    field,
    record[field] === null ? null : column.mapToDriverValue(record[field]),
  ]);
  await prepareQuery(db, `update_${kind}`, () =>
    db
      .update(table)
      .set(Object.fromEntries(columns.map(([field]) => [field, sql`${sql.placeholder(field)}`])))
      .where(
        and(
          eq(table.id, sql.placeholder('id')),
          eq(getStudioColumn(kind), sql.placeholder('studioId')),
        ),
      ),
  ).execute({ ...Object.fromEntries(values), studioId });
}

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
    for (const record of records) await updateRecord(db, studioId, kind, record);
  }
  for (const [kind, ids] of listEntriesByKind(changes.removed).reverse()) {
    const table = getTable(kind);
    await db.delete(table).where(and(isAnyOf(table.id, ids), eq(getStudioColumn(kind), studioId)));
  }
}
