import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSyncEmitter, MAX_IMMEDIATE_EVENT_COUNT, SYNC_WINDOW_MS } from './sync-emitter';

function createFixture(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const broadcasts = [];
  const emitSync = createSyncEmitter({ to: (rooms) => ({ emit: () => broadcasts.push(rooms) }) });

  function fillWindow() {
    for (let count = 0; count < MAX_IMMEDIATE_EVENT_COUNT; count++) emitSync(['earlier']);
    broadcasts.length = 0;
  }
  return { broadcasts, emitSync, fillWindow };
}

test('the rest of a burst reaches every room in one broadcast', (context) => {
  const { broadcasts, emitSync, fillWindow } = createFixture(context);
  fillWindow();
  for (const room of ['first', 'second', 'first']) emitSync([room]);
  context.mock.timers.tick(SYNC_WINDOW_MS);
  assert.deepEqual(broadcasts, [['first', 'second']]);
});

test('an event after a burst is sent at once', (context) => {
  const { broadcasts, emitSync, fillWindow } = createFixture(context);
  fillWindow();
  context.mock.timers.tick(SYNC_WINDOW_MS);
  emitSync(['first']);
  assert.deepEqual(broadcasts, [['first']]);
});

test('an empty list of rooms reaches nobody', (context) => {
  const { broadcasts, emitSync } = createFixture(context);
  emitSync([]);
  context.mock.timers.tick(SYNC_WINDOW_MS);
  assert.deepEqual(broadcasts, []);
});
