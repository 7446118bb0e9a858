import type { Role } from '@traklin/domain/core/roles';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '@traklin/domain/records';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import type { CallerContext } from '../feature';
import { listEntriesByKind } from '../records/by-kind';
import { deriveRecordFields, selectRecordList } from '../records/load-records';
import { getTable } from '../records/sources';
import { encodeCursor, getChangePosition, type StaffCursor } from './cursor';
import type { SerializedPage } from './serialized-page';
import { buildSyncStateQuery, isCursorValid } from './sync-state';
import { changes } from './tables';

export const CHANGE_PAGE_SIZE = 1_000;

type Change = Omit<typeof changes.$inferSelect, 'studioId'>;
type ChangedRecords = Record<RecordKind, RecordOf<RecordKind>[]>;

function buildChangesQuery(db: Database) {
  const { version, id, kind } = changes;
  return db
    .select({ version, id, kind })
    .from(changes)
    .where(
      and(
        eq(changes.studioId, sql.placeholder('studioId')),
        sql`(${version}, ${id}, ${kind}) >
          (${sql.placeholder('version')}, ${sql.placeholder('id')}, ${sql.placeholder('kind')})`,
      ),
    )
    .orderBy(version, id, kind)
    .limit(CHANGE_PAGE_SIZE);
}

function buildPageQuery(db: Database, role: Role) {
  const state = buildSyncStateQuery(db).as('state');
  const page = db.$with('page').as(buildChangesQuery(db));
  const recordEntries = RECORD_KINDS.map((kind) => {
    const kindName = sql.raw(`'${kind}'`);
    const changedIds = sql`select page.id from page where page.kind = ${kindName}`;
    const records = selectRecordList(
      kind,
      role,
      sql`${getTable(kind).id} = any(array(${changedIds}))`,
    );
    // The condition keeps PostgreSQL from reading the tables of unchanged kinds.
    return sql`${kindName}, coalesce(case when exists (${changedIds}) then ${records} end, '[]')`;
  });
  return db
    .with(page)
    .select({
      latest: state.latest,
      cursorNonce: state.cursorNonce,
      changes: sql<Change[]>`to_json(array(select page from page order by version, id, kind))`,
      records: sql<ChangedRecords>`json_build_object(${sql.join(recordEntries, sql`, `)})`,
    })
    .from(state);
}

/** A changed record that the caller cannot load has been deleted or hidden from them. */
function listRemovedIds(pageChanges: Change[], records: ChangedRecords): SerializedPage['removed'] {
  const visibleKeys = new Set(
    listEntriesByKind(records).flatMap(([kind, list]) => list.map(({ id }) => `${kind}/${id}`)),
  );
  const removed: SerializedPage['removed'] = {};
  for (const { kind, id } of pageChanges) {
    if (!visibleKeys.has(`${kind}/${id}`)) (removed[kind] ??= []).push(id);
  }
  return removed;
}

/**
 * Reads the page of changes after `cursor`, or returns undefined when the cursor is no longer
 * valid. It is one statement, and so one snapshot of the database without a transaction.
 */
export async function readChangePage(
  context: CallerContext,
  cursor: StaffCursor,
): Promise<SerializedPage | undefined> {
  const { db, actor, studio } = context;
  const [page] = await prepareQuery(db, `changes_for_${actor.role}`, () =>
    buildPageQuery(db, actor.role),
  ).execute({
    studioId: studio.id,
    userId: actor.id,
    cursorVersion: cursor.version,
    ...getChangePosition(cursor),
  });
  if (!page || !isCursorValid(cursor, page)) return undefined;

  const more = page.changes.length === CHANGE_PAGE_SIZE;
  return {
    cursor: encodeCursor(more ? { ...page.latest, change: page.changes.at(-1) } : page.latest),
    more,
    replace: [],
    recordsJson: Object.fromEntries(
      listEntriesByKind(page.records).map(([kind, records]) => [
        kind,
        JSON.stringify(deriveRecordFields(context, kind, records)),
      ]),
    ),
    removed: listRemovedIds(page.changes, page.records),
  };
}
