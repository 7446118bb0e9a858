import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyWorkingDay } from './availability-forms';

const workingHours = [1, 2].map((weekday) => ({ weekday, startMinute: 540, endMinute: 1080 }));
const ranges = [{ startTime: '20:00', endTime: '00:00' }];

test('a range that ends at 00:00 ends at the following midnight', () => {
  const [monday] = applyWorkingDay(workingHours, 1, { ranges, appliesToWorkingDays: false });
  assert.deepEqual(monday, { weekday: 1, startMinute: 1200, endMinute: 1440 });
});

test('copied hours reach the working days only', () => {
  const intervals = applyWorkingDay(workingHours, 1, { ranges, appliesToWorkingDays: true });
  assert.deepEqual(
    intervals,
    [1, 2].map((weekday) => ({ weekday, startMinute: 1200, endMinute: 1440 })),
  );
});

test('turning a day off never clears the other days', () => {
  const intervals = applyWorkingDay(workingHours, 1, { ranges: [], appliesToWorkingDays: true });
  assert.deepEqual(intervals, [workingHours[1]]);
});
