import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { LOGIN_FAILURES } from '@traklin/server/account/limits';

import { server } from '../../support/shared-server';
import { generateEmail } from '../../support/studio';
import {
  buildInvitation,
  generateNetworkOptions,
  generatePassword,
  logIn,
  requestResetToken,
} from './fixture';

const requestLogin = (email, password, options?) =>
  server.signedOut.request('login', { email, password }, options);

function exhaustLoginLimit(email: string, options) {
  return Promise.all(
    Array.from({ length: LOGIN_FAILURES.maxCount }, () =>
      requestLogin(email, generatePassword(), options),
    ),
  );
}

test('login answers the user and the studio', async () => {
  const { studio, member } = await server.createStudio();
  const session = await logIn(member);
  assert.deepEqual([session.user, session.studio], [member.user, studio]);
});

test('login ignores the case and the outer spaces of the address', async () => {
  const { member } = await server.createStudio();
  const session = await logIn({ ...member, email: ` ${member.email.toUpperCase()} ` });
  assert.equal(session.id, member.id);
});

test('a wrong password, an unknown address and an inactive account get the same 401', async () => {
  const { admin, member, client } = await server.createStudio();
  const invitation = buildInvitation();
  await admin.call('inviteUser', invitation);
  await admin.call('deactivateUser', { id: client.id });
  const expected = await requestLogin(member.email, generatePassword());

  assert.equal(expected.body.error.code, 'invalid_credentials');
  for (const email of [generateEmail(), invitation.email, client.email]) {
    const { status, body } = await requestLogin(email, client.password);
    assert.deepEqual([status, body], [401, expected.body]);
  }
});

test('after ten failed logins from one network', async (context) => {
  const { admin, member } = await server.createStudio();
  const options = generateNetworkOptions('2001:db8:0:1::1');
  await exhaustLoginLimit(member.email, options);

  await context.test('that network gets 429, also for the correct password', async () => {
    const { status, headers } = await requestLogin(member.email, member.password, options);
    assert.equal(status, 429);
    assert.ok(Number(headers.get('Retry-After')) > 0);
  });

  await context.test('another address of the same IPv6 prefix gets 429', async () => {
    assert.equal(
      (await requestLogin(member.email, member.password, generateNetworkOptions('2001:db8:0:1::2')))
        .status,
      429,
    );
  });

  await context.test('the owner signs in from another network', async () => {
    assert.equal(
      (await requestLogin(member.email, member.password, generateNetworkOptions())).status,
      200,
    );
  });

  await context.test('a colleague signs in from that network', async () => {
    assert.equal((await requestLogin(admin.email, admin.password, options)).status, 200);
  });

  await context.test('a password reset lifts the limit', async () => {
    const password = generatePassword();
    await server.signedOut.call('setPassword', {
      token: await requestResetToken(member),
      password,
    });
    assert.equal((await requestLogin(member.email, password, options)).status, 200);
  });
});

test('an unknown address is rate-limited like a known one', async () => {
  const [email, options] = [generateEmail(), generateNetworkOptions()];
  await exhaustLoginLimit(email, options);
  assert.equal((await requestLogin(email, generatePassword(), options)).status, 429);
});

test('a password is stored as an Argon2id hash', async () => {
  const { member } = await server.createStudio();
  await member.call('changePassword', {
    currentPassword: member.password,
    newPassword: generatePassword(),
  });
  const [account] = await server.query('select password_hash from accounts where user_id = $1', [
    member.id,
  ]);
  assert.match(account.password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('a password matches whichever way its accents are encoded', async () => {
  const { member } = await server.createStudio();
  const newPassword = `é${generatePassword()}`;
  await member.call('changePassword', { currentPassword: member.password, newPassword });
  assert.equal((await requestLogin(member.email, newPassword.normalize('NFD'))).status, 200);
});

test('changing the password needs the current one', async () => {
  const { member } = await server.createStudio();
  await assert.rejects(
    member.call('changePassword', {
      currentPassword: generatePassword(),
      newPassword: generatePassword(),
    }),
    {
      status: 400,
      fields: { currentPassword: 'wrong_password' },
    },
  );
});

test('a change of password that is sent again with its idempotency key succeeds', async () => {
  const { member } = await server.createStudio();
  const input = { currentPassword: member.password, newPassword: generatePassword() };
  const options = { idempotencyKey: randomUUID() };
  await member.call('changePassword', input, options);
  assert.equal((await member.request('changePassword', input, options)).status, 200);
});
