import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  bookCalls,
  BOOKING_DATE,
  createCallStudio,
  getInstant,
  pullCalls,
} from '../support/call-studio';
import { server } from '../support/shared-server';

const WEEKLY = { intervalWeeks: 1, occurrenceCount: 3 };

async function listDaySlots(user, participant, query = {}) {
  const input = {
    participantIds: participant.id,
    from: getInstant('00:00'),
    dayCount: 1,
    ...query,
  };
  return (await user.call('getCallAvailability', input)).slots;
}

test("twenty simultaneous bookings of one person's slot give exactly one call", async () => {
  const { admin, member, client } = await createCallStudio(server);
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) => bookCalls(index % 2 ? admin : client, [member])),
  );
  assert.equal(results.filter((result) => result.reason?.status === 409).length, 19);
  assert.equal((await pullCalls(member)).length, 1);
});

test('a clash names who is busy and the nearest free times', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  await assert.rejects(bookCalls(admin, [member]), {
    code: 'call_clash',
    details: {
      conflicts: [{ userId: member.id, reason: 'busy', startsAt: getInstant('10:00') }],
      nearestSlots: [getInstant('09:00'), getInstant('09:15'), getInstant('10:45')],
    },
  });
});

test('staff can book in spite of a clash', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  await bookCalls(admin, [member], { allowClash: true });
  assert.equal((await pullCalls(member)).length, 2);
});

test('staff can book outside working hours, which the conflict check reports', async () => {
  const { member } = await createCallStudio(server);
  const startsAt = getInstant('20:10');
  const { conflicts } = await member.call('getCallConflicts', { startsAt });
  assert.deepEqual(conflicts, [{ userId: member.id, reason: 'outside_hours', startsAt }]);
  assert.equal((await bookCalls(member, [], { startsAt })).length, 1);
});

test('a call moved by 15 minutes does not clash with itself', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(client, [member]);
  const startsAt = getInstant('10:15');
  assert.ok((await listDaySlots(client, member, { callId: id })).includes(startsAt));
  const { records } = await client.call('updateCall', { id, startsAt });
  assert.equal(records.calls[0].startsAt, startsAt);
});

test('adding a busy participant is a clash', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  const [{ id }] = await bookCalls(admin, []);
  const edit = { id, participantIds: [admin.id, member.id] };
  await assert.rejects(admin.call('updateCall', edit), { code: 'call_clash' });
});

test('renaming a call does not check its time again', async () => {
  const { member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  const [{ id }] = await bookCalls(member, [client], { allowClash: true });
  const { records } = await member.call('updateCall', { id, title: 'Lighting' });
  assert.equal(records.calls[0].title, 'Lighting');
});

test('a cancelled call frees its slot', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  await member.call('cancelCall', { id });
  assert.ok((await listDaySlots(client, member)).includes(getInstant('10:00')));
});

test('a client gets the same refusal for a time block as for a call', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await member.call('updateMe', { callBufferMin: 0 });
  const block = {
    id: randomUUID(),
    title: 'Site',
    start: getInstant('10:00'),
    end: getInstant('10:30'),
  };
  await member.call('createTimeBlock', block);
  const blockError = await bookCalls(client, [member], { allowClash: true }).catch(
    (error) => error,
  );
  await member.call('deleteTimeBlock', { id: block.id });
  await bookCalls(admin, [member]);
  const expected = { code: 'slot_unavailable', details: blockError.details };
  await assert.rejects(bookCalls(client, [member], { allowClash: true }), expected);
});

test("a client cannot book or query staff outside their project's team", async () => {
  const { admin, client } = await createCallStudio(server);
  await bookCalls(admin, [client], { startsAt: getInstant('15:00') });
  await assert.rejects(bookCalls(client, [admin]), { code: 'participant_not_on_project' });
  await assert.rejects(listDaySlots(client, admin), { code: 'forbidden' });
});

