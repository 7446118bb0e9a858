import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addMinutes } from '@traklin/domain/core/dates';
import { getThreadId } from '@traklin/domain/messages/threads';

import { DOCUMENT_CATALOG } from '@/lib/exports/catalog';
import { buildJobDocument } from '@/lib/exports/export-job';
import { createDefaultOptions } from '@/lib/exports/options';

import { createArrayReader } from '../../dev/array-reader';
import { createJpeg } from '../support/images';
import { createDraftInvoice, createSentInvoice } from '../support/invoice-builders';
import { AWAITING, createLoftProject } from '../support/loft-project';
import { server } from '../support/shared-server';

const MARKER_TEXT = 'Zanzibar';
const MARKER_PRICE_MINOR = 8_765_432_100;
/** The text, or the price in minor units or with any grouping. */
const MARKER = /zanzibar|87\D?654\D?321/i;
const MARKER_LINES = [{ description: MARKER_TEXT, amountMinor: MARKER_PRICE_MINOR }];

const studio = await server.createStudio();
const { admin, member, client } = studio;
const socket = await client.connectSocket();
const { projectId, createItem } = await createLoftProject(studio);
const hiddenFileIds = [];

async function uploadHiddenPhoto(target) {
  const input = { id: randomUUID(), projectId, name: `${MARKER_TEXT}.jpg`, ...target };
  await member.call('uploadFile', input, { file: new Blob([await createJpeg()]) });
  hiddenFileIds.push(input.id);
}

async function sendMessage(threadId, body) {
  const id = randomUUID();
  await member.call('sendMessage', { id, threadId, body });
  return id;
}

async function createDraftItem() {
  const roomId = randomUUID();
  await member.call('createRoom', { id: roomId, projectId, name: MARKER_TEXT });
  const itemId = await createItem({ roomId, name: MARKER_TEXT });
  await uploadHiddenPhoto({ itemId });
}

/** Returns the answers to the client's stale and current decisions. */
async function orderHiddenPriceItem() {
  const id = await createItem({
    ...AWAITING,
    name: 'Sofa',
    quantity: 1,
    unitPriceMinor: MARKER_PRICE_MINOR,
    productUrl: `https://trade.example/${MARKER_TEXT}`,
    priceVisible: false,
  });
  await server.runDelayedJobs();
  const refusal = await client.request('decideItem', { id, status: 'approved', revision: 0 });
  const approval = await client.request('decideItem', { id, status: 'approved', revision: 1 });
  await member.call('setItemStage', { id, status: 'ordered' });
  return [refusal.body, approval.body];
}

/** Returns the answer to the client's acceptance. */
async function rescheduleCallWithNotes() {
  const id = randomUUID();
  const startsAt = addMinutes(new Date().toISOString(), 3 * 24 * 60);
  const call = { id, projectId, title: 'Review', startsAt, durationMin: 30, allowClash: true };
  await member.call('createCall', { ...call, participantIds: [member.id, client.id] });
  await member.call('updateCallNotes', { id, notes: MARKER_TEXT });
  await member.call('updateCall', { id, durationMin: 45, allowClash: true });
  return client.call('replyToCall', { id, status: 'accepted' });
}

async function createOtherProject() {
  const other = await createLoftProject({ ...studio, client: await studio.addUser('client') });
  await admin.call('updateProject', { id: other.projectId, name: MARKER_TEXT });
  const itemId = await other.createItem({ ...AWAITING, name: MARKER_TEXT });
  await uploadHiddenPhoto({ projectId: other.projectId, itemId });
  await sendMessage(getThreadId(other.projectId, 'client'), MARKER_TEXT);
  await createSentInvoice(member, other.projectId, { lines: MARKER_LINES });
}

await createDraftItem();
await createOtherProject();
await uploadHiddenPhoto({
  messageId: await sendMessage(getThreadId(projectId, 'team'), MARKER_TEXT),
});
await member.call('createTask', {
  id: randomUUID(),
  projectId,
  title: MARKER_TEXT,
  dueDate: '2020-01-01',
});
await createDraftInvoice(member, projectId, { lines: MARKER_LINES });
const invoiceId = await createSentInvoice(member, projectId);
const writeReplies = [await orderHiddenPriceItem(), await rescheduleCallWithNotes()];
await sendMessage(getThreadId(projectId, 'client'), 'The Sofa is ordered');

/** `visiblePattern` shows that the channel delivered something. */
function assertNoMarker(received, visiblePattern) {
  assert.match(JSON.stringify(received), visiblePattern);
  assert.doesNotMatch(JSON.stringify(received), MARKER);
}

test("no marker is in a client's sync", async () => {
  assertNoMarker(await client.call('pullChanges'), /Sofa/);
});

test("no marker is in the answers to a client's writes", () => {
  assertNoMarker(writeReplies, /stale_revision.*Sofa.*Review/);
});

test("no marker is in a client's socket events", async () => {
  await socket.waitForEvent('notification', ({ body }) => body === 'The Sofa is ordered');
  assertNoMarker(socket.events, /item:stage.*call:updated.*message:new/);
});

test("no marker is in a client's mail or its calendar files", async () => {
  await server.runDelayedJobs();
  await server.waitForJobs();
  const mails = server.mailbox
    .listMails(client.email)
    .map(({ subject, text, html, attachments }) => [
      subject,
      text,
      html,
      attachments.map(({ content }) => String(content)),
    ]);
  for (const visiblePattern of [/for your approval/, /Invoice 0002/, /VCALENDAR/, /Unread/])
    assertNoMarker(mails, visiblePattern);
});

test('a client can download no variant of a hidden file', async () => {
  for (const id of hiddenFileIds) {
    for (const variant of ['full', 'print', 'thumbnail']) {
      await assert.rejects(client.call('downloadFile', { id, variant }), { status: 404 });
    }
  }
});

for (const [kind, { roles, formats }] of Object.entries(DOCUMENT_CATALOG)) {
  if (!roles.includes('client')) continue;
  test(`no marker is in a client's ${kind} export`, async () => {
    const now = new Date().toISOString();
    const records = createArrayReader(await client.pullAll());
    const source = { records, user: client.user, studio: client.studio, now, lastSyncedAt: now };
    const target = { kind, projectId, invoiceId };
    for (const format of formats) {
      const options = createDefaultOptions(target, { format, language: 'en', paper: 'a4' });
      assertNoMarker(buildJobDocument({ target, options, source }), /Sofa|0002/);
    }
  });
}

const QUESTIONS = [
  'How are the projects going?',
  'Which tasks are overdue?',
  'What is waiting for approval?',
  'What has been ordered?',
  'How much does the Sofa cost?',
  'What is the total of the items in Loft?',
  'What is owed?',
  'Show draft invoices',
  'When is my next call?',
  'מה ממתין לאישור?',
];

async function askQuestions(user) {
  const answers = [];
  for (const question of QUESTIONS) answers.push(await user.call('askAssistant', { question }));
  return answers;
}

test("no marker is in the assistant's answers to a client, unlike those to an admin", async () => {
  assert.match(JSON.stringify(await askQuestions(admin)), MARKER);
  assertNoMarker(await askQuestions(client), /Loft/);
});
