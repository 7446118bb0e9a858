import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';

import { addMinutes } from '@traklin/domain/core/dates';
import { getThreadId } from '@traklin/domain/messages/threads';
import { LINK_REQUESTS } from '@traklin/server/account/limits';
import { dueCallsJob } from '@traklin/server/calls/due-calls';
import { enqueueJob } from '@traklin/server/jobs/job';

import { createTestClient } from '../../support/api-client';
import { enterRoom, insertCurrentCall } from '../../support/call-room';
import { createLoftProject } from '../../support/loft-project';
import { spawnScript, waitForServerUrl } from '../../support/server-process';
import { generateEmail } from '../../support/studio';
import { lockStudio, waitForBlockedWrite } from '../../support/studio-lock';
import { waitUntil } from '../../support/wait-until';
import { server } from './logged-server';

describe('the production server, as a second process', () => {
  let child;
  let childUrl;
  const createChildClient = (user) => createTestClient(childUrl, user?.accessToken);
  const waitForOutput = (text) => waitUntil(() => child.output.includes(text));

  before(async () => {
    child = spawnScript(server, 'server/src/main.ts');
    childUrl = await waitForServerUrl(child);
  });
  after(() => child.kill('SIGKILL'));

  test('says that video needs a relay', async () => {
    await assert.doesNotReject(waitForOutput('TURN_URLS is not set'));
  });

  test('says that a proxy needs TRUST_PROXY', async () => {
    await createChildClient().call('getHealth', {}, { headers: { 'X-Forwarded-For': '10.0.0.1' } });
    await assert.doesNotReject(waitForOutput('TRUST_PROXY is not set'));
  });

  test("announces the first process's write, and serves it from that process's cursor", async () => {
    const { admin, member } = await server.createStudio();
    const { cursor } = await member.call('pullChanges');
    const socket = await member.connectSocket(childUrl);

    await admin.call('updateStudio', { name: 'Renamed' });

    await socket.waitForEvent('sync');
    const { replace, records } = await createChildClient(member).call('pullChanges', { cursor });
    assert.deepEqual([replace, records.studios[0].name], [[], 'Renamed']);
  });

  test('delivers a message to a socket of the first process', async () => {
    const studio = await server.createStudio();
    const { projectId } = await createLoftProject(studio);
    const senderSocket = await studio.member.connectSocket(childUrl);
    const recipientSocket = await studio.client.connectSocket();
    const threadId = getThreadId(projectId, 'client');

    await senderSocket.emitWithAck('message:send', { id: randomUUID(), threadId, body: 'Hello' });

    assert.equal((await recipientSocket.waitForEvent('message:new')).body, 'Hello');
  });

  test('receives call signalling from the first process', async () => {
    const studio = await server.createStudio();
    const call = await insertCurrentCall(studio, [studio.member, studio.client]);
    const recipient = await enterRoom(studio.client, call, { serverUrl: childUrl });
    const sender = await enterRoom(studio.member, call);
    const signal = { type: 'offer', attempt: 1, sdp: 'v=0' };

    await sender.socket.emitWithAck('call-room:signal', { toPeerId: recipient.peerId, signal });

    assert.deepEqual((await recipient.socket.waitForEvent('call-room:signal')).signal, signal);
  });

  test('serves a file that the first process stored', async () => {
    const studio = await server.createStudio();
    const { projectId } = await createLoftProject(studio);
    const id = randomUUID();
    await studio.admin.call('uploadFile', { id, projectId }, { file: new Blob(['Plan']) });
    assert.equal(
      String(await createChildClient(studio.admin).call('downloadFile', { id })),
      'Plan',
    );
  });

  test('ends a session that signs out at the first process', async () => {
    const { member } = await server.createStudio();
    const disconnection = once(await member.connectSocket(childUrl), 'disconnect');

    await server.signedOut.call('logout', { refreshToken: member.refreshToken });

    assert.equal((await disconnection)[0], 'io server disconnect');
    await assert.rejects(createChildClient(member).call('pullChanges'), { status: 401 });
  });

  test('closes the socket of a user whom the first process deactivates', async () => {
    const { admin, member } = await server.createStudio();
    const disconnection = once(await member.connectSocket(childUrl), 'disconnect');
    await admin.call('deactivateUser', { id: member.id });
    assert.equal((await disconnection)[0], 'io server disconnect');
  });

  test('shares rate limits with the first process', async () => {
    const input = { email: generateEmail() };
    for (let count = 0; count < LINK_REQUESTS.maxCount; count++)
      await server.signedOut.call('requestPasswordReset', input);
    await assert.rejects(createChildClient().call('requestPasswordReset', input), { status: 429 });
  });

  test('does not repeat a reminder that both processes find due', async () => {
    const studio = await server.createStudio();
    const now = new Date().toISOString();
    await insertCurrentCall(studio, [studio.member, studio.client], {
      scheduledAt: addMinutes(now, -60),
      startsAt: addMinutes(now, 60),
    });
    const unlockStudio = await lockStudio(server, studio.id);
    await server.query('update calls set starts_at = now() where studio_id = $1', [studio.id]);

    // A process runs two jobs at a time, so three blocked jobs span both processes.
    const jobCount = 3;
    for (let count = 0; count < jobCount; count++)
      await enqueueJob(server.services.db, dueCallsJob, {});
    await waitForBlockedWrite(server, jobCount);
    await unlockStudio();
    await server.waitForJobs();

    const mails = server.mailbox.listMails(studio.client.email);
    assert.equal(mails.filter(({ subject }) => subject.startsWith('Reminder')).length, 1);
  });

  test('finishes a running write on SIGTERM and exits with 0', async () => {
    const { id, admin } = await server.createStudio();
    const unlockStudio = await lockStudio(server, id);
    const pendingResponse = createChildClient(admin).request('updateStudio', { name: 'Renamed' });
    await waitForBlockedWrite(server);
    const exit = once(child, 'exit');
    child.kill('SIGTERM');
    await waitForOutput('Stopping on SIGTERM');
    await unlockStudio();

    assert.equal((await pendingResponse).status, 200);
    assert.deepEqual(await exit, [0, null], child.output);
  });
});
