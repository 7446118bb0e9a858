import { expect, test } from '../support/browser/fixtures';

test('a device stays signed in across an offline reload', async ({ openDevice, studio }) => {
  const { page, setOffline } = await openDevice(studio.admin);

  await setOffline(true);
  await page.reload();

  await expect(page.getByRole('tab').first()).toBeVisible();
});

test('?device= gives a tab its own storage', async ({ openDevice, studio }) => {
  const { page, t } = await openDevice(studio.admin);

  await page.goto(new URL('/sign-in?device=second', page.url()).href);

  await expect(page.getByRole('button', { name: t('account.signIn.submit') })).toBeVisible();
});
