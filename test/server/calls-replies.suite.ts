import assert from 'node:assert/strict';
import { test } from 'node:test';

import { takeCallMail } from '../support/call-mail';
import {
  bookCalls,
  createCallStudio,
  getInstant,
  parseCalendarAttachment,
} from '../support/call-studio';
import { server } from '../support/shared-server';

/** Returns a call that the user with `role` declined before booking its time again. */
async function createDeclinedCallWithClash(role) {
  const studio = await createCallStudio(server);
  const invitee = studio[role];
  const [{ id }] = await bookCalls(studio.admin, [invitee]);
  await invitee.call('replyToCall', { id, status: 'declined' });
  await bookCalls(studio.member, [studio.client]);
  return { id, invitee };
}

for (const role of ['member', 'client']) {
  test(`a ${role} who accepts after declining is told of their own clash`, async () => {
    const { id, invitee } = await createDeclinedCallWithClash(role);
    const conflict = { userId: invitee.id, reason: 'busy', startsAt: getInstant('10:00') };
    await assert.rejects(invitee.call('replyToCall', { id }), {
      code: 'call_clash',
      details: { conflicts: [conflict], nearestSlots: [] },
    });
  });
}

test('allowClash accepts a declined call in spite of a clash', async () => {
  const { id, invitee } = await createDeclinedCallWithClash('member');
  const { records } = await invitee.call('replyToCall', { id, allowClash: true });
  assert.equal(records.calls[0].replies.at(-1).status, 'accepted');
});

test('a first acceptance of a call that was booked over another is not a clash', async () => {
  const { admin, member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  const [{ id }] = await bookCalls(admin, [member], { allowClash: true });
  assert.equal((await member.request('replyToCall', { id })).status, 200);
});

test('accepting after declining mails the current calendar file', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  await takeCallMail(client, 'Call booked');
  await client.call('replyToCall', { id, status: 'declined' });
  await member.call('updateCall', { id, title: 'Lighting' });
  await client.call('replyToCall', { id, status: 'accepted' });
  const { event } = parseCalendarAttachment(await takeCallMail(client, 'Call booked'));
  assert.equal(event.summary, 'Lighting');
});

test('staff are mailed a time proposed by the client who organised the call', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(client, [member]);
  await member.call('updateCall', { id, startsAt: getInstant('12:00') });
  const proposedStartsAt = getInstant('14:00');
  await client.call('replyToCall', { id, status: 'declined', proposedStartsAt });
  assert.match((await takeCallMail(member, 'New time proposed')).text, /Proposed time: .*2:00\sPM/);
});

test('declining twice mails the organiser once', async () => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  await takeCallMail(member, 'Call booked');
  await client.call('replyToCall', { id, status: 'declined' });
  await client.call('replyToCall', { id, status: 'declined' });
  await server.waitForJobs();
  assert.equal(server.mailbox.listMails(member.email).length, 1);
});
