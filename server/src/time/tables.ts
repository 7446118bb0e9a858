import { isNull } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const timeEntries = pgTable(
  'time_entries',
  {
    ...createRecordColumns(),
    userId: createUserColumn().notNull(),
    projectId: createOwnerColumn(() => projects.id),
    start: instant().notNull(),
    end: instant(),
    day: date().notNull(),
    minutes: integer().notNull(),
    note: text().notNull(),
    isTimer: boolean().notNull().default(false),
    stoppedAt: instant(),
  },
  (table) => [
    createStudioIndex(table),
    index().on(table.userId, table.day),
    index().on(table.projectId),
    index('time_entries_running_index').on(table.userId).where(isNull(table.end)),
  ],
);
