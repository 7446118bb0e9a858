import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countDaysLate, isItemLate, sortOrders } from './orders';

const order = { id: 'item-1', status: 'ordered', expectedDate: '2027-03-10' };

test('an order is not late on its expected date', () => {
  assert.equal(isItemLate(order, '2027-03-10'), false);
});

test('days late are counted from the expected date', () => {
  assert.equal(countDaysLate(order, '2027-03-13'), 3);
});

test('a delivered item is never late', () => {
  assert.equal(countDaysLate({ ...order, status: 'delivered' }, '2027-03-13'), 0);
});

test('orders are sorted by expected date with undated ones last', () => {
  const orders = [null, '2027-04-01', '2027-03-01'].map((expectedDate) => ({
    ...order,
    expectedDate,
  }));
  assert.deepEqual(
    sortOrders(orders).map((item) => item.expectedDate),
    ['2027-03-01', '2027-04-01', null],
  );
});
