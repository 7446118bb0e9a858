import { getDateInZone } from '@traklin/domain/core/dates';
import type { Role } from '@traklin/domain/core/roles';
import {
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  type RecordsByKind,
} from '@traklin/domain/records';
import { sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { buildRecordQuery } from './record-query';
import type { ReadScope, RecordSource, Viewer } from './record-source';
import { getTable, recordSources } from './sources';

/** A list of ids, a condition on the kind's table, or undefined for every record. */
type Selection = readonly string[] | SQL | undefined;

const PLACEHOLDER_VIEWER: Viewer = {
  id: sql.placeholder('userId'),
  studioId: sql.placeholder('studioId'),
};

/** Selects a JSON array of visible records, or null. `studioId` and `userId` are placeholders. */
export function selectRecordList(kind: RecordKind, role: Role | undefined, condition?: SQL) {
  const recordQuery = buildRecordQuery(kind, role, PLACEHOLDER_VIEWER, condition);
  return sql<RecordOf<RecordKind>[] | null>`(select json_agg(record) from (${recordQuery}) record)`;
}

/** Builds a query of one row, with a JSON array of records for each of `kinds`. */
function buildQuery(db: Database, kinds: RecordKind[], role: Role | undefined, condition?: SQL) {
  const columns = kinds.map((kind) => [kind, selectRecordList(kind, role, condition)] as const);
  return db.select(Object.fromEntries(columns)).from(sql`(select) single_row`);
}

function selectRecords({ db, studio, actor }: ReadScope, kind: RecordKind, selection: Selection) {
  const role = actor?.role;
  const parameters = { studioId: studio.id, userId: actor?.id };
  const queryName = `${kind}_for_${role ?? 'server'}`;
  if (selection === undefined) {
    return prepareQuery(db, queryName, () => buildQuery(db, [kind], role)).execute(parameters);
  }
  if (!('length' in selection)) return buildQuery(db, [kind], role, selection).execute(parameters);
  if (selection.length === 0) return [];
  return prepareQuery(db, `${queryName}_by_id`, () =>
    buildQuery(db, [kind], role, isAnyOf(getTable(kind).id, sql.placeholder('ids'))),
  ).execute({ ...parameters, ids: selection });
}

export function deriveRecordFields<Kind extends RecordKind>(
  scope: ReadScope,
  kind: Kind,
  records: RecordOf<Kind>[],
): RecordOf<Kind>[] {
  const { deriveFields }: RecordSource<Kind> = recordSources[kind];
  if (!deriveFields) return records;
  const today = getDateInZone(new Date().toISOString(), scope.studio.timeZone);
  return records.map((record) => deriveFields(record, today));
}

/** Loads the rows that the actor may see, with every field. For decisions on the server only. */
export async function loadUnredactedRecords<Kind extends RecordKind>(
  scope: ReadScope,
  kind: Kind,
  selection?: Selection,
): Promise<RecordOf<Kind>[]> {
  const [row] = await selectRecords(scope, kind, selection);
  return deriveRecordFields(scope, kind, (row?.[kind] ?? []) as RecordOf<Kind>[]);
}

/** Returns `records`, which the actor may see, without the fields that are hidden from them. */
export async function redactRecords<Kind extends RecordKind>(
  { db, studio, actor }: ReadScope,
  kind: Kind,
  records: RecordOf<Kind>[],
): Promise<RecordOf<Kind>[]> {
  const { buildClientViews }: RecordSource<Kind> = recordSources[kind];
  if (actor?.role !== 'client' || !buildClientViews || records.length === 0) return records;
  return buildClientViews(records, { db, studio, actor });
}

/** Loads records as the actor may see them, in no particular order. */
export async function loadRecords<Kind extends RecordKind>(
  scope: ReadScope,
  kind: Kind,
  selection?: Selection,
): Promise<RecordOf<Kind>[]> {
  return redactRecords(scope, kind, await loadUnredactedRecords(scope, kind, selection));
}

/** Like `loadRecords` for every kind, but in one query. */
export async function loadAllRecords(scope: ReadScope): Promise<Required<RecordsByKind>> {
  const { db, studio, actor } = scope;
  const [row] = await prepareQuery(db, `all_for_${actor?.role ?? 'server'}`, () =>
    buildQuery(db, RECORD_KINDS, actor?.role),
  ).execute({ studioId: studio.id, userId: actor?.id });
  const entries = [];
  for (const kind of RECORD_KINDS) {
    const records = deriveRecordFields(scope, kind, row?.[kind] ?? []);
    entries.push([kind, await redactRecords(scope, kind, records)]);
  }
  return Object.fromEntries(entries);
}
