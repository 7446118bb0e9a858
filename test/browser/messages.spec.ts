import { randomUUID } from 'node:crypto';

import { getThreadId } from '@traklin/domain/messages/threads';

import { enableAppLock } from '../support/browser/enable-app-lock';
import { expect, test } from '../support/browser/fixtures';
import { takePhoto } from '../support/browser/take-photo';
import { createLoftProject } from '../support/loft-project';

test('a banner opens the new message, and its sender sees that it was read', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoftProject(studio);
  const designer = await openDevice(studio.member);
  const client = await openDevice(studio.client);

  await designer.openRoute(`/threads/${getThreadId(projectId, 'client')}`);
  await designer.page.getByLabel('Message the client').fill('The tiles are here');
  await designer.pressButton('Send');
  await client.pressButton(/Loft.*The tiles are here/);

  await expect(client.page.getByRole('log')).toContainText('The tiles are here');
  await expect(designer.page.getByRole('log')).toContainText('Read');
});

test('messages written offline are sent once and in order', async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const client = await openDevice(studio.client);
  await client.openRoute(`/threads/${getThreadId(projectId, 'client')}`);
  const bodies = ['First', 'Second', 'Third'];

  await client.setOffline(true);
  for (const body of bodies) {
    await client.page.getByLabel('Message the studio').fill(body);
    await client.pressButton('Send');
  }
  await client.setOffline(false);

  async function listReceivedBodies() {
    const { messages = [] } = await studio.member.pullAll();
    return messages
      .sort((first, second) => first.sentAt.localeCompare(second.sentAt))
      .map(({ body }) => body);
  }
  await expect.poll(listReceivedBodies).toEqual(bodies);
});

test('a long thread opens at its newest message', async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const threadId = getThreadId(projectId, 'team');
  const messages = Array.from({ length: 300 }, (_, index) => ({
    id: randomUUID(),
    threadId,
    senderId: studio.admin.id,
    body: `Message ${index}`,
    fileIds: [],
    sentAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
  }));
  await studio.insertRecords({ messages });
  const designer = await openDevice(studio.member);

  await designer.openRoute(`/threads/${threadId}`);

  await expect(designer.page.getByRole('log').getByText('Message 299')).toBeInViewport();
});

test('a photo in a client’s message is shown to the studio', async ({ studio, openDevice }) => {
  const { projectId } = await createLoftProject(studio);
  const route = `/threads/${getThreadId(projectId, 'client')}`;
  const client = await openDevice(studio.client);
  await client.openRoute(route);

  await client.pressButton('Add a photo');
  await client.pressButton('Take photo');
  await takePhoto(client);
  await client.pressButton('Use photo');
  await client.pressButton('Send');

  const designer = await openDevice(studio.member);
  await designer.openRoute(route);
  await expect(
    designer.page.getByRole('button', { name: 'Open photo' }).locator('img'),
  ).toBeVisible();
});

test('a message that arrives behind the app lock is marked read only after unlocking', async ({
  studio,
  openDevice,
}) => {
  const { projectId } = await createLoftProject(studio);
  const threadId = getThreadId(projectId, 'team');
  const device = await openDevice(studio.member);
  const countReadMarkers = async () => (await studio.admin.pullAll()).readMarkers?.length ?? 0;
  await enableAppLock(device);
  await device.openRoute(`/threads/${threadId}`);
  await device.page.reload();
  await expect(device.unlockPrompt).toBeVisible();

  await studio.admin.call('sendMessage', {
    id: randomUUID(),
    threadId,
    body: 'The tiles are here',
  });
  await expect(device.page.getByRole('log', { includeHidden: true })).toContainText(
    'The tiles are here',
  );
  await device.waitUntilIdle();
  expect(await countReadMarkers()).toBe(0);

  await device.answerUnlockPrompt('Pass');
  await expect.poll(countReadMarkers).toBe(1);
});
