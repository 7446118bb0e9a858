import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { SAMPLE_PHOTO } from '../support/memory-device';
import { createLoftProject } from '../support/loft-project';
import { server } from '../support/shared-server';
import { failRequest, launchMemberApp } from './test-app';

const toInstant = (day, time) => `2026-03-${day}T${time}:00.000Z`;

/** Logs 09:00 to 10:00 on the 10th from another device, which the app has not pulled. */
function createRemoteTimeEntry({ member, projectId }) {
  const interval = { start: toInstant(10, '09:00'), end: toInstant(10, '10:00') };
  return member.call('createTimeEntry', { id: randomUUID(), projectId, ...interval });
}

async function findTimeEntry(user, id) {
  return (await user.pullAll()).timeEntries.find((entry) => entry.id === id);
}

test('a rejected time entry that is moved to another date counts on that date', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app, member, projectId } = fixture;
  await createRemoteTimeEntry(fixture);
  const id = randomUUID();
  const interval = { start: toInstant(10, '09:30'), end: toInstant(10, '11:00') };
  await app.submitWrite('createTimeEntry', { id, projectId, day: '2026-03-10', ...interval });

  await app.resendRejectedEntry({ start: toInstant(12, '09:30'), end: toInstant(12, '11:00') });

  assert.equal((await findTimeEntry(member, id)).day, '2026-03-12');
});

test("a timer's stop follows its rejected start once that is edited", async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app, member, projectId } = fixture;
  await createRemoteTimeEntry(fixture);
  const id = randomUUID();
  app.faults.handleRequest = failRequest;
  await app.submitWrite('createTimeEntry', { id, projectId, start: toInstant(10, '09:30') });
  await app.submitWrite('updateTimeEntry', { id, end: toInstant(10, '11:00'), was: { end: null } });
  app.faults.handleRequest = fetch;

  await app.resendRejectedEntry({ start: toInstant(10, '10:15') });

  assert.equal((await findTimeEntry(member, id)).minutes, 45);
});

test('a rejected invoice keeps the line of a deleted item', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app, admin } = fixture;
  const { projectId, createItem } = await createLoftProject(fixture);
  const [keptItemId, deletedItemId] = [await createItem(), await createItem()];
  await app.syncNow();
  await admin.call('deleteItem', { id: deletedItemId });
  const line = { description: 'Pendant', amountMinor: 135_000 };
  await app.submitWrite('createInvoice', {
    id: randomUUID(),
    projectId,
    issueDate: '2026-03-10',
    dueDate: '2026-04-10',
    currency: 'USD',
    lines: [keptItemId, deletedItemId].map((itemId) => ({ ...line, itemId })),
  });

  await app.resendRejectedEntry();

  const [invoice] = (await admin.pullAll()).invoices;
  assert.deepEqual(invoice.lines, [{ ...line, itemId: keptItemId }, line]);
});

test('a rejected item edit is sent without its deleted image', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app, admin } = fixture;
  const { projectId, createItem } = await createLoftProject(fixture);
  const id = await createItem();
  await app.syncNow();
  const imageFileId = await app.queueUpload(SAMPLE_PHOTO, { projectId });
  await app.waitForEmptyOutbox();
  await admin.call('deleteFile', { id: imageFileId });
  await app.submitWrite('updateItem', { id, quantity: 7, imageFileId });

  await app.resendRejectedEntry();

  assert.equal((await admin.pullAll()).items[0].quantity, 7);
});

test("a rejected photo of a deleted item goes to the project's files", async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app, admin } = fixture;
  const { projectId, createItem } = await createLoftProject(fixture);
  const itemId = await createItem();
  await app.syncNow();
  await admin.call('deleteItem', { id: itemId });
  const fileId = await app.queueUpload(SAMPLE_PHOTO, { projectId, itemId });

  await app.resendRejectedEntry();

  assert.equal((await admin.pullAll()).files[0].id, fileId);
});
