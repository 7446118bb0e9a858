import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { addMinutes } from '@traklin/domain/core/dates';
import { eq } from 'drizzle-orm';

import { enqueueJob, type Job } from '../jobs/job';
import type { Services } from '../services';
import { files } from './tables';

const ABANDONED_UPLOAD_DELAY_MINUTES = 24 * 60;

/** A record's `storagePath` is a directory that holds one file per variant. */
export function getStorageDirectory({ settings }: Services, storagePath: string): string {
  return resolve(settings.filesDirectory, storagePath);
}

export async function removeUnreferencedFile(
  services: Services,
  storagePath: string,
): Promise<void> {
  const referenceCount = await services.db.$count(files, eq(files.storagePath, storagePath));
  if (referenceCount > 0) return;
  await rm(getStorageDirectory(services, storagePath), { recursive: true, force: true });
}

/** A database trigger also enqueues this job, by name, for every deleted row of `files`. */
export const removeUnreferencedFileJob: Job<{ storagePath: string }> = {
  name: 'remove_unreferenced_file',
  run: ({ storagePath }, services) => removeUnreferencedFile(services, storagePath),
};

/**
 * Returns an unused storage path, so that an upload can never overwrite another file. Its cleanup
 * is scheduled first, which covers a crash at any later step.
 */
export async function reserveStoragePath(services: Services, studioId: string): Promise<string> {
  const storagePath = `${studioId}/${randomUUID()}`;
  const runAt = addMinutes(new Date().toISOString(), ABANDONED_UPLOAD_DELAY_MINUTES);
  await enqueueJob(services.db, removeUnreferencedFileJob, { storagePath }, { runAt });
  return storagePath;
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Creates `directory`, runs `writeFiles`, and flushes the result so that a power cut keeps it. */
export async function writeDurableDirectory<Result>(
  directory: string,
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  await mkdir(directory, { recursive: true });
  const result = await writeFiles();
  const filePaths = (await readdir(directory)).map((name) => join(directory, name));
  await Promise.all([...filePaths, directory, dirname(directory)].map(flushToDisk));
  return result;
}
