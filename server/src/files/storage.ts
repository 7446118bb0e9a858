import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { addMinutes } from '@traklin/domain/core/dates';
import { eq } from 'drizzle-orm';

import { isBackupRunning } from '../backup/backup-lock';
import { enqueueJob, type Job } from '../jobs/job';
import type { Services } from '../services';
import { files } from './tables';

const ABANDONED_UPLOAD_DELAY_MINUTES = 24 * 60;
const BACKUP_RETRY_DELAY_MINUTES = 5;

/** A record's `storagePath` is a directory that holds one file per variant. */
export function getStorageDirectory({ settings }: Services, storagePath: string): string {
  return resolve(settings.filesDirectory, storagePath);
}

export function removeStorageDirectory(services: Services, storagePath: string): Promise<void> {
  return rm(getStorageDirectory(services, storagePath), { recursive: true, force: true });
}

function scheduleRemoval({ db }: Services, storagePath: string, delayMinutes: number) {
  const runAt = addMinutes(new Date().toISOString(), delayMinutes);
  return enqueueJob(db, removeUnreferencedFileJob, { storagePath }, { runAt });
}

/** A database trigger also enqueues this job, by name, for every deleted row of `files`. */
export const removeUnreferencedFileJob: Job<{ storagePath: string }> = {
  name: 'remove_unreferenced_file',
  async run({ storagePath }, services) {
    const referenceCount = await services.db.$count(files, eq(files.storagePath, storagePath));
    if (referenceCount > 0) return;
    // The snapshot of a running backup can still hold the deleted record.
    if (await isBackupRunning(services.db)) {
      await scheduleRemoval(services, storagePath, BACKUP_RETRY_DELAY_MINUTES);
    } else {
      await removeStorageDirectory(services, storagePath);
    }
  },
};

/**
 * Returns an unused storage path, so that an upload can never overwrite another file. Its cleanup
 * is scheduled first, which covers a crash at any later step.
 */
export async function reserveStoragePath(services: Services, studioId: string): Promise<string> {
  const storagePath = `${studioId}/${randomUUID()}`;
  await scheduleRemoval(services, storagePath, ABANDONED_UPLOAD_DELAY_MINUTES);
  return storagePath;
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * Creates `directory`, runs `writeFiles`, and flushes the result so that a power cut keeps it.
 * A failure removes `directory`, so that retries do not fill the disk with partial copies.
 */
export async function writeDurableDirectory<Result>(
  directory: string,
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  await mkdir(directory, { recursive: true });
  try {
    const result = await writeFiles();
    const filePaths = (await readdir(directory)).map((name) => join(directory, name));
    const studioDirectory = dirname(directory);
    const directories = [directory, studioDirectory, dirname(studioDirectory)];
    await Promise.all([...filePaths, ...directories].map(flushToDisk));
    return result;
  } catch (error) {
    await rm(directory, { recursive: true, force: true });
    throw error;
  }
}
