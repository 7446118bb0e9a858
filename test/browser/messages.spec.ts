import { randomUUID } from 'node:crypto';

import { getThreadId } from '@traklin/domain/messages/threads';

import { expect, test } from '../support/browser/fixtures';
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
