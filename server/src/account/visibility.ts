import { getClientStudioView, getClientUserView } from '@traklin/domain/account/client-view';
import { sql } from 'drizzle-orm';

import { calls } from '../calls/tables';
import { isClientCall } from '../calls/visibility';
import { messages, threads } from '../messages/tables';
import { isClientMessage, isClientThread } from '../messages/visibility';
import { ALL_ROWS, type RecordSource } from '../records/record-source';
import { studios, users } from './tables';

export const studioSource: RecordSource<'studios'> = {
  table: studios,
  visibility: { admin: ALL_ROWS, member: ALL_ROWS, client: ALL_ROWS },
  buildClientViews: (records) => records.map(getClientStudioView),
};

export const userSource: RecordSource<'users'> = {
  table: users,
  visibility: {
    admin: ALL_ROWS,
    member: ALL_ROWS,
    // Senders are included so that a message keeps its author's name after they leave the team.
    client: (viewer) => sql`
      ${users.id} = ${viewer.id} or ${users.id} in (
        select unnest(${threads.memberIds}) from ${threads} where ${isClientThread(viewer)}
        union
        select ${messages.senderId} from ${messages} where ${isClientMessage(viewer)}
        union
        select unnest(${calls.participantIds}) from ${calls}
        where ${calls.studioId} = ${viewer.studioId} and ${isClientCall(viewer)})`,
  },
  buildClientViews: (records, { actor }) =>
    records.map((user) => getClientUserView(user, actor.id)),
};
