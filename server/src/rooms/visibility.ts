import { sql } from 'drizzle-orm';

import { items } from '../items/tables';
import { isClientItem } from '../items/visibility';
import { ALL_ROWS, type RecordSource } from '../records/record-source';
import { rooms } from './tables';

export const roomSource: RecordSource<'rooms'> = {
  table: rooms,
  visibility: {
    admin: ALL_ROWS,
    member: ALL_ROWS,
    client: (viewer) =>
      sql`${rooms.id} in (select ${items.roomId} from ${items} where ${isClientItem(viewer)})`,
  },
};
