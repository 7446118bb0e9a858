import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { SNAPSHOT_PAGE_SIZE } from '@traklin/server/sync/snapshot-page';

import { selectSyncSummary } from '@/store/sync/selectors';

import { SAMPLE_PHOTO } from '../support/memory-device';
import { server } from '../support/shared-server';
import { buildTask } from '../support/store-builders';
import { waitUntil } from '../support/wait-until';
import { failRequest, launchApp, launchMemberApp } from './test-app';

describe('replica', () => {
  test("another user's write arrives through the socket", async (testContext) => {
    const { app, admin, buildTaskInput } = await launchMemberApp(testContext, server, {
      hasSocket: true,
    });
    await admin.call('createTask', buildTaskInput('Live'));
    await waitUntil(() => app.listTitles().length > 0);
    assert.deepEqual(app.listTitles(), ['Live']);
  });

  test('an interrupted first sync shows progress, no partial data, and then resumes', async (testContext) => {
    const { admin, projectId, insertRecords } = await launchMemberApp(testContext, server);
    const tasks = Array.from({ length: SNAPSHOT_PAGE_SIZE }, () => buildTask({ projectId }));
    await insertRecords({ tasks });
    const failLaterPages = (url, request) =>
      url.includes('cursor=') ? failRequest() : fetch(url, request);
    const failFirstPage = (url, request) =>
      url.includes('cursor=') ? fetch(url, request) : failRequest();

    const app = await launchApp(testContext, server, {
      user: admin,
      handleRequest: failLaterPages,
    });
    assert.equal(app.getState().sync.progress.receivedCount, SNAPSHOT_PAGE_SIZE);
    assert.equal(app.listRecords('tasks').length, 0);

    app.faults.handleRequest = failFirstPage;
    await app.syncNow();
    assert.equal(app.listRecords('tasks').length, tasks.length);
  });

  test('a damaged replica is fetched again and the outbox is kept', async (testContext) => {
    const { app, admin, buildTaskInput } = await launchMemberApp(testContext, server);
    await admin.call('createTask', buildTaskInput('Synced'));
    await app.syncNow();
    app.faults.handleRequest = failRequest;
    await app.submitWrite('createTask', buildTaskInput('Unsent'));
    const segmentKey = [...app.disk.values.keys()].find((key) => key.startsWith('replica/tasks/'));
    app.disk.values.set(segmentKey, '[{"id":');

    const relaunchedApp = await app.relaunch();
    await relaunchedApp.waitForEmptyOutbox();

    assert.deepEqual(relaunchedApp.listTitles(), ['Synced', 'Unsent']);
  });

  test('a full disk is reported until a save succeeds', async (testContext) => {
    const { app } = await launchMemberApp(testContext, server);
    // redux-persist logs every failed write.
    testContext.mock.method(console, 'error', () => {});

    app.faults.beforeWrite = () => Promise.reject(new Error('SQLITE_FULL'));
    await app.syncNow();
    assert.equal(selectSyncSummary(app.getState()), 'storageFull');

    app.faults.beforeWrite = () => {};
    await app.syncNow();
    assert.equal(selectSyncSummary(app.getState()), 'synced');
  });
});

describe('uploads', () => {
  async function queueItem({ app, projectId }) {
    const [roomId, itemId] = [randomUUID(), randomUUID()];
    const price = { quantity: 1, unitPriceMinor: 100, currency: 'USD' };
    await app.submitWrite('createRoom', { id: roomId, projectId, name: 'Kitchen' });
    await app.submitWrite('createItem', {
      id: itemId,
      projectId,
      roomId,
      name: 'Pendant',
      ...price,
    });
    return { projectId, itemId };
  }

  test('a photo of an item made offline attaches itself after a relaunch', async (testContext) => {
    const fixture = await launchMemberApp(testContext, server);
    fixture.app.faults.handleRequest = failRequest;
    const fileId = await fixture.app.queueUpload(SAMPLE_PHOTO, await queueItem(fixture));

    await (await fixture.app.relaunch()).waitForEmptyOutbox();

    assert.equal((await fixture.admin.pullAll()).items[0].imageFileId, fileId);
  });

  test('a finished upload leaves no queued bytes', async (testContext) => {
    const { app, projectId } = await launchMemberApp(testContext, server);
    const listQueuedPaths = () =>
      [...app.disk.files.keys()].filter((path) => path.includes('/uploads/'));
    await app.queueUpload(SAMPLE_PHOTO, { projectId });
    assert.equal(listQueuedPaths().length, 1);

    await waitUntil(() => listQueuedPaths().length === 0);
  });

  test('a stalled upload does not delay writes', async (testContext) => {
    const { app, projectId, buildTaskInput, listServerTitles } = await launchMemberApp(
      testContext,
      server,
    );
    app.faults.handleRequest = (url, request) =>
      url.endsWith('/files') ? new Promise(() => {}) : fetch(url, request);
    await app.queueUpload(SAMPLE_PHOTO, { projectId });

    await app.submitWrite('createTask', buildTaskInput('After the photo'));
    await app.syncNow();

    assert.deepEqual(await listServerTitles(), ['After the photo']);
  });

  test('an upload whose bytes are gone is rejected', async (testContext) => {
    const { app, projectId } = await launchMemberApp(testContext, server);
    app.faults.handleRequest = failRequest;
    await app.queueUpload(SAMPLE_PHOTO, { projectId });
    app.disk.files.clear();

    const entry = await (await app.relaunch()).waitForRejection();

    assert.equal(entry.rejection.code, 'upload_file_missing');
  });
});
