import type { BrowserDevice } from '../automation/browser-device';
import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import { SAMPLE_SHOP_PATH } from '../server/sample-shop-path';
import type { Screen } from './screen';

const PASTE_ROUTE = `/share-import?projectId=${SAMPLE_PROJECT_IDS.penthouse}`;

async function shareSampleLink({ apiUrl, page, shareText, t }: BrowserDevice) {
  await shareText(apiUrl + SAMPLE_SHOP_PATH);
  await page.getByText(t('shareImport.title')).waitFor();
}

async function submitLink({ apiUrl, page, pressButton, t }: BrowserDevice, path: string) {
  await page.getByLabel(t('shareImport.link')).fill(apiUrl + path);
  await pressButton(new RegExp(`^${t('rooms.room')}`));
  await page.getByRole('radio').first().click();
  await pressButton(t('common.continue'));
}

export const shareImportScreens: Screen[] = [
  { name: 'share-import-paste', role: 'admin', route: PASTE_ROUTE },
  {
    name: 'share-import-shared',
    role: 'admin',
    route: '/',
    async steps(device) {
      await shareSampleLink(device);
      await device.page.getByText('Arco brass wall light').waitFor();
    },
  },
  {
    name: 'share-import-editor',
    role: 'admin',
    route: PASTE_ROUTE,
    async steps(device) {
      await submitLink(device, SAMPLE_SHOP_PATH);
      await device.page.getByText(device.t('shareImport.outcomes.complete')).waitFor();
    },
  },
  {
    name: 'share-import-unreadable',
    role: 'admin',
    route: PASTE_ROUTE,
    async steps(device) {
      await submitLink(device, `${SAMPLE_SHOP_PATH}/missing`);
      await device.page.getByText(device.t('shareImport.outcomes.unreadable')).waitFor();
    },
  },
  {
    name: 'share-import-offline',
    role: 'admin',
    route: PASTE_ROUTE,
    async steps(device) {
      await device.setOffline(true);
      await submitLink(device, SAMPLE_SHOP_PATH);
    },
  },
  { name: 'share-import-no-projects', role: 'emptyStudioAdmin', route: '/share-import' },
  { name: 'share-import-client', role: 'client', route: '/', steps: shareSampleLink },
  {
    name: 'share-import-signed-out',
    role: 'signedOut',
    route: '/sign-in',
    steps: ({ apiUrl, shareText }) => shareText(apiUrl + SAMPLE_SHOP_PATH),
  },
];
