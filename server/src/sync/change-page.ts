import type { IdsByKind } from '@traklin/domain/records';
import { and, eq, sql } from 'drizzle-orm';

import { prepareQuery } from '../database/prepared-query';
import { loadChangedRecords } from '../records/load-changed';
import type { ReadScope } from '../records/record-source';
import { encodeCursor, getChangePosition, type StaffCursor } from './cursor';
import type { SerializedPage } from './serialized-page';
import { changes } from './tables';

export const CHANGE_PAGE_SIZE = 1_000;

function listChangesAfter(
  { db, studio }: ReadScope,
  position: { version: number; id: string; kind: string },
) {
  const { version, id, kind } = changes;
  return prepareQuery(db, 'list_changes', () =>
    db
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
      .limit(CHANGE_PAGE_SIZE),
  ).execute({ studioId: studio.id, ...position });
}

/** Reads the next page of changes. `latest` is the cursor of a phone that has them all. */
export async function readChangePage(
  scope: ReadScope,
  cursor: StaffCursor,
  latest: StaffCursor,
): Promise<SerializedPage> {
  const position = getChangePosition(cursor);
  const rows = position.version <= latest.version ? await listChangesAfter(scope, position) : [];
  const changedIds: IdsByKind = {};
  for (const { kind, id } of rows) (changedIds[kind] ??= []).push(id);
  const { records, removed } = await loadChangedRecords(scope, changedIds);

  const more = rows.length === CHANGE_PAGE_SIZE;
  return {
    cursor: encodeCursor(more ? { ...latest, change: rows.at(-1) } : latest),
    more,
    replace: [],
    recordsJson: Object.fromEntries(
      Object.entries(records).map(([kind, list]) => [kind, JSON.stringify(list)]),
    ),
    removed,
  };
}
