import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';

import { createLoftProject } from '../../support/loft-project';
import { waitUntil } from '../../support/wait-until';
import { logLines, server } from './logged-server';
import { countStoredUploads, startPartialUpload } from './partial-upload';

const STORAGE_ERROR = { status: 503, code: 'file_storage_unavailable' };
const FILE_BYTES = Buffer.alloc(2 * 1024 * 1024, 'plan');

async function createUploadFixture() {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  const id = randomUUID();
  const options = { idempotencyKey: randomUUID(), file: new Blob([FILE_BYTES]) };
  return {
    ...studio,
    projectId,
    uploadFile: () => studio.admin.call('uploadFile', { id, projectId }, options),
    downloadFile: () => studio.admin.call('downloadFile', { id }),
  };
}

/** Replaces FILES_DIR with a regular file. Unlike a change of mode, this also stops root. */
async function runWithoutFilesDirectory(work) {
  const { filesDirectory } = server.settings;
  await rename(filesDirectory, `${filesDirectory}.moved`);
  await writeFile(filesDirectory, '');
  try {
    return await work();
  } finally {
    await rm(filesDirectory);
    await rename(`${filesDirectory}.moved`, filesDirectory);
  }
}

test('an upload to an unwritable FILES_DIR answers 503, and succeeds when repeated', async () => {
  const { admin, uploadFile, downloadFile } = await createUploadFixture();
  await assert.rejects(runWithoutFilesDirectory(uploadFile), STORAGE_ERROR);
  assert.deepEqual((await admin.pullAll()).files, []);
  assert.match(logLines.join(''), /mkdir in FILES_DIR failed with ENOTDIR/);

  await uploadFile();
  assert.ok(FILE_BYTES.equals(await downloadFile()));
});

test('a download from an unreadable FILES_DIR answers 503, not 404', async () => {
  const { uploadFile, downloadFile } = await createUploadFixture();
  await uploadFile();
  await assert.rejects(runWithoutFilesDirectory(downloadFile), STORAGE_ERROR);
});

test('an upload that fills the disk leaves no partial copy', async (context) => {
  const { id, uploadFile } = await createUploadFixture();
  const fileHandle = await open(server.settings.filesDirectory);
  await fileHandle.close();
  context.mock.method(Object.getPrototypeOf(fileHandle), 'sync', async () => {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC', syscall: 'fsync' });
  });

  await assert.rejects(uploadFile(), STORAGE_ERROR);
  assert.equal(await countStoredUploads(id), 0);
});

test('an upload that the phone aborts leaves no partial copy', async () => {
  const { id, admin, projectId } = await createUploadFixture();
  const partialUpload = await startPartialUpload(server.url, admin, projectId);
  partialUpload.abort();
  await assert.doesNotReject(waitUntil(async () => (await countStoredUploads(id)) === 0));
});
