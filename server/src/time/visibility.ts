import { eq } from 'drizzle-orm';

import { ALL_ROWS, NO_ROWS, type RecordSource } from '../records/record-source';
import { timeEntries } from './tables';

export const timeEntrySource: RecordSource<'timeEntries'> = {
  table: timeEntries,
  visibility: {
    admin: ALL_ROWS,
    member: (viewer) => eq(timeEntries.userId, viewer.id),
    client: NO_ROWS,
  },
};
