import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { RECORD_KINDS } from '@traklin/domain/records';
import { NEXT_CURSOR_HEADER } from '@traklin/domain/sync/page';
import { startServer } from '@traklin/server/start-server';
import { CHANGE_PAGE_SIZE } from '@traklin/server/sync/change-page';
import { SNAPSHOT_PAGE_SIZE } from '@traklin/server/sync/snapshot-page';

import { createTestClient } from '../../support/api-client';
import { insertProjectRecords } from '../../support/project-records';
import { createTestReplica } from '../../support/replica';
import { server } from '../../support/shared-server';

async function createPopulatedStudio() {
  const studio = await server.createStudio();
  const records = await insertProjectRecords(studio);
  const insertMilestones = (length: number) =>
    studio.insertRecords({
      milestones: Array.from({ length }, () => ({ ...records.milestone, id: randomUUID() })),
    });
  return { ...studio, records, insertMilestones, replica: createTestReplica(studio.admin) };
}

test('records of every kind are the same from pages of changes as from a first sync', async () => {
  const studio = await server.createStudio();
  const replica = createTestReplica(studio.member);
  await replica.pull();
  await insertProjectRecords(studio);
  await studio.addUser('client');
  await studio.admin.call('updateStudio', { name: 'Renamed' });

  assert.deepEqual(await replica.pull(), await studio.member.pullAll());
  assert.deepEqual(Object.keys(replica.pages.at(-1).records), RECORD_KINDS);
});

test('a pull after one edit carries that record alone', async () => {
  const { admin, records, replica } = await createPopulatedStudio();
  await replica.pull();
  await admin.call('updateTask', { id: records.task.id, title: 'Edited' });
  const { cursor: _cursor, ...page } = await replica.pullPage();
  assert.deepEqual(page, {
    more: false,
    replace: [],
    records: { tasks: [{ ...records.task, title: 'Edited' }] },
    removed: {},
  });
});

test('a first sync of several pages', async (context) => {
  const { admin, records, replica, insertMilestones } = await createPopulatedStudio();
  await insertMilestones(SNAPSHOT_PAGE_SIZE);

  await context.test('announces its size and its next cursor on the first page', async () => {
    const { headers, body } = await admin.request('pullChanges');
    assert.equal(headers.get(NEXT_CURSOR_HEADER), body.cursor);
    assert.equal(body.totalCount, Object.values(await admin.pullAll()).flat().length);
  });

  await context.test('includes the writes made between its pages', async () => {
    await replica.pullPage();
    await admin.call('deleteTask', { id: records.task.id });
    await admin.call('updateTask', { id: records.doneTask.id, title: 'Edited' });

    const { tasks, milestones } = await replica.pull();
    assert.deepEqual(tasks, [{ ...records.doneTask, title: 'Edited' }]);
    assert.equal(milestones.length, SNAPSHOT_PAGE_SIZE + 1);
    assert.deepEqual(
      replica.pages.map((page) => page.replace),
      [RECORD_KINDS, [], []],
    );
  });
});

test('one write that changes more records than a page holds arrives whole', async () => {
  const { replica, insertMilestones } = await createPopulatedStudio();
  await replica.pull();
  await insertMilestones(CHANGE_PAGE_SIZE + 1);
  assert.equal((await replica.pullPage()).more, true);
  assert.equal((await replica.pull()).milestones.length, CHANGE_PAGE_SIZE + 2);
});

test('a cursor whose version has another nonce, as after a restore, starts a replacement', async () => {
  const { id, replica } = await createPopulatedStudio();
  await replica.pull();
  await server.query('update writes set nonce = gen_random_uuid() where studio_id = $1', [id]);
  assert.deepEqual((await replica.pullPage()).replace, RECORD_KINDS);
});

test("an unreadable cursor, or another studio's, starts a replacement", async () => {
  const { admin, client } = await server.createStudio();
  const foreignPage = await (await server.createStudio()).admin.call('pullChanges');
  for (const cursor of ['', 'garbage', '\0', btoa('null'), foreignPage.cursor]) {
    assert.deepEqual((await admin.call('pullChanges', { cursor })).replace, RECORD_KINDS);
    assert.deepEqual((await client.call('pullChanges', { cursor })).replace, RECORD_KINDS);
  }
});

test("pruning old writes keeps an idle studio's cursor valid", async () => {
  const { id, replica } = await createPopulatedStudio();
  await replica.pull();
  await server.query(
    `update writes set created_at = now() - interval '2 years' where studio_id = $1`,
    [id],
  );
  await server.query(`select graphile_worker.add_job('prune_writes')`);
  await server.waitForJobs();

  assert.equal((await server.query('select from writes where studio_id = $1', [id])).length, 1);
  assert.deepEqual((await replica.pullPage()).replace, []);
});

test('16 concurrent writers and a polling reader miss no row', async (context) => {
  const WRITER_COUNT = 16;
  const WRITES_PER_WRITER = 15;
  const { member, records, replica } = await createPopulatedStudio();
  // A second server gives each writer a connection, so that all 16 transactions overlap.
  const writerServer = await startServer(
    { ...server.settings, databasePoolSize: WRITER_COUNT },
    server.adapters,
  );
  context.after(() => writerServer.stop());
  const writer = createTestClient(writerServer.url, member.accessToken);
  await replica.pull();

  const expectedIds = [records.task.id, records.doneTask.id];
  async function writeTasks() {
    for (let index = 0; index < WRITES_PER_WRITER; index++) {
      const id = randomUUID();
      await writer.call('createTask', { id, projectId: records.project.id, title: 'Task' });
      expectedIds.push(id);
    }
  }
  let isWriting = true;
  const writing = Promise.all(Array.from({ length: WRITER_COUNT }, writeTasks)).finally(() => {
    isWriting = false;
  });
  while (isWriting) await replica.pullPage();
  await writing;

  const { tasks } = await replica.pull();
  assert.deepEqual(
    tasks.map((task) => task.id),
    expectedIds.sort(),
  );
  assert.equal(replica.pages.filter((page) => page.replace.length > 0).length, 1);
});
