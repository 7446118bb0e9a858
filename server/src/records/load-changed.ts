import type { IdsByKind, WriteReply } from '@traklin/domain/records';

import { listEntriesByKind, listIds } from './by-kind';
import { loadRecords } from './load-records';
import type { ReadScope } from './record-source';

/** Loads changed records as the actor may see them. An id that does not come back is a removal. */
export async function loadChangedRecords(
  scope: ReadScope,
  changedIds: IdsByKind,
): Promise<WriteReply> {
  const reply: WriteReply = { records: {}, removed: {} };
  for (const [kind, ids] of listEntriesByKind(changedIds)) {
    const records = await loadRecords(scope, kind, ids);
    const visibleIds = new Set(listIds(records));
    const removedIds = [...new Set(ids)].filter((id) => !visibleIds.has(id));
    if (records.length > 0) reply.records = { ...reply.records, [kind]: records };
    if (removedIds.length > 0) reply.removed[kind] = removedIds;
  }
  return reply;
}
