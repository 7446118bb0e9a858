import type { Decision, ItemStatus } from '@traklin/domain/items/records';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, safeInteger } from '../database/columns';
import {
  createOwnerColumn,
  createRecordColumns,
  createStudioIndex,
  createUserColumn,
} from '../database/record-columns';
import { projects } from '../projects/tables';
import { rooms } from '../rooms/tables';

export const items = pgTable(
  'items',
  {
    ...createRecordColumns(),
    projectId: createOwnerColumn(() => projects.id),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    name: text().notNull(),
    vendor: text().notNull(),
    quantity: integer().notNull(),
    unitPriceMinor: safeInteger().notNull(),
    currency: text().notNull(),
    productUrl: text(),
    /** Its deferred foreign key is in the triggers migration. */
    imageFileId: uuid(),
    status: text().$type<ItemStatus>().notNull(),
    needsApproval: boolean().notNull(),
    priceVisible: boolean().notNull(),
    revision: integer().notNull(),
    sku: text().notNull(),
    dimensions: text().notNull(),
    finish: text().notNull(),
    description: text().notNull(),
    leadTimeDays: integer(),
    orderedAt: date(),
    expectedDate: date(),
    trackingNumber: text(),
    approvalComment: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    createStudioIndex(table),
    index().on(table.projectId),
    index().on(table.roomId),
    index().on(table.imageFileId),
  ],
);

export const stageEvents = pgTable(
  'stage_events',
  {
    ...createRecordColumns(),
    itemId: createOwnerColumn(() => items.id),
    status: text().$type<ItemStatus>().notNull(),
    at: instant().notNull(),
    byUserId: createUserColumn().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.itemId)],
);

export const decisions = pgTable(
  'decisions',
  {
    ...createRecordColumns(),
    itemId: createOwnerColumn(() => items.id),
    revision: integer().notNull(),
    quantity: integer().notNull(),
    unitPriceMinor: safeInteger().notNull(),
    currency: text().notNull(),
    status: text().$type<Decision['status']>().notNull(),
    comment: text().notNull(),
    at: instant().notNull(),
    byUserId: createUserColumn().notNull(),
    recordedByStaff: boolean().notNull(),
  },
  (table) => [createStudioIndex(table), index().on(table.itemId)],
);
