import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPersistedStore } from '@/store/persisted-store';
import { createMemoryDevice } from '@/test/support/memory-device';

import { addClockTracking, getServerNow } from './server-clock';

/** Sends one request at 10:00 on the phone's clock, and returns the server's time after it. */
async function getTimeAfterRequest(testContext, headers, durationMs = 0) {
  testContext.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-10T10:00:00Z') });
  const { store } = createPersistedStore(createMemoryDevice('').keyValueStorage);
  async function sendRequest(_endpoint, _input, { onHeaders }) {
    testContext.mock.timers.tick(durationMs);
    onHeaders(new Headers(headers));
  }
  await addClockTracking(sendRequest, store)({}, {});
  return getServerNow(store.getState());
}

test("follows the server's Date header", async (testContext) => {
  const time = await getTimeAfterRequest(testContext, { Date: 'Wed, 10 Mar 2027 08:30:00 GMT' });
  assert.equal(time, '2027-03-10T08:30:01.000Z');
});

test('ignores a difference of a few seconds', async (testContext) => {
  const time = await getTimeAfterRequest(testContext, { Date: 'Wed, 10 Mar 2027 10:00:05 GMT' });
  assert.equal(time, '2027-03-10T10:00:00.000Z');
});

test('does not mistake a suspension during the request for a wrong clock', async (testContext) => {
  const headers = { Date: 'Wed, 10 Mar 2027 10:00:00 GMT' };
  assert.equal(
    await getTimeAfterRequest(testContext, headers, 3_600_000),
    '2027-03-10T11:00:00.000Z',
  );
});

test("uses the phone's clock without a Date header", async (testContext) => {
  assert.equal(await getTimeAfterRequest(testContext, {}), '2027-03-10T10:00:00.000Z');
});
