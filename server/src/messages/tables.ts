import type { Thread } from '@traklin/domain/messages/records';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const threads = pgTable(
  'threads',
  {
    ...createRecordColumns(),
    projectId: createOwnerColumn(() => projects.id),
    kind: text().$type<Thread['kind']>().notNull(),
    memberIds: uuid().array().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.projectId)],
);

export const messages = pgTable(
  'messages',
  {
    ...createRecordColumns(),
    threadId: createOwnerColumn(() => threads.id),
    senderId: createUserColumn().notNull(),
    body: text().notNull(),
    fileIds: uuid().array().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.threadId, table.sentAt)],
);

export const readMarkers = pgTable(
  'read_markers',
  {
    ...createRecordColumns(),
    threadId: createOwnerColumn(() => threads.id),
    userId: createUserColumn().notNull(),
    readUpTo: instant().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.threadId)],
);

/** When each user was last mailed about a thread's unread messages. Not synced. */
export const unreadMails = pgTable(
  'unread_mails',
  {
    threadId: createOwnerColumn(() => threads.id),
    userId: createUserColumn().notNull(),
    mailedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] })],
);
