import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scrubCrashEvent } from './scrub-crash-event';

const PRIVATE = 'PRIVATE-MARKER';

const event = {
  type: undefined,
  message: PRIVATE,
  transaction: `/projects/${PRIVATE}`,
  server_name: PRIVATE,
  user: { id: 'user-1', role: 'member', email: PRIVATE, username: PRIVATE, ip_address: PRIVATE },
  request: { url: PRIVATE, headers: { Authorization: PRIVATE } },
  breadcrumbs: [{ message: PRIVATE, data: { url: PRIVATE } }],
  extra: { input: PRIVATE },
  tags: { project: PRIVATE },
  contexts: { device: { name: PRIVATE, model: 'Pixel 9' }, state: { value: PRIVATE } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: `Cannot parse ${PRIVATE}`,
        mechanism: { type: 'onerror', handled: false, data: { target: PRIVATE } },
        stacktrace: { frames: [{ function: 'buildSchedule', lineno: 7, vars: { name: PRIVATE } }] },
      },
    ],
  },
};

test('a scrubbed event contains no record text, address or token', () => {
  assert.doesNotMatch(JSON.stringify(scrubCrashEvent(event)), new RegExp(PRIVATE));
});

test('a scrubbed event identifies the user by id and role only', () => {
  assert.deepEqual(scrubCrashEvent(event).user, { id: 'user-1', role: 'member' });
});

test('a scrubbed event keeps the error type and the stack trace', () => {
  const [exception] = scrubCrashEvent(event).exception.values;

  assert.equal(exception.type, 'TypeError');
  assert.equal(exception.stacktrace.frames[0].function, 'buildSchedule');
});
