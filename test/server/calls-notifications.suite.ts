import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { processDueCalls } from '@traklin/server/calls/due-calls';
import { reminderMailJob } from '@traklin/server/calls/reminders';
import { startServer } from '@traklin/server/start-server';

import { takeCallMail } from '../support/call-mail';
import {
  bookCalls,
  createCallStudio,
  getInstant,
  parseCalendarAttachment,
  pullCalls,
} from '../support/call-studio';
import { getMailLink } from '../support/mailbox';
import { server } from '../support/shared-server';

async function countMails(user, headline) {
  await server.waitForJobs();
  return server.mailbox.listMails(user.email).filter((mail) => mail.subject.startsWith(headline))
    .length;
}

/** Processes what is due at the UTC `time` and returns the number of reminder mails so far. */
async function countRemindersAt(user, time) {
  await processDueCalls(server.services, getInstant(time));
  return countMails(user, 'Reminder');
}

describe('call notifications', () => {
  // processDueCalls covers every studio, so one test's calls must not stay due in the next.
  beforeEach(() => server.query(`update calls set status = 'done'`));

  test('booking, two moves and cancelling send one UID with a rising SEQUENCE', async () => {
    const { member, addUser } = await createCallStudio(server);
    const client = await addUser('client', { displayName: 'לקוח לדוגמה בע"מ', locale: 'he' });
    const title = 'בחירת אריחים, ברזים; ותאורה למטבח ולחדר הרחצה של ההורים';
    const [{ id }] = await bookCalls(member, [client], { title });
    const mails = [await takeCallMail(client, 'נקבעה שיחה')];
    for (const time of ['11:00', '12:00']) {
      await member.call('updateCall', { id, startsAt: getInstant(time) });
      mails.push(await takeCallMail(client, 'מועד השיחה השתנה'));
    }
    await member.call('cancelCall', { id });
    mails.push(await takeCallMail(client, 'השיחה בוטלה'));

    const attachments = mails.map(parseCalendarAttachment);
    assert.deepEqual(
      attachments.map(({ method, event }) => `${method} ${event.sequence}`),
      ['REQUEST 0', 'REQUEST 1', 'REQUEST 2', 'CANCEL 3'],
    );
    for (const { event } of attachments) {
      const name = event.attendees[0].getParameter('cn');
      assert.deepEqual([event.uid, event.summary, name], [id, title, 'לקוח לדוגמה בע״מ']);
    }
  });

  test("an invitation shows the time in the reader's zone", async () => {
    const { member, addUser } = await createCallStudio(server);
    const client = await addUser('client', { timeZone: 'Asia/Kolkata' });
    await bookCalls(member, [client]);
    assert.match((await takeCallMail(client, 'Call booked')).text, /3:30\sPM–4:00\sPM/);
  });

  test('an invitation and its attachment link to the call', async () => {
    const { member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [client]);
    const mail = await takeCallMail(client, 'Call booked');
    const expected = `${server.url}/open?path=/calls/${id}`;
    assert.equal(getMailLink(mail).href, expected);
    assert.equal(
      parseCalendarAttachment(mail).event.component.getFirstPropertyValue('url'),
      expected,
    );
  });

  test('a series is announced in one mail with all its dates', async () => {
    const { member, client } = await createCallStudio(server);
    await bookCalls(member, [client], { repeat: { intervalWeeks: 1, occurrenceCount: 26 } });
    assert.equal(await countMails(client, ''), 1);
    assert.equal((await takeCallMail(client, 'Call booked')).text.match(/10:00\sAM/g).length, 26);
  });

  test('the invitation to a later occurrence goes out two weeks ahead', async () => {
    const { member, client } = await createCallStudio(server);
    const calls = await bookCalls(member, [client], {
      repeat: { intervalWeeks: 1, occurrenceCount: 2 },
    });
    await processDueCalls(server.services, getInstant('09:59', -7));
    assert.equal(await countMails(client, 'Upcoming call'), 0);
    await processDueCalls(server.services, getInstant('10:00', -7));
    assert.equal(
      parseCalendarAttachment(await takeCallMail(client, 'Upcoming call')).event.uid,
      calls[1].id,
    );
  });

  test('a removed participant receives a CANCEL', async () => {
    const { admin, member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [admin, client]);
    await member.call('updateCall', { id, participantIds: [member.id, admin.id] });
    assert.equal(
      parseCalendarAttachment(await takeCallMail(client, 'Invitation withdrawn')).method,
      'CANCEL',
    );
  });

  test('the organiser is mailed a proposed time', async () => {
    const { member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [client]);
    await client.call('replyToCall', {
      id,
      status: 'declined',
      proposedStartsAt: getInstant('14:00'),
    });
    assert.match(
      (await takeCallMail(member, 'New time proposed')).text,
      /Proposed time: .*2:00\sPM/,
    );
  });

  test('call:updated reaches every participant, without the notes for a client', async () => {
    const { admin, member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [admin, client]);
    await member.call('updateCallNotes', { id, notes: 'Budget is tight' });
    const sockets = await Promise.all([admin.connectSocket(), client.connectSocket()]);
    await member.call('updateCall', { id, title: 'Lighting' });
    const calls = await Promise.all(
      sockets.map((socket) =>
        socket.waitForEvent('call:updated', ({ title }) => title === 'Lighting'),
      ),
    );
    assert.deepEqual(
      calls.map((call) => call.notes),
      ['Budget is tight', ''],
    );
  });

  test("a reminder is mailed once, at the user's lead time", async () => {
    const { member, client } = await createCallStudio(server);
    await bookCalls(member, [client]);
    await client.call('updateMe', { callReminderMin: 60 });
    assert.equal(await countRemindersAt(client, '08:59'), 0);
    assert.equal(await countRemindersAt(client, '09:00'), 1);
    assert.equal(await countRemindersAt(client, '09:01'), 1);
  });

  test('a call booked inside the lead time reminds 15 minutes before its start', async () => {
    const { member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [client]);
    await client.call('updateMe', { callReminderMin: 1440 });
    await server.query('update calls set scheduled_at = $1 where id = $2', [
      getInstant('07:00'),
      id,
    ]);
    assert.equal(await countRemindersAt(client, '09:44'), 0);
    assert.equal(await countRemindersAt(client, '09:45'), 1);
  });

  test('a reminder missed during an outage is not sent late in the call', async () => {
    const { member, client } = await createCallStudio(server);
    await bookCalls(member, [client]);
    assert.equal(await countRemindersAt(client, '10:20'), 0);
  });

  test('a reminder reaches an open app as a banner', async () => {
    const { member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [client]);
    const socket = await client.connectSocket();
    await processDueCalls(server.services, getInstant('09:45'));
    const { path } = await socket.waitForEvent('notification', ({ title }) => title === 'Reminder');
    assert.equal(path, `/calls/${id}`);
  });

  test('a reminder moves with a reschedule', async () => {
    const { member, client } = await createCallStudio(server);
    const [{ id }] = await bookCalls(member, [client]);
    await member.call('updateCall', { id, startsAt: getInstant('12:00') });
    assert.equal(await countRemindersAt(client, '09:45'), 0);
    assert.equal(await countRemindersAt(client, '11:45'), 1);
  });

  const REMINDER_CANCELLATIONS = {
    'a cancellation': ({ member }, id) => member.call('cancelCall', { id }),
    declining: ({ client }, id) => client.call('replyToCall', { id, status: 'declined' }),
    'turning reminders off': ({ client }) => client.call('updateMe', { callReminderMin: null }),
  };

  for (const [name, stopReminder] of Object.entries(REMINDER_CANCELLATIONS)) {
    test(`no reminder follows ${name}`, async () => {
      const studio = await createCallStudio(server);
      const [{ id }] = await bookCalls(studio.member, [studio.client]);
      await stopReminder(studio, id);
      assert.equal(await countRemindersAt(studio.client, '10:00'), 0);
    });
  }

  test('a reminder mail that was queued before a cancellation is not sent', async () => {
    const { id: studioId, member, client } = await createCallStudio(server);
    const [{ id, scheduledAt }] = await bookCalls(member, [client]);
    await member.call('cancelCall', { id });
    await reminderMailJob.run(
      { studioId, callId: id, userId: client.id, scheduledAt },
      server.services,
    );
    assert.equal(await countMails(client, 'Reminder'), 0);
  });

  test('a reminder mail that was queued before its recipient was removed is not sent', async () => {
    const { id: studioId, member, client } = await createCallStudio(server);
    const [{ id, scheduledAt }] = await bookCalls(member, [client]);
    await member.call('updateCall', { id, participantIds: [member.id], agenda: 'Internal' });
    const reminder = { studioId, callId: id, userId: client.id, scheduledAt };
    await reminderMailJob.run(reminder, server.services);
    assert.equal(await countMails(client, 'Reminder'), 0);
  });

  test('a server started after the booking sends the reminder, and the first does not repeat it', async () => {
    const { member, client } = await createCallStudio(server);
    await bookCalls(member, [client]);
    const laterServer = await startServer(server.settings, server.adapters);
    await processDueCalls(laterServer.services, getInstant('09:50'));
    await laterServer.stop();
    assert.equal(await countMails(client, 'Reminder'), 1);
    assert.equal(await countRemindersAt(client, '09:50'), 1);
  });

  test('a call becomes done when it is over', async () => {
    const { member, client } = await createCallStudio(server);
    await bookCalls(member, [client]);
    await processDueCalls(server.services, getInstant('10:30'));
    assert.equal((await pullCalls(client))[0].status, 'done');
  });
});
