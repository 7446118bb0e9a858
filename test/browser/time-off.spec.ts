import { expect, test } from '../support/browser/fixtures';
import { pickValue } from '../support/browser/pick-value';

test('Acceptance check 8: a member requests 3 days and sees the admin’s approval', async ({
  openDevice,
  studio,
}) => {
  const memberDevice = await openDevice(studio.member);
  await memberDevice.openRoute('/time-off');
  await memberDevice.pressButton('Request time off');
  await pickValue(memberDevice, 'Start date', '2027-04-04');
  await pickValue(memberDevice, 'End date', '2027-04-06');
  await memberDevice.pressButton('Send request');
  await expect(memberDevice.page.getByText('Vacation · 3 days')).toBeVisible();
  await expect(memberDevice.page.getByText('Pending', { exact: true })).toBeVisible();

  const adminDevice = await openDevice(studio.admin);
  await adminDevice.openRoute('/time-off');
  await adminDevice.pressButton('Approve');

  await expect(memberDevice.page.getByText('Approved', { exact: true })).toBeVisible();
});
