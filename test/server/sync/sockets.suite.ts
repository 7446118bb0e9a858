import assert from 'node:assert/strict';
import { test } from 'node:test';

import { insertProjectRecords } from '../../support/project-records';
import { server } from '../../support/shared-server';
import { connectTestSocket } from '../../support/socket';
import { waitUntil } from '../../support/wait-until';

test('a socket without a valid access token is refused', async () => {
  for (const token of [undefined, 'garbage', { nested: true }]) {
    await assert.rejects(connectTestSocket(server.url, token), { message: 'unauthenticated' });
  }
});

test("a write's sync event reaches the staff and the project's clients, and nobody else", async () => {
  const studio = await server.createStudio();
  const { task } = await insertProjectRecords(studio);
  const unaffectedUsers = [await studio.addUser('client'), (await server.createStudio()).admin];
  const unaffectedSockets = await Promise.all(unaffectedUsers.map((user) => user.connectSocket()));
  const sockets = await Promise.all(
    [studio.member, studio.client].map((user) => user.connectSocket()),
  );

  await studio.admin.call('updateTask', { id: task.id, done: true });

  await waitUntil(() => sockets.every((socket) => socket.listPayloads('sync').length === 1));
  for (const socket of unaffectedSockets) {
    // The acknowledgement follows any event that was sent to this socket before it.
    await socket.emitWithAck('unknown');
    assert.deepEqual(socket.events, []);
  }
});

test('a client who is taken off a project gets the sync event', async () => {
  const studio = await server.createStudio();
  const { project } = await insertProjectRecords(studio);
  const socket = await studio.client.connectSocket();
  await studio.admin.call('updateProject', { id: project.id, clientUserIds: [] });
  await socket.waitForEvent('sync');
  assert.deepEqual(socket.listPayloads('sync'), [undefined]);
});

test('an unknown socket event is acknowledged with an error', async () => {
  const socket = await (await server.createStudio()).member.connectSocket();
  assert.equal((await socket.emitWithAck('constructor', {})).error.code, 'not_found');
});
