import type { AssistantSource } from '@traklin/domain/assistant/records';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';
import {
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';

export const assistantTurns = pgTable(
  'assistant_turns',
  {
    ...createRecordColumns(),
    userId: createUserColumn().notNull(),
    question: text().notNull(),
    answer: text().notNull(),
    sources: jsonb().$type<AssistantSource[]>().notNull(),
    at: instant().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.userId, table.at)],
);
