import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findDateInZone, resolveLocalTime } from './local-time';

process.env.TZ = 'Asia/Jerusalem';

test('a time that the clock change skips does not resolve', () => {
  assert.equal(resolveLocalTime('2027-03-26', '02:30'), null);
});

test('a time after the clock change resolves with the new offset', () => {
  assert.equal(resolveLocalTime('2027-03-26', '03:30'), '2027-03-26T00:30:00.000Z');
});

test('a zone that the runtime does not know has no date', () => {
  assert.equal(findDateInZone('2027-03-26T00:30:00.000Z', 'Europe/Unknown'), null);
});
