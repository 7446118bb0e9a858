import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countMinutes } from '@traklin/domain/time/intervals';

import { buildEntryTimes, getLocalTimes } from './entry-times';

process.env.TZ = 'Asia/Jerusalem';

test('00:30 to 03:00 is 210 minutes in Jerusalem on 31 October 2027, when the clocks go back', () => {
  const times = buildEntryTimes({ date: '2027-10-31', startTime: '00:30', endTime: '03:00' });
  assert.equal(countMinutes(times), 210);
});

test('an end before the start falls on the next day, and the entry stays on the first', () => {
  assert.deepEqual(buildEntryTimes({ date: '2027-03-10', startTime: '23:00', endTime: '01:00' }), {
    day: '2027-03-10',
    start: '2027-03-10T21:00:00.000Z',
    end: '2027-03-10T23:00:00.000Z',
  });
});

test('unchanged times keep their seconds, and the day from the zone where they were logged', () => {
  const original = {
    day: '2027-03-10',
    start: '2027-03-11T01:00:20.000Z',
    end: '2027-03-11T02:00:40.000Z',
  };
  assert.deepEqual(buildEntryTimes(getLocalTimes(original), original), original);
});
