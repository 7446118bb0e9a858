import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture } from '../../../test/support/project-fixture';

for (const comment of [undefined, '   ']) {
  test(`a rejection with the comment ${JSON.stringify(comment)} is refused`, () => {
    const { applyWrite, createItem } = createProjectFixture();
    const id = createItem({ status: 'awaiting_approval' });
    assert.throws(
      () => applyWrite('decideItem', { id, status: 'rejected', revision: 1, comment }),
      { status: 400, fields: { comment: 'comment_required' } },
    );
  });
}

test('a decision keeps the quantity and price that were decided on', () => {
  const { applyWrite, createDecidedItem, records } = createProjectFixture();
  applyWrite('updateItem', { id: createDecidedItem('approved'), quantity: 9, unitPriceMinor: 1 });
  const [{ revision, quantity, unitPriceMinor }] = records.list('decisions');
  assert.deepEqual([revision, quantity, unitPriceMinor], [1, 3, 45_000]);
});

test('a decision entered by staff is marked recordedByStaff', () => {
  const { applyWrite, createItem, records, member } = createProjectFixture();
  const id = createItem({ status: 'awaiting_approval' });
  applyWrite('decideItem', { id, status: 'approved', revision: 1 }, { actor: member });
  const [{ byUserId, recordedByStaff }] = records.list('decisions');
  assert.deepEqual([byUserId, recordedByStaff], [member.id, true]);
});

test('a decision on an older revision is refused', () => {
  const { applyWrite, createItem } = createProjectFixture();
  const id = createItem({ status: 'awaiting_approval' });
  applyWrite('updateItem', { id, unitPriceMinor: 90_000 });
  assert.throws(() => applyWrite('decideItem', { id, status: 'approved', revision: 1 }), {
    code: 'stale_revision',
  });
});

test('a decided item cannot be decided again', () => {
  const { applyWrite, createDecidedItem } = createProjectFixture();
  const id = createDecidedItem('rejected');
  assert.throws(() => applyWrite('decideItem', { id, status: 'approved', revision: 1 }), {
    code: 'item_not_awaiting_approval',
  });
});

test('a rejected item cannot be resubmitted unchanged', () => {
  const { applyWrite, createDecidedItem } = createProjectFixture();
  const id = createDecidedItem('rejected');
  assert.throws(() => applyWrite('setItemStage', { id, status: 'awaiting_approval' }), {
    code: 'item_not_revised',
  });
});

test('resubmitting a revised item clears approvalComment', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('rejected');
  applyWrite('updateItem', { id, finish: 'Black' });
  applyWrite('setItemStage', { id, status: 'awaiting_approval' });
  assert.deepEqual([getItem(id).status, getItem(id).approvalComment], ['awaiting_approval', null]);
});

for (const [field, value] of Object.entries({
  vendor: 'Another vendor',
  dimensions: '40 × 40 cm',
  description: 'Dimmable',
  sku: 'P-2',
  productUrl: 'https://shop.example/pendant',
  leadTimeDays: 7,
})) {
  test(`a rejected item can be resubmitted after a change of ${field}`, () => {
    const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
    const id = createDecidedItem('rejected');
    applyWrite('updateItem', { id, [field]: value });
    applyWrite('setItemStage', { id, status: 'awaiting_approval' });
    assert.deepEqual([getItem(id).status, getItem(id).revision], ['awaiting_approval', 2]);
  });
}

test('a rejected item can be resubmitted after an image upload', () => {
  const { applyWrite, createDecidedItem, createRecord, getItem, projectId } =
    createProjectFixture();
  const id = createDecidedItem('rejected');
  createRecord('uploadFile', { projectId, itemId: id, mime: 'image/jpeg', sizeBytes: 1 });
  applyWrite('setItemStage', { id, status: 'awaiting_approval' });
  assert.deepEqual([getItem(id).status, getItem(id).revision], ['awaiting_approval', 2]);
});

test('a resubmission that precedes its image upload gives the same revision', () => {
  const { applyWrite, createDecidedItem, createRecord, getItem, projectId } =
    createProjectFixture();
  const id = createDecidedItem('rejected');
  applyWrite('setItemStage', { id, status: 'awaiting_approval', hasQueuedImage: true });
  createRecord('uploadFile', { projectId, itemId: id, mime: 'image/jpeg', sizeBytes: 1 });
  assert.deepEqual([getItem(id).status, getItem(id).revision], ['awaiting_approval', 2]);
});

test('hiding the price does not revise a rejected item', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('rejected');
  applyWrite('updateItem', { id, priceVisible: false });
  assert.equal(getItem(id).revision, 1);
});
