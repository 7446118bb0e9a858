import type { BrowserDevice } from '../automation/browser-device';
import { getSampleInvoiceId } from '../sample/invoices';
import { getSampleItemId, SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';

const PROJECT_ROUTE = `/projects/${SAMPLE_PROJECT_IDS.penthouse}`;
const ITEMS_ROUTE = `${PROJECT_ROUTE}?tab=items`;

function waitForPreview({ page, t }: BrowserDevice) {
  return page
    .getByText(t('exports.previewPages'))
    .or(page.getByText(t('exports.formatHints.xlsx')))
    .waitFor();
}

async function openExportSheet(device: BrowserDevice) {
  await device.pressButton(device.t('exports.title'));
  await waitForPreview(device);
}

export const exportScreens: Screen[] = [
  { name: 'exports-schedule', role: 'admin', route: ITEMS_ROUTE, steps: openExportSheet },
  {
    name: 'exports-schedule-options',
    role: 'admin',
    route: ITEMS_ROUTE,
    async steps(device) {
      await openExportSheet(device);
      await device.page.getByRole('switch').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'exports-preview',
    role: 'admin',
    route: ITEMS_ROUTE,
    async steps(device) {
      await openExportSheet(device);
      await device.pressButton(new RegExp(device.t('exports.previewPages')));
    },
  },
  {
    name: 'exports-room',
    role: 'admin',
    route: ITEMS_ROUTE,
    async steps(device) {
      await device.pressButton(device.t('exports.exportRoom', { room: 'Living room' }));
      await waitForPreview(device);
    },
  },
  { name: 'exports-report', role: 'admin', route: PROJECT_ROUTE, steps: openExportSheet },
  {
    name: 'exports-item',
    role: 'admin',
    route: `/items/${getSampleItemId('Marlow three-seat sofa')}`,
    steps: openExportSheet,
  },
  { name: 'exports-orders', role: 'admin', route: '/tracker', steps: openExportSheet },
  { name: 'exports-timesheet', role: 'admin', route: '/time', steps: openExportSheet },
  { name: 'exports-invoice-list', role: 'admin', route: '/invoices', steps: openExportSheet },
  {
    name: 'exports-progress',
    role: 'admin',
    route: `/invoices/${getSampleInvoiceId('partlyPaid')}`,
    async steps(device) {
      await openExportSheet(device);
      // The print request is never answered, which holds the sheet in its progress state.
      await device.page.route('**/dev/print?*', () => {});
      await device.pressButton(device.t('exports.share', { format: 'PDF' }));
    },
  },
  {
    name: 'exports-studio-data',
    role: 'admin',
    route: '/settings',
    async steps(device) {
      await device.pressButton(new RegExp(device.t('exports.exportStudioData')));
      await waitForPreview(device);
    },
  },
  { name: 'exports-client', role: 'client', route: '/my-items', steps: openExportSheet },
];
