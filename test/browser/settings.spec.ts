import { expect, test } from '../support/browser/fixtures';

test('switching to Hebrew lays the app out right to left', async ({ openDevice, studio }) => {
  const device = await openDevice(studio.member);
  const getTabX = async (name) => (await device.page.getByRole('tab', { name }).boundingBox()).x;
  expect(await getTabX('Projects')).toBeLessThan(await getTabX('More'));

  await device.page.getByRole('tab', { name: 'More' }).click();
  await device.pressButton(/^Settings/);
  await device.pressButton(/^Language/);
  await device.page.getByRole('radio', { name: 'עברית' }).click();
  await device.pressButton('חזרה');

  expect(await getTabX('פרויקטים')).toBeGreaterThan(await getTabX('עוד'));
});

for (const [route, kind, field] of [
  ['/settings/profile', 'users', 'displayName'],
  ['/settings/studio', 'studios', 'name'],
]) {
  test(`a name edited in ${route} is saved`, async ({ openDevice, studio }) => {
    const { page, openRoute, pressButton } = await openDevice(studio.admin);
    await openRoute(route);

    await page.getByRole('textbox', { name: /name/i }).first().fill('Renamed');
    await pressButton('Save');

    await expect
      .poll(async () => (await studio.admin.pullAll())[kind].map((record) => record[field]))
      .toContain('Renamed');
  });
}
