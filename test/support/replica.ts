import { compareStrings } from '@traklin/domain/core/compare';
import { RECORD_KINDS, type RecordsByKind } from '@traklin/domain/records';
import type { SyncPage } from '@traklin/domain/sync/page';

import type { createTestClient } from './api-client';

/** Creates a minimal consumer of GET /sync, independent of the app's store. */
export function createTestReplica(client: ReturnType<typeof createTestClient>) {
  const recordsByKind = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));
  const pages: SyncPage[] = [];

  /** Returns the records of every kind, ordered by id. */
  function getRecords() {
    const entries = RECORD_KINDS.map((kind) => [
      kind,
      [...recordsByKind[kind].values()].sort((first, second) =>
        compareStrings(first.id, second.id),
      ),
    ]);
    return Object.fromEntries(entries) as Required<RecordsByKind>;
  }

  async function pullPage() {
    const page = await client.call('pullChanges', { cursor: pages.at(-1)?.cursor });
    pages.push(page);
    for (const kind of page.replace) recordsByKind[kind].clear();
    for (const kind of RECORD_KINDS) {
      for (const record of page.records[kind] ?? []) recordsByKind[kind].set(record.id, record);
      for (const id of page.removed[kind] ?? []) recordsByKind[kind].delete(id);
    }
    return page;
  }

  /** Pulls until the server has no more pages, and returns the records. */
  async function pull() {
    let page = await pullPage();
    while (page.more) page = await pullPage();
    return getRecords();
  }

  return { pages, pullPage, pull };
}
