import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '../core/fields';
import { getInvoiceStatus, getInvoiceTotals, isInvoicePastDue, sumOwedByCurrency } from './figures';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';

function buildInvoice(fields) {
  const defaults = { status: 'sent', totalMinor: 1_000, paidMinor: 0, currency: 'ILS' };
  return { ...defaults, dueDate: '2027-04-10', ...fields };
}

function getTotal(amounts, taxRateBps) {
  const lines = amounts.map((amountMinor) => ({ amountMinor }));
  return getInvoiceTotals({ lines, taxRateBps }).totalMinor;
}

test('138.66 at 19% is 165.01', () => {
  assert.equal(getTotal([13_866], 1_900), 16_501);
});

test('tax is rounded half up on the subtotal, not on each line', () => {
  assert.equal(getTotal([5, 5, 5], 1_000), 17);
});

test('tax equals exact integer arithmetic up to the largest amount', () => {
  const property = fc.property(
    fc.bigInt({ min: 0n, max: BigInt(MAX_AMOUNT_MINOR) }),
    fc.bigInt({ min: 0n, max: 10_000n }),
    (subtotal, rate) => {
      const expectedTotal = subtotal + (subtotal * rate + 5_000n) / 10_000n;
      assert.equal(getTotal([Number(subtotal)], Number(rate)), Number(expectedTotal));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});

for (const [fields, expectedStatus] of [
  [{ dueDate: TODAY }, 'sent'],
  [{ dueDate: YESTERDAY }, 'overdue'],
  [{ paidMinor: 400 }, 'partially_paid'],
  [{ paidMinor: 400, dueDate: YESTERDAY }, 'partially_paid'],
  [{ paidMinor: 1_000, dueDate: YESTERDAY }, 'paid'],
  [{ status: 'draft', dueDate: YESTERDAY }, 'draft'],
  [{ status: 'void', paidMinor: 400 }, 'void'],
]) {
  test(`an invoice with ${JSON.stringify(fields)} is ${expectedStatus} on ${TODAY}`, () => {
    assert.equal(getInvoiceStatus(buildInvoice(fields), TODAY), expectedStatus);
  });
}

test('a partly paid invoice is past due only after its due date', () => {
  assert.equal(isInvoicePastDue(buildInvoice({ paidMinor: 400 }), TODAY), false);
  assert.equal(isInvoicePastDue(buildInvoice({ paidMinor: 400, dueDate: YESTERDAY }), TODAY), true);
});

test('the amount owed counts partly paid invoices, but no draft or void one', () => {
  const invoices = [{ paidMinor: 400 }, { status: 'draft' }, { status: 'void' }].map(buildInvoice);
  assert.deepEqual(sumOwedByCurrency(invoices), [{ amountMinor: 600, currency: 'ILS' }]);
});

test('the amount owed has one total per currency', () => {
  assert.deepEqual(sumOwedByCurrency([buildInvoice(), buildInvoice({ currency: 'EUR' })]), [
    { amountMinor: 1_000, currency: 'EUR' },
    { amountMinor: 1_000, currency: 'ILS' },
  ]);
});
