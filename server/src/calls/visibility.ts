import { getClientCallView } from '@traklin/domain/calls/client-view';
import { eq, sql } from 'drizzle-orm';

import { includesId } from '../database/conditions';
import { isClientProject } from '../projects/visibility';
import { ALL_ROWS, NO_ROWS, type RecordSource, type RowCondition } from '../records/record-source';
import { calls, closures, timeBlocks } from './tables';

const isParticipantCall: RowCondition = (viewer) => includesId(calls.participantIds, viewer.id);

export const isClientCall: RowCondition = (viewer) => sql`
  ${isParticipantCall(viewer)}
  and (${calls.projectId} is null or ${isClientProject(calls.projectId, viewer)})`;

const isOwnTimeBlock: RowCondition = (viewer) => eq(timeBlocks.userId, viewer.id);

export const callSource: RecordSource<'calls'> = {
  table: calls,
  visibility: { admin: isParticipantCall, member: isParticipantCall, client: isClientCall },
  buildClientViews: (records) => records.map(getClientCallView),
};

export const timeBlockSource: RecordSource<'timeBlocks'> = {
  table: timeBlocks,
  visibility: { admin: isOwnTimeBlock, member: isOwnTimeBlock, client: NO_ROWS },
};

export const closureSource: RecordSource<'closures'> = {
  table: closures,
  visibility: { admin: ALL_ROWS, member: ALL_ROWS, client: NO_ROWS },
};
