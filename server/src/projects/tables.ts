import type { Project } from '@traklin/domain/projects/records';
import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import { createRecordColumns, createStudioIndex } from '../database/record-columns';

export const projects = pgTable(
  'projects',
  {
    ...createRecordColumns(),
    name: text().notNull(),
    clientName: text().notNull(),
    clientAddress: text().notNull(),
    clientTaxNumber: text().notNull(),
    clientUserIds: uuid().array().notNull(),
    memberIds: uuid().array().notNull(),
    status: text().$type<Project['status']>().notNull(),
    startDate: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [createStudioIndex(table)],
);
