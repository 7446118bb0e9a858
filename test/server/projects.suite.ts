import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { APPROVED, AWAITING, createLoftProject } from '../support/loft-project';
import { server } from '../support/shared-server';

async function createProject() {
  const studio = await server.createStudio();
  return { ...studio, ...(await createLoftProject(studio)) };
}

async function listBatchedMails(user) {
  await server.runDelayedJobs();
  await server.waitForJobs();
  return server.mailbox.listMails(user.email);
}

test("a move and its undo reach the project's client as item:stage", async () => {
  const { admin, client, createItem } = await createProject();
  const itemId = await createItem(APPROVED);
  const socket = await client.connectSocket();

  const { records } = await admin.call('setItemStage', { id: itemId, status: 'ordered' });
  await admin.call('undoStageEvent', { id: records.stageEvents[0].id });
  await socket.waitForEvent('item:stage', (event) => event.status === 'approved');
  assert.deepEqual(socket.listPayloads('item:stage'), [
    { itemId, status: 'ordered' },
    { itemId, status: 'approved' },
  ]);
});

test("item:stage does not reach another project's client", async () => {
  const { admin, addUser, createItem } = await createProject();
  const id = await createItem(APPROVED);
  const otherClient = await addUser('client');
  const socket = await otherClient.connectSocket();

  await admin.call('setItemStage', { id, status: 'ordered' });
  // Events arrive in order, so this later one proves that none is still in transit.
  await otherClient.call('updateMe', { displayName: 'Renamed' });
  await socket.waitForEvent('sync');
  assert.deepEqual(socket.listPayloads('item:stage'), []);
});

test('items sent for approval by separate writes arrive in one mail', async () => {
  const { admin, client, createItem, roomId } = await createProject();
  await createItem({ name: 'Sofa', ...AWAITING });
  await createItem({ name: 'Rug' });
  await createItem({ name: 'Mirror' });
  await admin.call('submitRoomDrafts', { id: roomId });

  const mails = await listBatchedMails(client);
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /Sofa.*Rug.*Mirror/s);
});

test('an item that returns to draft before the batch is due is not mailed', async () => {
  const { admin, client, createItem } = await createProject();
  await admin.call('setItemStage', { id: await createItem(AWAITING), status: 'draft' });
  assert.deepEqual(await listBatchedMails(client), []);
});

test("a client's open app shows a banner that opens the submitted item", async () => {
  const { client, createItem } = await createProject();
  const socket = await client.connectSocket();
  const id = await createItem(AWAITING);
  assert.equal((await socket.waitForEvent('notification')).path, `/items/${id}`);
});

test("the team receives a client's decisions and comments in one mail", async () => {
  const { member, client, createItem } = await createProject();
  const sofaId = await createItem({ name: 'Sofa', ...AWAITING });
  const rugId = await createItem({ name: 'Rug', ...AWAITING });
  await client.call('decideItem', { id: sofaId, status: 'approved', revision: 1 });
  await client.call('decideItem', {
    id: rugId,
    status: 'rejected',
    revision: 1,
    comment: 'Too red',
  });

  const mails = await listBatchedMails(member);
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /Sofa.*Approved.*Rug.*Rejected.*Too red/s);
});

test('the member who records a decision is not mailed about it', async () => {
  const { admin, member, createItem } = await createProject();
  await member.call('decideItem', {
    id: await createItem(AWAITING),
    status: 'approved',
    revision: 1,
  });
  assert.equal((await listBatchedMails(admin)).length, 1);
  assert.deepEqual(await listBatchedMails(member), []);
});

test('a decision on a hidden price stores the price without returning it to the client', async () => {
  const { admin, client, createItem } = await createProject();
  const id = await createItem({ ...AWAITING, priceVisible: false });
  const { records } = await client.call('decideItem', { id, status: 'approved', revision: 1 });
  assert.equal(records.decisions[0].unitPriceMinor, null);
  assert.equal((await admin.pullAll()).decisions[0].unitPriceMinor, 45_000);
});

test('a client cannot decide on a draft', async () => {
  const { client, createItem } = await createProject();
  const input = { id: await createItem(), status: 'approved', revision: 1 };
  await assert.rejects(client.call('decideItem', input), { status: 404 });
});

test("deleting a room stores its items' move in the same write", async () => {
  const { admin, createItem, projectId, roomId } = await createProject();
  const hallId = randomUUID();
  await createItem();
  await admin.call('createRoom', { id: hallId, projectId, name: 'Hall' });
  await admin.call('deleteRoom', { id: roomId, moveItemsToRoomId: hallId });

  const { rooms, items } = await admin.pullAll();
  assert.deepEqual([rooms.length, items[0].roomId], [1, hallId]);
});

test('deleting a project deletes its rooms, items, stage events and threads', async () => {
  const { admin, createItem, projectId } = await createProject();
  await admin.call('setItemStage', { id: await createItem(APPROVED), status: 'ordered' });
  await admin.call('deleteProject', { id: projectId, name: 'Loft' });

  const records = await admin.pullAll();
  const kinds = ['projects', 'rooms', 'items', 'stageEvents', 'threads'];
  assert.deepEqual(
    kinds.flatMap((kind) => records[kind] ?? []),
    [],
  );
});

test('a member cannot delete a project', async () => {
  const { member, projectId } = await createProject();
  await assert.rejects(member.call('deleteProject', { id: projectId, name: 'Loft' }), {
    status: 403,
  });
});
