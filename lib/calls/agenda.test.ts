import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLocalRange } from './agenda';

process.env.TZ = 'Asia/Jerusalem';

test('the day of the clock change lasts 23 hours', () => {
  assert.deepEqual(getLocalRange('2027-03-26', '2027-03-26'), {
    start: '2027-03-25T22:00:00.000Z',
    end: '2027-03-26T21:00:00.000Z',
  });
});
