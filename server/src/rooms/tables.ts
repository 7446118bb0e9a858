import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const rooms = pgTable(
  'rooms',
  {
    ...createRecordColumns(),
    projectId: createOwnerColumn(() => projects.id),
    name: text().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.projectId)],
);
