import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { createPasswordLink } from '@traklin/server/account/password-links';
import { writeBackup } from '@traklin/server/backup/write-backup';

import { getDatabaseUrl } from '../../../dev/database';
import { startTestServer } from '../../support/server';
import { lockTable, waitForBlockedWrite } from '../../support/studio-lock';
import { createTestUser } from '../../support/studio';
import { failRequest, launchMemberApp } from '../../sync/test-app';
import { server } from './logged-server';
import { countStoredUploads } from './partial-upload';
import { assertEqualsFreshSync, signInAfterRestore } from './restored-app';

const skip = spawnSync('pg_dump', ['--version']).error && 'pg_dump is not on PATH';

async function createTemporaryDirectory(context) {
  const directory = await mkdtemp(join(tmpdir(), 'traklin-backup-'));
  context.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Takes a backup, and runs `work` after its snapshot but before it has copied any file. */
async function backUpDuring(backupDirectory, work) {
  const unlockTable = await lockTable(server, 'drizzle.__drizzle_migrations');
  async function runWork() {
    await waitForBlockedWrite(server);
    await work();
  }
  await Promise.all([
    writeBackup(server.settings, backupDirectory),
    runWork().finally(unlockTable),
  ]);
}

/** Follows the steps in docs/OPERATIONS.md. AUTH_SECRET stays the same. */
function startRestoredServer(backupDirectory) {
  return startTestServer({
    settings: { authSecret: server.settings.authSecret },
    async restoreData({ databaseUrl, filesDirectory }) {
      await promisify(execFile)('pg_restore', [
        '--single-transaction',
        '--no-owner',
        `--dbname=${databaseUrl}`,
        join(backupDirectory, 'database.dump'),
      ]);
      await cp(join(backupDirectory, 'files'), filesDirectory, { recursive: true });
    },
  });
}

test('after a backup has been restored', { skip }, async (context) => {
  const { app, ...studio } = await launchMemberApp(context, server);
  const { admin, member, client, projectId, buildTaskInput } = studio;
  const fileId = randomUUID();
  await admin.call('uploadFile', { id: fileId, projectId }, { file: new Blob(['Plan']) });
  await admin.call('createTask', buildTaskInput('Backed up'));
  const token = await createPasswordLink(server.services.db, client.id, 'reset');

  const backupDirectory = join(await createTemporaryDirectory(context), 'backup');
  await backUpDuring(backupDirectory, async () => {
    await admin.call('deleteFile', { id: fileId });
    await server.waitForJobs();
  });
  await server.signedOut.call('setPassword', { token, password: randomUUID() });
  await admin.call('createTask', buildTaskInput('Not backed up'));
  await app.syncNow();
  app.faults.handleRequest = failRequest;
  await app.submitWrite('createTask', buildTaskInput('Unsent'));
  app.stop();

  const restoredServer = await startRestoredServer(backupDirectory);
  context.after(() => restoredServer.stop());
  const { signedOut } = restoredServer;

  await context.test('no access token or refresh token works', async () => {
    const responses = await Promise.all([
      createTestUser(restoredServer.url, admin).request('pullChanges'),
      signedOut.request('refreshSession', { refreshToken: client.refreshToken }),
    ]);
    assert.deepEqual(
      responses.map(({ status }) => status),
      [401, 401],
    );
  });

  await context.test('a link that was used since the backup stays invalid', async () => {
    await assert.rejects(signedOut.call('setPassword', { token, password: randomUUID() }), {
      code: 'link_invalid',
    });
  });

  await context.test('a file that was deleted during the backup is served', async () => {
    const grant = await signedOut.call('login', { email: admin.email, password: admin.password });
    const restoredAdmin = createTestUser(restoredServer.url, grant);
    assert.equal(String(await restoredAdmin.call('downloadFile', { id: fileId })), 'Plan');
  });

  await context.test('the original server removes that file later', async () => {
    await server.runDelayedJobs();
    assert.equal(await countStoredUploads(studio.id), 0);
  });

  await context.test('a phone signs in, sends its outbox and converges', async (subtestContext) => {
    const restoredApp = await signInAfterRestore(subtestContext, restoredServer, app.disk, member);
    assert.deepEqual(restoredApp.listTitles(), ['Backed up', 'Unsent']);
    await assertEqualsFreshSync(restoredApp, restoredServer, member);
  });
});

test('a failed backup leaves no directory', async (context) => {
  const directory = await createTemporaryDirectory(context);
  const source = {
    ...server.settings,
    databaseUrl: getDatabaseUrl(`${server.database.name}_absent`),
  };
  await assert.rejects(writeBackup(source, join(directory, 'backup')), { code: '3D000' });
  assert.deepEqual(await readdir(directory), []);
});
