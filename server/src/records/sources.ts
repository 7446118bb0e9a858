import { recordSchemas, type RecordKind } from '@traklin/domain/records';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { studioSource, userSource } from '../account/visibility';
import { assistantTurnSource } from '../assistant/visibility';
import { callSource, closureSource, timeBlockSource } from '../calls/visibility';
import { fileSource } from '../files/visibility';
import { invoiceSource, paymentSource } from '../invoices/visibility';
import { decisionSource, itemSource, stageEventSource } from '../items/visibility';
import { messageSource, readMarkerSource, threadSource } from '../messages/visibility';
import { milestoneSource } from '../milestones/visibility';
import { projectSource } from '../projects/visibility';
import { roomSource } from '../rooms/visibility';
import { taskSource } from '../tasks/visibility';
import { timeOffRequestSource } from '../time-off/visibility';
import { timeEntrySource } from '../time/visibility';
import type { RecordSource, RecordTable } from './record-source';

export const recordSources: { [Kind in RecordKind]: RecordSource<Kind> } = {
  studios: studioSource,
  users: userSource,
  projects: projectSource,
  tasks: taskSource,
  milestones: milestoneSource,
  rooms: roomSource,
  items: itemSource,
  stageEvents: stageEventSource,
  decisions: decisionSource,
  timeEntries: timeEntrySource,
  timeOffRequests: timeOffRequestSource,
  invoices: invoiceSource,
  payments: paymentSource,
  threads: threadSource,
  messages: messageSource,
  readMarkers: readMarkerSource,
  files: fileSource,
  calls: callSource,
  timeBlocks: timeBlockSource,
  closures: closureSource,
  assistantTurns: assistantTurnSource,
};

export function getTable(kind: RecordKind): RecordTable {
  return recordSources[kind].table;
}

/** The column that ties a row to its studio. A studio's own row has no `studioId`. */
export function getStudioColumn(kind: RecordKind): PgColumn {
  const table = getTable(kind);
  return table.studioId ?? table.id;
}

/** The columns that are fields of the kind's record, by field name. No other column is ever sent. */
export function getRecordColumns(kind: RecordKind): Record<string, PgColumn> {
  const columns = Object.entries(getTableColumns(getTable(kind)));
  return Object.fromEntries(columns.filter(([field]) => field in recordSchemas[kind].shape));
}
