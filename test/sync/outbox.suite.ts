import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { getThreadId } from '@traklin/domain/messages/threads';

import { buildOverwritingInput, selectServerRecord } from '@/store/outbox/conflict';
import { selectRejectedEntries } from '@/store/outbox/selectors';

import { server } from '../support/shared-server';
import { buildErrorResponse, failRequest, launchMemberApp } from './test-app';

/** The member edits a task offline while the admin edits it on the server. */
async function editConcurrently({ app, admin, buildTaskInput }, adminChanges) {
  const task = buildTaskInput('Original');
  await admin.call('createTask', task);
  await app.syncNow();
  await admin.call('updateTask', { id: task.id, ...adminChanges });
  await app.submitWrite('updateTask', { id: task.id, title: 'Mine', was: { title: 'Original' } });
}

function loseNextReply(app) {
  app.faults.handleRequest = async (url, request) => {
    app.faults.handleRequest = fetch;
    await fetch(url, request);
    return failRequest();
  };
}

test('a write that its rule refuses is not queued', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  await assert.rejects(app.submitWrite('deleteTask', { id: randomUUID() }), { code: 'not_found' });
  assert.deepEqual(app.getState().outbox.entries, []);
});

test('offline writes survive a relaunch and arrive in order', async (testContext) => {
  const { app, buildTaskInput, listServerTitles } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = failRequest;
  const task = buildTaskInput('Title 0');
  await app.submitWrite('createTask', task);
  for (let index = 1; index <= 11; index += 1) {
    const was = { title: `Title ${index - 1}` };
    await app.submitWrite('updateTask', { id: task.id, title: `Title ${index}`, was });
  }

  await (await app.relaunch()).waitForEmptyOutbox();

  assert.deepEqual(await listServerTitles(), ['Title 11']);
});

test('a write whose reply was lost is retried without a prompt, and applied once', async (testContext) => {
  const { app, buildTaskInput, listServerTitles } = await launchMemberApp(testContext, server);
  loseNextReply(app);

  await app.submitWrite('createTask', buildTaskInput('Once'));
  await app.waitForEmptyOutbox();

  assert.deepEqual(await listServerTitles(), ['Once']);
});

test('an acknowledged write stays stored until a pull has been saved', async (testContext) => {
  const { app, buildTaskInput } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = (url, request) =>
    request.method === 'GET' ? failRequest() : fetch(url, request);
  await app.submitWrite('createTask', buildTaskInput('Acknowledged'));
  await app.syncNow();

  const offlineApp = await app.relaunch({ handleRequest: failRequest });

  assert.deepEqual(offlineApp.listTitles(), ['Acknowledged']);
});

test('concurrent edits of different fields both apply', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  await editConcurrently(fixture, { done: true });
  await fixture.app.waitForEmptyOutbox();

  const [{ title, done }] = fixture.app.listRecords('tasks');
  assert.deepEqual({ title, done }, { title: 'Mine', done: true });
});

test('"keep mine" overwrites the other edit of a field', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app } = fixture;
  await editConcurrently(fixture, { title: 'Theirs' });
  await app.syncNow();

  const entry = await app.waitForRejection();
  await app.editEntry(
    entry.key,
    buildOverwritingInput(entry, selectServerRecord(app.getState(), entry)),
  );
  await app.waitForEmptyOutbox();

  assert.deepEqual(await fixture.listServerTitles(), ['Mine']);
});

test('a 403 rejects its write and lets unrelated writes through', async (testContext) => {
  const { app, buildTaskInput, listServerTitles } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = async (url, request) =>
    request.body?.includes('Refused') ? buildErrorResponse(403, 'forbidden') : fetch(url, request);

  await app.submitWrite('createTask', buildTaskInput('Refused'));
  await app.submitWrite('createTask', buildTaskInput('Accepted'));
  await app.syncNow();

  assert.equal((await app.waitForRejection()).subject, 'Refused');
  assert.deepEqual(await listServerTitles(), ['Accepted']);
});

test('a write is rejected after five 500s while pulls succeed', async (testContext) => {
  const { app, buildTaskInput } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = async (url, request) =>
    request.method === 'GET' ? fetch(url, request) : buildErrorResponse(500, 'server_error');

  await app.submitWrite('createTask', buildTaskInput('Fails'));
  for (let attempt = 0; attempt < 8; attempt += 1) await app.syncNow();

  assert.equal((await app.waitForRejection()).rejection.code, 'server_error');
  assert.equal(app.requestedPaths.filter((path) => path === '/tasks').length, 5);
});

test('no write is rejected while pulls fail too', async (testContext) => {
  const { app, buildTaskInput } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = async () => buildErrorResponse(500, 'server_error');

  await app.submitWrite('createTask', buildTaskInput('Waits'));
  for (let attempt = 0; attempt < 8; attempt += 1) await app.syncNow();

  assert.deepEqual(selectRejectedEntries(app.getState()), []);
});

test('a write that cannot be stored is refused with storage_full', async (testContext) => {
  const { app, buildTaskInput } = await launchMemberApp(testContext, server);
  app.faults.beforeWrite = () => Promise.reject(new Error('SQLITE_FULL'));

  await assert.rejects(app.submitWrite('createTask', buildTaskInput('Unsaved')), {
    code: 'storage_full',
  });
  assert.deepEqual(app.listTitles(), []);
});

test('a message travels over the socket when it is connected', async (testContext) => {
  const { app, admin, projectId } = await launchMemberApp(testContext, server, { hasSocket: true });
  const threadId = getThreadId(projectId, 'team');

  await app.submitWrite('sendMessage', { id: randomUUID(), threadId, body: 'Hello' });
  await app.waitForEmptyOutbox();

  assert.equal((await admin.pullAll()).messages.length, 1);
  assert.ok(!app.requestedPaths.includes('/messages'));
});

test('an online-only write without a network is requires_connection', async (testContext) => {
  const { app, client, projectId } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = failRequest;
  await assert.rejects(
    app.submitWrite('updateProjectTeam', { id: projectId, clientUserIds: [client.id] }),
    {
      code: 'requires_connection',
    },
  );
});

test('an online-only write resolves with its result in the store', async (testContext) => {
  const { app, client, projectId } = await launchMemberApp(testContext, server);
  await app.submitWrite('updateProjectTeam', { id: projectId, clientUserIds: [client.id] });
  assert.deepEqual(app.listRecords('projects')[0].clientUserIds, [client.id]);
});

test('repeating an online-only write after a lost reply succeeds', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  const id = randomUUID();
  const invitation = { id, email: `${id}@example.com`, displayName: 'Sample', role: 'client' };
  loseNextReply(app);
  await assert.rejects(app.submitWrite('inviteUser', invitation));

  const reply = await app.submitWrite('inviteUser', invitation);

  assert.equal(reply.records.users[0].id, id);
});
