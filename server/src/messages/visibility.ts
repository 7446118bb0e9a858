import { sql } from 'drizzle-orm';

import { refersTo } from '../database/conditions';
import { isClientProject, isTeamProject } from '../projects/visibility';
import { ALL_ROWS, type RecordSource, type RowCondition } from '../records/record-source';
import { messages, readMarkers, threads } from './tables';

const isMemberThread: RowCondition = (viewer) => isTeamProject(threads.projectId, viewer);

export const isClientThread: RowCondition = (viewer) =>
  sql`${threads.kind} = 'client' and ${isClientProject(threads.projectId, viewer)}`;

export const isMemberMessage: RowCondition = (viewer) =>
  refersTo(messages.threadId, threads, isMemberThread(viewer));

export const isClientMessage: RowCondition = (viewer) =>
  refersTo(messages.threadId, threads, isClientThread(viewer));

export const threadSource: RecordSource<'threads'> = {
  table: threads,
  visibility: { admin: ALL_ROWS, member: isMemberThread, client: isClientThread },
};

export const messageSource: RecordSource<'messages'> = {
  table: messages,
  visibility: { admin: ALL_ROWS, member: isMemberMessage, client: isClientMessage },
};

export const readMarkerSource: RecordSource<'readMarkers'> = {
  table: readMarkers,
  visibility: {
    admin: ALL_ROWS,
    member: (viewer) => refersTo(readMarkers.threadId, threads, isMemberThread(viewer)),
    client: (viewer) => refersTo(readMarkers.threadId, threads, isClientThread(viewer)),
  },
};
