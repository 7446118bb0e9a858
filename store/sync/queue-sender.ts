import { DomainError } from '@traklin/domain/core/domain-error';

import { isTransientError } from '@/lib/api/errors';
import { isBackgroundWrite, type OutboxEntry } from '@/store/outbox/entry';
import type { Outbox } from '@/store/outbox/outbox';
import { selectSendableEntries } from '@/store/outbox/selectors';
import { acknowledgeEntry } from '@/store/outbox/slice';
import type { SessionContext } from '@/store/services';

import { sendEntry } from './transports';

/** An entry that gets this many 500s while pulls succeed is rejected, so that the rest can go. */
const MAX_SERVER_ERROR_COUNT = 5;

/** Sends, in order, the outbox entries that `isInQueue` accepts. */
export function createQueueSender(
  context: SessionContext,
  outbox: Outbox,
  isInQueue: (entry: OutboxEntry) => boolean,
) {
  const { store, signal } = context;
  const serverErrorCounts = new WeakMap<OutboxEntry, number>();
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
      if (!lastSentEntry || error.status !== 500) return;
      const errorCount = (serverErrorCounts.get(lastSentEntry) ?? 0) + 1;
      serverErrorCounts.set(lastSentEntry, errorCount);
      if (errorCount >= MAX_SERVER_ERROR_COUNT) await rejectEntry(lastSentEntry, error);
    },
  };
}
