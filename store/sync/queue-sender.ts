import { DomainError } from '@traklin/domain/core/domain-error';

import { isTransientError, mayBeRequestSpecific } from '@/lib/api/errors';
import { isBackgroundWrite, type OutboxEntry } from '@/store/outbox/entry';
import type { Outbox } from '@/store/outbox/outbox';
import { selectSendableEntries } from '@/store/outbox/selectors';
import { acknowledgeEntry } from '@/store/outbox/slice';
import type { SessionContext } from '@/store/services';

import { sendEntry } from './transports';

/** An entry that fails this often while pulls succeed is rejected, which unblocks its queue. */
const MAX_FAILURE_COUNT = 5;

/** Sends, in order, the outbox entries that `isInQueue` accepts. */
export function createQueueSender(
  context: SessionContext,
  outbox: Outbox,
  isInQueue: (entry: OutboxEntry) => boolean,
) {
  const { store, signal } = context;
  const failureCounts = new WeakMap<OutboxEntry, number>();
  let lastSentEntry: OutboxEntry | undefined;

  function findNextEntry(): OutboxEntry | undefined {
    return signal.aborted ? undefined : selectSendableEntries(store.getState()).find(isInQueue);
  }

  function rejectEntry(entry: OutboxEntry, error: DomainError): Promise<void> {
    return isBackgroundWrite(entry)
      ? outbox.deleteEntries([entry.key])
      : outbox.rejectEntry(entry.key, error);
  }

  return {
    hasSendableEntry: () => findNextEntry() !== undefined,

    /** Stops and rejects at the first transient error. */
    async sendEntries(): Promise<void> {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        lastSentEntry = entry;
        try {
          await sendEntry(context, entry);
          if (!signal.aborted) store.dispatch(acknowledgeEntry(entry.key));
        } catch (error) {
          if (!(error instanceof DomainError) || isTransientError(error)) throw error;
          await rejectEntry(entry, error);
        }
      }
    },

    /** Records that `sendEntries` failed with `error` although the pull after it succeeded. */
    async countFailure(error: DomainError): Promise<void> {
      if (!lastSentEntry || !mayBeRequestSpecific(error)) return;
      const failureCount = (failureCounts.get(lastSentEntry) ?? 0) + 1;
      failureCounts.set(lastSentEntry, failureCount);
      if (failureCount < MAX_FAILURE_COUNT) return;
      await rejectEntry(lastSentEntry, new DomainError('server_error', error.message));
    },
  };
}
