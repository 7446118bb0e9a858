import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { listIds } from '@traklin/server/records/by-kind';
import { runSystemWrite } from '@traklin/server/writes/run-write';

import { MANIFEST_KEY } from '@/store/replica/manifest';

import { createJpeg } from '../../support/images';
import { SAMPLE_PHOTO } from '../../support/memory-device';
import { insertProjectRecords } from '../../support/project-records';
import { startTestServer } from '../../support/server';
import { waitUntil } from '../../support/wait-until';
import { failRequest, launchApp } from '../../sync/test-app';
import { writeReleaseFixture } from './release-fixture';

/** Creates records of every kind, a stored picture and a queued job. */
async function createSampleStudio(server) {
  const studio = await server.createStudio({ name: 'Sample Studio' });
  const records = await insertProjectRecords(studio);
  // The generated file records have no content in FILES_DIR.
  const removed = { files: listIds((await studio.admin.pullAll()).files) };
  await runSystemWrite(server.services, studio.id, (write) => write.save({ removed }));
  await studio.member.call(
    'uploadFile',
    { id: randomUUID(), projectId: records.project.id, itemId: records.item.id },
    { file: new Blob([await createJpeg()]) },
  );
  await server.waitForJobs();
  return { ...records, member: studio.member };
}

/** Returns the storage of a phone that has synced, lost its network and queued writes. */
async function createSampleDisk(server, { member, project, task, thread }) {
  const app = await launchApp({ after() {} }, server, { user: member });
  await waitUntil(() => app.disk.values.has(MANIFEST_KEY));
  app.faults.handleRequest = failRequest;
  await app.submitWrite('createTask', { id: randomUUID(), projectId: project.id, title: 'Unsent' });
  await app.submitWrite('updateTask', { id: task.id, done: true, was: { done: false } });
  await app.submitWrite('sendMessage', { id: randomUUID(), threadId: thread.id, body: 'שלום' });
  await app.queueUpload(SAMPLE_PHOTO, { projectId: project.id });
  app.stop();
  return app.disk;
}

const { version } = JSON.parse(await readFile('package.json', 'utf8'));
const server = await startTestServer();
try {
  const studio = await createSampleStudio(server);
  const { email, password } = studio.member;
  const phone = { credentials: { email, password }, disk: await createSampleDisk(server, studio) };
  console.log(`Wrote ${await writeReleaseFixture(version, server.settings, phone)}`);
} finally {
  await server.stop();
}
