import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { getReadBy } from '@traklin/domain/messages/read-state';
import { getThreadId } from '@traklin/domain/messages/threads';

import { createLoftProject } from '../support/loft-project';
import { server } from '../support/shared-server';

async function createFixture() {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  const threadId = getThreadId(projectId, 'client');

  async function sendMessage(user, body, threadKind = 'client') {
    const reply = await user.call('sendMessage', {
      id: randomUUID(),
      threadId: getThreadId(projectId, threadKind),
      body,
    });
    return reply.records.messages[0];
  }
  return { ...studio, threadId, sendMessage };
}

async function listMailsAfterDelay(user) {
  await server.runDelayedJobs();
  await server.waitForJobs();
  return server.mailbox.listMails(user.email);
}

describe('messages', () => {
  test('a repeated message:send is acknowledged and stored once', async () => {
    const { client, member, threadId } = await createFixture();
    const socket = await client.connectSocket();
    const payload = { id: randomUUID(), threadId, body: 'Hello', idempotencyKey: randomUUID() };
    await socket.emitWithAck('message:send', payload);
    const acknowledgement = await socket.emitWithAck('message:send', payload);
    assert.equal(acknowledgement.records.messages[0].body, 'Hello');
    assert.equal((await member.pullAll()).messages.length, 1);
  });

  test('a client receives message:new for the client thread only', async () => {
    const { client, member, sendMessage } = await createFixture();
    const socket = await client.connectSocket();
    await sendMessage(member, 'Internal', 'team');
    const message = await sendMessage(member, 'Shared');
    await socket.waitForEvent('message:new');
    assert.deepEqual(socket.listPayloads('message:new'), [message]);
  });

  test('a blank message is refused', async () => {
    const { client, sendMessage } = await createFixture();
    await assert.rejects(sendMessage(client, ' \n '), { fields: { body: 'required' } });
  });

  test('message:read tells the sender who has read the message', async () => {
    const { client, member, threadId, sendMessage } = await createFixture();
    const message = await sendMessage(member, 'Hello');
    const socket = await member.connectSocket();
    await client.call('markThreadRead', { id: threadId, readUpTo: message.sentAt });
    await socket.waitForEvent('message:read');
    assert.deepEqual(getReadBy(message, socket.listPayloads('message:read')), [client.id]);
  });

  test('a read marker never moves back', async () => {
    const { client, threadId } = await createFixture();
    await client.call('markThreadRead', { id: threadId, readUpTo: '2021-01-01T00:00:00Z' });
    await client.call('markThreadRead', { id: threadId, readUpTo: '2020-01-01T00:00:00Z' });
    assert.equal((await client.pullAll()).readMarkers[0].readUpTo, '2021-01-01T00:00:00.000Z');
  });

  test("an admin cannot delete another user's message", async () => {
    const { admin, client, sendMessage } = await createFixture();
    const { id } = await sendMessage(client, 'Hello');
    await assert.rejects(admin.call('deleteMessage', { id }), { status: 403 });
  });

  test('a message cannot be deleted after ten minutes', async () => {
    const { client, sendMessage } = await createFixture();
    const { id } = await sendMessage(client, 'Hello');
    await server.query(
      "update messages set sent_at = sent_at - interval '601 seconds' where id = $1",
      [id],
    );
    await assert.rejects(client.call('deleteMessage', { id }), { code: 'message_too_old' });
  });
});

describe('mail about unread messages', () => {
  test('three unread messages in a thread give one mail', async () => {
    const { client, member, sendMessage } = await createFixture();
    for (const body of ['One', 'Two', 'Three']) await sendMessage(member, body);
    const mails = await listMailsAfterDelay(client);
    assert.equal(mails.length, 1);
    assert.match(mails[0].text, /3 unread messages/);
  });

  test('a message read in time gives no mail', async () => {
    const { client, member, threadId, sendMessage } = await createFixture();
    await sendMessage(member, 'Hello');
    await client.call('markThreadRead', { id: threadId });
    assert.deepEqual(await listMailsAfterDelay(client), []);
  });

  test('a user who switched messages off gets no mail', async () => {
    const { client, member, sendMessage } = await createFixture();
    await client.call('updateMe', { mutedNotifications: ['messages'] });
    await sendMessage(member, 'Hello');
    assert.deepEqual(await listMailsAfterDelay(client), []);
  });
});
