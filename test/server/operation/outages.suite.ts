import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTransport } from 'nodemailer';

import { startTcpProxy } from '../../../dev/automation/tcp-proxy';
import { runMaintenanceQuery } from '../../../dev/database';
import { lockStudio, waitForBlockedWrite } from '../../support/studio-lock';
import { waitUntil } from '../../support/wait-until';
import { logLines, server, unlockAbandonedJobs } from './logged-server';

async function disconnectDatabase() {
  const { name } = server.database;
  await runMaintenanceQuery(`alter database ${name} allow_connections false`);
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [name],
  );
  await waitUntil(async () => (await countConnections('%')) === 0);
}

async function reconnectDatabase() {
  await runMaintenanceQuery(`alter database ${server.database.name} allow_connections true`);
  // The job worker and the socket adapter each listen on a connection of their own.
  await waitUntil(async () => (await countConnections('listen%')) === 2);
}

async function countConnections(queryPattern: string) {
  const { rowCount } = await runMaintenanceQuery(
    'select from pg_stat_activity where datname = $1 and query ilike $2',
    [server.database.name, queryPattern],
  );
  return rowCount;
}

test('a write whose database connection is cut answers 503, and succeeds when repeated', async () => {
  const { id, admin } = await server.createStudio();
  const renameStudio = () =>
    admin.request('updateStudio', { name: 'Renamed' }, { idempotencyKey: 'rename' });
  const unlockStudio = await lockStudio(server, id);
  const pendingResponse = renameStudio();
  await waitForBlockedWrite(server);
  await server.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  const { status, body } = await pendingResponse;
  await unlockStudio();

  assert.deepEqual([status, body.error.code], [503, 'server_unavailable']);
  assert.equal((await renameStudio()).body.records.studios[0].name, 'Renamed');
});

test('a database outage gives 503, and writes and socket events resume after it', async () => {
  const { admin, member } = await server.createStudio();
  const socket = await member.connectSocket();

  await disconnectDatabase();
  const responses = await Promise.all([
    server.signedOut.request('getHealth'),
    server.signedOut.request('requestPasswordReset', { email: admin.email }),
    admin.request('updateStudio', { name: 'Lost' }),
  ]);
  await reconnectDatabase();

  assert.deepEqual(
    responses.map((response) => response.status),
    [503, 503, 503],
  );
  await admin.call('updateStudio', { name: 'Recovered' });
  await assert.doesNotReject(socket.waitForEvent('sync'));
});

test('a mail whose job was running when the database was lost is sent afterwards', async (context) => {
  const { email } = (await server.createStudio()).member;
  async function failWithDatabase() {
    await disconnectDatabase();
    throw new Error('SMTP failed');
  }
  context.mock.method(server.services.mailer, 'sendMail', failWithDatabase, { times: 1 });
  await server.signedOut.call('requestPasswordReset', { email });
  await waitUntil(() => logLines.some((line) => line.includes('Could not restart the job runner')));
  await reconnectDatabase();

  await unlockAbandonedJobs();

  assert.equal((await server.mailbox.takeMail(email)).subject, 'Reset your Traklin password');
});

test('mail queued while the SMTP server is down goes out by itself afterwards', async (context) => {
  const { email } = (await server.createStudio()).member;
  const smtpProxy = await startTcpProxy(server.mailbox.url);
  context.after(() => smtpProxy.close());
  const transport = createTransport(smtpProxy.url.replace('http:', 'smtp:'));
  context.mock.method(server.services.mailer, 'sendMail', (mail) => transport.sendMail(mail));
  logLines.length = 0;

  smtpProxy.setBlocked(true);
  await server.signedOut.call('requestPasswordReset', { email });
  await waitUntil(() => logLines.some((line) => /Failed task.*send_password_link/.test(line)));
  smtpProxy.setBlocked(false);

  assert.equal((await server.mailbox.takeMail(email)).subject, 'Reset your Traklin password');
});
