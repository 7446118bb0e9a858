import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { runWithIdleTimeout } from './idle-timeout';

function startFakeTransfer(options) {
  const transfer = { cancel: mock.fn(async () => {}) };
  transfer.result = runWithIdleTimeout(options, (resetTimeout) => {
    transfer.reportProgress = resetTimeout;
    const result = new Promise((resolve) => (transfer.resolve = resolve));
    return { result, cancel: transfer.cancel };
  });
  return transfer;
}

test('a transfer without progress is cancelled after the timeout', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const transfer = startFakeTransfer({ timeoutMs: 1000 });

  context.mock.timers.tick(1000);

  await assert.rejects(transfer.result, /No progress for 1000 ms/);
  assert.equal(transfer.cancel.mock.callCount(), 1);
});

test('a transfer that makes progress outlasts the timeout', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const transfer = startFakeTransfer({ timeoutMs: 1000 });

  context.mock.timers.tick(900);
  transfer.reportProgress();
  context.mock.timers.tick(900);
  transfer.resolve('response');

  assert.equal(await transfer.result, 'response');
});

test('aborting the signal cancels the transfer', async () => {
  const controller = new AbortController();
  const transfer = startFakeTransfer({ timeoutMs: 1000, signal: controller.signal });

  controller.abort();

  await assert.rejects(transfer.result, /aborted/);
  assert.equal(transfer.cancel.mock.callCount(), 1);
});
