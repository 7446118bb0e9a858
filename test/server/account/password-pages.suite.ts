import assert from 'node:assert/strict';
import { test } from 'node:test';

import { load } from 'cheerio';

import { getMailLink } from '../../support/mailbox';
import { server } from '../../support/shared-server';
import {
  backdateLinks,
  buildInvitation,
  generatePassword,
  logIn,
  requestResetToken,
} from './fixture';

async function openPage(path: string | URL, options = {}) {
  return load(await (await fetch(new URL(path, server.url), options)).text());
}

function submitForm(page, fields = {}) {
  const body = new URLSearchParams({
    ...Object.fromEntries(new URLSearchParams(page('form').serialize())),
    ...fields,
  });
  return openPage(page('form').attr('action'), { method: 'POST', body });
}

test('opening a link twice does not use it up', async () => {
  const { member } = await server.createStudio();
  const path = `/password?token=${await requestResetToken(member)}`;
  const password = generatePassword();
  await openPage(path);
  await submitForm(await openPage(path), { password });
  assert.equal((await logIn({ ...member, password })).id, member.id);
});

test('the page after saving opens the app with the address filled in', async () => {
  const { member } = await server.createStudio();
  const formPage = await openPage(`/password?token=${await requestResetToken(member)}`);
  const savedPage = await submitForm(formPage, { password: generatePassword() });
  assert.equal(
    savedPage('a').attr('href'),
    `traklin://sign-in?email=${encodeURIComponent(member.email)}`,
  );
});

test('a short password shows an error on the form', async () => {
  const { member } = await server.createStudio();
  const formPage = await openPage(`/password?token=${await requestResetToken(member)}`);
  const page = await submitForm(formPage, { password: 'short' });
  assert.equal(page('form [role=alert]').text(), 'Use 8 to 256 characters.');
});

test('an expired invitation offers another', async () => {
  const invitation = buildInvitation();
  await (await server.createStudio()).admin.call('inviteUser', invitation);
  const expiredLink = getMailLink(await server.mailbox.takeMail(invitation.email));
  await backdateLinks(invitation, '15 days');

  await submitForm(await openPage(expiredLink));

  const page = await openPage(getMailLink(await server.mailbox.takeMail(invitation.email)));
  assert.match(page('h1').text(), /^Join .Test Studio/);
});

test("an invitation opens in the browser's language", async () => {
  const invitation = buildInvitation();
  await (await server.createStudio()).admin.call('inviteUser', invitation);
  const link = getMailLink(await server.mailbox.takeMail(invitation.email));

  const page = await openPage(link, { headers: { 'Accept-Language': 'he-IL,he;q=0.9,en;q=0.8' } });

  assert.equal(page('html').attr('lang'), 'he');
});

test("an unknown link asks for an address, in the browser's language", async () => {
  const page = await openPage('/password?token=a&token=b', {
    headers: { 'Accept-Language': 'he-IL,he;q=0.9' },
  });
  assert.equal(page('html[dir=rtl] input[name=email]').length, 1);
});

test('a typed address stays text on the page', async () => {
  const email = '"><script>alert(1)</script>';
  const page = await submitForm(await openPage('/password'), { email });
  assert.equal(page('input[name=email]').val(), email);
  assert.equal(page('script').length, 0);
});

test("a link's page is not cached and sends no referrer", async () => {
  const { headers } = await fetch(`${server.url}/password?token=a`);
  assert.deepEqual(
    [headers.get('Cache-Control'), headers.get('Referrer-Policy')],
    ['no-store', 'no-referrer'],
  );
});

test('/open links to a plain route in the app and to nothing else', async () => {
  const getAppUrl = async (path) =>
    (await openPage(`/open?${new URLSearchParams({ path })}`))('a').attr('href');
  assert.equal(await getAppUrl('/projects/1?tab=items'), 'traklin://projects/1?tab=items');
  assert.equal(await getAppUrl('https://example.com/"><script>'), 'traklin://');
});
