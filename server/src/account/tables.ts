import type { Studio, User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

export const studios = pgTable('studios', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  defaultCurrency: text().notNull(),
  weekStart: text().$type<Studio['weekStart']>().notNull(),
  timeZone: text().notNull(),
  /** Its deferred foreign key is in the triggers migration. */
  logoFileId: uuid(),
  address: text().notNull(),
  phone: text().notNull(),
  country: text(),
  taxNumber: text().notNull(),
  bankDetails: text().notNull(),
  defaultTaxRateBps: integer(),
  paymentTermsDays: integer().notNull(),
  nextInvoiceNumber: integer().notNull(),
});

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    role: text().$type<User['role']>().notNull(),
    status: text().$type<User['status']>().notNull(),
    displayName: text().notNull(),
    email: text().unique(),
    phone: text().notNull(),
    locale: text().$type<User['locale']>().notNull(),
    appLock: boolean().notNull(),
    timeZone: text().notNull(),
    workingHours: jsonb().$type<User['workingHours']>(),
    callBufferMin: integer().notNull(),
    callNoticeHours: integer().notNull(),
    callReminderMin: integer(),
    mutedNotifications: text().array().$type<User['mutedNotifications']>().notNull(),
    /** Not synced. A trigger raises it when `role` changes, which invalidates the user's cursors. */
    accessCounter: integer().notNull().default(0),
  },
  (table) => [index().on(table.studioId, table.id)],
);

const createUserReference = () => uuid().references(() => users.id, { onDelete: 'cascade' });

/** The part of a user that never leaves the server. */
export const accounts = pgTable('accounts', {
  userId: createUserReference().primaryKey(),
  /** Null until the invitation is accepted. */
  passwordHash: text(),
  /** The language of mail while `User.locale` is `system`. */
  language: text().$type<Language>().notNull().default('en'),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: createUserReference().notNull(),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    /** The refresh token that was exchanged last. Null until the first refresh. */
    lastUsedTokenHash: text(),
    /** The value of CURRENT_DATABASE_ID when the row was inserted. */
    databaseId: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Superseded tokens are kept, so that their reuse can be told from a guess. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. Null for the token of the login. */
    parentHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const passwordLinks = pgTable(
  'password_links',
  {
    hash: text().primaryKey(),
    userId: createUserReference().notNull(),
    purpose: text().$type<'invitation' | 'reset'>().notNull(),
    expiresAt: instant().notNull(),
    /** The value of CURRENT_DATABASE_ID when the row was inserted. */
    databaseId: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);
