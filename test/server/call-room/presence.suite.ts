import assert from 'node:assert/strict';
import { test } from 'node:test';

import { enterRoom } from '../../support/call-room';
import { server } from '../../support/shared-server';
import { createTestUser } from '../../support/studio';
import {
  createCallFixture,
  createRoomFixture,
  expireLease,
  triggerHeartbeat,
  waitForRoster,
} from './fixture';

async function signInAgain({ email, password }) {
  return createTestUser(server.url, await server.signedOut.call('login', { email, password }));
}

/** A socket delivers in order, so every earlier event has arrived when this resolves. */
const flushEvents = (socket) => socket.emitWithAck('call-room:leave', {});

test('a waiting member is announced once, also when they enter twice', async () => {
  const { member, client, call } = await createCallFixture();
  const socket = await client.connectSocket();
  await enterRoom(member, call);
  await enterRoom(member, call);
  await flushEvents(socket);
  assert.deepEqual(socket.listPayloads('notification'), [
    {
      title: '\u2068Test member\u2069 is waiting in the call',
      body: call.title,
      path: `/calls/${call.id}/room`,
    },
  ]);
});

test('an admin who is no participant receives nothing about the room', async () => {
  const { admin, member, call } = await createCallFixture();
  const socket = await admin.connectSocket();
  await enterRoom(member, call);
  await flushEvents(socket);
  assert.deepEqual(socket.events, []);
});

test('muting reaches the other members', async () => {
  const { host, guest } = await createRoomFixture();
  await guest.socket.emitWithAck('call-room:media', {
    peerId: guest.peerId,
    isMicrophoneOn: false,
    isCameraOn: true,
  });
  assert.ok(await waitForRoster(host, 'isMicrophoneOn', [true, false]));
});

test("a member cannot leave in another's name", async () => {
  const { member, call, host, guest } = await createRoomFixture();
  await guest.socket.emitWithAck('call-room:leave', { peerId: host.peerId });
  assert.equal((await member.call('joinCall', { id: call.id })).roster.members.length, 2);
});

test('a member who reconnects keeps their peer id and their order', async () => {
  const { member, call, host, guest } = await createRoomFixture();
  host.socket.disconnect();
  await waitForRoster(guest, 'isConnected', [false, true]);
  const { roster } = await enterRoom(member, call, { previousPeerId: host.peerId });
  assert.deepEqual(roster.members, guest.roster.members);
});

test('an expired member is dropped at the next heartbeat', async () => {
  const { client, host } = await createRoomFixture();
  await expireLease(client);
  triggerHeartbeat(host.socket);
  assert.ok(await waitForRoster(host, 'peerId', [host.peerId]));
});

test('a second device replaces the first', async () => {
  const { client, call, host, guest } = await createRoomFixture();
  const secondDevice = await enterRoom(await signInAgain(client), call);
  await waitForRoster(host, 'peerId', [host.peerId, secondDevice.peerId]);
  assert.equal(
    (await guest.socket.waitForEvent('call-room:ejected')).refusal,
    'call_joined_elsewhere',
  );
});

test('a reconnecting device does not take the call back from a second device', async () => {
  const { client, call, guest } = await createRoomFixture();
  guest.socket.disconnect();
  await enterRoom(await signInAgain(client), call);
  const { error } = await enterRoom(client, call, { previousPeerId: guest.peerId });
  assert.equal(error.code, 'call_joined_elsewhere');
});
