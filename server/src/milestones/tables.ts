import { boolean, date, index, pgTable, text } from 'drizzle-orm/pg-core';

import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const milestones = pgTable(
  'milestones',
  {
    ...createRecordColumns(),
    projectId: createOwnerColumn(() => projects.id),
    title: text().notNull(),
    date: date().notNull(),
    done: boolean().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.projectId)],
);
