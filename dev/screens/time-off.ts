import type { Screen } from './screen';

export const timeOffScreens: Screen[] = [
  { name: 'time-off', role: 'member', route: '/time-off' },
  { name: 'time-off-queue', role: 'admin', route: '/time-off' },
  { name: 'time-off-empty', role: 'emptyStudioAdmin', route: '/time-off' },
  {
    name: 'time-off-sheet',
    role: 'member',
    route: '/time-off',
    steps: (device) => device.pressButton(device.t('timeOff.request')),
  },
];
