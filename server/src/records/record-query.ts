import type { Role } from '@traklin/domain/core/roles';
import type { RecordKind } from '@traklin/domain/records';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Viewer } from './record-source';
import { getRecordColumns, getStudioColumn, getTable, recordSources } from './sources';

function formatColumn(column: PgColumn): SQL {
  return column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;
}

/**
 * Selects the rows of the viewer's studio that meet `condition` and, unless `role` is undefined,
 * that the viewer may see. Each row has the shape of its record, so that PostgreSQL can serialise
 * it, which is several times faster than mapping rows in JavaScript.
 */
export function buildRecordQuery(
  kind: RecordKind,
  role: Role | undefined,
  viewer: Viewer,
  condition?: SQL,
): SQL {
  const fields = Object.entries(getRecordColumns(kind)).map(
    ([field, column]) => sql`${formatColumn(column)} as ${sql.identifier(field)}`,
  );
  const conditions = and(
    eq(getStudioColumn(kind), viewer.studioId),
    role && sql`(${recordSources[kind].visibility[role](viewer)})`,
    condition && sql`(${condition})`,
  );
  return sql`select ${sql.join(fields, sql`, `)} from ${getTable(kind)} where ${conditions}`;
}
