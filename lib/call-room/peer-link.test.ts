import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeCallMedia } from '@/test/support/fake-call-media';

import {
  ATTEMPT_TIMEOUT_MS,
  FAILURE_TIMEOUT_MS,
  openPeerLink,
  RECOVERY_TIMEOUT_MS,
} from './peer-link';

const RELAY = { urls: ['turn:127.0.0.1'], username: 'user', credential: 'secret' };

async function createFixture(context, { isOfferer, iceServers = [] }) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const callMedia = createFakeCallMedia();
  const sentSignals = [];
  const link = openPeerLink({
    callMedia,
    isOfferer,
    getIceServers: () => iceServers,
    getLocalStream: () => null,
    sendSignal: ({ type, attempt }) => sentSignals.push(`${type} ${attempt}`),
    onError: assert.ifError,
  });
  await flushPromises();

  return {
    link,
    sentSignals,
    connections: callMedia.connections,
    async receiveSignal(type, attempt, fields = {}) {
      link.handleSignal({ type, attempt, sdp: type, ...fields });
      await flushPromises();
    },
    async advanceTime(durationMs) {
      context.mock.timers.tick(durationMs);
      await flushPromises();
    },
  };
}

test('an unanswered offer is repeated on a new connection', async (context) => {
  const { sentSignals, connections, advanceTime } = await createFixture(context, {
    isOfferer: true,
  });
  await advanceTime(ATTEMPT_TIMEOUT_MS);
  assert.deepEqual(sentSignals, ['offer 1', 'offer 2']);
  assert.equal(connections[0].connectionState, 'closed');
});

test('signals of an earlier attempt are ignored', async (context) => {
  const { connections, advanceTime, receiveSignal } = await createFixture(context, {
    isOfferer: true,
  });
  await advanceTime(ATTEMPT_TIMEOUT_MS);
  await receiveSignal('answer', 1);
  await receiveSignal('restart', 1);
  assert.deepEqual(
    connections.map(({ remoteDescription }) => remoteDescription),
    [null, null],
  );
});

test('a candidate that overtakes its offer is added after it', async (context) => {
  const { connections, receiveSignal } = await createFixture(context, { isOfferer: false });
  await receiveSignal('candidate', 1, { candidate: 'early' });
  await receiveSignal('offer', 1);
  assert.deepEqual(connections[0].candidates, ['early']);
});

test('the answering side asks for a new offer after a lasting interruption', async (context) => {
  const { sentSignals, connections, advanceTime, receiveSignal } = await createFixture(context, {
    isOfferer: false,
  });
  await receiveSignal('offer', 1);
  connections[0].setConnectionState('disconnected');
  await advanceTime(RECOVERY_TIMEOUT_MS);
  assert.deepEqual(sentSignals, ['answer 1', 'restart 1']);
});

test('a brief interruption keeps the connection', async (context) => {
  const { link, connections, advanceTime, receiveSignal } = await createFixture(context, {
    isOfferer: true,
  });
  await receiveSignal('answer', 1);
  connections[0].setConnectionState('disconnected');
  connections[0].setConnectionState('connected');
  await advanceTime(FAILURE_TIMEOUT_MS);
  assert.deepEqual([connections.length, link.getState().failure], [1, null]);
});

for (const [description, options, expectedFailure] of [
  ['no TURN server is set', { isOfferer: true }, 'no_relay'],
  ['no relay candidate is gathered', { isOfferer: true, iceServers: [RELAY] }, 'relay_unreachable'],
  ['no offer arrives', { isOfferer: false, iceServers: [RELAY] }, 'peer_unreachable'],
]) {
  test(`the failure is ${expectedFailure} when ${description}`, async (context) => {
    const { link, advanceTime } = await createFixture(context, options);
    await advanceTime(FAILURE_TIMEOUT_MS);
    assert.equal(link.getState().failure, expectedFailure);
  });
}
