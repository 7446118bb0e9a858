import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture } from '../../../test/support/project-fixture';
import { buildSchedule, sumItemTotals } from './schedule';

const pendant = { status: 'approved', quantity: 3, unitPriceMinor: 45_000, currency: 'ILS' };

test('each currency has its own total', () => {
  assert.deepEqual(sumItemTotals([pendant, pendant, { ...pendant, currency: 'EUR' }]), [
    { amountMinor: 135_000, currency: 'EUR' },
    { amountMinor: 270_000, currency: 'ILS' },
  ]);
});

test('rejected items are excluded from totals', () => {
  assert.deepEqual(sumItemTotals([{ ...pendant, status: 'rejected' }]), []);
});

test('hidden prices are excluded from totals', () => {
  assert.deepEqual(sumItemTotals([{ ...pendant, unitPriceMinor: null }]), []);
});

test('a schedule lists each item under its room, empty rooms included', () => {
  const { createItem, createRecord, records, projectId } = createProjectFixture();
  createRecord('createRoom', { projectId, name: 'Hall' });
  createItem();
  const { rooms } = buildSchedule(records.list('rooms'), records.list('items'));
  assert.deepEqual(
    rooms.map(({ room, items }) => [room.name, items.length]),
    [
      ['Kitchen', 1],
      ['Hall', 0],
    ],
  );
});
