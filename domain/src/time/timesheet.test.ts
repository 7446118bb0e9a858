import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimesheet } from './timesheet';

const RANGE = { startDate: '2027-03-08', endDate: '2027-03-10' };

const ENTRIES = [
  ['loft', '2027-03-08', 60],
  ['villa', '2027-03-08', 30],
  ['villa', '2027-03-10', 120],
  ['villa', '2027-03-11', 45],
].map(([projectId, day, minutes], index) => ({
  id: String(index),
  projectId,
  day,
  minutes,
  start: `${day}T23:59:00.000Z`,
}));

test('totals every day of the range, empty days included', () => {
  const { days } = buildTimesheet(ENTRIES, RANGE);
  assert.deepEqual(
    days.map(({ minutes }) => minutes),
    [90, 0, 120],
  );
});

test('totals each project, with the largest first', () => {
  assert.deepEqual(buildTimesheet(ENTRIES, RANGE).projects, [
    { projectId: 'villa', minutes: 150, minutesByDay: [30, 0, 120] },
    { projectId: 'loft', minutes: 60, minutesByDay: [60, 0, 0] },
  ]);
});

test('leaves entries outside the range out of the total', () => {
  assert.equal(buildTimesheet(ENTRIES, RANGE).totalMinutes, 210);
});
