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

test('search and the status filter narrow the projects together', async ({
  studio,
  openDevice,
}) => {
  for (const [name, clientName, status] of [
    ['Sample Loft', 'Café Noir', 'active'],
    ['Sample Villa', 'Café Noir', 'done'],
    ['Sample Clinic', 'Dental', 'done'],
  ]) {
    await studio.admin.call('createProject', { id: crypto.randomUUID(), name, clientName, status });
  }
  const { page, t } = await openDevice(studio.member);

  await page.getByLabel(t('projects.search')).pressSequentially('cafe');
  await page.getByRole('radio', { name: t('projects.statuses.done') }).click();

  await expect(page.getByRole('button', { name: /^Sample/ })).toHaveText([/Sample Villa/]);
});

/** Saves a new name and client name, after another user has renamed the project meanwhile. */
async function saveConflictingEdit(studio, openDevice) {
  const { projectId } = await createLoftProject(studio);
  const device = await openDevice(studio.member);
  await device.openRoute(`/projects/${projectId}`);
  await device.pressButton('More actions');
  await device.pressButton('Edit project');
  await device.page.getByLabel('Project name').fill('Attic');
  await device.page.getByLabel('Client name').fill('New client');
  await studio.admin.call('updateProject', { id: projectId, name: 'Penthouse' });
  await expect(device.page.getByText('Penthouse').first()).toBeAttached();
  await device.pressButton('Save');
  return device;
}

for (const [choice, expectedName] of [
  ['Keep mine', 'Attic'],
  ['Keep theirs', 'Penthouse'],
]) {
  test(`"${choice}" resolves a conflict in an open form and saves its other fields`, async ({
    studio,
    openDevice,
  }) => {
    const { page, pressButton } = await saveConflictingEdit(studio, openDevice);
    await expect(page.getByRole('alertdialog')).toContainText(/Penthouse.*Attic/s);

    await pressButton(choice);

    await expect
      .poll(async () => (await studio.admin.pullAll()).projects[0])
      .toMatchObject({ name: expectedName, clientName: 'New client' });
  });
}
