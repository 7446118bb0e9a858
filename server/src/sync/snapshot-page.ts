import type { Actor } from '@traklin/domain/core/roles';
import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { buildVisibilityCondition, deriveRecordFields } from '../records/load-records';
import type { ReadScope } from '../records/record-source';
import { getRecordColumns, getTable, recordSources } from '../records/sources';
import { encodeCursor, getChangePosition, type StaffCursor } from './cursor';
import type { SerializedPage } from './serialized-page';

export const SNAPSHOT_PAGE_SIZE = 4_000;

type StaffScope = ReadScope & { actor: Actor };

type Batch = { json: string | null; recordCount: number; lastId: string };

function formatColumn(column: PgColumn): SQL {
  return column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;
}

/** Reads the next `limit` visible records in id order, serialised by PostgreSQL. */
async function readBatch(
  scope: StaffScope,
  kind: RecordKind,
  afterId: string | undefined,
  limit: number,
): Promise<Batch> {
  const table = getTable(kind);
  const fields = Object.entries(getRecordColumns(kind)).map(
    ([field, column]) => sql`${formatColumn(column)} as ${sql.identifier(field)}`,
  );
  const condition = and(
    buildVisibilityCondition(kind, scope.actor.role, scope.actor),
    afterId === undefined ? undefined : gt(table.id, afterId),
  );
  const { rows } = await scope.db.execute<Batch>(sql`
    select json_agg(record)::text as json, count(*)::int as "recordCount",
      max(record.id::text collate "C") as "lastId"
    from (
      select ${sql.join(fields, sql`, `)} from ${table}
      where ${condition} order by ${table.id} limit ${limit}
    ) record`);
  const [batch] = rows as [Batch];
  if (batch.json === null || !recordSources[kind].deriveFields) return batch;
  return {
    ...batch,
    json: JSON.stringify(deriveRecordFields(scope, kind, JSON.parse(batch.json))),
  };
}

async function countVisibleRecords({ db, actor }: StaffScope): Promise<number> {
  const counts = RECORD_KINDS.map(
    (kind) => sql`(select count(*) from ${getTable(kind)}
      where ${buildVisibilityCondition(kind, actor.role, actor)})`,
  );
  const { rows } = await db.execute(sql`select ${sql.join(counts, sql` + `)} as total`);
  return Number(rows[0]?.total);
}

/**
 * Reads one page of a full replacement straight from the tables, kind after kind. The cursor keeps
 * the version of the first page, so whatever changes meanwhile arrives in the pages after the last.
 */
export async function readSnapshotPage(
  scope: StaffScope,
  cursor: StaffCursor | undefined,
  latest: StaffCursor,
): Promise<SerializedPage> {
  const position = cursor?.snapshot;
  const change = getChangePosition(cursor ?? latest);
  const hasChanges = change.version <= latest.version;
  const baseCursor = hasChanges ? { ...latest, change } : latest;
  const page: SerializedPage = {
    cursor: encodeCursor(baseCursor),
    more: hasChanges,
    replace: position ? [] : RECORD_KINDS,
    recordsJson: {},
    removed: {},
  };

  let recordCount = 0;
  for (const kind of RECORD_KINDS.slice(position ? RECORD_KINDS.indexOf(position.kind) : 0)) {
    const afterId = kind === position?.kind ? position.id : undefined;
    const batch = await readBatch(scope, kind, afterId, SNAPSHOT_PAGE_SIZE - recordCount);
    if (batch.json !== null) page.recordsJson[kind] = batch.json;
    recordCount += batch.recordCount;
    if (recordCount === SNAPSHOT_PAGE_SIZE) {
      page.cursor = encodeCursor({ ...baseCursor, snapshot: { kind, id: batch.lastId } });
      page.more = true;
      break;
    }
  }
  if (!position) page.totalCount = page.more ? await countVisibleRecords(scope) : recordCount;
  return page;
}
