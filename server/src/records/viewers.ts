import { STATUSES_WITH_ACCESS } from '@traklin/domain/account/status';
import type { Actor } from '@traklin/domain/core/roles';
import type { RecordKind } from '@traklin/domain/records';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import type { ReadScope } from './record-source';
import { getStudioColumn, getTable, recordSources } from './sources';

const viewer = alias(users, 'viewer');

function buildQuery(db: Database, kind: RecordKind) {
  const table = getTable(kind);
  const { admin, member, client } = recordSources[kind].visibility;
  const seesRecord = sql`exists (
    select from ${table}
    where ${table.id} = ${sql.placeholder('id')} and ${getStudioColumn(kind)} = ${viewer.studioId}
    and case ${viewer.role}
      when 'admin' then ${admin(viewer)}
      when 'member' then ${member(viewer)}
      else ${client(viewer)}
    end)`;
  return db
    .select({ id: viewer.id, role: viewer.role, studioId: viewer.studioId })
    .from(viewer)
    .where(
      and(
        eq(viewer.studioId, sql.placeholder('studioId')),
        inArray(viewer.status, STATUSES_WITH_ACCESS),
        seesRecord,
      ),
    );
}

/** Lists the invited and active users who may see the record, whoever the scope's actor is. */
export function listViewers(
  { db, studio }: Omit<ReadScope, 'actor'>,
  kind: RecordKind,
  id: string,
): Promise<Actor[]> {
  return prepareQuery(db, `viewers_of_${kind}`, () => buildQuery(db, kind)).execute({
    id,
    studioId: studio.id,
  });
}
