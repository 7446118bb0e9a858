export async function enableAppLock(device) {
  await device.openRoute('/settings');
  const lockSwitch = device.page.getByRole('switch', { name: 'App lock' });
  await Promise.all([device.page.waitForResponse(/\/me$/), lockSwitch.check()]);
  return lockSwitch;
}
