import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import {
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { items } from '../items/tables';
import { messages } from '../messages/tables';
import { projects } from '../projects/tables';

export const files = pgTable(
  'files',
  {
    ...createRecordColumns(),
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    itemId: uuid().references(() => items.id, { onDelete: 'set null' }),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    storagePath: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedBy: createUserColumn().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    createStudioIndex(table),
    index().on(table.projectId),
    index().on(table.itemId),
    index().on(table.messageId),
    index().on(table.storagePath),
  ],
);
