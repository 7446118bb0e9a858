import { addDays } from '@traklin/domain/core/dates';

import type { BrowserDevice } from '../automation/browser-device';
import { SAMPLE_PEOPLE } from '../sample/people';
import type { Screen } from './screen';

const RECENT_START_MS = 84 * 60_000;

/** Returns an evening, when the sample has no entries, more than 16 hours ago. */
function getOldStartMs(): number {
  return Date.parse(`${addDays(new Date().toISOString().slice(0, 10), -2)}T18:00:00Z`);
}

async function runTimerOffline(
  device: BrowserDevice,
  startMs = Date.now() - RECENT_START_MS,
): Promise<void> {
  const { page, t } = device;
  await device.setOffline(true);
  await page.getByLabel(t('time.entry.note')).fill('Joinery drawings');
  await page.clock.setSystemTime(startMs);
  await device.pressButton(t('time.timer.start'));
  await page.getByRole('timer').waitFor();
  await page.clock.setSystemTime(Date.now());
  // A change of app state makes every clock read the time again.
  await device.setAppState('active');
}

export const timeScreens: Screen[] = [
  { name: 'time', role: 'member', route: '/time' },
  {
    name: 'time-running',
    setsClock: true,
    role: 'admin',
    route: '/time',
    steps: (device) => runTimerOffline(device),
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
    setsClock: true,
    role: 'admin',
    route: '/time',
    async steps(device) {
      await runTimerOffline(device);
      await device.openRoute('/more');
    },
  },
  {
    name: 'time-new-timer',
    setsClock: true,
    role: 'member',
    route: '/time',
    async steps(device) {
      await runTimerOffline(device);
      await device.pressButton(device.t('time.timer.new'));
    },
  },
  {
    name: 'time-real-end',
    setsClock: true,
    role: 'member',
    route: '/time',
    async steps(device) {
      await runTimerOffline(device, getOldStartMs());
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
