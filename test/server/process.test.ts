import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';

import { createLogger } from '@traklin/server/logger';
import { parseEnvironment, serverEnvironmentSchema } from '@traklin/server/settings';

import { runMaintenanceQuery } from '../../dev/database';
import { createTestClient } from '../support/api-client';
import { getMailLink } from '../support/mailbox';
import { startTestServer } from '../support/server';
import { buildEnvironment, spawnScript, waitForServerUrl } from '../support/server-process';
import { generateEmail } from '../support/studio';
import { lockStudio, waitForBlockedWrite } from '../support/studio-lock';
import { waitUntil } from '../support/wait-until';

const PUBLIC_URL = 'https://traklin.example.com';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({ settings: { publicUrl: PUBLIC_URL }, adapters: { logger } });
after(() => server.stop());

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

test('missing and invalid settings are named together, without their values', () => {
  const invalidEnvironment = {
    ...buildEnvironment(server),
    AUTH_SECRET: 'short',
    SMTP_URL: '',
    FILES_DIR: undefined,
  };
  assert.throws(() => parseEnvironment(serverEnvironmentSchema, invalidEnvironment), {
    message:
      'AUTH_SECRET must have at least 32 characters; SMTP_URL is not set; FILES_DIR is not set. See .env.example.',
  });
});

test("studio:create prints a link that sets the first admin's password", async () => {
  const [email, password] = [generateEmail(), randomUUID()];
  const command = spawnScript(server, 'server/src/create-studio-command.ts', [
    '--name=Atelier',
    `--email=${email}`,
    '--currency=ils',
    '--time-zone=Asia/Jerusalem',
  ]);
  assert.deepEqual(await once(command, 'close'), [0, null], command.output);

  const [, token] = command.output.split(`${PUBLIC_URL}/password?token=`);
  await server.signedOut.call('setPassword', { token, password });
  const { user, studio } = await server.signedOut.call('login', { email, password });
  assert.deepEqual(
    [user.role, studio.name, studio.defaultCurrency, studio.weekStart],
    ['admin', 'Atelier', 'ILS', 'sun'],
  );
});

test('the production server, as a second process', async (context) => {
  const child = spawnScript(server, 'server/src/main.ts');
  context.after(() => child.kill('SIGKILL'));
  const url = await waitForServerUrl(child);
  const { id, admin, member } = await server.createStudio();

  await context.test('says that video needs a relay', async () => {
    await assert.doesNotReject(waitUntil(() => child.output.includes('TURN_URLS is not set')));
  });

  await context.test('closes the socket of a user whom the first process deactivates', async () => {
    const socket = await member.connectSocket(url);
    const disconnection = once(socket, 'disconnect');
    await admin.call('deactivateUser', { id: member.id });
    assert.equal((await disconnection)[0], 'io server disconnect');
  });

  await context.test('finishes a running write on SIGTERM and exits with 0', async () => {
    const unlockStudio = await lockStudio(server, id);
    const pendingResponse = createTestClient(url, admin.accessToken).request('updateStudio', {
      name: 'Renamed',
    });
    await waitForBlockedWrite(server);
    const exit = once(child, 'exit');
    child.kill('SIGTERM');
    await waitUntil(() => child.output.includes('Stopping on SIGTERM'));
    await unlockStudio();

    assert.equal((await pendingResponse).status, 200);
    assert.deepEqual(await exit, [0, null], child.output);
  });
});

test('the log holds no password, token or record text, also when a query fails', async () => {
  const { admin } = await server.createStudio();
  const recordText = randomUUID();
  const grant = await server.signedOut.call('login', {
    email: admin.email,
    password: admin.password,
  });
  await server.signedOut.call('requestPasswordReset', { email: admin.email });
  const link = getMailLink(await server.mailbox.takeMail(admin.email));
  await fetch(server.url + link.pathname + link.search);
  await server.query(
    `alter table studios add constraint fail_on_purpose check (name <> '${recordText}')`,
  );
  await assert.rejects(admin.call('updateStudio', { name: recordText }), { status: 500 });

  const log = logLines.join('');
  assert.match(log, /fail_on_purpose/);
  for (const secret of [
    recordText,
    admin.email,
    admin.password,
    admin.accessToken,
    grant.refreshToken,
    link.searchParams.get('token'),
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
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

  await server.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '4 minutes'`,
  );
  await server.query(`select graphile_worker.add_job('unlock_abandoned_jobs')`);

  assert.equal((await server.mailbox.takeMail(email)).subject, 'Reset your Traklin password');
});

test('every scheduled job runs without failing', async () => {
  const jobs = server.services.features.flatMap((feature) => feature.jobs ?? []);
  for (const job of jobs.filter(({ cron }) => cron))
    await assert.doesNotReject(job.run({}, server.services), job.name);
});
