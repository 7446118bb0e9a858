import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Like Drizzle's `inArray`, but with one parameter however many `ids` there are. */
export function isAnyOf(column: PgColumn, ids: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

export function includesId(arrayColumn: PgColumn, id: string | SQLWrapper): SQL {
  return sql`${id} = any(${arrayColumn})`;
}

/** True when `column` holds the id of a row of `table` that meets `condition`. */
export function refersTo(column: PgColumn, table: PgTable & { id: PgColumn }, condition: SQL): SQL {
  return sql`${column} in (select ${table.id} from ${table} where ${condition})`;
}
