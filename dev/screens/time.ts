import type { BrowserDevice } from '../automation/browser-device';
import { SAMPLE_PEOPLE } from '../sample/people';
import type { Screen } from './screen';

async function runTimerOffline(device: BrowserDevice, minuteCount: number): Promise<void> {
  const { page, t } = device;
  await device.setOffline(true);
  await page.getByLabel(t('time.entry.note')).fill('Joinery drawings');
  await device.pressButton(t('time.timer.start'));
  await page.getByRole('timer').waitFor();
  await page.clock.setSystemTime(Date.now() + minuteCount * 60_000);
  // A change of app state makes every clock read the time again.
  await device.setAppState('active');
}

export const timeScreens: Screen[] = [
  { name: 'time', role: 'member', route: '/time' },
  {
    name: 'time-running',
    role: 'admin',
    route: '/time',
    steps: (device) => runTimerOffline(device, 84),
  },
  {
    name: 'time-totals',
    role: 'member',
    route: '/time',
    async steps({ page, t, pressButton }) {
      await pressButton(t('time.timesheet.previousWeek'));
      await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'time-bar',
    role: 'admin',
    route: '/time',
    async steps(device) {
      await runTimerOffline(device, 84);
      await device.openRoute('/more');
    },
  },
  {
    name: 'time-new-timer',
    role: 'member',
    route: '/time',
    async steps(device) {
      await runTimerOffline(device, 84);
      await device.pressButton(device.t('time.timer.new'));
    },
  },
  {
    name: 'time-real-end',
    role: 'member',
    route: '/time',
    async steps(device) {
      await runTimerOffline(device, 18 * 60);
      await device.pressButton(device.t('time.timer.stop'));
    },
  },
  {
    name: 'time-entry-sheet',
    role: 'member',
    route: '/time',
    steps: (device) => device.pressButton(device.t('time.entry.add')),
  },
  {
    name: 'time-people',
    role: 'admin',
    route: '/time',
    steps: (device) => device.pressButton(new RegExp(SAMPLE_PEOPLE.admin.displayName)),
  },
];
