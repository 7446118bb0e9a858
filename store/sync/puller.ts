import type { SyncPage } from '@traklin/domain/sync/page';

import { hasErrorCode } from '@/lib/api/errors';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/http';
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

const MAX_PAGE_TIMEOUT_MS = 120_000;

interface PageRequest {
  page: Promise<SyncPage>;
  nextRequest?: PageRequest;
}

/** Creates the only function that writes server data to the replica. Calls must not overlap. */
export function createPuller(context: SessionContext, outbox: Outbox): () => Promise<void> {
  const { api, store, flushStore, account, signal } = context;
  // Kept after a failure, so that a first sync on a weak network resumes instead of restarting.
  let unfinishedBatch: PullBatch | null = null;
  // Doubles after a timeout, so that a large page eventually arrives on a slow network.
  let timeoutMs = REQUEST_TIMEOUT_MS;

  /** Requests a page, and the page after it as soon as the response headers give its cursor. */
  function requestPage(cursor: string | null): PageRequest {
    const request: PageRequest = {
      page: api.pullPage(cursor, timeoutMs, (nextCursor) => {
        if (!signal.aborted) request.nextRequest = requestPage(nextCursor);
      }),
    };
    // This also handles the rejection of a page that nothing awaits after an earlier one failed.
    request.page.catch((error: unknown) => {
      if (!hasErrorCode(error, 'request_timeout')) return;
      timeoutMs = Math.min(timeoutMs * 2, MAX_PAGE_TIMEOUT_MS);
    });
    return request;
  }

  async function collectPages(batch: PullBatch): Promise<void> {
    let request = requestPage(batch.cursor);
    for (;;) {
      const page = await request.page;
      addPage(batch, page);
      if (!page.more || signal.aborted) return;

      unfinishedBatch = batch;
      const { totalCount } = batch;
      if (totalCount) {
        const receivedCount = Math.min(countBatchRecords(batch), totalCount);
        store.dispatch(updateSyncStatus({ progress: { receivedCount, totalCount } }));
      }
      request = request.nextRequest ?? requestPage(page.cursor);
    }
  }

  async function finishBatch(batch: PullBatch): Promise<void> {
    await collectPages(batch);
    unfinishedBatch = null;
    timeoutMs = REQUEST_TIMEOUT_MS;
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
