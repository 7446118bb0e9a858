import { expect, test } from '../support/browser/fixtures';
import { createSentInvoice } from '../support/invoice-builders';
import { APPROVED, createLoftProject } from '../support/loft-project';

async function openPaySheet(openDevice, studio) {
  const { projectId } = await createLoftProject(studio);
  const invoiceId = await createSentInvoice(studio.member, projectId);
  const device = await openDevice(studio.client);
  await device.page.getByRole('tab', { name: 'Invoices' }).click();
  await device.pressButton('Pay $1,000.00');
  return { ...device, invoiceId };
}

test.use({ studioFields: { bankDetails: 'Sample Bank, account 000-123456' } });

test('Acceptance check 10: an invoice paid in full turns paid once the payment is confirmed', async ({
  openDevice,
  studio,
}) => {
  const { page, pressButton, invoiceId } = await openPaySheet(openDevice, studio);
  await expect(page.getByRole('dialog')).toContainText('Sample Bank, account 000-123456');
  await pressButton('I’ve made the transfer');
  const invoiceRow = page.getByRole('button', { name: /^Invoice 0001/ });
  await expect(invoiceRow).toHaveAccessibleName(/ Unpaid Payment pending /);

  const adminDevice = await openDevice(studio.admin);
  await adminDevice.openRoute(`/invoices/${invoiceId}`);
  await adminDevice.pressButton('Confirm');
  await adminDevice.page.getByRole('alertdialog').getByRole('button', { name: 'Confirm' }).click();

  await expect(invoiceRow).toHaveAccessibleName(/ Paid /);
});

test('a part payment that is retried after a 500 is made once', async ({ openDevice, studio }) => {
  const { page, pressButton } = await openPaySheet(openDevice, studio);
  await page.route(
    '**/pay',
    async (route) => route.fulfill({ response: await route.fetch(), status: 500, body: '' }),
    { times: 1 },
  );
  await page.getByRole('tab', { name: 'In part' }).click();
  await page.getByLabel('Amount').fill('400');

  await pressButton('I’ve made the transfer');
  await expect(page.getByRole('alert')).toContainText('Try again');
  await pressButton('I’ve made the transfer');

  await expect(page.getByRole('button', { name: 'Pay $600.00' })).toBeVisible();
  expect((await studio.client.pullAll()).payments).toHaveLength(1);
});

test('a member drafts an invoice from a hidden-price item and a discount, and sends it', async ({
  openDevice,
  studio,
}) => {
  const { createItem } = await createLoftProject(studio);
  await createItem({ ...APPROVED, quantity: 1, unitPriceMinor: 15_000, priceVisible: false });
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute('/invoices/new');

  await page.getByLabel('Tax rate').fill('19');
  await pressButton('Add items');
  await page.getByRole('checkbox', { name: /Pendant/ }).click();
  await pressButton('Add 1 item');
  await pressButton('Add anyway');
  await pressButton('Add line');
  await page.getByLabel('Description').fill('Discount');
  await page.getByLabel('Amount').fill('-11.34');
  await pressButton('Done');
  await pressButton('Save draft');
  await pressButton('Send invoice');
  await pressButton('Send');

  await expect(page.getByRole('heading', { name: 'Invoice 0001' })).toBeVisible();
  expect((await studio.client.pullAll()).invoices).toMatchObject([{ totalMinor: 16_501 }]);
});

test('the copy button in Pay puts the bank details on the clipboard', async ({
  openDevice,
  studio,
}) => {
  const { page, pressButton } = await openPaySheet(openDevice, studio);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await pressButton(/Copy.*Bank details/);

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Sample Bank, account 000-123456');
});

test('paying in full says why it is refused after the balance has fallen', async ({
  openDevice,
  studio,
}) => {
  const { page, pressButton, invoiceId } = await openPaySheet(openDevice, studio);
  await studio.admin.call('recordPayment', {
    id: crypto.randomUUID(),
    invoiceId,
    amountMinor: 40_000,
  });

  await pressButton('I’ve made the transfer');

  await expect(page.getByRole('dialog')).toContainText('more than is left to pay');
});
