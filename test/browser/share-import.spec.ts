import { sampleShopRouter } from '../../dev/server/sample-shop';
import { SAMPLE_SHOP_PATH } from '../../dev/server/sample-shop-path';
import { expect, test } from '../support/browser/fixtures';
import { createLoftProject } from '../support/loft-project';
import { startLoopbackServer } from '../support/loopback-server';

const PRODUCT_NAME = 'Arco brass wall light';

let shop;
const getProductUrl = () => shop.url + SAMPLE_SHOP_PATH;

test.use({ serverOptions: { adapters: { isTrustedImportUrl: (url) => url.origin === shop.url } } });
test.beforeAll(async () => {
  shop = await startLoopbackServer(sampleShopRouter);
});
test.afterAll(() => shop.stop());

async function submitRoom({ page, pressButton }) {
  await pressButton(/^Room:/);
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await pressButton('Continue');
}

const pullFirstItem = async (user) => (await user.pullAll()).items?.[0];

test('Acceptance check 6: a shared link opens the prefilled editor, and Save lists the item', async ({
  studio,
  openDevice,
}) => {
  await createLoftProject(studio);
  await studio.admin.call('createProject', {
    id: crypto.randomUUID(),
    name: 'Villa',
    clientName: 'Sample client',
  });
  const device = await openDevice(studio.member);
  const { page, pressButton } = device;

  await device.shareText(`Look at this light ${getProductUrl()}`);
  await pressButton(/^Project:/);
  await page.getByRole('radio', { name: 'Loft' }).click();
  await submitRoom(device);
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(PRODUCT_NAME);
  await pressButton('Save');

  await expect(page.getByRole('button', { name: PRODUCT_NAME })).toContainText('₪890.00');
  await expect
    .poll(() => pullFirstItem(studio.admin))
    .toMatchObject({
      vendor: 'Sample Lighting Shop',
      productUrl: getProductUrl(),
      imageFileId: expect.any(String),
    });
});

test('a link shared while signed out is imported after sign-in', async ({ studio, openDevice }) => {
  await createLoftProject(studio);
  const { page, pressButton, shareText } = await openDevice(null);

  await shareText(getProductUrl());
  await expect(page.getByText('Sign in to add the link')).toBeVisible();
  await page.getByLabel('Email', { exact: true }).fill(studio.member.email);
  await page.getByLabel('Password', { exact: true }).fill(studio.member.password);
  await pressButton('Sign in');

  await expect(page.getByText(PRODUCT_NAME)).toBeVisible();
});

test('a pasted link that cannot be read is saved as it is', async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const productUrl = `${shop.url}/missing`;
  await device.page.evaluate((text) => navigator.clipboard.writeText(text), productUrl);
  await device.openRoute(`/projects/${projectId}?tab=items`);

  await device.pressButton('Paste a link');
  await device.pressButton('Paste');
  await submitRoom(device);
  await device.pressButton('Save');

  await expect
    .poll(() => pullFirstItem(studio.admin))
    .toMatchObject({ name: '127.0.0.1', quantity: 1, unitPriceMinor: 0, productUrl });
});

test('an import begun offline continues on reconnect', async ({ studio, openDevice }) => {
  await createLoftProject(studio);
  const device = await openDevice(studio.member);
  await device.setOffline(true);

  await device.shareText(getProductUrl());
  await submitRoom(device);
  await expect(device.page.getByText('This requires a connection.')).toBeVisible();
  await device.setOffline(false);

  await expect(device.page.getByLabel('Name', { exact: true })).toHaveValue(PRODUCT_NAME);
});

test('a client who shares a link is sent on to Messages', async ({ studio, openDevice }) => {
  const { page, pressButton, shareText } = await openDevice(studio.client);

  await shareText(getProductUrl());
  await pressButton('Copy and open Messages');

  await expect(page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});
