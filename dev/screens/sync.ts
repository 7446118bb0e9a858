import type { SyncPage } from '@traklin/domain/sync/page';

import type { BrowserDevice } from '../automation/browser-device';
import { getSampleCredentials } from '../sample/people';
import { getSampleItemId, SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';

const TASKS_ROUTE = `/projects/${SAMPLE_PROJECT_IDS.penthouse}?tab=tasks`;
const ITEM_ID = getSampleItemId('Linen curtains');
const isPullUrl = (url: URL) => url.pathname === '/sync' && url.searchParams.has('cursor');

async function queueWritesOffline({ page, t, openRoute, pressButton, setOffline }: BrowserDevice) {
  await setOffline(true);
  await openRoute(`/items/${ITEM_ID}/edit`);
  const priceInput = page.getByLabel(t('items.fields.unitPrice'));
  await priceInput.fill('1280');
  await pressButton(t('common.save'));
  await priceInput.waitFor({ state: 'hidden' });

  await openRoute(TASKS_ROUTE);
  await pressButton(t('tasks.add'));
  await page.getByRole('dialog').getByRole('textbox').fill('Measure the balcony door');
  await pressButton(t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Intercepts the requests, because a real conflict would change the shared server's data. */
async function rejectQueuedWrites(device: BrowserDevice) {
  const { page } = device;
  await queueWritesOffline(device);
  await page.route('**/tasks', (route) =>
    route.fulfill({ status: 403, json: { error: { code: 'forbidden', message: '' } } }),
  );
  await page.route(`**/items/${ITEM_ID}`, (route) =>
    route.fulfill({ status: 409, json: { error: { code: 'edit_conflict', message: '' } } }),
  );
  await page.route(isPullUrl, async (route) => {
    const response = await route.fetch({ url: new URL('/sync', route.request().url()).href });
    const syncPage: SyncPage = await response.json();
    for (const item of syncPage.records.items ?? []) {
      if (item.id === ITEM_ID) item.unitPriceMinor = 115_000;
    }
    await route.fulfill({ response, json: syncPage });
  });
  await device.openRoute('/sync');
  await device.setOffline(false);
  await page.getByText(device.t('sync.conflict.keepMine')).waitFor();
  await page.unrouteAll({ behavior: 'wait' });
}

/** The sample studio fits in one page, so a first page is supplied and the second never answered. */
async function stallFirstSync({ page }: BrowserDevice) {
  const firstPage = { cursor: 'next', more: true, replace: [], removed: {}, totalCount: 5 };
  const records = { tasks: [{ id: '01' }, { id: '02' }, { id: '03' }] };
  await page.route('**/sync', (route) => route.fulfill({ json: { ...firstPage, records } }));
  await page.route(isPullUrl, () => undefined);

  const { email, password } = getSampleCredentials('member');
  await page.getByRole('textbox').first().fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
  await page.getByText('60%').waitFor();
}

export const syncScreens: Screen[] = [
  { name: 'sync-first', role: 'signedOut', route: '/sign-in', steps: stallFirstSync },
  { name: 'sync', role: 'member', route: '/sync' },
  { name: 'sync-offline-rows', role: 'member', route: '/', steps: queueWritesOffline },
  {
    name: 'sync-waiting',
    role: 'member',
    route: '/',
    async steps(device) {
      await queueWritesOffline(device);
      await device.openRoute('/sync');
    },
  },
  { name: 'sync-needs-attention', role: 'member', route: '/', steps: rejectQueuedWrites },
  {
    name: 'sync-edit-rejected',
    role: 'member',
    route: '/',
    async steps(device) {
      await rejectQueuedWrites(device);
      await device.pressButton(device.t('sync.edit'));
    },
  },
];
