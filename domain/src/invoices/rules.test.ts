import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createMemoryStudio } from '../../../test/support/memory-studio';

const buildLine = (amountMinor, itemId) => ({ description: 'Design fee', amountMinor, itemId });

function createDraft(fields, authorName = 'member') {
  const studio = createMemoryStudio();
  const id = randomUUID();
  studio.runRule(studio[authorName], 'createInvoice', {
    id,
    projectId: studio.project.id,
    issueDate: '2027-03-10',
    dueDate: '2027-04-10',
    currency: 'ILS',
    lines: [buildLine(1_000)],
    ...fields,
  });

  function reportTransfer(amountMinor, paymentId = randomUUID()) {
    const input = { id: paymentId, invoiceId: id, amountMinor, method: 'bank_transfer' };
    studio.runRule(studio.client, 'payInvoice', input);
    return paymentId;
  }
  return { ...studio, id, reportTransfer, getInvoice: () => studio.records.get('invoices', id) };
}

function createSentInvoice() {
  const fixture = createDraft();
  fixture.runRule(fixture.member, 'sendInvoice', { id: fixture.id });
  return fixture;
}

test('a negative line reduces the total', () => {
  const { getInvoice } = createDraft({ lines: [buildLine(1_000), buildLine(-300)] });
  assert.equal(getInvoice().totalMinor, 700);
});

for (const [description, fields, expectedCode] of [
  ['a negative total', { lines: [buildLine(-1)] }, 'invoice_total_negative'],
  ['a total over the limit', { lines: [buildLine(1e11), buildLine(1)] }, 'invoice_total_too_large'],
  ['a due date before the issue date', { dueDate: '2027-03-09' }, 'invalid_input'],
  ['an item from outside the project', { lines: [buildLine(1, randomUUID())] }, 'not_found'],
]) {
  test(`rejects a draft with ${description}`, () => {
    assert.throws(() => createDraft(fields), { code: expectedCode });
  });
}

test('a member outside the project’s team cannot draft an invoice', () => {
  assert.throws(() => createDraft({}, 'otherMember'), { code: 'forbidden' });
});

test('editing a draft recomputes its total', () => {
  const { runRule, member, id, getInvoice } = createDraft();
  runRule(member, 'updateInvoice', { id, taxRateBps: 1_800 });
  assert.equal(getInvoice().totalMinor, 1_180);
});

test('an invoice without lines cannot be sent', () => {
  const { runRule, member, id } = createDraft({ lines: [] });
  assert.throws(() => runRule(member, 'sendInvoice', { id }), { code: 'invoice_has_no_lines' });
});

test('a draft cannot be voided, which would show it to the client', () => {
  const { runRule, member, id } = createDraft();
  assert.throws(() => runRule(member, 'voidInvoice', { id }), { code: 'invoice_not_issued' });
});

for (const endpointName of ['updateInvoice', 'deleteInvoice', 'sendInvoice']) {
  test(`${endpointName} rejects a sent invoice`, () => {
    const { runRule, admin, id } = createSentInvoice();
    assert.throws(() => runRule(admin, endpointName, { id }), { code: 'invoice_not_draft' });
  });
}

test('a transfer is credited only when an admin confirms it', () => {
  const { runRule, admin, reportTransfer, getInvoice } = createSentInvoice();
  const paymentId = reportTransfer(1_000);
  assert.equal(getInvoice().status, 'sent');
  runRule(admin, 'confirmPayment', { id: paymentId });
  assert.equal(getInvoice().status, 'paid');
});

test('recorded money is credited at once', () => {
  const { runRule, admin, id, getInvoice } = createSentInvoice();
  runRule(admin, 'recordPayment', { id: randomUUID(), invoiceId: id, amountMinor: 400 });
  assert.equal(getInvoice().paidMinor, 400);
});

