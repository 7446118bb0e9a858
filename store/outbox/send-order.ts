import type { OutboxEntry } from './entry';

function dependsOnAny(entry: OutboxEntry, ids: ReadonlySet<string>): boolean {
  const isListed = (id: string) => ids.has(id);
  return ids.size > 0 && (entry.referencedIds.some(isListed) || entry.changedIds.some(isListed));
}

/**
 * Returns the entries that may be sent now, in order. An entry waits while it names a record of an
 * earlier entry that is rejected, is itself waiting, or is in the other queue (writes or uploads).
 */
export function listSendableEntries(unsentEntries: readonly OutboxEntry[]): OutboxEntry[] {
  const sendableEntries: OutboxEntry[] = [];
  const blockedIds = new Set<string>();
  const writeQueueIds = new Set<string>();
  const uploadQueueIds = new Set<string>();

  for (const entry of unsentEntries) {
    const ownQueueIds = entry.uploadPath ? uploadQueueIds : writeQueueIds;
    const otherQueueIds = entry.uploadPath ? writeQueueIds : uploadQueueIds;
    const isBlocked =
      entry.rejection !== undefined ||
      dependsOnAny(entry, blockedIds) ||
      dependsOnAny(entry, otherQueueIds);

    if (!isBlocked) sendableEntries.push(entry);
    for (const id of entry.changedIds) (isBlocked ? blockedIds : ownQueueIds).add(id);
  }
  return sendableEntries;
}
