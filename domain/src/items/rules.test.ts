import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createProjectFixture } from '../../../test/support/project-fixture';

for (const [field, value, expectedCode] of [
  ['quantity', 0, 'too_small:1'],
  ['quantity', 10_000, 'too_big:9999'],
  ['unitPriceMinor', -1, 'too_small:0'],
  ['unitPriceMinor', null, 'required'],
  ['name', '  ', 'required'],
  ['name', 'x'.repeat(121), 'too_long:120'],
  ['productUrl', 'javascript:alert(1)', 'invalid_url'],
]) {
  test(`an invalid ${field} is refused with ${expectedCode}`, () => {
    const { createItem } = createProjectFixture();
    assert.throws(() => createItem({ [field]: value }), { fields: { [field]: expectedCode } });
  });
}

test('a new item is a draft that needs approval and shows its price', () => {
  const { createItem, getItem } = createProjectFixture();
  const { status, needsApproval, priceVisible } = getItem(createItem());
  assert.deepEqual([status, needsApproval, priceVisible], ['draft', true, true]);
});

test('an item that needs approval cannot be created approved', () => {
  const { createItem } = createProjectFixture();
  assert.throws(() => createItem({ status: 'approved' }), { code: 'illegal_status_change' });
});

test("an item cannot be in another project's room", () => {
  const { createItem, createRecord } = createProjectFixture();
  const projectId = createRecord('createProject', { name: 'Villa', clientName: '' });
  assert.throws(() => createItem({ projectId }), { code: 'room_in_other_project' });
});

for (const [description, fileFields] of [
  ["a message's photo", { messageId: randomUUID() }],
  ["another project's photo", { projectId: randomUUID() }],
  ['a PDF', { mime: 'application/pdf' }],
  ['a TIFF, which has no thumbnail,', { mime: 'image/tiff' }],
]) {
  test(`${description} cannot be an item's image`, () => {
    const { applyWrite, createItem, saveRecord, projectId } = createProjectFixture();
    const file = {
      id: randomUUID(),
      projectId,
      messageId: null,
      mime: 'image/jpeg',
      ...fileFields,
    };
    saveRecord('files', file);
    assert.throws(() => applyWrite('updateItem', { id: createItem(), imageFileId: file.id }), {
      code: 'invalid_item_image',
    });
  });
}

for (const [field, value] of Object.entries({
  name: 'Lamp',
  quantity: 4,
  unitPriceMinor: 1,
  currency: 'EUR',
  finish: 'Brass',
})) {
  test(`changing ${field} sends a client-approved item back for approval`, () => {
    const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
    const id = createDecidedItem('approved');
    applyWrite('updateItem', { id, [field]: value });
    assert.deepEqual([getItem(id).status, getItem(id).revision], ['awaiting_approval', 2]);
  });
}

test('changing the vendor keeps the approval and the revision', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('approved');
  applyWrite('updateItem', { id, vendor: 'Other', quantity: getItem(id).quantity });
  assert.deepEqual([getItem(id).status, getItem(id).revision], ['approved', 1]);
});

test('revising an item that needed no approval keeps it approved', () => {
  const { applyWrite, createItem, getItem } = createProjectFixture();
  const id = createItem({ needsApproval: false, status: 'approved' });
  applyWrite('updateItem', { id, quantity: 4 });
  assert.equal(getItem(id).status, 'approved');
});

test('clearing needsApproval in the same edit does not preserve an approval', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('approved');
  applyWrite('updateItem', { id, quantity: 40, needsApproval: false });
  assert.equal(getItem(id).status, 'awaiting_approval');
});

test('revising an ordered item keeps its stage', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('approved');
  applyWrite('setItemStage', { id, status: 'ordered' });
  applyWrite('updateItem', { id, quantity: 4 });
  assert.equal(getItem(id).status, 'ordered');
});

test('changing the lead time of an order recalculates its expected date', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('approved', { leadTimeDays: 14 });
  applyWrite('setItemStage', { id, status: 'ordered' });
  applyWrite('updateItem', { id, leadTimeDays: 20 });
  assert.equal(getItem(id).expectedDate, '2027-03-30');
});

test('an explicit expected date overrides the lead time', () => {
  const { applyWrite, createDecidedItem, getItem } = createProjectFixture();
  const id = createDecidedItem('approved', { leadTimeDays: 14 });
  applyWrite('setItemStage', { id, status: 'ordered' });
  applyWrite('updateItem', { id, leadTimeDays: 20, expectedDate: '2027-05-01' });
  assert.equal(getItem(id).expectedDate, '2027-05-01');
});

test('an expected date cannot be set before ordering', () => {
  const { applyWrite, createItem } = createProjectFixture();
  assert.throws(() => applyWrite('updateItem', { id: createItem(), expectedDate: '2027-05-01' }), {
    code: 'item_not_ordered',
  });
});

test('a product link typed without a scheme gets https', () => {
  const { createItem, getItem } = createProjectFixture();
  const id = createItem({ productUrl: ' www.example.com/lamp ' });
  assert.equal(getItem(id).productUrl, 'https://www.example.com/lamp');
});

test('an edit with a status is refused', () => {
  const { applyWrite, createItem } = createProjectFixture();
  assert.throws(() => applyWrite('updateItem', { id: createItem(), status: 'awaiting_approval' }), {
    fields: { status: 'not_editable' },
  });
});