for (const [actorName, endpointName] of [
  ['admin', 'confirmPayment'],
  ['admin', 'declinePayment'],
  ['client', 'withdrawPayment'],
]) {
  test(`${endpointName} rejects a confirmed payment`, () => {
    const fixture = createSentInvoice();
    const id = fixture.reportTransfer(400);
    fixture.runRule(fixture.admin, 'confirmPayment', { id });
    assert.throws(() => fixture.runRule(fixture[actorName], endpointName, { id }), {
      code: 'payment_not_pending',
    });
  });
}

test('pending and confirmed payments together cannot exceed the total', () => {
  const { runRule, admin, reportTransfer } = createSentInvoice();
  runRule(admin, 'confirmPayment', { id: reportTransfer(400) });
  reportTransfer(400);
  assert.throws(() => reportTransfer(201), { code: 'payment_exceeds_balance' });
});

test('a declined amount can be paid again', () => {
  const { runRule, admin, reportTransfer, records } = createSentInvoice();
  runRule(admin, 'declinePayment', { id: reportTransfer(1_000) });
  assert.equal(records.get('payments', reportTransfer(1_000)).status, 'pending');
});

test('a repeated payment request makes one payment', () => {
  const { reportTransfer, records } = createSentInvoice();
  reportTransfer(1_000, reportTransfer(1_000));
  assert.equal(records.list('payments').length, 1);
});

test('only the payer can withdraw a transfer', () => {
  const { runRule, admin, reportTransfer } = createSentInvoice();
  const id = reportTransfer(400);
  assert.throws(() => runRule(admin, 'withdrawPayment', { id }), { code: 'forbidden' });
});

test('voiding declines the transfers that await confirmation', () => {
  const { runRule, member, id, reportTransfer, records } = createSentInvoice();
  const paymentId = reportTransfer(400);
  runRule(member, 'voidInvoice', { id });
  assert.equal(records.get('payments', paymentId).status, 'failed');
});

test('an invoice cannot be voided while a provider is charging for it', () => {
  const { runRule, member, client, id } = createSentInvoice();
  const payment = { id: randomUUID(), invoiceId: id, amountMinor: 400, method: 'card' };
  runRule(client, 'payInvoice', payment);
  assert.throws(() => runRule(member, 'voidInvoice', { id }), { code: 'payment_in_progress' });
});

test('a void invoice cannot be paid', () => {
  const { runRule, member, id, reportTransfer } = createSentInvoice();
  runRule(member, 'voidInvoice', { id });
  assert.throws(() => reportTransfer(400), { code: 'invoice_not_issued' });
});

function createPaidInvoice() {
  const fixture = createSentInvoice();
  const paymentId = fixture.reportTransfer(1_000);
  fixture.runRule(fixture.admin, 'confirmPayment', { id: paymentId });
  const reversePayment = () => fixture.runRule(fixture.admin, 'reversePayment', { id: paymentId });
  return {
    ...fixture,
    reversePayment,
    getPayment: () => fixture.records.get('payments', paymentId),
  };
}

test('reversing a payment makes its amount owed again', () => {
  const { reversePayment, getInvoice } = createPaidInvoice();
  reversePayment();
  assert.deepEqual([getInvoice().status, getInvoice().paidMinor], ['sent', 0]);
});

test('a payment cannot be reversed twice', () => {
  const { reversePayment } = createPaidInvoice();
  reversePayment();
  assert.throws(reversePayment, { code: 'payment_not_reversible' });
});

test('a void invoice stays void when its payment is reversed', () => {
  const { runRule, admin, id, reversePayment, getInvoice } = createPaidInvoice();
  runRule(admin, 'voidInvoice', { id });
  reversePayment();
  assert.deepEqual([getInvoice().status, getInvoice().paidMinor], ['void', 0]);
});

test('a payment that a provider confirmed cannot be reversed', () => {
  const { reversePayment, getPayment, saveRecords } = createPaidInvoice();
  saveRecords({ payments: [{ ...getPayment(), method: 'card' }] });
  assert.throws(reversePayment, { code: 'payment_not_reversible' });
});
