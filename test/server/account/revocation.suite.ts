import assert from 'node:assert/strict';
import { test } from 'node:test';

import { disconnectEndedSessions } from '@traklin/server/sockets/session-sweep';
import { startServer } from '@traklin/server/start-server';

import { createTestClient } from '../../support/api-client';
import { insertProjectRecords } from '../../support/project-records';
import { server } from '../../support/shared-server';
import { waitUntil } from '../../support/wait-until';
import { generatePassword, logIn, requestResetToken } from './fixture';

const REVOCATIONS = {
  logout: ({ member }) => server.signedOut.call('logout', { refreshToken: member.refreshToken }),
  deactivation: ({ admin, member }) => admin.call('deactivateUser', { id: member.id }),
  'deleting the account': ({ member }) =>
    member.call('deleteAccount', { password: member.password }),
  'a password reset': async ({ member }) =>
    server.signedOut.call('setPassword', {
      token: await requestResetToken(member),
      password: generatePassword(),
    }),
  'a change of password on another device': async ({ member }) =>
    (await logIn(member)).call('changePassword', {
      currentPassword: member.password,
      newPassword: generatePassword(),
    }),
  'a remote sign-out': async ({ member }) => {
    const { sessions } = await member.call('listSessions');
    await (await logIn(member)).call('revokeSession', { id: sessions[0].id });
  },
};

test('on a second server of the same database', async (context) => {
  const secondServer = await startServer(server.settings, server.adapters);
  context.after(() => secondServer.stop());

  for (const [description, revokeAccess] of Object.entries(REVOCATIONS)) {
    await context.test(`${description} ends requests, refreshes and sockets`, async () => {
      const studio = await server.createStudio();
      const { member } = studio;
      const client = createTestClient(secondServer.url, member.accessToken);
      const socket = await member.connectSocket(secondServer.url);

      await revokeAccess(studio);

      await assert.rejects(client.call('pullChanges'), { status: 401 });
      await waitUntil(() => socket.disconnected);
      await assert.rejects(client.call('refreshSession', { refreshToken: member.refreshToken }), {
        status: 401,
      });
      await assert.rejects(member.connectSocket(secondServer.url), { message: 'unauthenticated' });
    });
  }
});

test('a change of password keeps the session that made it', async () => {
  const { member } = await server.createStudio();
  await member.call('changePassword', {
    currentPassword: member.password,
    newPassword: generatePassword(),
  });
  assert.equal((await member.request('pullChanges')).status, 200);
});

test('a change of role applies to the next request', async () => {
  const { admin, addUser } = await server.createStudio();
  const secondAdmin = await addUser('admin');
  await admin.call('updateUser', { id: secondAdmin.id, role: 'member' });
  await assert.rejects(secondAdmin.call('updateStudio', { name: 'Renamed' }), { status: 403 });
});

test('a change of role applies to an open socket', async () => {
  const studio = await server.createStudio();
  const { teamThread } = await insertProjectRecords(studio);
  const socket = await studio.member.connectSocket();
  const buildMessage = () => ({
    id: crypto.randomUUID(),
    threadId: teamThread.id,
    body: 'Team only',
  });

  await studio.admin.call('updateUser', { id: studio.member.id, role: 'client' });
  await studio.admin.call('sendMessage', buildMessage());

  assert.equal((await socket.emitWithAck('message:send', buildMessage())).error.code, 'not_found');
  assert.deepEqual(socket.listPayloads('message:new'), []);
});

test('the sweep closes only the sockets whose session ended without a notification', async () => {
  const { admin, member } = await server.createStudio();
  const [adminSocket, memberSocket] = [await admin.connectSocket(), await member.connectSocket()];
  await server.query('delete from sessions where user_id = $1', [member.id]);

  await disconnectEndedSessions(server.services);

  await waitUntil(() => memberSocket.disconnected);
  assert.equal(adminSocket.connected, true);
});
