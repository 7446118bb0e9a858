import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findDevelopmentSources } from './find-development-sources';

test('files of dev/, test/ and notifee are development sources', () => {
  const expected = [
    '/dev/sample/people.ts',
    '/test/support/memory-device.ts',
    '/node_modules/@notifee/react-native/dist/index.js',
  ];

  assert.deepEqual(findDevelopmentSources(['/start.tsx', ...expected]), expected);
});

test("a library's own dev directory is not a development source", () => {
  assert.deepEqual(findDevelopmentSources(['/start.tsx', '/node_modules/library/dev/log.js']), []);
});

test('paths in an unexpected format fail the check', () => {
  assert.throws(() => findDevelopmentSources(['../start.tsx']), /cannot be checked/);
});
