import { expect, test } from '../support/browser/fixtures';
import { createLoftProject } from '../support/loft-project';

test('Acceptance check 1: an empty studio creates its first project', async ({
  studio,
  openDevice,
}) => {
  const { page, pressButton } = await openDevice(studio.admin);
  await expect(page.getByText('No projects yet')).toBeVisible();

  await pressButton('Create project');
  await page.getByLabel('Project name').fill('Loft');
  await pressButton('Create');

  await expect(page.getByRole('button', { name: 'Loft' })).toContainText('—');
});

test("completing a task updates the project's progress", async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const { page, pressButton, openRoute } = await openDevice(studio.member);
  await openRoute(`/projects/${projectId}?tab=tasks`);

  for (const title of ['Measure', 'Draw']) {
    await pressButton('Add task');
    await page.getByRole('textbox', { name: 'Task' }).fill(title);
    await pressButton('Save');
  }
  await page.getByRole('checkbox', { name: 'Done: Measure' }).click();
  await page.getByRole('tab', { name: 'Overview' }).click();

  await expect(page.getByText('1 of 2 tasks done')).toBeVisible();
});

test('a project is deleted only after its name is typed', async ({ studio, openDevice }) => {
  await createLoftProject(studio);
  const { page, pressButton } = await openDevice(studio.admin);
  await pressButton(/Loft/);
  await pressButton('More actions');
  await pressButton('Delete project');

  await page.getByLabel('Type “Loft” to confirm').fill('Lof');
  await pressButton('Delete project');
  await expect(page.getByText('This isn’t the project’s name')).toBeVisible();

  await page.getByLabel('Type “Loft” to confirm').fill('Loft');
  await pressButton('Delete project');
  await expect(page.getByText('No projects yet')).toBeVisible();
});
