import { sql } from 'drizzle-orm';

import { studios } from '../account/tables';
import { refersTo } from '../database/conditions';
import { items } from '../items/tables';
import { isClientItem } from '../items/visibility';
import { messages } from '../messages/tables';
import { isClientMessage, isMemberMessage } from '../messages/visibility';
import { ALL_ROWS, type RecordSource } from '../records/record-source';
import { files } from './tables';

export const fileSource: RecordSource<'files'> = {
  table: files,
  visibility: {
    admin: ALL_ROWS,
    member: (viewer) => sql`
      ${files.messageId} is null or exists (
        select from ${messages}
        where ${messages.id} = ${files.messageId} and ${isMemberMessage(viewer)})`,
    client: (viewer) => sql`
      ${files.id} in (
        select ${items.imageFileId} from ${items} where ${isClientItem(viewer)}
        union all
        select ${files.id} from ${files}
        where ${refersTo(files.messageId, messages, isClientMessage(viewer))}
        union all
        select ${studios.logoFileId} from ${studios} where ${studios.id} = ${viewer.studioId})`,
  },
};
