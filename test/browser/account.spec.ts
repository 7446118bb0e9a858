import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser/fixtures';
import { getMailLink } from '../support/mailbox';
import { generateEmail } from '../support/studio';

async function submitSignIn(device, { email, password }) {
  await device.page.getByLabel('Email').fill(email);
  await device.page.getByLabel('Password', { exact: true }).fill(password);
  await device.pressButton('Sign in');
}

/** Sets `password` on the server's page, then follows that page's link into the app. */
async function setPasswordFromMail(device, mail, password) {
  const serverPage = await device.page.context().newPage();
  await serverPage.goto(getMailLink(mail).href);
  await serverPage.getByLabel('New password').fill(password);
  await serverPage.getByRole('button', { name: 'Save password' }).click();
  const appLink = await serverPage.getByRole('link', { name: 'Open Traklin' }).getAttribute('href');
  await serverPage.close();
  await device.openRoute(appLink.replace('traklin://', '/'));
}

test('a wrong password shows an inline error', async ({ openDevice, studio }) => {
  const device = await openDevice(null);
  await submitSignIn(device, { email: studio.admin.email, password: randomUUID() });
  await expect(device.page.getByRole('alert')).toContainText('Wrong email or password.');
});

test('signing in with no network says "No connection"', async ({ openDevice, studio }) => {
  const device = await openDevice(null);
  await device.setOffline(true);
  await submitSignIn(device, studio.admin);
  await expect(device.page.getByRole('alert')).toContainText('No connection');
});

test('a client invited to a project sets a password from the mail and sees the project', async ({
  openDevice,
  studio,
  server,
}) => {
  const [projectId, email, password] = [randomUUID(), generateEmail(), randomUUID()];
  await studio.admin.call('createProject', { id: projectId, name: 'Loft', clientName: 'Dana' });
  const admin = await openDevice(studio.admin);
  await admin.openRoute(`/projects/${projectId}/team`);
  await admin.pressButton('Add a client');
  await admin.pressButton('Invite a client');
  await admin.page.getByLabel('Name').fill('Dana Cohen');
  await admin.page.getByLabel('Email').fill(email);
  await admin.pressButton('Send invitation');

  const client = await openDevice(null);
  await setPasswordFromMail(client, await server.mailbox.takeMail(email), password);
  await expect(client.page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  await client.signIn({ email, password });

  await expect(client.page.getByText('Loft').first()).toBeVisible();
});

test('a client who accepts an invitation in New York gets that zone', async ({
  openDevice,
  studio,
  server,
}) => {
  const [id, email] = [randomUUID(), generateEmail()];
  await studio.admin.call('inviteUser', { id, email, displayName: 'Invitee', role: 'client' });
  const device = await openDevice(null, { timezoneId: 'America/New_York' });

  await setPasswordFromMail(device, await server.mailbox.takeMail(email), randomUUID());

  const { users } = await studio.admin.pullAll();
  expect(users.find((user) => user.id === id).timeZone).toBe('America/New_York');
});

test('a forgotten password is replaced through the mailed link', async ({
  openDevice,
  studio,
  server,
}) => {
  const { email } = studio.member;
  const password = randomUUID();
  const device = await openDevice(null);
  await device.page.getByLabel('Email').fill(email);
  await device.pressButton('Forgot your password?');
  await device.pressButton('Send the link');
  await device.pressButton('Back to sign-in');

  await setPasswordFromMail(device, await server.mailbox.takeMail(email), password);
  await submitSignIn(device, { email, password });

  await expect(device.page.getByRole('tab', { name: 'Projects' })).toBeVisible();
});

test('a link opened while signed out resumes after sign-in', async ({ openDevice, studio }) => {
  const device = await openDevice(null);
  await device.page.getByLabel('Email').waitFor();
  await device.page.goto(new URL('/people', device.page.url()).href);

  await submitSignIn(device, studio.admin);

  await expect(device.page.getByRole('heading', { name: 'People' })).toBeVisible();
  await device.pressButton('Back');
  await expect(device.page.getByRole('tab', { name: 'Projects' })).toBeVisible();
});

test('signing out warns of unsent work', async ({ openDevice, studio }) => {
  const device = await openDevice(studio.member);
  await device.setOffline(true);
  await device.openRoute('/settings');
  await device.pressButton(/Test member/);
  await device.page.getByLabel('Phone').fill('050-0000000');
  await device.pressButton('Save');

  await device.pressButton('Sign out');

  await expect(device.page.getByRole('alertdialog')).toContainText('1 change hasn’t been sent');
  await device.pressButton('Discard and sign out');
  await expect(device.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
