import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeDateBound } from './date-filter';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

test('keeps the other bound when the range stays valid', () => {
  assert.deepEqual(changeDateBound(WEEK, 'endDate', '2027-01-31', 366), {
    startDate: '2027-01-04',
    endDate: '2027-01-31',
  });
});

test('moves the end to a start that passes it', () => {
  assert.deepEqual(changeDateBound(WEEK, 'startDate', '2027-02-01'), {
    startDate: '2027-02-01',
    endDate: '2027-02-01',
  });
});

test('shortens a range that exceeds maxDayCount', () => {
  assert.deepEqual(changeDateBound(WEEK, 'startDate', '2024-01-01', 366), {
    startDate: '2024-01-01',
    endDate: '2024-12-31',
  });
});

test('leaves an open bound open', () => {
  assert.deepEqual(changeDateBound({ startDate: null, endDate: null }, 'endDate', '2027-01-31'), {
    startDate: null,
    endDate: '2027-01-31',
  });
});
