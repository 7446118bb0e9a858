import { index, uuid, type AnyPgColumn, type ExtraConfigColumn } from 'drizzle-orm/pg-core';

import { studios, users } from '../account/tables';

/** A required reference to the record that owns this one, and whose deletion deletes it. */
export function createOwnerColumn(getOwnerId: () => AnyPgColumn) {
  return uuid().notNull().references(getOwnerId, { onDelete: 'cascade' });
}

/** Needs no index and no cascade: a deleted account keeps its row. */
export function createUserColumn() {
  return uuid().references(() => users.id);
}

/** The columns that every table of synced records has. */
export function createRecordColumns() {
  return { id: uuid().primaryKey(), studioId: createOwnerColumn(() => studios.id) };
}

/** The index that a first sync pages through. */
export function createStudioIndex(table: { studioId: ExtraConfigColumn; id: ExtraConfigColumn }) {
  return index().on(table.studioId, table.id);
}
