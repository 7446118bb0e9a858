import { expect, test } from '../support/browser/fixtures';
import { createLoftProject } from '../support/loft-project';
import { buildTask } from '../support/store-builders';

async function openLongTaskList({ studio, openDevice }) {
  const { projectId } = await createLoftProject(studio);
  const openTasks = Array.from({ length: 1_100 }, () => buildTask({ projectId }));
  const doneAt = '2027-03-10T10:00:00.000Z';
  const lastTask = buildTask({ projectId, title: 'Last task', done: true, doneAt });
  await studio.insertRecords({ tasks: [...openTasks, lastTask] });
  const device = await openDevice(studio.admin);
  await device.openRoute(`/projects/${projectId}?tab=tasks`);
  await device.page.getByRole('checkbox').first().hover();
  return device;
}

test('a list of 1,100 rows scrolls to its last row', async ({ studio, openDevice }) => {
  const { page } = await openLongTaskList({ studio, openDevice });

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByText('Last task')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});
