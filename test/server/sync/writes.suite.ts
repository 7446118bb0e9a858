import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { server } from '../../support/shared-server';
import { lockStudio, waitForBlockedWrite } from '../../support/studio-lock';

async function createStudioWithProject() {
  const studio = await server.createStudio();
  const projectId = randomUUID();
  await studio.admin.call('createProject', { id: projectId, name: 'Loft', clientName: 'Client' });
  const buildTask = (title: string) => ({ id: randomUUID(), projectId, title });
  return { ...studio, projectId, buildTask };
}

test('a write answers the records that it changed', async () => {
  const { admin, buildTask } = await createStudioWithProject();
  const reply = await admin.call('createTask', buildTask('Measure'));
  assert.deepEqual(reply, { records: { tasks: (await admin.pullAll()).tasks }, removed: {} });
});

test('a deletion answers the removed id', async () => {
  const { admin, buildTask } = await createStudioWithProject();
  const task = buildTask('Measure');
  await admin.call('createTask', task);
  assert.deepEqual(await admin.call('deleteTask', { id: task.id }), {
    records: {},
    removed: { tasks: [task.id] },
  });
});

test('a repeated idempotency key succeeds and does not undo a later edit', async () => {
  const { admin, buildTask } = await createStudioWithProject();
  const { id, ...fields } = buildTask('First');
  await admin.call('createTask', { id, ...fields });
  const options = { idempotencyKey: randomUUID() };
  await admin.call('updateTask', { id, title: 'Second' }, options);
  await admin.call('updateTask', { id, title: 'Third' });
  const { cursor } = await admin.call('pullChanges');

  const reply = await admin.call('updateTask', { id, title: 'Second' }, options);

  assert.equal(reply.records.tasks[0].title, 'Third');
  assert.equal((await admin.call('pullChanges', { cursor })).cursor, cursor);
});

test('eight concurrent requests with one idempotency key all succeed and write once', async () => {
  const { admin, buildTask } = await createStudioWithProject();
  const options = { idempotencyKey: randomUUID() };
  await Promise.all(
    Array.from({ length: 8 }, () => admin.call('createTask', buildTask('Once'), options)),
  );
  assert.equal((await admin.pullAll()).tasks.length, 1);
});

test('two users may choose the same idempotency key', async () => {
  const { admin, member, buildTask } = await createStudioWithProject();
  await admin.call('createTask', buildTask('Admin'), { idempotencyKey: 'key-1' });
  await member.call('createTask', buildTask('Member'), { idempotencyKey: 'key-1' });
  assert.equal((await admin.pullAll()).tasks.length, 2);
});

test('a rejected write does not use up its idempotency key', async () => {
  const { admin, buildTask } = await createStudioWithProject();
  const options = { idempotencyKey: randomUUID() };
  const task = buildTask('Measure');
  await assert.rejects(admin.call('createTask', { ...task, projectId: randomUUID() }, options), {
    status: 404,
  });
  await admin.call('createTask', task, options);
  assert.equal((await admin.pullAll()).tasks.length, 1);
});

test("a create never overwrites another studio's record", async () => {
  const first = await createStudioWithProject();
  const second = await createStudioWithProject();
  const task = first.buildTask('Original');
  await first.admin.call('createTask', task);

  await assert.rejects(
    second.admin.call('createTask', { ...second.buildTask('Other'), id: task.id }),
    { status: 409, code: 'id_taken' },
  );
  assert.equal((await first.admin.pullAll()).tasks[0].title, 'Original');
});

test('a stale `was` value answers 409 with the stored value', async () => {
  const { admin, buildTask } = await createStudioWithProject();
  const task = buildTask('Stored');
  await admin.call('createTask', task);
  await assert.rejects(
    admin.call('updateTask', { id: task.id, title: 'Mine', was: { title: 'Stale' } }),
    {
      status: 409,
      code: 'edit_conflict',
      details: { current: { title: 'Stored' } },
    },
  );
});

test('a session that ends while its write waits for the lock writes nothing', async () => {
  const { id, admin, member, buildTask } = await createStudioWithProject();
  const unlockStudio = await lockStudio(server, id);
  const pendingResponse = member.request('createTask', buildTask('Late'));
  await waitForBlockedWrite(server);
  await server.query('delete from sessions where user_id = $1', [member.id]);
  await unlockStudio();

  assert.equal((await pendingResponse).status, 401);
  assert.deepEqual((await admin.pullAll()).tasks, []);
});

test('a write that cannot get the lock in time answers 503', async () => {
  const { id, admin, buildTask } = await createStudioWithProject();
  const unlockStudio = await lockStudio(server, id);
  const response = await admin.request('createTask', buildTask('Blocked'));
  await unlockStudio();

  assert.equal(response.status, 503);
  assert.equal(response.headers.get('Retry-After'), '1');
});

test("writes that wait for one studio's lock do not delay another studio", async () => {
  const lockedStudio = await server.createStudio();
  const { admin, buildTask } = await createStudioWithProject();
  const unlockStudio = await lockStudio(server, lockedStudio.id);
  const blockedWrites = Array.from({ length: server.settings.databasePoolSize }, () =>
    lockedStudio.insertRecords({}),
  );
  const otherWrite = admin.call('createTask', buildTask('Unrelated')).finally(unlockStudio);

  // With the pool exhausted, otherWrite would start only after a blocked write had timed out.
  await assert.doesNotReject(Promise.all([otherWrite, ...blockedWrites]));
});

test('an edit that clears a JSON field stores SQL null', async () => {
  const { member } = await server.createStudio();
  await member.call('updateMe', { displayName: 'Renamed', workingHours: null });
  const rows = await server.query('select from users where id = $1 and working_hours is null', [
    member.id,
  ]);
  assert.equal(rows.length, 1);
});
