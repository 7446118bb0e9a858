import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listBillableItems } from './billable-items';

const DRAFT = { id: 'draft', currency: 'ILS', lines: [] };
const ITEM = {
  id: 'pendant',
  name: 'Pendant',
  quantity: 3,
  unitPriceMinor: 45_000,
  currency: 'ILS',
  status: 'ordered',
};

test('an item becomes a line for its whole quantity', () => {
  assert.deepEqual(listBillableItems(DRAFT, [ITEM], [])[0].line, {
    description: 'Pendant × 3',
    amountMinor: 135_000,
    itemId: 'pendant',
  });
});

for (const fields of [
  { status: 'awaiting_approval' },
  { status: 'rejected' },
  { currency: 'EUR' },
]) {
  test(`omits an item with ${JSON.stringify(fields)}`, () => {
    assert.deepEqual(listBillableItems(DRAFT, [{ ...ITEM, ...fields }], []), []);
  });
}

for (const [description, invoice, expectedIsInvoiced] of [
  ['a sent invoice', { id: 'other', status: 'sent' }, true],
  ['a void invoice', { id: 'other', status: 'void' }, false],
  ['only the saved version of the draft', { id: 'draft', status: 'draft' }, false],
]) {
  test(`isInvoiced is ${expectedIsInvoiced} for an item on ${description}`, () => {
    const invoices = [{ ...invoice, lines: [{ itemId: ITEM.id }] }];
    assert.equal(listBillableItems(DRAFT, [ITEM], invoices)[0].isInvoiced, expectedIsInvoiced);
  });
}
