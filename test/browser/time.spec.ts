import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser/fixtures';
import { pickValue } from '../support/browser/pick-value';
import { createLoftProject } from '../support/loft-project';

test.use({ studioFields: { timeZone: 'Asia/Jerusalem' } });

/** 10 March 2027 is a Wednesday. */
const toInstant = (time, day = 10) => new Date(`2027-03-${day}T${time}+02:00`);

async function openTimeScreen(openDevice, studio, now) {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member);
  await device.page.clock.setSystemTime(now);
  await device.openRoute('/time');
  return { ...device, projectId };
}

async function startTimer({ page, pressButton }) {
  await pressButton('Start timer');
  await expect(page.getByRole('timer')).toBeVisible();
}

async function pullMinutes(user) {
  return ((await user.pullAll()).timeEntries ?? []).map(({ minutes }) => minutes).sort();
}

test('Acceptance check 7: a timer stopped offline after 5 minutes reaches the timesheet', async ({
  openDevice,
  studio,
}) => {
  const device = await openTimeScreen(openDevice, studio, toInstant('09:00'));
  const { page } = device;
  await page.clock.setFixedTime(toInstant('09:00'));
  await startTimer(device);

  await device.setOffline(true);
  await page.clock.setFixedTime(toInstant('09:05'));
  await device.pressButton('Stop timer');
  await expect(page.getByRole('button', { name: /Loft.*Not sent yet.*5 min/ })).toBeVisible();

  await device.setOffline(false);
  await expect.poll(() => pullMinutes(studio.member)).toEqual([5]);
  await expect(page.getByText('Not sent yet')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Wednesday, March 10 · 0:05' })).toBeVisible();
});

test('a timer started offline at 23:59 survives a restart and counts on the day it started', async ({
  openDevice,
  studio,
}) => {
  const device = await openTimeScreen(openDevice, studio, toInstant('23:59'));
  const { page } = device;
  await device.setOffline(true);
  await page.clock.setFixedTime(toInstant('23:59'));
  await startTimer(device);
  await device.pressButton('Back');

  await page.clock.setFixedTime(toInstant('00:29', 11));
  await page.reload();
  await device.pressButton('Stop timer');

  await device.openRoute('/time');
  await expect(page.getByRole('radio', { name: 'Wednesday, March 10 · 0:30' })).toBeVisible();
});

test('a timer past 16 hours asks for its real end', async ({ openDevice, studio }) => {
  const device = await openTimeScreen(openDevice, studio, toInstant('09:00'));
  await startTimer(device);

  await device.page.clock.setSystemTime(toInstant('08:00', 11));
  await device.pressButton('Stop timer');
  await expect(device.page.getByRole('dialog', { name: 'When did you finish?' })).toBeVisible();
  await pickValue(device, 'End', '17:00');
  await device.pressButton('Save');

  await expect.poll(() => pullMinutes(studio.member)).toEqual([480]);
});

test('an offline entry that is rejected as overlapping can be corrected', async ({
  openDevice,
  studio,
}) => {
  const device = await openTimeScreen(openDevice, studio, toInstant('18:00'));
  await device.setOffline(true);
  await device.pressButton('Add time');
  await pickValue(device, 'End', '14:00');
  await device.pressButton('Save');
  await studio.member.call('createTimeEntry', {
    id: randomUUID(),
    projectId: device.projectId,
    start: toInstant('13:00').toISOString(),
    end: toInstant('15:00').toISOString(),
  });

  await device.setOffline(false);
  await device.pressButton('Correct them');
  await device.pressButton('Edit');
  await pickValue(device, 'Time', '13:00');
  await device.pressButton('Save and send');

  await expect.poll(() => pullMinutes(studio.member)).toEqual([120, 240]);
});

test('Acceptance check 12: in Hebrew the layout is right to left and the week starts on Sunday', async ({
  openDevice,
  studio,
}) => {
  const device = await openTimeScreen(openDevice, studio, toInstant('09:00'));
  const days = device.page.getByRole('radio');
  const getDayX = async (index) => (await days.nth(index).boundingBox()).x;
  await expect(days.first()).toHaveAccessibleName(/^Monday, March 8/);
  expect(await getDayX(0)).toBeLessThan(await getDayX(6));

  await device.openRoute('/settings');
  await device.pressButton(/^Language/);
  await device.page.getByRole('radio', { name: 'עברית' }).click();
  await device.openRoute('/time');

  await expect(days.first()).toHaveAccessibleName(/יום ראשון, 7 במרץ/);
  expect(await getDayX(0)).toBeGreaterThan(await getDayX(6));
});