test("a project's call cannot include another project's client", async () => {
  const { member, projectId, addUser } = await createCallStudio(server);
  const booking = bookCalls(member, [await addUser('client')], { projectId });
  await assert.rejects(booking, { code: 'participant_not_on_project' });
});

test('seven people need a phone call', async () => {
  const { member, addUser } = await createCallStudio(server);
  const invitees = await Promise.all(Array.from({ length: 6 }, () => addUser('member')));
  await assert.rejects(bookCalls(member, invitees), { code: 'too_many_video_participants' });
  assert.equal((await bookCalls(member, invitees, { medium: 'phone' })).length, 1);
});

test('a call cannot be booked in the past', async () => {
  const { member, client } = await createCallStudio(server);
  const booking = bookCalls(member, [client], { startsAt: getInstant('10:00', -35) });
  await assert.rejects(booking, { code: 'call_in_past' });
});

test('time off removes slots once it is approved', async () => {
  const { admin, member, client } = await createCallStudio(server);
  const id = randomUUID();
  await member.call('requestTimeOff', {
    id,
    startDate: BOOKING_DATE,
    endDate: BOOKING_DATE,
    type: 'vacation',
  });
  assert.equal((await listDaySlots(client, member)).length, 35);
  await admin.call('decideTimeOff', { id, status: 'approved' });
  assert.deepEqual(await listDaySlots(client, member), []);
});

test('a closed day has no slots', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await admin.call('createClosure', {
    id: randomUUID(),
    title: 'Holiday',
    startDate: BOOKING_DATE,
    endDate: BOOKING_DATE,
  });
  assert.deepEqual(await listDaySlots(client, member), []);
});

test('moving this and the following leaves earlier occurrences alone', async () => {
  const { member, client } = await createCallStudio(server);
  const [, { id }] = await bookCalls(member, [client], { repeat: WEEKLY });
  await member.call('updateCall', { id, startsAt: getInstant('10:15', 14), scope: 'following' });
  assert.deepEqual(
    (await pullCalls(client)).map((call) => call.startsAt),
    [getInstant('10:00'), getInstant('10:15', 14), getInstant('10:15', 21)],
  );
});

for (const [scope, lastStatus] of [
  ['this', 'scheduled'],
  ['following', 'cancelled'],
]) {
  test(`cancelling with the scope "${scope}" leaves the next occurrence ${lastStatus}`, async () => {
    const { member, client } = await createCallStudio(server);
    const [, { id }] = await bookCalls(member, [client], { repeat: WEEKLY });
    await member.call('cancelCall', { id, scope });
    const statuses = (await pullCalls(client)).map((call) => call.status);
    assert.deepEqual(statuses, ['scheduled', 'cancelled', lastStatus]);
  });
}

test('an invited client cannot edit or cancel a call', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  await assert.rejects(client.call('updateCall', { id, title: 'Other' }), { status: 403 });
  await assert.rejects(client.call('cancelCall', { id }), { status: 403 });
});

test('a cancelled call cannot be moved', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  await member.call('cancelCall', { id });
  const edit = { id, startsAt: getInstant('11:00') };
  await assert.rejects(member.call('updateCall', edit), { code: 'call_not_scheduled' });
});

test('a deactivated organiser hands the call to a colleague', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await bookCalls(member, [client, admin]);
  await admin.call('deactivateUser', { id: member.id });
  const [call] = await pullCalls(client);
  assert.deepEqual([call.organizerId, call.participantIds], [admin.id, [client.id, admin.id]]);
});

test('removing a client from a project cancels a call that needed them', async () => {
  const { member, client, projectId } = await createCallStudio(server);
  await bookCalls(member, [client], { projectId });
  await member.call('updateProjectTeam', { id: projectId, clientUserIds: [] });
  assert.equal((await pullCalls(member))[0].status, 'cancelled');
  assert.deepEqual(await pullCalls(client), []);
});
