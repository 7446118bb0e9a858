import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DomainError } from '@traklin/domain/core/domain-error';

import { createPersistedStore } from '@/store/persisted-store';
import { createMemoryDevice } from '@/test/support/memory-device';

import { createPuller } from './puller';

/** Pulls `pullCount` times from a server that needs `responseMs`, and lists the timeouts used. */
async function listPullTimeouts(responseMs, pullCount) {
  const timeouts = [];
  async function pullPage(_cursor, timeoutMs) {
    timeouts.push(timeoutMs);
    if (timeoutMs < responseMs) throw new DomainError('request_timeout', 'Simulated timeout');
    return { cursor: 'cursor', more: false, replace: [], records: {}, removed: {} };
  }
  const context = {
    ...createPersistedStore(createMemoryDevice('').keyValueStorage),
    api: { pullPage },
    account: { user: { id: 'user' } },
    signal: new AbortController().signal,
  };
  const pullChanges = createPuller(context, { deleteEntries: async () => {} });
  for (let index = 0; index < pullCount; index += 1) await pullChanges().catch(() => {});
  return timeouts;
}

test('the timeout doubles until a page arrives, and is then reset', async () => {
  assert.deepEqual(await listPullTimeouts(50_000, 4), [20_000, 40_000, 80_000, 20_000]);
});

test('the timeout does not exceed two minutes', async () => {
  assert.deepEqual(await listPullTimeouts(Infinity, 5), [20_000, 40_000, 80_000, 120_000, 120_000]);
});
