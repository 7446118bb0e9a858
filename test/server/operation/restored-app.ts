import assert from 'node:assert/strict';

import { compareStrings } from '@traklin/domain/core/compare';
import { RECORD_KINDS } from '@traklin/domain/records';

import { selectSessionStatus } from '@/store/session/selectors';

import { createTestUser } from '../../support/studio';
import { waitUntil } from '../../support/wait-until';
import { launchApp } from '../../sync/test-app';

/** Launches the app on `disk`, expects a forced sign-out, signs in again and sends the outbox. */
export async function signInAfterRestore(context, restoredServer, disk, credentials) {
  const app = await launchApp(context, restoredServer, { disk });
  await app.syncNow();
  await waitUntil(() => selectSessionStatus(app.getState()) === 'signedOut');
  await app.signInAndSync(credentials);
  await app.waitForEmptyOutbox();
  return app;
}

export async function assertEqualsFreshSync(app, restoredServer, { email, password }) {
  const grant = await restoredServer.signedOut.call('login', { email, password });
  const expectedRecords = await createTestUser(restoredServer.url, grant).pullAll();
  const entries = RECORD_KINDS.map((kind) => [
    kind,
    app.listRecords(kind).toSorted((first, second) => compareStrings(first.id, second.id)),
  ]);
  assert.deepEqual(Object.fromEntries(entries), expectedRecords);
}
