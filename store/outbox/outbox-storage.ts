import { z } from 'zod';

import type { LocalPath } from '@/lib/device/local-files';
import { parseStoredValue, throwStorageFull } from '@/lib/stored-value';
import type { StoreDevice } from '@/store/services';

import { outboxEntrySchema, type OutboxEntry } from './entry';

/** Unsent work cannot be fetched again, so raising this requires a migration. */
const OUTBOX_FORMAT_VERSION = 1;

const storedEntrySchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  entry: outboxEntrySchema,
});

/** Stores one user's outbox, with a key per entry so that each write is small and atomic. */
export function createOutboxStorage(device: StoreDevice, userId: string) {
  const { keyValueStorage, files, crashReporter } = device;
  const keyPrefix = `outbox/${userId}/`;
  const uploadDirectory: LocalPath = `documents/uploads/${userId}`;
  const getEntryKey = (entry: OutboxEntry) => `${keyPrefix}${entry.sequence}`;

  async function listKeys(): Promise<string[]> {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  return {
    getUploadPath: (fileName: string): LocalPath => `${uploadDirectory}/${fileName}`,

    async loadEntries(): Promise<OutboxEntry[]> {
      const keys = await listKeys();
      if (keys.length === 0) {
        // A kill between copying a file and saving its entry leaves bytes that nothing refers to.
        await files.remove(uploadDirectory).catch((error) => crashReporter.captureError(error));
        return [];
      }
      const entries = (await keyValueStorage.multiGet(keys)).flatMap(
        ([, text]) => parseStoredValue(storedEntrySchema, text)?.entry ?? [],
      );
      if (entries.length < keys.length) {
        const damagedCount = keys.length - entries.length;
        crashReporter.captureError(new Error(`${damagedCount} outbox entries are unreadable`));
      }
      return entries.sort((first, second) => first.sequence - second.sequence);
    },

    async saveEntry(entry: OutboxEntry): Promise<void> {
      const value = JSON.stringify({ formatVersion: OUTBOX_FORMAT_VERSION, entry });
      await keyValueStorage.setItem(getEntryKey(entry), value).catch(throwStorageFull);
    },

    async deleteEntries(entries: readonly OutboxEntry[]): Promise<void> {
      await keyValueStorage.multiRemove(entries.map(getEntryKey)).catch(throwStorageFull);
    },

    async deleteOutbox(): Promise<void> {
      const keys = await listKeys();
      if (keys.length > 0) await keyValueStorage.multiRemove(keys);
      await files.remove(uploadDirectory);
    },
  };
}
