import { addDays, getDateInZone } from '@traklin/domain/core/dates';

import { expect, test } from '../support/browser/fixtures';
import { APPROVED, createLoftProject } from '../support/loft-project';

async function pullStages(user) {
  const { stageEvents = [] } = await user.pullAll();
  return stageEvents
    .sort((first, second) => first.at.localeCompare(second.at))
    .map((event) => event.status);
}

test('Acceptance check 4: an order gets its expected date and logs each stage', async ({
  studio,
  openDevice,
}) => {
  const { createItem } = await createLoftProject(studio);
  const id = await createItem({ ...APPROVED, leadTimeDays: 14 });
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/items/${id}`);

  await pressButton('Mark ordered');
  const today = getDateInZone(new Date().toISOString(), studio.studio.timeZone);
  const expectedDate = new Date(addDays(today, 14)).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await expect(page.getByText(expectedDate)).toBeVisible();

  await pressButton('Back');
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await pressButton(/Mark shipped/);
  await pressButton(/Mark at warehouse/);
  await pressButton(/Mark delivered/);

  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expect
    .poll(() => pullStages(studio.admin))
    .toEqual(['ordered', 'at_vendor_shipped', 'at_warehouse', 'delivered']);
});

test('a move that is undone offline leaves no stage event after reconnecting', async ({
  studio,
  openDevice,
}) => {
  const { createItem } = await createLoftProject(studio);
  await studio.admin.call('setItemStage', { id: await createItem(APPROVED), status: 'ordered' });
  const { page, pressButton, setOffline } = await openDevice(studio.member);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await setOffline(true);

  await pressButton(/Mark shipped/);
  await pressButton('Undo the last move of Pendant');
  await expect(page.getByRole('heading', { name: 'Ordered' })).toBeVisible();
  const undoResponse = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await setOffline(false);
  await undoResponse;

  expect(await pullStages(studio.admin)).toEqual(['ordered']);
});

test('a double tap on a stage makes one move', async ({ studio, openDevice }) => {
  const { createItem } = await createLoftProject(studio);
  for (const name of ['Pendant', 'Stool']) {
    const id = await createItem({ ...APPROVED, name });
    await studio.admin.call('setItemStage', { id, status: 'ordered' });
  }
  const { page } = await openDevice(studio.member);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  const shipButtons = page.getByRole('button', { name: /Mark shipped/ });

  await shipButtons.first().dblclick({ delay: 80 });

  await expect(page.getByRole('button', { name: /Mark at warehouse/ })).toBeEnabled();
  await expect(shipButtons).toHaveCount(1);
  await expect
    .poll(() => pullStages(studio.admin))
    .toEqual(['ordered', 'ordered', 'at_vendor_shipped']);
});
