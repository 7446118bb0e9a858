import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { processDueCalls } from '@traklin/server/calls/due-calls';

import { selectSessionStatus } from '@/store/session/selectors';

import { startTestServer } from '../../support/server';
import { createTestUser } from '../../support/studio';
import { failRequest, launchApp } from '../../sync/test-app';
import { logger } from './logged-server';
import { readReleasePhone, RELEASES_DIRECTORY, restoreReleaseData } from './release-fixture';
import { assertEqualsFreshSync, signInAfterRestore } from './restored-app';

const versions = readdirSync(RELEASES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

for (const version of versions) {
  test(`the data of release ${version}`, async (context) => {
    const server = await startTestServer({
      adapters: { logger },
      restoreData: (settings) => restoreReleaseData(version, settings),
    });
    context.after(() => server.stop());
    // The scheduled job would otherwise mark the fixture's call as done at any point of the test.
    await processDueCalls(server.services, new Date().toISOString());
    const { disk, credentials } = await readReleasePhone(version);

    await context.test('opens offline with its replica and its outbox', async (subtestContext) => {
      const app = await launchApp(subtestContext, server, { disk, handleRequest: failRequest });
      await app.syncNow();

      assert.equal(selectSessionStatus(app.getState()), 'signedInOffline');
      assert.equal(app.listRecords('items').length, 3);
      assert.deepEqual(
        app.getState().outbox.entries.map((entry) => entry.endpointName),
        ['createTask', 'updateTask', 'sendMessage', 'uploadFile'],
      );
    });

    await context.test('sends its outbox and converges', async (subtestContext) => {
      const app = await signInAfterRestore(subtestContext, server, disk, credentials);
      assert.ok(app.listTitles().includes('Unsent'));
      await assertEqualsFreshSync(app, server, credentials);
    });

    await context.test('serves the stored file and the queued one', async () => {
      const user = createTestUser(server.url, await server.signedOut.call('login', credentials));
      const { files } = await user.pullAll();
      assert.equal(files.length, 2);
      for (const { id, sizeBytes } of files)
        assert.equal((await user.call('downloadFile', { id })).length, sizeBytes);
    });
  });
}
