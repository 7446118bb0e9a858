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
