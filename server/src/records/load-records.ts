import { getDateInZone } from '@traklin/domain/core/dates';
import type { Role } from '@traklin/domain/core/roles';
import type { RecordKind, RecordOf } from '@traklin/domain/records';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { NO_ROWS, type ReadScope, type RecordSource, type Viewer } from './record-source';
import { getRecordColumns, getStudioColumn, getTable, recordSources } from './sources';

/** A list of ids, a condition on the kind's table, or undefined for every record. */
type Selection = readonly string[] | SQL | undefined;

const PLACEHOLDER_VIEWER: Viewer = {
  id: sql.placeholder('userId'),
  studioId: sql.placeholder('studioId'),
};

/** Limits a query to the viewer's studio and, unless `role` is undefined, to the rows they may see. */
export function buildVisibilityCondition(
  kind: RecordKind,
  role: Role | undefined,
  viewer: Viewer,
): SQL {
  const isInStudio = eq(getStudioColumn(kind), viewer.studioId);
  return role
    ? sql`${isInStudio} and (${recordSources[kind].visibility[role](viewer)})`
    : isInStudio;
}

function buildQuery(db: Database, kind: RecordKind, role: Role | undefined, condition?: SQL) {
  const isVisible = buildVisibilityCondition(kind, role, PLACEHOLDER_VIEWER);
  return db
    .select(getRecordColumns(kind))
    .from(getTable(kind))
    .where(and(isVisible, condition && sql`(${condition})`));
}

async function selectRows(
  { db, studio, actor }: ReadScope,
  kind: RecordKind,
  selection: Selection,
): Promise<unknown[]> {
  const role = actor?.role;
  if (role && recordSources[kind].visibility[role] === NO_ROWS) return [];

  const parameters = { studioId: studio.id, userId: actor?.id };
  const queryName = `${kind}_for_${role ?? 'server'}`;
  if (selection === undefined) {
    return prepareQuery(db, queryName, () => buildQuery(db, kind, role)).execute(parameters);
  }
  if (!('length' in selection)) return buildQuery(db, kind, role, selection).execute(parameters);
  if (selection.length === 0) return [];
  return prepareQuery(db, `${queryName}_by_id`, () =>
    buildQuery(db, kind, role, sql`${getTable(kind).id} = any(${sql.placeholder('ids')})`),
  ).execute({ ...parameters, ids: selection });
}

/** Loads the rows that the actor may see, with every field. For decisions on the server only. */
export async function loadUnredactedRecords<Kind extends RecordKind>(
  scope: ReadScope,
  kind: Kind,
  selection?: Selection,
): Promise<RecordOf<Kind>[]> {
  return deriveRecordFields(
    scope,
    kind,
    (await selectRows(scope, kind, selection)) as RecordOf<Kind>[],
  );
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
