import type { z } from 'zod';

import { studioSchema, userSchema } from './account/records';
import { assistantTurnSchema } from './assistant/records';
import { callSchema, closureSchema, timeBlockSchema } from './calls/records';
import { fileSchema } from './files/records';
import { invoiceSchema, paymentSchema } from './invoices/records';
import { decisionSchema, itemSchema, stageEventSchema } from './items/records';
import { messageSchema, readMarkerSchema, threadSchema } from './messages/records';
import { milestoneSchema } from './milestones/records';
import { projectSchema } from './projects/records';
import { roomSchema } from './rooms/records';
import { taskSchema } from './tasks/records';
import { timeOffRequestSchema } from './time-off/records';
import { timeEntrySchema } from './time/records';

/** Every synced record kind. A kind is listed after the kinds that own it. */
export const recordSchemas = {
  studios: studioSchema,
  users: userSchema,
  projects: projectSchema,
  tasks: taskSchema,
  milestones: milestoneSchema,
  rooms: roomSchema,
  items: itemSchema,
  stageEvents: stageEventSchema,
  decisions: decisionSchema,
  timeEntries: timeEntrySchema,
  timeOffRequests: timeOffRequestSchema,
  invoices: invoiceSchema,
  payments: paymentSchema,
  threads: threadSchema,
  messages: messageSchema,
  readMarkers: readMarkerSchema,
  files: fileSchema,
  calls: callSchema,
  timeBlocks: timeBlockSchema,
  closures: closureSchema,
  assistantTurns: assistantTurnSchema,
};

export type RecordKind = keyof typeof recordSchemas;
export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

type RecordTypes = { [Kind in RecordKind]: z.infer<(typeof recordSchemas)[Kind]> };
export type RecordOf<Kind extends RecordKind> = RecordTypes[Kind];

export type RecordsByKind = { [Kind in RecordKind]?: RecordOf<Kind>[] };
export type IdsByKind = { [Kind in RecordKind]?: string[] };

/** What a write changed, as its caller may see it. */
export interface WriteReply {
  records: RecordsByKind;
  removed: IdsByKind;
}
