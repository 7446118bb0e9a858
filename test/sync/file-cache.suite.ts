import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { startCacheMaintenance } from '@/store/files/cache-maintenance';
import { createFileCache } from '@/store/files/file-cache';

import { createJpeg } from '../support/images';
import { SAMPLE_PHOTO } from '../support/memory-device';
import { server } from '../support/shared-server';
import { waitUntil } from '../support/wait-until';
import { failRequest, launchMemberApp } from './test-app';

const getThumbnailPath = (fileId) => `documents/files/${fileId}/thumbnail`;

/** Launches an app that has synced the record of one photo, but not its bytes. */
async function launchWithPhoto(testContext) {
  const fixture = await launchMemberApp(testContext, server);
  const { app, admin, projectId } = fixture;
  const fileId = randomUUID();
  const file = new Blob([await createJpeg()], { type: 'image/jpeg' });
  await admin.call('uploadFile', { id: fileId, projectId }, { file });
  await app.syncNow();
  return {
    ...fixture,
    fileId,
    cache: createFileCache(app, app.device),
    countDownloads: () => app.requestedPaths.filter((path) => path.startsWith('/files/')).length,
  };
}

describe('file cache', () => {
  test('concurrent and later loads share one download', async (testContext) => {
    const { cache, fileId, countDownloads } = await launchWithPhoto(testContext);
    await Promise.all([cache.loadFile(fileId, 'full'), cache.loadFile(fileId, 'full')]);
    await cache.loadFile(fileId, 'full');
    assert.equal(countDownloads(), 1);
  });

  test('offline, an image falls back to a cached variant', async (testContext) => {
    const { app, cache, fileId } = await launchWithPhoto(testContext);
    const thumbnailUri = await cache.loadImageUri(fileId, 'thumbnail');
    app.faults.handleRequest = failRequest;
    assert.match(thumbnailUri, /thumbnail$/);
    assert.equal(await cache.loadImageUri(fileId, 'full'), thumbnailUri);
  });

  test('offline, an export gets a reduced copy of a full-size photo', async (testContext) => {
    const { app, cache, fileId } = await launchWithPhoto(testContext);
    await cache.loadFile(fileId, 'full');
    app.faults.handleRequest = failRequest;
    const reduceImage = async ({ uri }, variant) => `${variant} of ${uri}`;
    assert.match(
      await cache.readImageDataUri(fileId, 'thumbnail', reduceImage),
      /^thumbnail of .*full$/,
    );
  });

  test("a captive portal's page is not cached", async (testContext) => {
    const { app, cache, fileId } = await launchWithPhoto(testContext);
    app.faults.handleRequest = async () =>
      new Response('<html></html>', { headers: { 'Content-Type': 'text/html' } });

    await assert.rejects(cache.loadFile(fileId, 'full'), { code: 'requires_connection' });
    assert.equal(app.disk.files.size, 0);
  });

  test('a download that ends after a sign-out is not cached', async (testContext) => {
    const { app, cache, fileId } = await launchWithPhoto(testContext);
    app.faults.handleRequest = async (url, request) => {
      app.faults.handleRequest = fetch;
      const response = await fetch(url, request);
      await app.signOut();
      return response;
    };

    await assert.rejects(cache.loadFile(fileId, 'full'), { code: 'not_found' });
    assert.equal(app.disk.files.size, 0);
  });
});

describe('file cache maintenance', () => {
  async function launchWithMaintenance(testContext) {
    const fixture = await launchWithPhoto(testContext);
    const { app, cache, fileId } = fixture;
    testContext.after(startCacheMaintenance(app.store, cache));
    await waitUntil(() => app.disk.files.has(getThumbnailPath(fileId)));
    return fixture;
  }

  test('the copy of a deleted file is removed', async (testContext) => {
    const { app, admin, fileId } = await launchWithMaintenance(testContext);
    await admin.call('deleteFile', { id: fileId });
    await app.syncNow();
    assert.equal(app.disk.files.size, 0);
  });

  test("the thumbnail of the user's own upload replaces its queued bytes", async (testContext) => {
    const { app, projectId } = await launchWithMaintenance(testContext);
    const fileId = await app.queueUpload(SAMPLE_PHOTO, { projectId });
    const thumbnail = await waitUntil(() => app.disk.files.get(getThumbnailPath(fileId)));
    assert.ok(thumbnail.length > 0);
  });

  test("a finished project's thumbnails are not downloaded", async (testContext) => {
    const { app, admin, cache, projectId } = await launchWithPhoto(testContext);
    await admin.call('updateProject', { id: projectId, status: 'done' });
    await app.syncNow();
    const loadFile = testContext.mock.method(cache, 'loadFile');

    testContext.after(startCacheMaintenance(app.store, cache));
    await app.syncNow();

    assert.equal(loadFile.mock.callCount(), 0);
  });
});
