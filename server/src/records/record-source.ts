import type { Studio } from '@traklin/domain/account/records';
import type { Actor, Role } from '@traklin/domain/core/roles';
import type { RecordKind, RecordOf } from '@traklin/domain/records';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../database/connection';

/** Where and for whom records are read. A null `actor` is the server, which sees the whole studio. */
export interface ReadScope {
  db: Database;
  studio: Studio;
  actor: Actor | null;
}

/** The user that a condition is about. Each field is a value, a placeholder or a column. */
export interface Viewer {
  id: string | SQLWrapper;
  studioId: string | SQLWrapper;
}

/** A condition on the rows of one table. Callers add the condition on the studio. */
export type RowCondition = (viewer: Viewer) => SQL;

export const ALL_ROWS: RowCondition = () => sql`true`;
export const NO_ROWS: RowCondition = () => sql`false`;

export type RecordTable = PgTable & { id: PgColumn; studioId?: PgColumn };

/** How one record kind is stored, and who may see what of it. */
export interface RecordSource<Kind extends RecordKind> {
  table: RecordTable & { $inferSelect: RecordOf<Kind> };
  visibility: Record<Role, RowCondition>;
  /** Updates the fields that depend on `today`, the studio's date, whenever a record is read. */
  deriveFields?(record: RecordOf<Kind>, today: string): RecordOf<Kind>;
  /** Redacts the rows that a client may see. */
  buildClientViews?(
    records: RecordOf<Kind>[],
    scope: ReadScope & { actor: Actor },
  ): RecordOf<Kind>[] | Promise<RecordOf<Kind>[]>;
}
