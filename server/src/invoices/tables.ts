import type { Invoice, Payment } from '@traklin/domain/invoices/records';
import { date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, safeInteger } from '../database/columns';
import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { projects } from '../projects/tables';

export const invoices = pgTable(
  'invoices',
  {
    ...createRecordColumns(),
    projectId: createOwnerColumn(() => projects.id),
    number: text().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
    taxRateBps: integer(),
    totalMinor: safeInteger().notNull(),
    paidMinor: safeInteger().notNull(),
    currency: text().notNull(),
    status: text().$type<Invoice['status']>().notNull(),
    parties: jsonb().$type<Invoice['parties']>(),
  },
  (table) => [createStudioIndex(table), index().on(table.projectId)],
);

export const payments = pgTable(
  'payments',
  {
    ...createRecordColumns(),
    invoiceId: createOwnerColumn(() => invoices.id),
    amountMinor: safeInteger().notNull(),
    method: text().notNull(),
    providerRef: text().notNull(),
    status: text().$type<Payment['status']>().notNull(),
    at: instant().notNull(),
    byUserId: createUserColumn().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.invoiceId)],
);
