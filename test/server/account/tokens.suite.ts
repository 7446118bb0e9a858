import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';

import { createTestClient } from '../../support/api-client';
import { server } from '../../support/shared-server';
import { logIn } from './fixture';

const { member } = await server.createStudio();

const refreshSession = ({ refreshToken }) =>
  server.signedOut.call('refreshSession', { refreshToken });

async function getPullStatus(accessToken: string) {
  return (await createTestClient(server.url, accessToken).request('pullChanges')).status;
}

function backdateSession({ accessToken }, interval: string) {
  return server.query(
    `with backdated_tokens as (
      update refresh_tokens set created_at = created_at - $2::interval where session_id = $1)
    update sessions set last_used_at = last_used_at - $2::interval where id = $1`,
    [decodeJwt(accessToken).sid, interval],
  );
}

test('a refresh rotates the refresh token and grants a working access token', async () => {
  const first = await logIn(member);
  const second = await refreshSession(first);
  assert.notEqual(second.refreshToken, first.refreshToken);
  assert.equal(await getPullStatus(second.accessToken), 200);
});

test('a refresh token stays valid while its replies are lost', async () => {
  const first = await logIn(member);
  await refreshSession(first);
  await refreshSession(first);
  const third = await refreshSession(await refreshSession(first));
  assert.equal(await getPullStatus(third.accessToken), 200);
});

test('the reply to the earlier of two refreshes with one token stays valid', async () => {
  const first = await logIn(member);
  const earlierReply = await refreshSession(first);
  await refreshSession(first);
  assert.equal((await refreshSession(earlierReply)).user.id, member.id);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const first = await logIn(member);
  const third = await refreshSession(await refreshSession(first));

  await assert.rejects(refreshSession(first), { status: 401 });
  await assert.rejects(refreshSession(third), { status: 401 });
  assert.equal(await getPullStatus(third.accessToken), 401);
});

test('using both successors of one refresh token ends the session', async () => {
  const first = await logIn(member);
  const [ownGrant, attackerGrant] = await Promise.all([
    refreshSession(first),
    refreshSession(first),
  ]);
  await refreshSession(attackerGrant);

  await assert.rejects(refreshSession(ownGrant), { status: 401 });
  assert.equal(await getPullStatus(attackerGrant.accessToken), 401);
});

test('a session survives 180 idle days and the nightly pruning', async () => {
  const session = await logIn(member);
  await backdateSession(session, '180 days');
  await refreshSession(session);
  await backdateSession(session, '180 days');
  await server.query(`select graphile_worker.add_job('prune_credentials')`);
  await server.waitForJobs();

  assert.deepEqual(
    await server.query(
      `select last_error from graphile_worker.jobs where task_identifier = 'prune_credentials'`,
    ),
    [],
  );
  assert.equal((await refreshSession(session)).user.id, member.id);
});

test('a session expires after 181 idle days', async () => {
  const session = await logIn(member);
  await backdateSession(session, '181 days 1 minute');
  await assert.rejects(refreshSession(session), { status: 401 });
});

test('the database does not hold a refresh token', async () => {
  const { refreshToken } = await logIn(member);
  const rows = await server.query(
    'select * from refresh_tokens join sessions on sessions.id = session_id',
  );
  assert.ok(!JSON.stringify(rows).includes(refreshToken));
});

test('an access token lasts 15 minutes', () => {
  const { iat: issuedAt, exp: expiresAt } = decodeJwt(member.accessToken);
  assert.equal(Math.round((expiresAt - issuedAt) / 60), 15);
});

test('an access token that has been accepted is refused once it expires', async (context) => {
  const { getSessionId } = server.services.accessTokens;
  await getSessionId(member.accessToken);
  context.mock.timers.enable({ apis: ['Date'], now: decodeJwt(member.accessToken).exp * 1_000 });
  await assert.rejects(getSessionId(member.accessToken), { code: 'unauthenticated' });
});

test('an expired, unsigned or wrongly signed access token is refused', async () => {
  const claims = decodeJwt(member.accessToken);
  const signToken = (payload, secret) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));
  const { authSecret } = server.settings;

  assert.equal(await getPullStatus(await signToken(claims, authSecret)), 200);
  assert.equal(
    await getPullStatus(await signToken({ ...claims, exp: claims.iat - 1 }, authSecret)),
    401,
  );
  assert.equal(await getPullStatus(await signToken(claims, `other-${authSecret}`)), 401);
  assert.equal(await getPullStatus(new UnsecuredJWT(claims).encode()), 401);
});

test("the list of devices holds the caller's own, most recent first", async () => {
  const { admin } = await server.createStudio();
  const phone = await logIn(admin, { deviceName: 'Pixel 9' });
  const { sessions } = await phone.call('listSessions');
  assert.deepEqual(
    sessions.map(({ deviceName, isCurrent }) => [deviceName, isCurrent]),
    [
      ['Pixel 9', true],
      ['', false],
    ],
  );
});
