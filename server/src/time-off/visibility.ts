import { eq } from 'drizzle-orm';

import { ALL_ROWS, NO_ROWS, type RecordSource } from '../records/record-source';
import { timeOffRequests } from './tables';

export const timeOffRequestSource: RecordSource<'timeOffRequests'> = {
  table: timeOffRequests,
  visibility: {
    admin: ALL_ROWS,
    member: (viewer) => eq(timeOffRequests.userId, viewer.id),
    client: NO_ROWS,
  },
};
