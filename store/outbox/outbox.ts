import type { DomainError } from '@traklin/domain/core/domain-error';
import { parseInput } from '@traklin/domain/core/parse-input';
import { endpoints } from '@traklin/domain/endpoints';

import { createSerialQueue } from '@/lib/async/serial-queue';
import { createEmptyOverlay, updateOverlay } from '@/store/records/overlay';
import { selectRecordReader } from '@/store/records/selectors';
import { assertSessionActive, type SessionContext } from '@/store/services';
import { getServerNow } from '@/store/sync/server-clock';

import { buildEntry } from './build-entry';
import type { OutboxEntry, Write } from './entry';
import { createOutboxStorage } from './outbox-storage';
import { appendEntries, removeEntries, replaceEntry } from './slice';

export type Outbox = ReturnType<typeof createOutbox>;

/** Changes one session's outbox: first on disk, then in the store, one change at a time. */
export function createOutbox({ device, store, createId, account, signal }: SessionContext) {
  const storage = createOutboxStorage(device, account.user.id);
  const enqueueTask = createSerialQueue();
  const getEntries = () => store.getState().outbox.entries;

  function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      assertSessionActive(signal);
      await applyChange();
    });
  }

  function updateEntry(key: string, buildReplacement: (entry: OutboxEntry) => OutboxEntry) {
    return enqueueChange(async () => {
      const entry = getEntries().find((candidate) => candidate.key === key);
      if (!entry) return;
      const replacement = buildReplacement(entry);
      await storage.saveEntry(replacement);
      if (!signal.aborted) store.dispatch(replaceEntry(replacement));
    });
  }

  /** Returns the records as the entries that precede `entry` leave them. */
  function createReaderBefore(entry: OutboxEntry) {
    const { sources } = store.getState().overlay;
    const entries = sources.entries.filter(({ sequence }) => sequence < entry.sequence);
    return updateOverlay(createEmptyOverlay(), { ...sources, entries }).reader;
  }

  return {
    getUploadPath: storage.getUploadPath,
    loadEntries: storage.loadEntries,
    deleteOutbox: () => enqueueTask(storage.deleteOutbox),

    addWrite: (request: Omit<Write, 'key' | 'queuedAt'>) =>
      enqueueChange(async () => {
        const state = store.getState();
        const write = { ...request, key: createId(), queuedAt: getServerNow(state) };
        const sequence = (getEntries().at(-1)?.sequence ?? 0) + 1;
        const entry = buildEntry(write, sequence, selectRecordReader(state), account);
        await storage.saveEntry(entry);
        if (!signal.aborted) store.dispatch(appendEntries([entry]));
      }),

    rejectEntry: (key: string, { code, fields, details }: DomainError) =>
      updateEntry(key, (entry) => ({ ...entry, rejection: { code, fields, details } })),

    /** Keeps the idempotency key, because a write that was answered 500 may have been applied. */
    retryEntry: (key: string) => updateEntry(key, (entry) => ({ ...entry, rejection: undefined })),

    /** Replaces an entry by a new write with `input`, at the same position. */
    editEntry: (key: string, input: unknown) =>
      updateEntry(key, (entry) => {
        const { endpointName, queuedAt, uploadPath, sequence } = entry;
        const parsedInput = parseInput(endpoints[endpointName].input, input);
        const write = { key: createId(), endpointName, input: parsedInput, queuedAt, uploadPath };
        return buildEntry(write, sequence, createReaderBefore(entry), account);
      }),

    deleteEntries: (keys: string[]) =>
      enqueueChange(async () => {
        const entries = getEntries().filter((entry) => keys.includes(entry.key));
        if (entries.length === 0) return;
        await storage.deleteEntries(entries);
        store.dispatch(removeEntries(keys));
        for (const { uploadPath } of entries) {
          if (uploadPath) await device.files.remove(uploadPath);
        }
      }),
  };
}
