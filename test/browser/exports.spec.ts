import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { expect, test } from '../support/browser/fixtures';
import { readCsv, readPdf, readWorkbook } from '../support/exports/read-files';

const PRINT_URL = '**/dev/print?*';

/** Creates Loft with a pendant that awaits approval and a draft mirror. */
async function createLoft({ admin, client }) {
  const [projectId, roomId, itemId] = [randomUUID(), randomUUID(), randomUUID()];
  const itemFields = { projectId, roomId, quantity: 3, unitPriceMinor: 45_000, currency: 'USD' };
  await admin.call('createProject', {
    id: projectId,
    name: 'Loft',
    clientName: 'Sample Client',
    clientUserIds: [client.id],
  });
  await admin.call('createRoom', { id: roomId, projectId, name: 'Kitchen' });
  await admin.call('createItem', {
    ...itemFields,
    id: itemId,
    name: 'Pendant',
    status: 'awaiting_approval',
  });
  await admin.call('createItem', { ...itemFields, id: randomUUID(), name: 'Mirror' });
  return { projectId, itemId };
}

async function uploadPicture(admin, { projectId, itemId }) {
  const create = { width: 400, height: 400, channels: 3, background: 'teal' };
  const file = new Blob([await sharp({ create }).jpeg().toBuffer()]);
  await admin.call('uploadFile', { id: randomUUID(), projectId, itemId }, { file });
}

async function openScheduleSheet(device, projectId) {
  await device.openRoute(`/projects/${projectId}?tab=items`);
  await device.pressButton('Export');
  return device.page.getByRole('dialog', { name: 'Export' });
}

test('a schedule with its pictures reaches the share sheet offline in two taps', async ({
  studio,
  openDevice,
}) => {
  const loft = await createLoft(studio);
  await uploadPicture(studio.admin, loft);
  const device = await openDevice(null);
  const thumbnailResponse = device.page.waitForResponse(/variant=thumbnail/);
  await device.signIn(studio.admin);
  await thumbnailResponse;
  await device.waitUntilIdle();
  await device.setOffline(true);

  await openScheduleSheet(device, loft.projectId);
  await device.pressButton('Share PDF');

  const { name, mimeType, bytes } = await device.receiveSharedFile();
  expect(name).toMatch(/^Loft - Item schedule - \d{4}-\d\d-\d\d\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  expect((await readPdf(bytes)).text).toMatch(/Pendant.*Project total \$1,350\.00/s);
  expect(bytes.includes('/DCTDecode')).toBe(true);
});

test('the sheet previews the pages and offers to include what it left out', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoft(studio);
  const device = await openDevice(studio.admin);
  await openScheduleSheet(device, projectId);

  await device.pressButton('Include: 1 draft item');
  await device.pressButton(/Preview pages/);

  const pages = device.page.getByRole('dialog', { name: 'Preview' }).frameLocator('iframe');
  await expect(pages.locator('section')).toContainText(/Pendant.*Mirror.*\$2,700\.00/);
});

test('the sheet remembers format and language, but not the audience', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoft(studio);
  const device = await openDevice(studio.admin);
  const sheet = await openScheduleSheet(device, projectId);
  // The row of omitted items comes and goes with the debounced preview, and moves the controls below.
  await expect(sheet.getByText('1 draft item')).toBeVisible();
  await sheet.getByRole('tab', { name: 'Studio' }).click();
  await expect(sheet.getByText('1 draft item')).toBeHidden();
  for (const name of ['עברית', 'CSV']) await sheet.getByRole('tab', { name }).click();
  await device.pressButton('Close');

  await device.pressButton('Export');
  await device.pressButton('Share CSV');

  const { records } = readCsv((await device.receiveSharedFile()).bytes);
  expect(records.map((record) => record['פריט'])).toEqual(['Pendant']);
});

test('the sheet stays usable after a failed and a cancelled export', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoft(studio);
  const device = await openDevice(studio.admin);
  const { page } = device;
  const sheet = await openScheduleSheet(device, projectId);

  await page.route(PRINT_URL, (route) => route.abort());
  await device.pressButton('Share PDF');
  await expect(page.getByText('The file couldn’t be made')).toBeVisible();
  // The development crash reporter logs the failure.
  expect(device.consoleErrors.splice(0)).toHaveLength(1);

  await page.route(PRINT_URL, () => {});
  await device.pressButton('Share PDF');
  await expect(sheet.getByRole('progressbar', { name: 'Preparing the file…' })).toBeVisible();
  await device.pressButton('Cancel');

  await sheet.getByRole('tab', { name: 'Excel' }).click();
  await device.pressButton('Share Excel');
  const workbook = await readWorkbook((await device.receiveSharedFile()).bytes);
  expect(workbook['Item schedule'].records).toMatchObject([{ Item: 'Pendant', Total: 1350 }]);
});

test('the sheet counts the pictures that are not on the phone', async ({ studio, openDevice }) => {
  const loft = await createLoft(studio);
  await uploadPicture(studio.admin, loft);
  const device = await openDevice(null);
  await device.page.route(/variant=/, (route) => route.abort());
  await device.signIn(studio.admin);

  await expect(await openScheduleSheet(device, loft.projectId)).toContainText(
    '1 picture isn’t on this phone',
  );
});

async function openClientInvoice(studio, openDevice) {
  const { projectId } = await createLoft(studio);
  const id = randomUUID();
  const lines = [{ description: 'Design fee', amountMinor: 13_866 }];
  await studio.admin.call('createInvoice', {
    id,
    projectId,
    lines,
    issueDate: '2027-01-03',
    dueDate: '2027-02-02',
    currency: 'USD',
    taxRateBps: 1900,
  });
  await studio.admin.call('sendInvoice', { id });
  const device = await openDevice(studio.client);
  await device.openRoute(`/invoices/${id}`);
  return device;
}

test('a slow invoice export can be cancelled', async ({ studio, openDevice }) => {
  const { page, pressButton } = await openClientInvoice(studio, openDevice);
  await page.route(PRINT_URL, () => {});

  await pressButton('Export PDF');
  await pressButton('Cancel');

  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
});

test("a client's invoice reaches the share sheet in one tap", async ({ studio, openDevice }) => {
  const device = await openClientInvoice(studio, openDevice);

  await device.pressButton('Export PDF');

  const { name, bytes } = await device.receiveSharedFile();
  expect(name).toBe('Loft - Invoice 0001 - 2027-01-03.pdf');
  expect((await readPdf(bytes)).text).toContain('Balance due $165.01');
});
