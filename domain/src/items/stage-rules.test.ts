import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture, FIXTURE_NOW } from '../../../test/support/project-fixture';
import { addMinutes } from '../core/dates';
import { ITEM_STATUSES } from './records';

function createOrderFixture({ leadTimeDays = 14, at } = {}) {
  const fixture = createProjectFixture();
  const id = fixture.createDecidedItem('approved', { leadTimeDays });
  fixture.applyWrite('setItemStage', { id, status: 'ordered', at });
  return { ...fixture, id, stageEvent: fixture.records.list('stageEvents')[0] };
}

function isMoveAccepted(fromStatus, status) {
  const { applyWrite, createItem, getItem, saveRecord } = createProjectFixture();
  const id = createItem();
  saveRecord('items', { ...getItem(id), status: fromStatus });
  try {
    applyWrite('setItemStage', { id, status });
    return true;
  } catch (error) {
    assert.equal(error.code, 'illegal_status_change');
    return false;
  }
}

test('only the listed status changes are accepted', () => {
  const acceptedMoves = ITEM_STATUSES.flatMap((fromStatus) =>
    ITEM_STATUSES.filter(
      (status) => status !== fromStatus && isMoveAccepted(fromStatus, status),
    ).map((status) => `${fromStatus} > ${status}`),
  );
  assert.deepEqual(acceptedMoves, [
    'draft > awaiting_approval',
    'awaiting_approval > draft',
    'approved > ordered',
    'rejected > awaiting_approval',
    'ordered > at_vendor_shipped',
    'at_vendor_shipped > at_warehouse',
    'at_warehouse > delivered',
  ]);
});

test('a draft that needs no approval can be approved by staff', () => {
  const { applyWrite, createItem, getItem } = createProjectFixture();
  const id = createItem({ needsApproval: false });
  applyWrite('setItemStage', { id, status: 'approved' });
  assert.equal(getItem(id).status, 'approved');
});

test('ordering sets the expected date to the order date plus the lead time', () => {
  const { getItem, id } = createOrderFixture();
  assert.deepEqual([getItem(id).orderedAt, getItem(id).expectedDate], ['2027-03-10', '2027-03-24']);
});

test('an order without a lead time has no expected date', () => {
  const { getItem, id } = createOrderFixture({ leadTimeDays: null });
  assert.equal(getItem(id).expectedDate, null);
});

test("an offline order is dated by its tap in the studio's zone", () => {
  const { getItem, id, stageEvent } = createOrderFixture({ at: '2027-03-07T22:30:00.000Z' });
  assert.deepEqual(
    [stageEvent.at, getItem(id).orderedAt],
    ['2027-03-07T22:30:00.000Z', '2027-03-08'],
  );
});

test('a move cannot be dated in the future', () => {
  const { stageEvent } = createOrderFixture({ at: '2030-01-01T00:00:00.000Z' });
  assert.equal(stageEvent.at, FIXTURE_NOW);
});

test('repeating a move writes no second stage event', () => {
  const { applyWrite, records, id, member } = createOrderFixture();
  applyWrite('setItemStage', { id, status: 'ordered' }, { actor: member });
  assert.equal(records.list('stageEvents').length, 1);
});

test('undoing an order clears its dates', () => {
  const { applyWrite, getItem, id, stageEvent } = createOrderFixture();
  applyWrite('undoStageEvent', { id: stageEvent.id }, { now: addMinutes(FIXTURE_NOW, 10) });
  const { status, orderedAt, expectedDate } = getItem(id);
  assert.deepEqual([status, orderedAt, expectedDate], ['approved', null, null]);
});

test('undoing a later move restores the previous stage', () => {
  const { applyWrite, records, getItem, id } = createOrderFixture();
  const orderedItem = getItem(id);
  applyWrite('setItemStage', { id, status: 'at_vendor_shipped' });
  applyWrite('undoStageEvent', { id: records.list('stageEvents')[1].id });
  assert.deepEqual(getItem(id), orderedItem);
});

test('a move cannot be undone after ten minutes', () => {
  const { applyWrite, stageEvent } = createOrderFixture();
  const options = { now: addMinutes(FIXTURE_NOW, 11) };
  assert.throws(() => applyWrite('undoStageEvent', { id: stageEvent.id }, options), {
    code: 'undo_expired',
  });
});

test('an undo tapped offline within ten minutes is accepted hours later', () => {
  const { applyWrite, getItem, id, stageEvent } = createOrderFixture();
  const input = { id: stageEvent.id, at: addMinutes(FIXTURE_NOW, 1) };
  applyWrite('undoStageEvent', input, { now: addMinutes(FIXTURE_NOW, 300) });
  assert.equal(getItem(id).status, 'approved');
});

test('only the author can undo a move', () => {
  const { applyWrite, stageEvent, member } = createOrderFixture();
  assert.throws(() => applyWrite('undoStageEvent', { id: stageEvent.id }, { actor: member }), {
    code: 'undo_not_author',
  });
});

test('only the latest move can be undone', () => {
  const { applyWrite, id, stageEvent } = createOrderFixture();
  applyWrite('setItemStage', { id, status: 'at_vendor_shipped' });
  assert.throws(() => applyWrite('undoStageEvent', { id: stageEvent.id }), {
    code: 'undo_superseded',
  });
});
