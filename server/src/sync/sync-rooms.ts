import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordKind, RecordOf, RecordsByKind } from '@traklin/domain/records';

import { listEntriesByKind } from '../records/by-kind';
import { getClientsRoom, getStaffRoom, getUserRoom } from '../sockets/rooms';

type AnyRecord = RecordOf<RecordKind>;

/** Kinds that reach clients without belonging to a project. The logo changes with its studio. */
const STUDIO_WIDE_KINDS: RecordKind[] = ['studios', 'users'];

/** Follows a record's owners up to the list of users that gives clients sight of it. */
function listCandidateIds(records: RecordReader, record: AnyRecord | undefined): string[] {
  if (!record) return [];
  if ('clientUserIds' in record) return record.clientUserIds;
  if ('participantIds' in record) return record.participantIds;
  if ('memberIds' in record) return record.memberIds;
  if ('threadId' in record)
    return listCandidateIds(records, records.get('threads', record.threadId));
  if ('invoiceId' in record)
    return listCandidateIds(records, records.get('invoices', record.invoiceId));
  if ('userId' in record) return [record.userId];
  if ('projectId' in record) {
    return record.projectId
      ? listCandidateIds(records, records.get('projects', record.projectId))
      : [];
  }
  if ('itemId' in record) return listCandidateIds(records, records.get('items', record.itemId));
  return [];
}

/**
 * Lists the socket rooms that get the `sync` event for `changed`. The event is empty, so a room
 * too many leaks nothing; clients are narrowed down only because their pulls cost more.
 */
export function listSyncRooms(
  records: RecordReader,
  studioId: string,
  changed: RecordsByKind,
): string[] {
  return listEntriesByKind<AnyRecord>(changed).flatMap(([kind, changedRecords]) => {
    const clientRooms = STUDIO_WIDE_KINDS.includes(kind)
      ? [getClientsRoom(studioId)]
      : changedRecords.flatMap((record) => listCandidateIds(records, record)).map(getUserRoom);
    return [getStaffRoom(studioId), ...clientRooms];
  });
}
