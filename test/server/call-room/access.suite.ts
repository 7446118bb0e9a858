import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';

import { startServer } from '@traklin/server/start-server';

import { createTestClient } from '../../support/api-client';
import { enterRoom, insertCurrentCall } from '../../support/call-room';
import { server } from '../../support/shared-server';
import { createCallFixture, createRoomFixture, sendSignal, waitForRoster } from './fixture';

test('joining without TURN_URLS returns the room id and no ICE server', async () => {
  const { client, call } = await createCallFixture();
  const { roomId, iceServers } = await client.call('joinCall', { id: call.id });
  assert.deepEqual({ roomId, iceServers }, { roomId: call.roomId, iceServers: [] });
});

test('TURN credentials name the user and expire in an hour', async (context) => {
  const turn = { urls: ['turn:127.0.0.1:3478'], secret: 'test-secret' };
  const turnServer = await startServer({ ...server.settings, turn }, server.adapters);
  context.after(() => turnServer.stop());
  const { client, call } = await createCallFixture();

  const { iceServers } = await createTestClient(turnServer.url, client.accessToken).call(
    'joinCall',
    { id: call.id },
  );

  const expirySeconds = Number.parseInt(iceServers[0].username);
  const username = `${expirySeconds}:${client.id}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  assert.deepEqual(iceServers, [{ urls: turn.urls, username, credential }]);
  assert.equal(Math.round((expirySeconds - Date.now() / 1_000) / 60), 60);
});

for (const [description, role, callFields, code] of [
  ['an admin who is no participant', 'admin', {}, 'not_found'],
  ['a participant of a cancelled call', 'client', { status: 'cancelled' }, 'call_cancelled'],
  ['a participant of a phone call', 'client', { medium: 'phone' }, 'call_by_phone'],
  [
    'a participant of a past call',
    'client',
    { startsAt: '2020-01-01T10:00:00.000Z' },
    'call_ended',
  ],
]) {
  test(`${description} can neither join nor enter`, async () => {
    const { [role]: user, call } = await createCallFixture(callFields);
    await assert.rejects(user.call('joinCall', { id: call.id }), { code });
    assert.equal((await enterRoom(user, call)).error.code, code);
  });
}

test('of seven simultaneous entries, six are admitted', async () => {
  const studio = await server.createStudio();
  const users = await Promise.all(Array.from({ length: 7 }, () => studio.addUser('member')));
  const call = await insertCurrentCall(studio, users);
  const entries = await Promise.all(users.map((user) => enterRoom(user, call)));
  assert.deepEqual(
    entries.flatMap(({ error }) => error?.code ?? []),
    ['call_full'],
  );
});

test('cancelling ejects every member and stops their signals', async () => {
  const { member, call, host, guest } = await createRoomFixture();
  await member.call('cancelCall', { id: call.id });
  for (const { socket, peerId } of [host, guest]) {
    assert.deepEqual(await socket.waitForEvent('call-room:ejected'), {
      peerId,
      refusal: 'call_cancelled',
    });
  }
  assert.equal((await sendSignal(guest, host)).error.code, 'forbidden');
});

test('a member who was disconnected during the cancellation cannot resume', async () => {
  const { member, client, call, guest } = await createRoomFixture();
  guest.socket.disconnect();
  await member.call('cancelCall', { id: call.id });
  const { error } = await enterRoom(client, call, { previousPeerId: guest.peerId });
  assert.equal(error.code, 'call_cancelled');
});

for (const [description, revokeAccess] of Object.entries({
  'removal from the call': ({ member, call }) =>
    member.call('updateCall', { id: call.id, participantIds: [member.id] }),
  'signing out': ({ client }) => client.call('logout', { refreshToken: client.refreshToken }),
  'deactivation after the scheduled end': async ({ admin, client, call }) => {
    await server.query(
      `update calls set starts_at = now() - interval '1 hour', status = 'done' where id = $1`,
      [call.id],
    );
    await admin.call('deactivateUser', { id: client.id });
  },
})) {
  test(`${description} takes a member out of the room at once`, async () => {
    const fixture = await createRoomFixture();
    const { host, guest } = fixture;
    await revokeAccess(fixture);
    await waitForRoster(host, 'peerId', [host.peerId]);
    assert.equal((await sendSignal(host, guest)).error.code, 'not_found');
  });
}

test('editing the title ejects nobody', async () => {
  const { member, call, host, guest } = await createRoomFixture();
  await member.call('updateCall', { id: call.id, title: 'Lighting' });
  assert.deepEqual(await sendSignal(guest, host), {});
});
