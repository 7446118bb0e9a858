import type { Actor } from '@traklin/domain/core/roles';
import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';
import { gt, sql } from 'drizzle-orm';

import { deriveRecordFields } from '../records/load-records';
import { buildRecordQuery } from '../records/record-query';
import type { ReadScope } from '../records/record-source';
import { getTable, recordSources } from '../records/sources';
import { encodeCursor, getChangePosition, type StaffCursor } from './cursor';
import type { SerializedPage } from './serialized-page';

export const SNAPSHOT_PAGE_SIZE = 4_000;

type StaffScope = ReadScope & { actor: Actor };

type Batch = { json: string | null; recordCount: number; lastId: string };

/** Reads the next `limit` visible records in id order, serialised by PostgreSQL. */
async function readBatch(
  scope: StaffScope,
  kind: RecordKind,
  afterId: string | undefined,
  limit: number,
): Promise<Batch> {
  const table = getTable(kind);
  const condition = afterId === undefined ? undefined : gt(table.id, afterId);
  const recordQuery = buildRecordQuery(kind, scope.actor.role, scope.actor, condition);
  const { rows } = await scope.db.execute<Batch>(sql`
    select json_agg(record)::text as json, count(*)::int as "recordCount",
      max(record.id::text collate "C") as "lastId"
    from (${recordQuery} order by ${table.id} limit ${limit}) record`);
  const [batch] = rows as [Batch];
  if (batch.json === null || !recordSources[kind].deriveFields) return batch;
  return {
    ...batch,
    json: JSON.stringify(deriveRecordFields(scope, kind, JSON.parse(batch.json))),
  };
}

async function countVisibleRecords({ db, actor }: StaffScope): Promise<number> {
  const counts = RECORD_KINDS.map(
    (kind) => sql`(select count(*) from (${buildRecordQuery(kind, actor.role, actor)}) record)`,
  );
  const { rows } = await db.execute(sql`select ${sql.join(counts, sql` + `)} as total`);
  return Number(rows[0]?.total);
}

/**
 * Reads one page of a full replacement straight from the tables, kind after kind. Changes resume
 * from the first page's version, so whatever changes meanwhile arrives after the last page.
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
