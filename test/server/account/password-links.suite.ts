import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LINK_REQUESTS } from '@traklin/server/account/limits';

import { server } from '../../support/shared-server';
import { generateEmail } from '../../support/studio';
import {
  backdateLinks,
  buildInvitation,
  generateNetworkOptions,
  generatePassword,
  logIn,
  requestResetToken,
  takeMailToken,
} from './fixture';

const { mailbox, signedOut } = server;
const setPassword = (token: string, password = generatePassword()) =>
  signedOut.call('setPassword', { token, password });

test('an invited person sets a password from the mailed link and signs in', async () => {
  const { id, admin } = await server.createStudio();
  const invitation = buildInvitation({ role: 'member' });
  const password = generatePassword();
  await admin.call('inviteUser', invitation);
  await setPassword(await takeMailToken(invitation.email), password);

  const { user } = await logIn({ ...invitation, password });
  assert.deepEqual([user.studioId, user.role, user.status], [id, 'member', 'active']);
});

test('a reset replaces the old password', async () => {
  const { member } = await server.createStudio();
  const password = generatePassword();
  await setPassword(await requestResetToken(member), password);
  await assert.rejects(logIn(member), { status: 401 });
  assert.equal((await logIn({ ...member, password })).id, member.id);
});

test('of two concurrent uses of a link, one succeeds', async () => {
  const token = await requestResetToken((await server.createStudio()).member);
  const results = await Promise.allSettled([setPassword(token), setPassword(token)]);
  assert.deepEqual(results.map((result) => result.reason?.code).sort(), [
    'link_invalid',
    undefined,
  ]);
});

test('an earlier link works until any link is used', async () => {
  const { member } = await server.createStudio();
  const [earlierToken, laterToken] = [
    await requestResetToken(member),
    await requestResetToken(member),
  ];
  await setPassword(earlierToken);
  await assert.rejects(setPassword(laterToken), { code: 'link_invalid' });
});

test('a short password is refused and does not use the link up', async () => {
  const token = await requestResetToken((await server.createStudio()).member);
  await assert.rejects(setPassword(token, 'short'), { fields: { password: 'too_short:8' } });
  await assert.doesNotReject(setPassword(token));
});

for (const [age, expectedCode] of [
  ['59 minutes', undefined],
  ['61 minutes', 'link_expired'],
]) {
  test(`a reset link that is ${age} old ${expectedCode ? 'has expired' : 'works'}`, async () => {
    const { member } = await server.createStudio();
    const token = await requestResetToken(member);
    await backdateLinks(member, age);
    const { body } = await signedOut.request('setPassword', {
      token,
      password: generatePassword(),
    });
    assert.equal(body.error?.code, expectedCode);
  });
}

for (const [age, expectedCode] of [
  ['13 days 23 hours', undefined],
  ['14 days 1 minute', 'link_expired'],
]) {
  test(`an invitation that is ${age} old ${expectedCode ? 'has expired' : 'works'}`, async () => {
    const invitation = buildInvitation();
    await (await server.createStudio()).admin.call('inviteUser', invitation);
    const token = await takeMailToken(invitation.email);
    await backdateLinks(invitation, age);
    const { body } = await signedOut.request('setPassword', {
      token,
      password: generatePassword(),
    });
    assert.equal(body.error?.code, expectedCode);
  });
}

test('deactivation voids a link for good', async () => {
  const { admin, member } = await server.createStudio();
  const token = await requestResetToken(member);
  await admin.call('deactivateUser', { id: member.id });
  await admin.call('reactivateUser', { id: member.id });
  await assert.rejects(setPassword(token), { code: 'link_invalid' });
});

test('a reset for an unknown or deactivated address succeeds and sends nothing', async () => {
  const { admin, member } = await server.createStudio();
  await admin.call('deactivateUser', { id: member.id });
  for (const email of [generateEmail(), member.email]) {
    assert.deepEqual(await signedOut.call('requestPasswordReset', { email }), {});
    await server.waitForJobs();
    assert.deepEqual(mailbox.listMails(email), []);
  }
});

test("another network's reset requests are limited without blocking the owner's", async () => {
  const { email } = (await server.createStudio()).member;
  const otherNetworkOptions = generateNetworkOptions();
  for (let count = 0; count < LINK_REQUESTS.maxCount; count++)
    await signedOut.call('requestPasswordReset', { email }, otherNetworkOptions);

  await assert.rejects(signedOut.call('requestPasswordReset', { email }, otherNetworkOptions), {
    status: 429,
  });
  await assert.doesNotReject(
    signedOut.call('requestPasswordReset', { email }, generateNetworkOptions()),
  );
});

test('an invitation made during an SMTP outage is delivered once afterwards', async () => {
  const { admin } = await server.createStudio();
  const invitation = buildInvitation();
  mailbox.isAvailable = false;
  await admin.call('inviteUser', invitation);
  await server.waitForJobs();
  mailbox.isAvailable = true;
  assert.equal(mailbox.listMails(invitation.email).length, 0);

  await server.runDelayedJobs();
  assert.equal(mailbox.listMails(invitation.email).length, 1);
  await assert.doesNotReject(setPassword(await takeMailToken(invitation.email)));
});

test("mail follows the phone's language when the locale is system", async () => {
  const { member } = await server.createStudio();
  await logIn(member, { language: 'he' });
  await signedOut.call('requestPasswordReset', { email: member.email });
  const mail = await mailbox.takeMail(member.email);
  assert.match(mail.subject, /איפוס/);
  assert.match(mail.html, /dir="rtl"/);
});

test("a chosen locale outranks the phone's language", async () => {
  const { member } = await server.createStudio();
  await member.call('updateMe', { locale: 'en' });
  await signedOut.call('requestPasswordReset', { email: member.email, language: 'he' });
  assert.equal((await mailbox.takeMail(member.email)).subject, 'Reset your Traklin password');
});

test("an invitation is in the inviter's language unless another is given", async () => {
  const { admin } = await server.createStudio();
  await admin.call('updateMe', { locale: 'he' });
  const [defaultInvitation, englishInvitation] = [
    buildInvitation(),
    buildInvitation({ language: 'en' }),
  ];
  await admin.call('inviteUser', defaultInvitation);
  await admin.call('inviteUser', englishInvitation);
  assert.match((await mailbox.takeMail(defaultInvitation.email)).subject, /^הזמנה/);
  assert.match((await mailbox.takeMail(englishInvitation.email)).subject, /^Join/);
});

test('markup and line breaks in names stay text in a mail', async () => {
  const name = '<img src=x>\r\nX-Injected: yes';
  const { admin } = await server.createStudio({ name });
  const invitation = buildInvitation({ displayName: name });
  await admin.call('inviteUser', invitation);
  const mail = await mailbox.takeMail(invitation.email);
  assert.equal(mail.headers.has('x-injected'), false);
  assert.doesNotMatch(mail.html, /<img/);
  assert.match(mail.html, /&lt;img src=x&gt;/);
});
