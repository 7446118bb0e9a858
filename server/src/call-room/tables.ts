import { bigserial, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions, studios, users } from '../account/tables';
import { calls } from '../calls/tables';
import { instant } from '../database/columns';
import { createOwnerColumn } from '../database/record-columns';

/** Who is in which room. A user has one row, so they are in one call on one device at a time. */
export const callMembers = pgTable(
  'call_members',
  {
    userId: createOwnerColumn(() => users.id).primaryKey(),
    studioId: createOwnerColumn(() => studios.id),
    sessionId: createOwnerColumn(() => sessions.id),
    callId: createOwnerColumn(() => calls.id),
    roomId: uuid().notNull(),
    peerId: uuid().notNull().unique(),
    entryOrder: bigserial({ mode: 'number' }),
    /** Null while the member is disconnected. */
    socketId: text(),
    isMicrophoneOn: boolean().notNull(),
    isCameraOn: boolean().notNull(),
    /** The row is ignored after this instant, so a killed process leaves nobody in a room. */
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.studioId),
    index().on(table.sessionId),
    index().on(table.callId),
    index().on(table.socketId),
  ],
);

export type MemberRow = typeof callMembers.$inferSelect;
