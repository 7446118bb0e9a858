import { DomainError } from '@traklin/domain/core/domain-error';

import { getRetryAfterMs } from '@/lib/api/errors';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import { createRetryTimer } from '@/lib/async/retry-timer';
import type { Outbox } from '@/store/outbox/outbox';
import type { SessionContext } from '@/store/services';

import { createPuller } from './puller';
import { createQueueSender } from './queue-sender';
import { updateSyncStatus } from './slice';

/** None of these rejects: a failure goes to the store and schedules a retry. */
export interface SyncLoop {
  /** Sends the waiting writes, then pulls. */
  syncNow(): Promise<void>;
  /** Pulls without sending, which leaves the backoff of a failed write in force. */
  pullNow(): Promise<void>;
  /** Sends the waiting uploads, independently of the writes, then syncs. */
  sendUploads(): Promise<void>;
}

export function createSyncLoop(
  context: SessionContext,
  outbox: Outbox,
  recordsLoaded: Promise<void>,
): SyncLoop {
  const { device, store, signal } = context;
  const pullChanges = createPuller(context, outbox);
  const writeSender = createQueueSender(context, outbox, (entry) => !entry.uploadPath);
  const uploadSender = createQueueSender(context, outbox, (entry) => Boolean(entry.uploadPath));
  const pullNow = coalesceCalls(runSyncCycle);
  const sendUploads = coalesceCalls(runUploadCycle);
  const syncRetry = createRetryTimer(syncNow, signal);
  const uploadRetry = createRetryTimer(sendUploads, signal);
  let isSendRequested = false;
  let sendError: DomainError | null = null;

  async function captureFailure(step: Promise<void>): Promise<DomainError | null> {
    try {
      await step;
      return null;
    } catch (error) {
      if (error instanceof DomainError) return error;
      device.crashReporter.captureError(error);
      return new DomainError('server_error', `A sync step threw ${String(error)}`);
    }
  }

  async function runSyncCycle(): Promise<void> {
    await recordsLoaded;
    if (signal.aborted) return;
    const shouldSend = isSendRequested;
    isSendRequested = false;
    store.dispatch(updateSyncStatus({ isSyncing: true }));

    if (shouldSend) {
      sendError = await captureFailure(writeSender.sendEntries());
      void sendUploads();
    }
    const pullError = await captureFailure(pullChanges());
    if (shouldSend && sendError && !pullError) {
      await captureFailure(writeSender.countFailure(sendError));
    }
    if (signal.aborted) return;

    const error = pullError ?? sendError;
    store.dispatch(updateSyncStatus({ isSyncing: false, errorCode: error?.code ?? null }));
    if (error) syncRetry.scheduleRetry(getRetryAfterMs(error));
    // A request outside this loop may have failed after the pull succeeded.
    else if (!store.getState().sync.isOnline) syncRetry.scheduleRetry();
    else syncRetry.resetBackoff();
  }

  async function runUploadCycle(): Promise<void> {
    if (!uploadSender.hasSendableEntry()) return;
    const uploadError = await captureFailure(uploadSender.sendEntries());
    if (!uploadError) {
      uploadRetry.resetBackoff();
      return syncNow();
    }

    // `syncNow` would restart this cycle at once and bypass the backoff.
    await pullNow();
    if (store.getState().sync.errorCode === null) {
      await captureFailure(uploadSender.countFailure(uploadError));
    }
    uploadRetry.scheduleRetry(getRetryAfterMs(uploadError));
    if (writeSender.hasSendableEntry()) syncRetry.scheduleRetry();
  }

  function syncNow(): Promise<void> {
    isSendRequested = true;
    return pullNow();
  }

  return { syncNow, pullNow, sendUploads };
}
