import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RECORD_KINDS, recordSchemas } from '@traklin/domain/records';
import { listViewers } from '@traklin/server/records/viewers';

import { buildRecord, insertProjectRecords } from '../../support/project-records';
import { createTestReplica } from '../../support/replica';
import { server } from '../../support/shared-server';

const studio = await server.createStudio({ defaultTaxRateBps: 1_800, nextInvoiceNumber: 42 });
const { admin, member, client } = studio;
const otherMember = await studio.addUser('member');
const otherClient = await studio.addUser('client');
const records = await insertProjectRecords(studio);

const ALL_NAMES = Object.keys(records).sort();

/** Lists the names, in `records`, of the records that a first sync gives `user`. */
async function listVisibleNames(user) {
  const visibleIds = Object.values(await user.pullAll())
    .flat()
    .map((record) => record.id);
  return ALL_NAMES.filter((name) => visibleIds.includes(records[name].id));
}

async function listHiddenNames(user) {
  const visibleNames = await listVisibleNames(user);
  return ALL_NAMES.filter((name) => !visibleNames.includes(name));
}

test('every record kind arrives, in the shape of its schema', async () => {
  const pulled = await member.pullAll();
  for (const kind of RECORD_KINDS) {
    assert.notEqual(pulled[kind].length, 0, `insertProjectRecords has no record of ${kind}`);
    assert.deepEqual(pulled[kind], recordSchemas[kind].array().parse(pulled[kind]));
  }
});

test('a member sees every record of their team, and their own', async () => {
  assert.deepEqual(await listHiddenNames(member), []);
});

test("an admin sees everything but other people's private records", async () => {
  assert.deepEqual(await listHiddenNames(admin), ['assistantTurn', 'call', 'timeBlock']);
});

test("a member outside the team sees neither the project's invoices nor its threads", async () => {
  assert.deepEqual(await listHiddenNames(otherMember), [
    'assistantTurn',
    'call',
    'draftInvoice',
    'invoice',
    'message',
    'messageFile',
    'payment',
    'readMarker',
    'teamMessage',
    'teamMessageFile',
    'teamReadMarker',
    'teamThread',
    'thread',
    'timeBlock',
    'timeEntry',
    'timeOffRequest',
  ]);
});

test('a client sees only what the studio has shared with them', async () => {
  assert.deepEqual(await listVisibleNames(client), [
    'call',
    'decision',
    'file',
    'hiddenPriceItem',
    'invoice',
    'item',
    'message',
    'messageFile',
    'payment',
    'project',
    'readMarker',
    'room',
    'stageEvent',
    'thread',
  ]);
});

test('a client without a project sees only themselves and the studio', async () => {
  const pulledIds = Object.values(await otherClient.pullAll())
    .flat()
    .map((record) => record.id);
  assert.deepEqual(pulledIds, [studio.id, otherClient.id]);
});

test("another studio's admin sees nothing", async () => {
  assert.deepEqual(await listVisibleNames((await server.createStudio()).admin), []);
});

test('listViewers agrees with sync about every record', async () => {
  const users = [admin, member, otherMember, client, otherClient];
  const pulls = await Promise.all(users.map((user) => user.pullAll()));
  for (const kind of RECORD_KINDS) {
    for (const { id } of pulls[users.indexOf(member)][kind]) {
      const viewers = await listViewers(
        { db: server.services.db, studio: studio.studio },
        kind,
        id,
      );
      const expectedViewers = users.filter((_user, index) =>
        pulls[index][kind].some((record) => record.id === id),
      );
      assert.deepEqual(
        new Set(viewers.map((viewer) => viewer.id)),
        new Set(expectedViewers.map((user) => user.id)),
        kind,
      );
    }
  }
});

test('a client gets null for a hidden price, its link and its decision', async () => {
  const { items, decisions } = await client.pullAll();
  assert.deepEqual(
    items.find((item) => !item.priceVisible),
    { ...records.hiddenPriceItem, unitPriceMinor: null, productUrl: null },
  );
  assert.deepEqual(decisions, [{ ...records.decision, unitPriceMinor: null }]);
});

