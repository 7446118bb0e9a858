import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser/fixtures';
import { takePhoto } from '../support/browser/take-photo';
import { AWAITING, createLoftProject } from '../support/loft-project';

async function pullFirstItem(user) {
  return (await user.pullAll()).items?.[0];
}

test('Acceptance check 2: an item appears under its room with its total', async ({
  studio,
  openDevice,
}) => {
  const { roomId } = await createLoftProject(studio);
  await studio.admin.call('deleteRoom', { id: roomId });
  const { page, pressButton } = await openDevice(studio.admin);
  await pressButton(/Loft/);
  await page.getByRole('tab', { name: 'Items' }).click();

  await pressButton('Rooms');
  await pressButton('Add room');
  await page.getByLabel('Room name').fill('Kitchen');
  await pressButton('Save');
  await expect(page.getByLabel('Room name')).toBeHidden();
  await pressButton('Close');

  await pressButton('Add the first item');
  await page.getByLabel('Name', { exact: true }).fill('Pendant');
  await page.getByLabel('Quantity').fill('3');
  await page.getByLabel('Unit price').fill('450.00');
  await pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pendant' })).toContainText('$1,350.00');
  await expect
    .poll(() => pullFirstItem(studio.member))
    .toMatchObject({ quantity: 3, unitPriceMinor: 45_000 });
});

test('Acceptance check 3: quantity 0 blocks Save with an error on the field', async ({
  studio,
  openDevice,
}) => {
  const { projectId, roomId } = await createLoftProject(studio);
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/items/new?projectId=${projectId}&roomId=${roomId}`);

  await page.getByLabel('Name', { exact: true }).fill('Pendant');
  await page.getByLabel('Quantity').fill('0');
  await page.getByLabel('Unit price').fill('450');
  await pressButton('Save');

  const quantityField = page.getByText('Quantity', { exact: true }).locator('..');
  await expect(quantityField.getByRole('alert')).toContainText('Must be at least 1.');
  expect(await pullFirstItem(studio.admin)).toBeUndefined();
});

test('Save and add another creates separate items in one room', async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const roomId = randomUUID();
  await studio.admin.call('createRoom', { id: roomId, projectId, name: 'Study' });
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/items/new?projectId=${projectId}`);
  const nameInput = page.getByLabel('Name', { exact: true });
  await pressButton(/^Room:/);
  await page.getByRole('radio', { name: 'Study' }).click();
  await nameInput.fill('Desk');
  await page.getByLabel('Unit price').fill('900');

  await pressButton('Save and add another');
  await expect(nameInput).toBeEmpty();
  await nameInput.fill('Chair');
  await page.getByLabel('Unit price').fill('300');
  await pressButton('Save');

  await expect
    .poll(async () => (await studio.admin.pullAll()).items)
    .toMatchObject([{ roomId }, { roomId }]);
});

test('the editor asks before it sends an approved item back to the client', async ({
  studio,
  openDevice,
}) => {
  const { createItem } = await createLoftProject(studio);
  const id = await createItem(AWAITING);
  await studio.client.call('decideItem', { id, status: 'approved', revision: 1 });
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/items/${id}/edit`);

  await page.getByLabel('Quantity').fill('4');
  await pressButton('Save');
  await expect(page.getByRole('alertdialog')).toContainText('This needs a new approval');
  await pressButton('Save and send for approval');

  await expect
    .poll(() => pullFirstItem(studio.client))
    .toMatchObject({ status: 'awaiting_approval', quantity: 4 });
});

test('a rejected item is revised and resubmitted with one save', async ({ studio, openDevice }) => {
  const { createItem } = await createLoftProject(studio);
  const id = await createItem(AWAITING);
  await studio.client.call('decideItem', {
    id,
    status: 'rejected',
    revision: 1,
    comment: 'Too dark',
  });
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/items/${id}`);

  await pressButton('Revise and resubmit');
  await page.getByLabel('Finish').fill('Brass');
  await pressButton('Save and send for approval');

  await expect
    .poll(() => pullFirstItem(studio.client))
    .toMatchObject({ status: 'awaiting_approval', revision: 2 });
});

test('deleting an item from an edited form returns to the schedule', async ({
  studio,
  openDevice,
}) => {
  const { createItem, projectId } = await createLoftProject(studio);
  await createItem();
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/projects/${projectId}?tab=items`);
  await pressButton(/Pendant/);
  await pressButton('Edit item');
  await page.getByLabel('Vendor').fill('Unsaved');

  await pressButton('Delete item');
  await pressButton('Delete');

  await expect(page.getByRole('button', { name: 'Add the first item' })).toBeVisible();
});

test('a rejected item is resubmitted offline with only a new picture', async ({
  studio,
  openDevice,
}) => {
  const { createItem } = await createLoftProject(studio);
  const id = await createItem(AWAITING);
  await studio.client.call('decideItem', {
    id,
    status: 'rejected',
    revision: 1,
    comment: 'Too dark',
  });
  const device = await openDevice(studio.member);
  await device.openRoute(`/items/${id}`);
  await device.pressButton('Revise and resubmit');
  await device.setOffline(true);

  await device.pressButton('Take photo');
  await takePhoto(device);
  await device.pressButton('Use photo');
  await device.pressButton('Save and send for approval');
  await expect(device.page.getByRole('button', { name: 'Edit item' })).toBeVisible();
  await device.setOffline(false);

  await expect
    .poll(() => pullFirstItem(studio.client))
    .toMatchObject({ status: 'awaiting_approval', revision: 2, imageFileId: expect.any(String) });
});
