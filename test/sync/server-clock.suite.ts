import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addMinutes } from '@traklin/domain/core/dates';
import { getThreadId } from '@traklin/domain/messages/threads';

import { selectUnreadCount } from '@/store/messages/selectors';

import { server } from '../support/shared-server';
import { failRequest, launchMemberApp } from './test-app';

/** Syncs a new message from a server whose clock is `offsetMinutes` ahead, then goes offline. */
async function receiveMessage({ app, projectId, insertRecords }, senderId, offsetMinutes) {
  const getServerTime = () => addMinutes(new Date().toISOString(), offsetMinutes);
  const threadId = getThreadId(projectId, 'team');
  const message = { id: randomUUID(), threadId, senderId, body: 'Hello', fileIds: [] };
  await insertRecords({ messages: [{ ...message, sentAt: getServerTime() }] });

  app.faults.handleRequest = async (url, request) => {
    const headers = { Date: new Date(getServerTime()).toUTCString() };
    return new Response((await fetch(url, request)).body, { headers });
  };
  await app.syncNow();
  app.faults.handleRequest = failRequest;
  return message;
}

test('a phone whose clock is an hour fast can delete a new message', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { id } = await receiveMessage(fixture, fixture.member.id, -60);

  await fixture.app.submitWrite('deleteMessage', { id });

  assert.deepEqual(fixture.app.listRecords('messages'), []);
});

test('a phone whose clock is an hour slow can mark a new message as read', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  const { app, admin, member } = fixture;
  const { threadId } = await receiveMessage(fixture, admin.id, 60);
  const [{ sentAt }] = app.listRecords('messages');

  await app.submitWrite('markThreadRead', { id: threadId, readUpTo: sentAt });

  assert.equal(selectUnreadCount(app.getState(), threadId, member.id), 0);
});
