import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { compareByStart } from '@traklin/domain/time/intervals';

import { createAppClient } from '@/store/app-client';
import { selectRecords } from '@/store/records/selectors';

import { createLoftProject } from '../support/loft-project';
import { createMemoryDevice } from '../support/memory-device';
import { server } from '../support/shared-server';

const toInstant = (time) => `2026-03-10T${time}:00.000Z`;

/** Signs `user` in on a new phone and then cuts its requests until `reconnect`. */
async function openOfflinePhone(context, user, projectId) {
  let isOffline = false;
  const fetchResponse = (url, init) =>
    isOffline ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init);
  const client = createAppClient(createMemoryDevice(server.url, { fetchResponse }), fetchResponse);
  context.after(client.stop);
  await client.start();
  await client.signIn({ email: user.email, password: user.password });
  await client.syncNow();
  isOffline = true;

  const id = randomUUID();
  return {
    startTimer: (time) =>
      client.submitWrite('createTimeEntry', { id, projectId, start: toInstant(time) }),
    stopTimer: (time) =>
      client.submitWrite('updateTimeEntry', { id, end: toInstant(time), was: { end: null } }),
    reconnect() {
      isOffline = false;
      return client.syncNow();
    },
    listTimes: () =>
      [...selectRecords(client.store.getState(), 'timeEntries')]
        .sort(compareByStart)
        .map(({ start, end }) => [start.slice(11, 16), end?.slice(11, 16) ?? null]),
  };
}

async function openTwoOfflinePhones(context) {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  const openPhone = () => openOfflinePhone(context, studio.member, projectId);
  return [await openPhone(), await openPhone()];
}

test('when two offline phones each start a timer, the later one keeps running', async (context) => {
  const [earlierPhone, laterPhone] = await openTwoOfflinePhones(context);
  await earlierPhone.startTimer('09:00');
  await laterPhone.startTimer('10:00');

  await laterPhone.reconnect();
  await earlierPhone.reconnect();

  assert.deepEqual(earlierPhone.listTimes(), [
    ['09:00', '10:00'],
    ['10:00', null],
  ]);
});

test('an offline timer that ran within another splits it, and no time is lost', async (context) => {
  const [outerPhone, innerPhone] = await openTwoOfflinePhones(context);
  await outerPhone.startTimer('09:00');
  await outerPhone.stopTimer('12:00');
  await innerPhone.startTimer('10:00');
  await innerPhone.stopTimer('11:00');

  await outerPhone.reconnect();
  await innerPhone.reconnect();

  assert.deepEqual(innerPhone.listTimes(), [
    ['09:00', '10:00'],
    ['10:00', '11:00'],
    ['11:00', '12:00'],
  ]);
});

async function requestTimeOff(user) {
  const id = randomUUID();
  await user.call('requestTimeOff', {
    id,
    startDate: '2027-04-04',
    endDate: '2027-04-06',
    type: 'vacation',
  });
  return id;
}

test('a time-off request is mailed to the admin with its dates', async () => {
  const { admin, member } = await server.createStudio();
  await requestTimeOff(member);
  const mail = await server.mailbox.takeMail(admin.email);
  assert.match(mail.text, /Vacation: April 4, 2027 – April 6, 2027/);
});

test('a time-off decision is mailed to the requester in their language', async () => {
  const { admin, member } = await server.createStudio();
  await member.call('updateMe', { locale: 'he' });
  await admin.call('decideTimeOff', { id: await requestTimeOff(member), status: 'approved' });
  assert.equal((await server.mailbox.takeMail(member.email)).subject, 'בקשת החופשה שלך אושרה');
});
