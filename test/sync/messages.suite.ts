import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getThreadId } from '@traklin/domain/messages/threads';

import { deleteMessage } from '@/store/messages/delete-message';
import { queueMessage } from '@/store/messages/queue-message';

import { SAMPLE_PHOTO } from '../support/memory-device';
import { server } from '../support/shared-server';
import { failRequest, launchMemberApp } from './test-app';

const UNREADABLE_PHOTO = { uri: 'unreadable', name: 'site.jpg', mime: 'image/jpeg' };

async function launchWithThread(testContext) {
  const { app, projectId } = await launchMemberApp(testContext, server);
  const thread = { id: getThreadId(projectId, 'team'), projectId };
  return {
    app,
    thread,
    sendDraft: (body) => queueMessage(app, thread, { body, photos: [UNREADABLE_PHOTO] }),
  };
}

describe('a photo that cannot be queued', () => {
  test('is returned without failing the text of its message', async (testContext) => {
    const { sendDraft } = await launchWithThread(testContext);
    assert.deepEqual(await sendDraft('The tiles are here'), [UNREADABLE_PHOTO]);
  });

  test('leaves no empty message', async (testContext) => {
    const { app, sendDraft } = await launchWithThread(testContext);
    await assert.rejects(sendDraft(''));
    await app.waitForEmptyOutbox();
    assert.deepEqual(app.listRecords('messages'), []);
  });
});

test('deleting a message offline discards its queued photo', async (testContext) => {
  const { app, thread } = await launchWithThread(testContext);
  app.faults.handleRequest = failRequest;
  await queueMessage(app, thread, { body: '', photos: [SAMPLE_PHOTO] });

  await deleteMessage(app, app.listRecords('messages')[0].id);

  assert.deepEqual(
    app.getState().outbox.entries.map((entry) => entry.endpointName),
    ['sendMessage', 'deleteMessage'],
  );
});
