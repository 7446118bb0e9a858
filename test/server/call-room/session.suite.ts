import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServer } from '@traklin/server/start-server';

import { createEventEmitter, createSocket } from '@/lib/api/socket';
import { createCallSession } from '@/lib/call-room/call-session';

import { insertCurrentCall } from '../../support/call-room';
import { createFakeCallMedia } from '../../support/fake-call-media';
import { server } from '../../support/shared-server';
import { waitUntil } from '../../support/wait-until';
import { createCallFixture, expireLease, triggerHeartbeat } from './fixture';

/** Opens the app's call session on a real socket, with fake media. */
async function openPhone(context, user, call, serverUrl = server.url) {
  const callMedia = createFakeCallMedia();
  const socket = createSocket(serverUrl, () => user.accessToken).connect();
  await waitUntil(() => socket.connected);
  const session = createCallSession({
    device: {
      callMedia,
      system: { getAppState: () => 'active', onAppStateChange: () => () => {} },
      crashReporter: { captureError: assert.ifError },
    },
    socket,
    emitEvent: createEventEmitter(socket),
    roomId: call.roomId,
    requestGrant: () => user.call('joinCall', { id: call.id }),
  });
  const closeSession = session.openSession();
  context.after(() => {
    closeSession();
    socket.disconnect();
  });
  await waitUntil(() => session.membership.getState().roster);
  return { ...session, closeSession, socket, callMedia };
}

function waitForFullMesh(phones) {
  const countConnected = ({ mesh }) =>
    mesh.getState().peers.filter(({ status }) => status === 'connected').length;
  return waitUntil(() => phones.every((phone) => countConnected(phone) === phones.length - 1));
}

async function startCall(context, users, call, serverUrl) {
  const phones = await Promise.all(users.map((user) => openPhone(context, user, call, serverUrl)));
  await Promise.all(phones.map(({ membership }) => membership.enterRoom()));
  await waitForFullMesh(phones);
  return phones;
}

test('six people who join together connect with one attempt for each pair', async (context) => {
  const studio = await server.createStudio();
  const users = await Promise.all(Array.from({ length: 6 }, () => studio.addUser('member')));
  const phones = await startCall(context, users, await insertCurrentCall(studio, users));
  assert.deepEqual(
    phones.map(({ callMedia }) => callMedia.connections.length),
    [5, 5, 5, 5, 5, 5],
  );
});

test('a call keeps its peer connections across a server restart', async (context) => {
  let runningServer = await startServer(server.settings, server.adapters);
  const { member, client, call } = await createCallFixture();
  const [host, guest] = await startCall(context, [member, client], call, runningServer.url);
  context.after(() => runningServer.stop());

  await runningServer.stop();
  guest.localMedia.toggleInput('microphone');
  const port = Number(new URL(runningServer.url).port);
  runningServer = await startServer({ ...server.settings, port }, server.adapters);

  await waitUntil(() => host.mesh.getState().peers[0].isMicrophoneOn === false);
  for (const { callMedia } of [host, guest]) {
    assert.deepEqual(
      callMedia.connections.map(({ connectionState }) => connectionState),
      ['connected'],
    );
  }
});

test('a member whose lease expired enters again and reconnects', async (context) => {
  const { member, client, call } = await createCallFixture();
  const [host, guest] = await startCall(context, [member, client], call);

  await expireLease(client);
  triggerHeartbeat(guest.socket);
  await waitUntil(() => host.callMedia.connections.length === 2);
  await waitForFullMesh([host, guest]);

  assert.deepEqual(
    guest.callMedia.connections.map(({ connectionState }) => connectionState),
    ['closed', 'connected'],
  );
});

test('closing the screen while joining leaves nobody in the room', async (context) => {
  const { member, call } = await createCallFixture();
  const { membership, closeSession, callMedia } = await openPhone(context, member, call);

  const entry = membership.enterRoom();
  closeSession();
  await entry;

  await waitUntil(() => membership.getState().roster.members.length === 0);
  assert.deepEqual((await member.call('joinCall', { id: call.id })).roster.members, []);
  assert.equal(callMedia.isSessionActive, false);
});

test('the audio session lasts from joining to leaving', async (context) => {
  const { member, call } = await createCallFixture();
  const [{ membership, callMedia }] = await startCall(context, [member], call);
  assert.equal(callMedia.isSessionActive, true);
  membership.leaveRoom();
  assert.equal(callMedia.isSessionActive, false);
});
