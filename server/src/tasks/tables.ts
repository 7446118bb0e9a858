import { boolean, date, index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const tasks = pgTable(
  'tasks',
  {
    ...createRecordColumns(),
    projectId: createOwnerColumn(() => projects.id),
    title: text().notNull(),
    dueDate: date(),
    assigneeId: createUserColumn(),
    done: boolean().notNull(),
    doneAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.projectId)],
);
