import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { createTestClient } from '../../support/api-client';
import { createLoftProject } from '../../support/loft-project';
import { createTestReplica } from '../../support/replica';
import { spawnScript, waitForServerUrl } from '../../support/server-process';
import { waitUntil } from '../../support/wait-until';
import { bundleServer } from './bundle-server';
import { server, unlockAbandonedJobs } from './logged-server';
import { startPartialUpload } from './partial-upload';

const KILL_COUNT = 20;
const FILE_BYTES = randomBytes(256 * 1024);

/** Like an outbox, repeats a write with the same idempotency key until it is acknowledged. */
function createWriter(sendWrite) {
  let pendingKey = randomUUID();
  const acknowledgedKeys = [];

  async function sendPendingWrite(client) {
    await sendWrite(client, pendingKey);
    acknowledgedKeys.push(pendingKey);
    pendingKey = randomUUID();
  }

  async function writeUntilDisconnected(client) {
    try {
      for (;;) await sendPendingWrite(client);
    } catch (error) {
      if (error.status) throw error;
    }
  }
  return { acknowledgedKeys, sendPendingWrite, writeUntilDisconnected };
}

/** Starts the server, and kills it once `acknowledgementCount` further writes have succeeded. */
async function killDuringWrites({ bundlePath, admin, projectId, writers }, acknowledgementCount) {
  const countAcknowledgements = () => writers.flatMap((writer) => writer.acknowledgedKeys).length;
  const expectedCount = countAcknowledgements() + acknowledgementCount;
  const child = spawnScript(server, bundlePath);
  const exit = once(child, 'exit');
  try {
    const url = await waitForServerUrl(child);
    const partialUpload = await startPartialUpload(url, admin, projectId);
    const client = createTestClient(url, admin.accessToken);
    await Promise.all([
      ...writers.map((writer) => writer.writeUntilDisconnected(client)),
      waitUntil(() => countAcknowledgements() >= expectedCount).then(() => child.kill('SIGKILL')),
    ]);
    return partialUpload.id;
  } finally {
    child.kill('SIGKILL');
    await exit;
  }
}

test(`after SIGKILL during writes and uploads, ${KILL_COUNT} times`, async (context) => {
  const studio = await server.createStudio();
  const { admin } = studio;
  const { projectId } = await createLoftProject(studio);
  // Each attempt has a new id, so only the idempotency key prevents a second task.
  const taskWriters = [1, 2, 3].map(() =>
    createWriter((client, idempotencyKey) =>
      client.call(
        'createTask',
        { id: randomUUID(), projectId, title: idempotencyKey },
        { idempotencyKey },
      ),
    ),
  );
  const fileWriter = createWriter((client, idempotencyKey) =>
    client.call(
      'uploadFile',
      { id: idempotencyKey, projectId },
      { idempotencyKey, file: new Blob([FILE_BYTES]) },
    ),
  );
  const writers = [...taskWriters, fileWriter];
  const fixture = { bundlePath: await bundleServer(), admin, projectId, writers };

  const replica = createTestReplica(admin);
  const partialFileIds = [];
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    partialFileIds.push(await killDuringWrites(fixture, 1 + (killIndex % 10)));
    await replica.pull();
  }
  for (const writer of writers) await writer.sendPendingWrite(admin);
  const { tasks, files } = await replica.pull();

  await context.test('every acknowledged write exists exactly once', () => {
    assert.deepEqual(
      [...tasks.map((task) => task.title), ...files.map((file) => file.id)].sort(),
      writers.flatMap((writer) => writer.acknowledgedKeys).sort(),
    );
  });

  await context.test('every acknowledged upload is served whole', async () => {
    for (const id of fileWriter.acknowledgedKeys)
      assert.ok(FILE_BYTES.equals(await admin.call('downloadFile', { id })), id);
  });

  await context.test('no partial upload is served', async () => {
    for (const id of partialFileIds)
      await assert.rejects(admin.call('downloadFile', { id }), { status: 404 });
  });

  await context.test('the scheduled cleanup leaves only the files that have a record', async () => {
    await unlockAbandonedJobs();
    await server.runDelayedJobs();
    assert.deepEqual(
      (await readdir(join(server.settings.filesDirectory, studio.id))).sort(),
      files.map((file) => basename(file.storagePath)).sort(),
    );
  });
});
