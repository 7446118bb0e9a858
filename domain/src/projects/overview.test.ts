import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ITEM_STATUSES } from '../items/records';
import { buildProjectOverview } from './overview';

const WEDNESDAY = '2027-03-10';
const listIds = (records) => records.map((record) => record.id);
const buildTask = (dueDate, done = false) => ({ id: dueDate, dueDate, done, createdAt: '' });

test('open orders are the items that are ordered and not delivered', () => {
  const items = ITEM_STATUSES.map((status) => ({ id: status, status, expectedDate: null }));
  const { openOrders } = buildProjectOverview({ tasks: [], items }, WEDNESDAY, 'sun');
  assert.deepEqual(listIds(openOrders), ['at_vendor_shipped', 'at_warehouse', 'ordered']);
});

for (const [weekStart, expectedIds] of [
  ['sun', ['2027-03-07', '2027-03-13']],
  ['mon', ['2027-03-13', '2027-03-14']],
]) {
  test(`tasks due this week follow weekStart ${weekStart}`, () => {
    const tasks = ['2027-03-06', '2027-03-07', '2027-03-13', '2027-03-14'].map((date) =>
      buildTask(date),
    );
    const overview = buildProjectOverview({ tasks, items: [] }, WEDNESDAY, weekStart);
    assert.deepEqual(listIds(overview.tasksDueThisWeek), expectedIds);
  });
}

test('a delivered item is not due this week', () => {
  const items = ['ordered', 'delivered'].map((status) => ({
    id: status,
    status,
    expectedDate: WEDNESDAY,
  }));
  const overview = buildProjectOverview({ tasks: [], items }, WEDNESDAY, 'sun');
  assert.deepEqual(listIds(overview.ordersDueThisWeek), ['ordered']);
});

test('an open task is overdue from the day after its due date', () => {
  const tasks = [
    buildTask('2027-03-08', true),
    buildTask('2027-03-09'),
    buildTask(WEDNESDAY),
    buildTask(null),
  ];
  const overview = buildProjectOverview({ tasks, items: [] }, WEDNESDAY, 'sun');
  assert.deepEqual(listIds(overview.overdueTasks), ['2027-03-09']);
});
