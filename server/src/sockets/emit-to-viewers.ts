import { isStaff } from '@traklin/domain/core/roles';
import type { RecordKind, RecordOf } from '@traklin/domain/records';

import { listIds } from '../records/by-kind';
import { redactRecords } from '../records/load-records';
import { listViewers } from '../records/viewers';
import type { Write } from '../writes/write';
import { getUserRoom, type SocketServer } from './rooms';

/**
 * After the write commits, calls `emit` with the sockets of the users who may see the saved
 * `record`, and with the record as those users may see it.
 */
export async function emitToViewers<Kind extends RecordKind>(
  write: Pick<Write, 'services' | 'db' | 'studio' | 'afterCommit'>,
  kind: Kind,
  record: RecordOf<Kind>,
  emit: (sockets: ReturnType<SocketServer['to']>, view: RecordOf<Kind>) => unknown,
): Promise<void> {
  function emitAfterCommit(userIds: string[], view: RecordOf<Kind>): void {
    // Socket.IO reads an empty list of rooms as every socket.
    if (userIds.length === 0) return;
    write.afterCommit(() => emit(write.services.io.to(userIds.map(getUserRoom)), view));
  }

  const viewers = await listViewers(write, kind, record.id);
  emitAfterCommit(listIds(viewers.filter(isStaff)), record);
  for (const client of viewers.filter((viewer) => !isStaff(viewer))) {
    const [view] = await redactRecords({ ...write, actor: client }, kind, [record]);
    if (view) emitAfterCommit([client.id], view);
  }
}
