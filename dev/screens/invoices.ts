import { getSampleInvoiceId } from '../sample/invoices';
import type { Screen } from './screen';

const draftRoute = `/invoices/${getSampleInvoiceId('draft')}`;
const partlyPaidRoute = `/invoices/${getSampleInvoiceId('partlyPaid')}`;
const pendingTransferRoute = `/invoices/${getSampleInvoiceId('pendingTransfer')}`;

export const invoiceScreens: Screen[] = [
  { name: 'invoices', role: 'admin', route: '/invoices' },
  { name: 'invoices-empty', role: 'emptyStudioAdmin', route: '/invoices' },
  { name: 'invoices-client', role: 'client', route: '/my-invoices' },
  { name: 'invoice-draft', role: 'admin', route: draftRoute },
  {
    name: 'invoice-send',
    role: 'admin',
    route: draftRoute,
    steps: (device) => device.pressButton(device.t('invoices.detail.send')),
  },
  { name: 'invoice-to-confirm', role: 'admin', route: pendingTransferRoute },
  {
    name: 'invoice-record-payment',
    role: 'admin',
    route: partlyPaidRoute,
    steps: (device) => device.pressButton(device.t('invoices.payments.record')),
  },
  { name: 'invoice-partly-paid', role: 'admin', route: partlyPaidRoute },
  { name: 'invoice-new', role: 'admin', route: '/invoices/new' },
  { name: 'invoice-editor', role: 'admin', route: `${draftRoute}/edit` },
  {
    name: 'invoice-line-sheet',
    role: 'admin',
    route: `${draftRoute}/edit`,
    steps: (device) => device.pressButton(/Site supervision/),
  },
  {
    name: 'invoice-items-sheet',
    role: 'admin',
    route: `${draftRoute}/edit`,
    async steps({ page, t, pressButton }) {
      await pressButton(t('invoices.items.add'));
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'invoice-client', role: 'client', route: partlyPaidRoute },
  { name: 'invoice-client-pending', role: 'hebrewClient', route: pendingTransferRoute },
  {
    name: 'invoice-pay',
    role: 'client',
    route: partlyPaidRoute,
    steps: (device) => device.pressButton(device.t('invoices.pay.action')),
  },
];
