import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';

import { parseEnvironment, serverEnvironmentSchema } from '@traklin/server/settings';

import { getMailLink } from '../../support/mailbox';
import { buildEnvironment, spawnScript } from '../../support/server-process';
import { generateEmail } from '../../support/studio';
import { logLines, server } from './logged-server';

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

  const [, token] = command.output.split(`${server.settings.publicUrl}/password?token=`);
  await server.signedOut.call('setPassword', { token, password });
  const { user, studio } = await server.signedOut.call('login', { email, password });
  assert.deepEqual(
    [user.role, studio.name, studio.defaultCurrency, studio.weekStart],
    ['admin', 'Atelier', 'ILS', 'sun'],
  );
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

test('every scheduled job runs without failing', async () => {
  const jobs = server.services.features.flatMap((feature) => feature.jobs ?? []);
  for (const job of jobs.filter(({ cron }) => cron))
    await assert.doesNotReject(job.run({}, server.services), job.name);
});
