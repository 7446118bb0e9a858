import { expect, test } from '../support/browser/fixtures';

test('leaving a form page asks before it discards changes', async ({ openDevice, studio }) => {
  const device = await openDevice(studio.member);
  await device.openRoute('/settings/profile');
  await device.page.getByLabel('Name').fill('Edited name');

  await device.pressButton('Back');
  await device.pressButton('Keep editing');
  await expect(device.page.getByLabel('Name')).toHaveValue('Edited name');

  await device.pressButton('Back');
  await device.pressButton('Discard');
  await expect(device.page.getByRole('tab', { name: 'Projects' })).toBeVisible();
});

test("the server's field error appears in the open sheet", async ({ openDevice, studio }) => {
  const device = await openDevice(studio.admin);
  await device.openRoute('/people');
  await device.pressButton('Invite someone');
  await device.page.getByLabel('Name').fill('Dana Cohen');
  await device.page.getByLabel('Email').fill(studio.member.email);
  await device.page.getByRole('radio', { name: 'Member' }).click();

  await device.pressButton('Send invitation');

  await expect(device.page.getByRole('alert')).toHaveText('This address already has an account.');
  await expect(device.page.getByLabel('Name')).toHaveValue('Dana Cohen');
});
