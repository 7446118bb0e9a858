import { expect, test } from '../support/browser/fixtures';
import { AWAITING, createLoftProject } from '../support/loft-project';

test('Acceptance check 9: a rejection needs a comment, which the studio sees', async ({
  studio,
  openDevice,
}) => {
  const { createItem, projectId } = await createLoftProject(studio);
  await createItem(AWAITING);
  const client = await openDevice(studio.client);
  const designer = await openDevice(studio.member);
  await designer.openRoute(`/projects/${projectId}?tab=items`);
  const itemRow = designer.page.getByRole('button', { name: /Pendant.*1,350/ });

  await client.pressButton('Reject Pendant');
  await client.pressButton('Reject');
  await expect(client.page.getByRole('alert')).toContainText('Add a comment');
  await expect(itemRow).toContainText('Awaiting approval');

  await client.page.getByLabel('Comment').fill('Too large for the island');
  await client.pressButton('Reject');
  await expect(itemRow).toContainText('Rejected');
  await expect(itemRow).toContainText('Too large for the island');
});
