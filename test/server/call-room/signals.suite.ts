import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_SDP_LENGTH } from '@traklin/domain/call-room/protocol';
import { startServer } from '@traklin/server/start-server';

import { enterRoom, insertCurrentCall } from '../../support/call-room';
import { server } from '../../support/shared-server';
import { createCallFixture, createRoomFixture, OFFER, sendSignal } from './fixture';

test('the longest offer reaches a member on another server, with its sender', async (context) => {
  const secondServer = await startServer(server.settings, server.adapters);
  context.after(() => secondServer.stop());
  const { member, client, call } = await createCallFixture();
  const host = await enterRoom(member, call);
  const guest = await enterRoom(client, call, { serverUrl: secondServer.url });
  const signal = { ...OFFER, sdp: 'a'.repeat(MAX_SDP_LENGTH) };

  await sendSignal(guest, host, signal);

  assert.deepEqual(await host.socket.waitForEvent('call-room:signal'), {
    fromPeerId: guest.peerId,
    signal,
  });
});

test('a participant who has not entered cannot signal', async () => {
  const { member, client, call } = await createCallFixture();
  const host = await enterRoom(member, call);
  const { error } = await sendSignal({ socket: await client.connectSocket() }, host);
  assert.equal(error.code, 'forbidden');
});

test('a signal does not cross into another room', async () => {
  const fixture = await createRoomFixture();
  const otherRoomMember = await enterRoom(
    fixture.admin,
    await insertCurrentCall(fixture, [fixture.admin]),
  );
  assert.equal((await sendSignal(otherRoomMember, fixture.host)).error.code, 'not_found');
});

test('malformed and oversized signals are refused', async () => {
  const { host, guest } = await createRoomFixture();
  for (const signal of [
    null,
    { ...OFFER, type: 'rollback' },
    { ...OFFER, attempt: -1 },
    { ...OFFER, sdp: 'a'.repeat(MAX_SDP_LENGTH + 1) },
    { type: 'candidate', attempt: 1, candidate: 'text' },
  ]) {
    assert.equal((await sendSignal(guest, host, signal)).error.code, 'invalid_input');
  }
});

test('the 51st offer in ten seconds is refused', async () => {
  const { host, guest } = await createRoomFixture();
  const replies = await Promise.all(Array.from({ length: 51 }, () => sendSignal(guest, host)));
  assert.deepEqual(
    replies.flatMap(({ error }) => error?.code ?? []),
    ['rate_limited'],
  );
});
