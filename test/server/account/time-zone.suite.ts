import assert from 'node:assert/strict';
import { test } from 'node:test';

import { server } from '../../support/shared-server';
import {
  buildInvitation,
  generatePassword,
  logIn,
  requestResetToken,
  takeMailToken,
} from './fixture';

/** Sets a password from a device in `timeZone` and returns the account's zone. */
async function setPasswordInZone({ email }, token, timeZone) {
  const password = generatePassword();
  await server.signedOut.call('setPassword', { token, password, timeZone });
  return (await logIn({ email, password })).user.timeZone;
}

async function inviteClient(fields = {}) {
  const invitation = buildInvitation(fields);
  const { records } = await (await server.createStudio()).admin.call('inviteUser', invitation);
  return { user: records.users[0], token: await takeMailToken(invitation.email) };
}

test('an invited user has the zone that the inviter states', async () => {
  const { user } = await inviteClient({ timeZone: 'America/New_York' });
  assert.equal(user.timeZone, 'America/New_York');
});

test("accepting an invitation adopts the device's zone", async () => {
  const { user, token } = await inviteClient();
  assert.equal(await setPasswordInZone(user, token, 'America/New_York'), 'America/New_York');
});

test("the password page ignores a browser's unknown zone", async () => {
  const { user, token } = await inviteClient({ timeZone: 'Europe/Paris' });
  const password = generatePassword();
  const body = new URLSearchParams({ token, password, timeZone: 'Etc/Unknown' });
  await fetch(`${server.url}/password`, { method: 'POST', body });
  assert.equal((await logIn({ ...user, password })).user.timeZone, 'Europe/Paris');
});

test("a password reset keeps the account's zone", async () => {
  const { member } = await server.createStudio();
  const token = await requestResetToken(member);
  assert.equal(await setPasswordInZone(member, token, 'Asia/Tokyo'), 'UTC');
});

test('an ambiguous abbreviation is not a time zone', async () => {
  const { member } = await server.createStudio();
  await assert.rejects(member.call('updateMe', { timeZone: 'IST' }), {
    fields: { timeZone: 'invalid_time_zone' },
  });
});
