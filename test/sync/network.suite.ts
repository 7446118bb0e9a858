import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectRejectedEntries } from '@/store/outbox/selectors';
import { SYNCED_AT_KEY } from '@/store/replica/manifest';

import { server } from '../support/shared-server';
import { waitUntil } from '../support/wait-until';
import { failRequest, launchMemberApp } from './test-app';

const buildFirewallPage = () => new Response('<html>Blocked</html>', { status: 403 });

async function syncRepeatedly(app) {
  for (let attempt = 0; attempt < 8; attempt += 1) await app.syncNow();
}

test('a write that a firewall refuses does not block later writes', async (testContext) => {
  const { app, buildTaskInput, listServerTitles } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = async (url, request) =>
    request.body?.includes('<script>') ? buildFirewallPage() : fetch(url, request);

  await app.submitWrite('createTask', buildTaskInput('<script>'));
  await app.submitWrite('createTask', buildTaskInput('Accepted'));
  await syncRepeatedly(app);

  assert.deepEqual(await listServerTitles(), ['Accepted']);
  assert.equal((await app.waitForRejection()).subject, '<script>');
});

test('a captive portal that answers 403 rejects no write', async (testContext) => {
  const { app, buildTaskInput } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = async () => buildFirewallPage();

  await app.submitWrite('createTask', buildTaskInput('Waits'));
  await syncRepeatedly(app);

  assert.deepEqual(selectRejectedEntries(app.getState()), []);
});

test('a request that fails while a pull is being saved does not leave the app offline', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = (url, request) =>
    url.includes('/sync') ? fetch(url, request) : failRequest();
  app.faults.beforeWrite = async (key) => {
    if (key !== SYNCED_AT_KEY) return;
    app.faults.beforeWrite = () => {};
    await assert.rejects(app.callEndpoint('listSessions', {}));
  };

  await app.syncNow();

  assert.equal(app.getState().sync.isOnline, false);
  await waitUntil(() => app.getState().sync.isOnline);
});
