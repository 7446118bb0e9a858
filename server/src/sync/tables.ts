import type { IdsByKind, RecordKind } from '@traklin/domain/records';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { studios } from '../account/tables';
import { instant, safeInteger } from '../database/columns';
import { createOwnerColumn } from '../database/record-columns';

/** Every write raises its studio's version first, so this row's lock orders the commits. */
export const studioVersions = pgTable('studio_versions', {
  studioId: createOwnerColumn(() => studios.id).primaryKey(),
  version: safeInteger().notNull(),
});

/** One row per committed write. */
export const writes = pgTable(
  'writes',
  {
    studioId: uuid().notNull(),
    version: safeInteger().notNull(),
    /** Tells this write from one that took the same version before a backup was restored. */
    nonce: uuid().notNull().defaultRandom(),
    userId: uuid(),
    idempotencyKey: text(),
    /** The ids that the reply to a repeated `idempotencyKey` lists. */
    changedIds: jsonb().$type<IdsByKind>().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    primaryKey({ columns: [table.studioId, table.version] }),
    uniqueIndex().on(table.userId, table.idempotencyKey),
  ],
);

/** The version that last created, changed or deleted each record. Triggers maintain it. */
export const changes = pgTable(
  'changes',
  {
    studioId: uuid().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    id: uuid().notNull(),
    version: safeInteger().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studioId, table.kind, table.id] }),
    index().on(table.studioId, table.version, table.id, table.kind),
  ],
);
