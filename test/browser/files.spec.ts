import sharp from 'sharp';

import { expect, test } from '../support/browser/fixtures';
import { takePhoto } from '../support/browser/take-photo';
import { createJpeg } from '../support/images';
import { createLoftProject } from '../support/loft-project';

async function chooseFile(device, file) {
  await device.pressButton('Upload');
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(/Choose files/);
  await (await fileChooser).setFiles(file);
}

async function waitForUploadedFile(user) {
  await expect.poll(async () => (await user.pullAll()).files?.length).toBe(1);
  return (await user.pullAll()).files[0];
}

test('Acceptance check 5: a denied camera is explained, and a photo shows in Files and on its item', async ({
  studio,
  openDevice,
}) => {
  const { projectId, createItem } = await createLoftProject(studio);
  const itemId = await createItem();
  const device = await openDevice(studio.member, { permissions: [] });
  const { page } = device;

  await device.openRoute('/camera');
  await device.pressButton(/An item/);
  await page.getByRole('radio', { name: 'Pendant' }).click();
  await expect(page.getByText('Traklin can’t use the camera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  await device.setAppState('background');
  await page.context().grantPermissions(['camera']);
  await device.setAppState('active');
  await takePhoto(device);
  await device.pressButton('Upload');
  expect((await waitForUploadedFile(studio.admin)).itemId).toBe(itemId);

  await device.openRoute(`/projects/${projectId}?tab=files`);
  await expect(page.getByRole('button', { name: 'Pendant' }).locator('img')).toBeVisible();
  await device.openRoute(`/items/${itemId}`);
  await expect(page.getByRole('button', { name: /picture|photo/i }).locator('img')).toBeVisible();
});

test('a photo is uploaded upright, at 2,048 px and without its location', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member);
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 4/1 0/1' } };
  const buffer = await createJpeg({ width: 4_000, height: 2_000, orientation: 6, exif });

  await device.openRoute(`/projects/${projectId}?tab=files`);
  await chooseFile(device, { name: 'site.jpg', mimeType: 'image/jpeg', buffer });

  const { id } = await waitForUploadedFile(studio.admin);
  const metadata = await sharp(await studio.admin.call('downloadFile', { id })).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([1_024, 2_048, undefined]);
});

test('a file queued offline survives a restart and is uploaded on reconnect', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member);
  await device.openRoute(`/projects/${projectId}?tab=files`);
  await device.setOffline(true);
  await chooseFile(device, {
    name: 'מידות.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('240 cm'),
  });
  await expect(device.page.getByRole('button', { name: /מידות/ })).toBeVisible();

  await device.page.reload();
  await device.setOffline(false);

  const { id, name } = await waitForUploadedFile(studio.admin);
  expect([name, String(await studio.admin.call('downloadFile', { id }))]).toEqual([
    'מידות.txt',
    '240 cm',
  ]);
});

test('a file that was opened once opens offline', async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const id = crypto.randomUUID();
  await studio.admin.call(
    'uploadFile',
    { id, projectId, name: 'Quote.txt' },
    { file: new Blob(['450.00']) },
  );
  const device = await openDevice(studio.member);
  await device.openRoute(`/files/${id}`);
  await device.pressButton('Open');
  await device.receiveSharedFile();

  await device.setOffline(true);
  await device.page.reload();
  await device.pressButton('Share');

  const { name, bytes } = await device.receiveSharedFile();
  expect([name, Buffer.from(bytes).toString()]).toEqual(['Quote.txt', '450.00']);
});

async function openPhotoPreview(studio, openDevice) {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member);
  await device.openRoute(`/camera?projectId=${projectId}`);
  await takePhoto(device);
  return device;
}

test('leaving the camera with an unconfirmed photo asks first', async ({ studio, openDevice }) => {
  const { page, pressButton, t } = await openPhotoPreview(studio, openDevice);

  await pressButton('Back');
  await pressButton(t('common.unsaved.keepEditing'));

  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
});

test('an unconfirmed photo is kept when its target changes', async ({ studio, openDevice }) => {
  const { page, pressButton } = await openPhotoPreview(studio, openDevice);

  await pressButton(/Change/);
  await pressButton(/Client thread/);
  await pressButton('Send');

  expect((await waitForUploadedFile(studio.client)).messageId).not.toBeNull();
  await expect(page.getByRole('tab', { name: 'Tracker' })).toBeVisible();
});

test('a logo chosen in the studio settings is uploaded', async ({ studio, openDevice }) => {
  const { page, openRoute, pressButton, t } = await openDevice(studio.admin);
  await openRoute('/settings/studio');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('files.logo.choose'));
  await (
    await fileChooser
  ).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });

  const { id } = await waitForUploadedFile(studio.client);
  expect((await studio.client.pullAll()).studios[0].logoFileId).toBe(id);
});

test('a corrupt photo is named and does not stop the rest of a selection', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member);
  await device.openRoute(`/projects/${projectId}?tab=files`);

  await chooseFile(device, [
    { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') },
    { name: 'site.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() },
  ]);

  await expect(device.page.getByText(/corrupt\.jpg.*can’t read/)).toBeVisible();
  expect((await waitForUploadedFile(studio.admin)).name).toBe('site.jpg');
});
