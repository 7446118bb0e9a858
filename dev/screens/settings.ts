import type { Screen } from './screen';

export const settingsScreens: Screen[] = [
  { name: 'more', role: 'admin', route: '/more' },
  {
    name: 'quick-add',
    role: 'admin',
    route: '/',
    steps: (device) => device.pressButton(device.t('navigation.quickAdd.title')),
  },
  { name: 'not-found', role: 'admin', route: '/no-such-page' },
  { name: 'settings', role: 'admin', route: '/settings' },
  {
    name: 'settings-language',
    role: 'admin',
    route: '/settings',
    steps: (device) => device.pressButton(new RegExp(device.t('settings.language'))),
  },
  {
    name: 'app-lock',
    role: 'admin',
    route: '/settings',
    async steps(device) {
      await device.setOffline(true);
      await device.page.getByRole('switch', { name: device.t('appLock.title') }).click();
      await device.waitUntilIdle();
      await device.page.reload();
      await device.answerUnlockPrompt('Fail');
    },
  },
];
