import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bookCalls, createCallStudio, getInstant, pullCalls } from '../support/call-studio';
import { server } from '../support/shared-server';

const repeat = { intervalWeeks: 1, occurrenceCount: 3 };

test('moving a series returns an occurrence that was moved alone to its own week', async () => {
  const { member, client } = await createCallStudio(server);
  const [first, second] = await bookCalls(member, [client], { repeat });
  await member.call('updateCall', { id: second.id, startsAt: getInstant('10:00', 11) });
  const startsAt = getInstant('11:00');
  await member.call('updateCall', { id: first.id, startsAt, scope: 'following' });
  assert.deepEqual(
    (await pullCalls(client)).map((call) => call.startsAt),
    [startsAt, getInstant('11:00', 7), getInstant('11:00', 14)],
  );
});

test('adding a colleague to a series does not restore a client removed from one call', async () => {
  const { admin, member, client } = await createCallStudio(server);
  const [first, second] = await bookCalls(member, [client], { repeat });
  await member.call('updateCall', { id: second.id, participantIds: [member.id] });
  const participantIds = [member.id, client.id, admin.id];
  await member.call('updateCall', { id: first.id, participantIds, scope: 'following' });
  assert.deepEqual(
    (await pullCalls(member)).map((call) => call.participantIds),
    [participantIds, [member.id, admin.id], participantIds],
  );
});

test('removing a client from a series keeps the guest of one call', async () => {
  const { admin, member, client } = await createCallStudio(server);
  const [first, second] = await bookCalls(member, [client], { repeat });
  await member.call('updateCall', {
    id: second.id,
    participantIds: [member.id, client.id, admin.id],
  });
  await member.call('updateCall', {
    id: first.id,
    participantIds: [member.id],
    scope: 'following',
  });
  assert.deepEqual(
    (await pullCalls(member)).map((call) => call.participantIds),
    [[member.id], [member.id, admin.id], [member.id]],
  );
});

/** Moves a series to 11:00. Its second call has a guest who is busy at 11:00 on `busyDayOffset`. */
async function moveSeriesWithGuest(busyDayOffset) {
  const { admin, member, client, addUser } = await createCallStudio(server);
  const [first, second] = await bookCalls(member, [client], { repeat });
  await member.call('updateCall', { id: second.id, participantIds: [client.id, admin.id] });
  await bookCalls(admin, [await addUser('member')], {
    startsAt: getInstant('11:00', busyDayOffset),
  });
  return member.request('updateCall', {
    id: first.id,
    startsAt: getInstant('11:00'),
    scope: 'following',
  });
}

test("a series moves although one call's guest is busy on another date", async () => {
  assert.equal((await moveSeriesWithGuest(0)).status, 200);
});

test("a series does not move when one call's guest is busy on that date", async () => {
  assert.equal((await moveSeriesWithGuest(7)).body.error.code, 'call_clash');
});

test('an edit includes the caller in participantIds, as a booking does', async () => {
  const { admin, member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  await member.call('updateCall', { id, participantIds: [client.id, admin.id] });
  assert.deepEqual((await pullCalls(admin))[0].participantIds, [member.id, client.id, admin.id]);
});

test('a call is cancelled when its only staff participant becomes a client', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  await admin.call('updateUser', { id: member.id, role: 'client' });
  assert.equal((await pullCalls(client))[0].status, 'cancelled');
});

test("a member who becomes a client leaves the studio's upcoming internal calls", async () => {
  const { admin, member } = await createCallStudio(server);
  await bookCalls(admin, [member]);
  await admin.call('updateUser', { id: member.id, role: 'client' });
  assert.deepEqual(await pullCalls(member), []);
});

test('after an SMTP outage, the invitation to a cancelled call is dropped', async () => {
  const { member, client } = await createCallStudio(server);
  server.mailbox.isAvailable = false;
  const [{ id }] = await bookCalls(member, [client]);
  await member.call('cancelCall', { id });
  await server.waitForJobs();
  server.mailbox.isAvailable = true;
  await server.runDelayedJobs();
  const headlines = server.mailbox
    .listMails(client.email)
    .map((mail) => mail.subject.split(':')[0]);
  assert.deepEqual(headlines, ['Call cancelled']);
});
