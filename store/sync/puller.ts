import type { SyncPage } from '@traklin/domain/sync/page';

import type { ApiClient } from '@/lib/api/api-client';
import type { Outbox } from '@/store/outbox/outbox';
import { commitPull } from '@/store/replica/reducer';
import type { SessionContext } from '@/store/services';

import {
  addPage,
  applyPullBatch,
  countBatchRecords,
  createPullBatch,
  type PullBatch,
} from './pull-batch';
import { updateSyncStatus } from './slice';

interface PageRequest {
  page: Promise<SyncPage>;
  nextRequest?: PageRequest;
}

/** Requests a page, and the page after it as soon as the response headers give its cursor. */
function requestPage(api: ApiClient, cursor: string | null, signal: AbortSignal): PageRequest {
  const request: PageRequest = {
    page: api.pullPage(cursor, (nextCursor) => {
      if (!signal.aborted) request.nextRequest = requestPage(api, nextCursor, signal);
    }),
  };
  // When an earlier page fails, nothing awaits this one.
  request.page.catch(() => undefined);
  return request;
}

/** Creates the only function that writes server data to the replica. Calls must not overlap. */
export function createPuller(context: SessionContext, outbox: Outbox): () => Promise<void> {
  const { api, store, flushStore, account, signal } = context;
  // Kept after a failure, so that a first sync on a weak network resumes instead of restarting.
  let unfinishedBatch: PullBatch | null = null;

  async function collectPages(batch: PullBatch): Promise<void> {
    let request = requestPage(api, batch.cursor, signal);
    for (;;) {
      const page = await request.page;
      addPage(batch, page);
      if (!page.more || signal.aborted) return;

      const { totalCount } = batch;
      if (totalCount) {
        const receivedCount = Math.min(countBatchRecords(batch), totalCount);
        store.dispatch(updateSyncStatus({ progress: { receivedCount, totalCount } }));
      }
      request = request.nextRequest ?? requestPage(api, page.cursor, signal);
    }
  }

  async function finishBatch(batch: PullBatch): Promise<void> {
    unfinishedBatch = batch;
    await collectPages(batch);
    unfinishedBatch = null;
    if (signal.aborted) return;

    store.dispatch(
      commitPull({
        userId: account.user.id,
        cursor: batch.cursor,
        syncedAt: new Date().toISOString(),
        tables: applyPullBatch(store.getState().replica.snapshot.tables, batch),
      }),
    );
    store.dispatch(updateSyncStatus({ progress: null }));
    // Until the replica that holds their results is on disk, only the entries survive a restart.
    if (await flushStore()) await outbox.deleteEntries(batch.acknowledgedKeys);
  }

  return async () => {
    if (unfinishedBatch && !signal.aborted) await finishBatch(unfinishedBatch);
    if (signal.aborted) return;
    const state = store.getState();
    const acknowledgedKeys = Object.keys(state.outbox.acknowledgedKeys);
    await finishBatch(createPullBatch(state.replica.snapshot.cursor, acknowledgedKeys));
  };
}
