import type { Call } from '@traklin/domain/calls/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const calls = pgTable(
  'calls',
  {
    ...createRecordColumns(),
    projectId: uuid().references(() => projects.id, { onDelete: 'set null' }),
    title: text().notNull(),
    agenda: text().notNull(),
    medium: text().$type<Call['medium']>().notNull(),
    startsAt: instant().notNull(),
    durationMin: integer().notNull(),
    organizerId: createUserColumn().notNull(),
    participantIds: uuid().array().notNull(),
    replies: jsonb().$type<Call['replies']>().notNull(),
    status: text().$type<Call['status']>().notNull(),
    cancelReason: text().notNull(),
    roomId: uuid().notNull().unique(),
    seriesId: uuid(),
    repeat: jsonb().$type<Call['repeat']>(),
    sequence: integer().notNull(),
    scheduledAt: instant().notNull(),
    invitationSent: boolean().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    createStudioIndex(table),
    index().on(table.studioId, table.startsAt),
    index().on(table.projectId),
    index().on(table.seriesId),
    index('calls_scheduled_index')
      .on(table.startsAt)
      .where(sql`${table.status} = 'scheduled'`),
  ],
);

/** One row for each reminder sent. Moving a call changes its `scheduledAt`, so it reminds again. */
export const sentCallReminders = pgTable(
  'sent_call_reminders',
  {
    callId: createOwnerColumn(() => calls.id),
    userId: createUserColumn().notNull(),
    scheduledAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callId, table.userId, table.scheduledAt] })],
);

export const timeBlocks = pgTable(
  'time_blocks',
  {
    ...createRecordColumns(),
    userId: createUserColumn().notNull(),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.userId, table.start)],
);

export const closures = pgTable(
  'closures',
  {
    ...createRecordColumns(),
    title: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [createStudioIndex(table)],
);
