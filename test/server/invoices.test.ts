import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { addDays, getDateInZone } from '@traklin/domain/core/dates';

import { createDraftInvoice, createSentInvoice } from '../support/invoice-builders';
import { createLoftProject } from '../support/loft-project';
import { getMailLink } from '../support/mailbox';
import { startTestServer } from '../support/server';

function createFakeProvider(id, outcome) {
  const text = { en: id, he: id };
  return { method: { id, label: text, description: text }, chargePayment: async () => outcome };
}

const paymentProviders = [
  createFakeProvider('accepted_card', { status: 'succeeded', providerRef: 'charge-1' }),
  createFakeProvider('declined_card', { status: 'failed' }),
];
const server = await startTestServer({ adapters: { paymentProviders } });
after(() => server.stop());

async function createInvoiceFixture(invoiceFields, studioFields) {
  const studio = await server.createStudio(studioFields);
  const { projectId } = await createLoftProject(studio);
  const invoiceId = await createSentInvoice(studio.member, projectId, invoiceFields);
  const { client } = studio;

  async function payInvoice(fields) {
    const payment = {
      id: randomUUID(),
      invoiceId,
      amountMinor: 100_000,
      method: 'bank_transfer',
      ...fields,
    };
    await client.call('payInvoice', payment);
    return payment.id;
  }
  const pullInvoice = async () => (await client.pullAll()).invoices[0];
  return { ...studio, projectId, invoiceId, payInvoice, pullInvoice };
}

async function listSubjects(user) {
  await server.waitForJobs();
  return server.mailbox
    .listMails(user.email)
    .map(({ subject }) => subject)
    .sort();
}

test('ten invoices sent at once get ten consecutive numbers', async () => {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  const ids = await Promise.all(
    Array.from({ length: 10 }, () => createDraftInvoice(studio.member, projectId)),
  );

  const replies = await Promise.all(ids.map((id) => studio.member.call('sendInvoice', { id })));

  const numbers = replies.map(({ records }) => records.invoices[0].number).sort();
  assert.deepEqual(numbers.map(Number), [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('a sent invoice keeps the parties’ details as they were', async () => {
  const { admin, studio, projectId, pullInvoice } = await createInvoiceFixture();
  await admin.call('updateStudio', { name: 'Renamed Studio' });
  await admin.call('updateProject', { id: projectId, clientName: 'Renamed Client' });

  const { parties } = await pullInvoice();
  assert.deepEqual([parties.studio.name, parties.client.name], [studio.name, 'Sample client']);
});

test('an invoice turns overdue on the studio’s next day without a write', async () => {
  const timeZone = 'Pacific/Kiritimati';
  const { invoiceId, pullInvoice } = await createInvoiceFixture({}, { timeZone });
  const yesterday = addDays(getDateInZone(new Date().toISOString(), timeZone), -1);
  await server.query('update invoices set due_date = $1 where id = $2', [yesterday, invoiceId]);

  assert.equal((await pullInvoice()).status, 'overdue');
});

test('only one of several simultaneous payments in full is accepted', async () => {
  const { client, payInvoice } = await createInvoiceFixture();
  await Promise.allSettled([payInvoice(), payInvoice(), payInvoice()]);
  assert.equal((await client.pullAll()).payments.length, 1);
});

test('a repeated payment request notifies the admin once', async () => {
  const { admin, payInvoice } = await createInvoiceFixture();
  const payment = { id: randomUUID(), amountMinor: 100 };
  await Promise.all([payInvoice(payment), payInvoice(payment)]);
  assert.deepEqual(await listSubjects(admin), ['Payment to confirm on invoice 0001']);
});

for (const method of ['unknown_card', 'recorded']) {
  test(`rejects the payment method "${method}"`, async () => {
    const { payInvoice } = await createInvoiceFixture();
    await assert.rejects(payInvoice({ method }), { code: 'payment_method_unavailable' });
  });
}

for (const [method, expectedStatuses] of [
  ['accepted_card', { payment: 'succeeded', invoice: 'paid' }],
  ['declined_card', { payment: 'failed', invoice: 'sent' }],
]) {
  test(`a payment by ${method} leaves the invoice ${expectedStatuses.invoice}`, async () => {
    const { client, payInvoice } = await createInvoiceFixture();
    await payInvoice({ method });
    await server.waitForJobs();

    const { payments, invoices } = await client.pullAll();
    assert.deepEqual(
      { payment: payments[0].status, invoice: invoices[0].status },
      expectedStatuses,
    );
  });
}

test('the mail about a sent invoice states its total with tax', async () => {
  const lines = [{ description: 'Samples', amountMinor: 13_866 }];
  const { client } = await createInvoiceFixture({ lines, taxRateBps: 1_900 });
  assert.match((await server.mailbox.takeMail(client.email)).text, /\$165\.01/);
});

test('the mail about a sent invoice links to it', async () => {
  const { client, invoiceId } = await createInvoiceFixture();
  const link = getMailLink(await server.mailbox.takeMail(client.email));
  assert.equal(link.searchParams.get('path'), `/invoices/${invoiceId}`);
});

for (const [endpointName, expectedSubject] of [
  ['confirmPayment', 'Payment received on invoice 0001'],
  ['declinePayment', 'Payment not received on invoice 0001'],
]) {
  test(`${endpointName} notifies the client`, async () => {
    const { admin, client, payInvoice } = await createInvoiceFixture();
    await admin.call(endpointName, { id: await payInvoice() });
    assert.deepEqual(await listSubjects(client), ['Invoice 0001 is ready', expectedSubject]);
  });
}

test('voiding an invoice with a pending transfer notifies the client once', async () => {
  const { member, client, invoiceId, payInvoice } = await createInvoiceFixture();
  await payInvoice();
  await member.call('voidInvoice', { id: invoiceId });
  assert.deepEqual(await listSubjects(client), [
    'Invoice 0001 is ready',
    'Invoice 0001 was cancelled',
  ]);
});

test('reversePayment tells the client of the correction', async () => {
  const { admin, client, invoiceId } = await createInvoiceFixture();
  const id = randomUUID();
  await admin.call('recordPayment', { id, invoiceId, amountMinor: 100 });
  await admin.call('reversePayment', { id });
  assert.ok((await listSubjects(client)).includes('Payment corrected on invoice 0001'));
});
