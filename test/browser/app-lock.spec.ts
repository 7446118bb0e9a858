import { enableAppLock } from '../support/browser/enable-app-lock';
import { expect, test } from '../support/browser/fixtures';

async function simulateMinuteInBackground(device) {
  await device.setAppState('background');
  await device.page.clock.setSystemTime(Date.now() + 60_000);
  await device.setAppState('active');
}

test('Acceptance check 11: after a minute away, the prompt appears before any content', async ({
  openDevice,
  studio,
}) => {
  const device = await openDevice(studio.admin);
  await enableAppLock(device);
  await device.openRoute('/people');
  await device.pressButton('Invite someone');
  const nameInput = device.page.getByRole('textbox', { name: 'Name' });
  await nameInput.fill('Dana');

  await simulateMinuteInBackground(device);

  await expect(device.unlockPrompt).toBeVisible();
  await expect(device.page.locator('#root')).toMatchAriaSnapshot(`
    - /children: equal
    - heading "Traklin is locked"
    - text: Use your face, fingerprint or screen lock.
    - button "Unlock"
  `);
  await expect(nameInput).toHaveCount(0);
  await expect(device.page.locator('[inert]').first()).toHaveCSS('opacity', '0');
  await device.answerUnlockPrompt('Pass');
  await expect(nameInput).toHaveValue('Dana');
});

test('a cold start stays locked until the prompt is passed', async ({ openDevice, studio }) => {
  const device = await openDevice(studio.client);
  const lockSwitch = await enableAppLock(device);

  await device.page.reload();
  await device.answerUnlockPrompt('Fail');
  await expect(lockSwitch).toBeHidden();

  await device.pressButton('Unlock');
  await device.answerUnlockPrompt('Pass');
  await expect(lockSwitch).toBeVisible();
});

test('the lock turns off only after the prompt is passed', async ({ openDevice, studio }) => {
  const device = await openDevice(studio.client);
  const lockSwitch = await enableAppLock(device);

  await lockSwitch.click();
  await device.answerUnlockPrompt('Fail');
  await expect(lockSwitch).toBeEnabled();
  await expect(lockSwitch).toBeChecked();

  await lockSwitch.click();
  await device.answerUnlockPrompt('Pass');
  await expect(lockSwitch).not.toBeChecked();
});

test('without a screen lock, the switch is disabled and says why', async ({
  openDevice,
  studio,
}) => {
  const device = await openDevice(studio.client);
  await device.setScreenLockSetUp(false);
  await device.openRoute('/settings');

  await expect(device.page.getByText('This phone has no screen lock.')).toBeVisible();
  await expect(device.page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
});