test("a client gets a project's progress and not its billing details", async () => {
  const [project] = (await client.pullAll()).projects;
  assert.deepEqual(project, {
    ...records.project,
    clientName: '',
    clientAddress: '',
    clientTaxNumber: '',
    progress: { doneTaskCount: 1, taskCount: 2 },
  });
});

test("a client does not get a call's notes", async () => {
  assert.deepEqual((await client.pullAll()).calls, [{ ...records.call, notes: '' }]);
});

test('a client gets the names of their team and no email address but their own', async () => {
  const { users } = await client.pullAll();
  assert.deepEqual(Object.fromEntries(users.map((user) => [user.id, user.email])), {
    [admin.id]: null,
    [member.id]: null,
    [client.id]: client.email,
  });
});

test("a client gets the studio's invoicing defaults neither by sync nor at login", async () => {
  const grant = await server.signedOut.call('login', {
    email: client.email,
    password: client.password,
  });
  assert.deepEqual((await client.pullAll()).studios, [grant.studio]);
  assert.notEqual(grant.studio.nextInvoiceNumber, 42);
  assert.equal(grant.studio.defaultTaxRateBps, null);
});

test("a client sees the studio's logo", async () => {
  const { admin, client, insertRecords } = await server.createStudio();
  const logo = buildRecord('files', { mime: 'image/png', uploadedBy: admin.id });
  await insertRecords({ files: [logo] });
  await admin.call('updateStudio', { logoFileId: logo.id });
  assert.deepEqual((await client.pullAll()).files, [logo]);
});

test("a project's file cannot become the logo", async () => {
  await assert.rejects(admin.call('updateStudio', { logoFileId: records.teamMessageFile.id }), {
    code: 'invalid_logo',
  });
});

test('a change that a client may not see leaves their page empty and their cursor as it was', async () => {
  const { cursor } = await client.call('pullChanges');
  await admin.call('updateItem', { id: records.draftItem.id, name: 'Secret' });
  assert.deepEqual(await client.call('pullChanges', { cursor }), {
    cursor,
    more: false,
    replace: [],
    records: {},
    removed: {},
  });
});

const ACCESS_CHANGES = {
  'a member leaves the team': ({ admin }, { project }) =>
    admin.call('updateProject', { id: project.id, memberIds: [admin.id] }),
  'a client is taken off the project': ({ admin }, { project }) =>
    admin.call('updateProject', { id: project.id, clientUserIds: [] }),
  'an item returns to draft': ({ admin }, { item }) =>
    admin.call('setItemStage', { id: item.id, status: 'draft' }),
  'a member becomes a client': ({ admin, member }) =>
    admin.call('updateUser', { id: member.id, role: 'client' }),
  'a member becomes an admin': ({ admin, member }) =>
    admin.call('updateUser', { id: member.id, role: 'admin' }),
  'a client becomes a member': ({ admin, client }) =>
    admin.call('updateUser', { id: client.id, role: 'member' }),
  'the project is deleted': async ({ admin }, { project, payment }) => {
    await admin.call('declinePayment', { id: payment.id });
    await admin.call('deleteProject', { id: project.id, name: project.name });
  },
};

for (const [description, changeAccess] of Object.entries(ACCESS_CHANGES)) {
  test(`replicas equal a first sync after ${description}`, async () => {
    const studio = await server.createStudio();
    const records = await insertProjectRecords(studio, { owner: studio.admin });
    const users = [studio.admin, studio.member, studio.client];
    const replicas = users.map(createTestReplica);
    const pullReplicas = () => Promise.all(replicas.map((replica) => replica.pull()));
    const initialRecords = await pullReplicas();

    await changeAccess(studio, records);

    const finalRecords = await pullReplicas();
    assert.notDeepEqual(finalRecords, initialRecords);
    assert.deepEqual(finalRecords, await Promise.all(users.map((user) => user.pullAll())));
  });
}
