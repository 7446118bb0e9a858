import assert from 'node:assert/strict';
import { test } from 'node:test';

import { updatePreferences } from '@/store/preferences/slice';
import { selectCurrentUser, selectSessionStatus } from '@/store/session/selectors';

import { SAMPLE_PHOTO } from '../support/memory-device';
import { server } from '../support/shared-server';
import { waitUntil } from '../support/wait-until';
import { buildErrorResponse, failRequest, launchApp, launchMemberApp } from './test-app';

/** Answers 401 to every request until a refresh has succeeded. */
function expireAccessToken(app, handleRefresh = fetch) {
  app.faults.handleRequest = async (url, request) => {
    if (!url.endsWith('/auth/refresh')) return buildErrorResponse(401, 'unauthenticated');
    const response = await handleRefresh(url, request);
    app.faults.handleRequest = fetch;
    return response;
  };
}

const waitForSignOut = (app) =>
  waitUntil(() => selectSessionStatus(app.getState()) === 'signedOut');

/** Queues a task offline, and then has the server end the session. */
async function revokeWithUnsentTask({ app, member, buildTaskInput }) {
  app.faults.handleRequest = failRequest;
  await app.submitWrite('createTask', buildTaskInput('Unsent'));
  await server.query('delete from sessions where user_id = $1', [member.id]);
  app.faults.handleRequest = fetch;
  await app.syncNow();
  await waitForSignOut(app);
}

test('a wrong password is invalid_credentials', async (testContext) => {
  const { member } = await server.createStudio();
  const app = await launchApp(testContext, server);
  await assert.rejects(app.signIn({ email: member.email, password: 'incorrect' }), {
    code: 'invalid_credentials',
  });
});

test('signing in without a network is no_connection', async (testContext) => {
  const { member } = await server.createStudio();
  const app = await launchApp(testContext, server, { handleRequest: failRequest });
  await assert.rejects(app.signInAndSync(member), { code: 'no_connection' });
});

test('a launch without a network stays signed in', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  const offlineApp = await app.relaunch({ handleRequest: failRequest });
  await offlineApp.syncNow();
  assert.equal(selectSessionStatus(offlineApp.getState()), 'signedInOffline');
});

test('concurrent 401s share one refresh', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  expireAccessToken(app);

  await Promise.all([1, 2, 3].map(() => app.callEndpoint('listSessions', {})));

  assert.equal(app.requestedPaths.filter((path) => path === '/auth/refresh').length, 1);
});

test('a network failure during a refresh does not sign out', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  expireAccessToken(app, failRequest);

  await app.syncNow();

  assert.equal(selectSessionStatus(app.getState()), 'signedInOffline');
});

test('deactivation signs an open app out through its socket', async (testContext) => {
  const { app, admin, member } = await launchMemberApp(testContext, server, { hasSocket: true });
  await admin.call('deactivateUser', { id: member.id });
  await waitForSignOut(app);
  assert.equal(app.getState().session.wasRevoked, true);
});

test("a forced sign-out keeps the outbox for the user's return", async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  await revokeWithUnsentTask(fixture);

  await fixture.app.signInAndSync(fixture.member);

  assert.deepEqual(await fixture.listServerTitles(), ['Unsent']);
});

test('another user on the same phone neither sees nor sends a kept outbox', async (testContext) => {
  const fixture = await launchMemberApp(testContext, server);
  await revokeWithUnsentTask(fixture);

  await fixture.app.signInAndSync(fixture.admin);

  assert.deepEqual([fixture.app.listTitles(), await fixture.listServerTitles()], [[], []]);
});

test("a pull that returns after a change of user does not reach the new user's replica", async (testContext) => {
  const { app, admin, client, buildTaskInput } = await launchMemberApp(testContext, server);
  await admin.call('createTask', buildTaskInput('Staff only'));
  let releaseResponse;
  app.faults.handleRequest = async (url, request) => {
    app.faults.handleRequest = fetch;
    const response = await fetch(url, request);
    await new Promise((resolve) => (releaseResponse = resolve));
    return response;
  };
  const delayedSync = app.syncNow();
  await waitUntil(() => releaseResponse);

  await app.signOut();
  await app.signInAndSync(client);
  releaseResponse();
  await delayedSync;

  assert.deepEqual(app.listTitles(), []);
});

test('signing out leaves no records, tokens or files on the phone', async (testContext) => {
  const { app, projectId } = await launchMemberApp(testContext, server);
  app.faults.handleRequest = failRequest;
  app.disk.files.set('documents/files/thumbnail', new Uint8Array(1));
  await app.queueUpload(SAMPLE_PHOTO, { projectId });

  await app.signOut();

  const { tokens, values, files } = app.disk;
  assert.deepEqual([...tokens.keys(), ...values.keys(), ...files.keys()].sort(), [
    'persist:launch-figures',
    'persist:preferences',
  ]);
});

test('signing out ends the session on the server', async (testContext) => {
  const { app, member } = await launchMemberApp(testContext, server);
  const countSessions = async () => (await member.call('listSessions')).sessions.length;
  assert.equal(await countSessions(), 2);

  await app.signOut();

  await waitUntil(async () => (await countSessions()) === 1);
});

test('the current user stays readable after a sign-out, for screens not yet unmounted', async (testContext) => {
  const { app, member } = await launchMemberApp(testContext, server);
  await app.signOut();
  assert.equal(selectCurrentUser(app.getState()).id, member.id);
});

test('preferences outlast a sign-out and a relaunch', async (testContext) => {
  const { app } = await launchMemberApp(testContext, server);
  app.store.dispatch(updatePreferences({ language: 'he' }));
  await app.signOut();

  assert.equal((await app.relaunch()).getState().preferences.language, 'he');
});

test("the crash reporter gets the user's id and role only", async (testContext) => {
  const { app, member } = await launchMemberApp(testContext, server);
  assert.deepEqual(app.device.crashReports.user, { id: member.id, role: 'member' });
});

test('an online-only write that outlasts its session is not sent as the next user', async (testContext) => {
  const { app, admin, client, projectId, buildTaskInput } = await launchMemberApp(
    testContext,
    server,
  );
  let failStalledRequest;
  app.faults.handleRequest = (url, request) =>
    url.endsWith('/tasks')
      ? new Promise((_resolve, reject) => (failStalledRequest = reject))
      : fetch(url, request);
  await app.submitWrite('createTask', buildTaskInput('Stalled'));
  const write = app.submitWrite('updateProjectTeam', { id: projectId, clientUserIds: [client.id] });
  await waitUntil(() => failStalledRequest);

  await app.signOut();
  await app.signInAndSync(admin);
  failStalledRequest();

  await assert.rejects(write, { code: 'unauthenticated' });
});

test("after a launch with unreadable tokens, the next user gets none of the previous user's files", async (testContext) => {
  const { app, client } = await launchMemberApp(testContext, server);
  app.disk.files.set('documents/files/thumbnail', new Uint8Array(1));
  testContext.mock.method(app.disk.tokens, 'get', () => {
    throw new Error('Simulated keystore failure');
  });

  await app.relaunch({ user: client });

  assert.equal(app.disk.files.size, 0);
});
