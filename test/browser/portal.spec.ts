import { expect, test } from '../support/browser/fixtures';
import { AWAITING, createLoftProject } from '../support/loft-project';
import { getMailLink } from '../support/mailbox';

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

test('the link in an approval mail opens the awaiting items for a client', async ({
  studio,
  server,
  openDevice,
}) => {
  const { createItem } = await createLoftProject(studio);
  await createItem(AWAITING);
  await createItem({ ...AWAITING, name: 'Stool' });
  await server.runDelayedJobs();
  const link = getMailLink(await server.mailbox.takeMail(studio.client.email));
  const { page, openRoute, t } = await openDevice(studio.client);

  await openRoute(link.searchParams.get('path'));

  await expect(page.getByRole('heading', { name: t('portal.awaiting') })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve Stool' })).toBeVisible();
});

test('a client switches to the project whose chip counts an awaiting item', async ({
  studio,
  openDevice,
}) => {
  const villa = await createLoftProject(studio);
  await studio.admin.call('updateProject', { id: villa.projectId, name: 'Villa' });
  await villa.createItem(AWAITING);
  await createLoftProject(studio);
  const { page } = await openDevice(studio.client);
  const approveButton = page.getByRole('button', { name: 'Approve Pendant' });
  await expect(page.getByRole('radio', { name: 'Loft' })).toBeChecked();
  await expect(approveButton).toBeHidden();

  await page.getByRole('radio', { name: /Villa.*1/ }).click();

  await expect(approveButton).toBeVisible();
});
