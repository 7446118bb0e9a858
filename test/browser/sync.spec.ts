import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser/fixtures';
import { createLoftProject } from '../support/loft-project';

const pullItems = async (user) => (await user.pullAll()).items;

async function saveNewItem({ page, openRoute, pressButton }, { projectId, roomId }) {
  await openRoute(`/items/new?projectId=${projectId}&roomId=${roomId}`);
  await page.getByLabel('Name', { exact: true }).fill('Bar stool');
  await page.getByLabel('Unit price').fill('120');
  await pressButton('Save');
  await expect(page.getByLabel('Unit price')).toBeHidden();
}

async function saveQuantityOffline({ page, openRoute, pressButton, setOffline }, itemId, quantity) {
  await setOffline(true);
  await openRoute(`/items/${itemId}/edit`);
  await page.getByLabel('Quantity').fill(quantity);
  await pressButton('Save');
  await expect(page.getByLabel('Quantity')).toBeHidden();
}

test('an item saved on one device appears on another with no refresh', async ({
  studio,
  openDevice,
}) => {
  const project = await createLoftProject(studio);
  const writer = await openDevice(studio.admin);
  const reader = await openDevice(studio.member);
  await reader.openRoute(`/projects/${project.projectId}?tab=items`);

  await saveNewItem(writer, project);

  await expect(reader.page.getByRole('button', { name: 'Bar stool' })).toBeVisible();
});

test('an offline edit survives a reload and arrives on reconnect', async ({
  studio,
  openDevice,
}) => {
  const { projectId, createItem } = await createLoftProject(studio);
  const itemId = await createItem();
  const device = await openDevice(studio.member);
  const itemRow = device.page.getByRole('button', { name: 'Pendant' });
  await saveQuantityOffline(device, itemId, '5');

  await device.page.reload();
  await expect(device.page.getByRole('button', { name: /1 waiting/ })).toBeVisible();
  await device.openRoute(`/projects/${projectId}?tab=items`);
  await expect(itemRow).toContainText('$2,250.00');
  await expect(itemRow).toContainText('Not sent yet');

  await device.setOffline(false);
  await expect.poll(() => pullItems(studio.admin)).toMatchObject([{ quantity: 5 }]);
  await expect(itemRow).not.toContainText('Not sent yet');
});

test('a conflict shows both values, and "Keep mine" sends the edit', async ({
  studio,
  openDevice,
}) => {
  const itemId = await (await createLoftProject(studio)).createItem();
  const device = await openDevice(studio.member);
  await saveQuantityOffline(device, itemId, '5');
  await studio.admin.call('updateItem', { id: itemId, quantity: 8 });

  await device.setOffline(false);
  await device.pressButton(/1 to review/);
  await expect(device.page.getByText(/^Theirs\s*8$/)).toBeVisible();
  await expect(device.page.getByText(/^Yours\s*5$/)).toBeVisible();
  await device.pressButton('Keep mine');

  await expect(device.page.getByText('Everything is synced')).toBeVisible();
  expect(await pullItems(studio.admin)).toMatchObject([{ quantity: 5 }]);
});

test("a form that saves online shows the server's value in a conflict", async ({
  studio,
  openDevice,
}) => {
  const { page, openRoute, pressButton } = await openDevice(studio.admin);
  await openRoute('/settings/studio');
  await page.getByLabel('Address').fill('1 Harbour Road');
  await studio.admin.call('updateStudio', { address: '2 Mill Lane' });

  await pressButton('Save');

  await expect(page.getByRole('alertdialog')).toContainText(/2 Mill Lane.*1 Harbour Road/s);
});

test('an item whose room was deleted is edited into another room', async ({
  studio,
  openDevice,
}) => {
  const project = await createLoftProject(studio);
  const otherRoomId = randomUUID();
  await studio.admin.call('createRoom', {
    id: otherRoomId,
    projectId: project.projectId,
    name: 'Hall',
  });
  const device = await openDevice(studio.member);
  await device.setOffline(true);
  await saveNewItem(device, project);
  await studio.admin.call('deleteRoom', { id: project.roomId });

  await device.setOffline(false);
  await device.pressButton(/1 to review/);
  await device.pressButton('Edit');
  await device.pressButton(/^Room/);
  await device.page.getByRole('radio', { name: 'Hall' }).click();
  await device.pressButton('Save and send');

  await expect
    .poll(() => pullItems(studio.admin))
    .toMatchObject([{ name: 'Bar stool', roomId: otherRoomId }]);
});
