import type { TimeOffRequest } from '@traklin/domain/time-off/records';
import { date, index, pgTable, text } from 'drizzle-orm/pg-core';

import {
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';

export const timeOffRequests = pgTable(
  'time_off_requests',
  {
    ...createRecordColumns(),
    userId: createUserColumn().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    type: text().$type<TimeOffRequest['type']>().notNull(),
    note: text().notNull(),
    status: text().$type<TimeOffRequest['status']>().notNull(),
    decidedBy: createUserColumn(),
  },
  (table) => [createStudioIndex(table), index().on(table.userId)],
);
