import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ALL_ROLES } from '@traklin/domain/core/roles';
import { endpoints } from '@traklin/domain/endpoints';

import { server } from '../../support/shared-server';
import { buildInput, listReferences, sendInput } from './build-input';
import { createFixture } from './fixture';

const foreignStudio = await server.createStudio();
const foreignFixture = await createFixture(foreignStudio, {
  caller: foreignStudio.admin,
  hasUpload: true,
});
const foreignRecords = await foreignStudio.admin.pullAll();

const describeResponse = ({ status, body }) => `${status} ${body.error?.code ?? ''}`.trim();

/** A 409 comes from a rule, so it also shows that the request was valid and allowed. */
function assertAllowed(response, label: string) {
  assert.ok(
    [200, 409].includes(response.status),
    `${label}: ${describeResponse(response)} ${response.body.error?.message}. Extend EXTRA_FIELDS if the input is at fault.`,
  );
}

/** Puts a hidden record's id in each id field in turn. It must act like an id that does not exist. */
async function assertReferencesHidden(name, fixture, hiddenFixture, label: string) {
  for (const { field, isInPath, getId, buildFields } of listReferences(name)) {
    const hiddenId = getId(hiddenFixture);
    if (hiddenId === getId(fixture)) continue;
    const sendId = (id) =>
      sendInput(fixture.caller, name, { ...buildInput(name, fixture), ...buildFields(id) });
    const response = await sendId(hiddenId);
    const message = `${label} in ${field}: ${describeResponse(response)}`;

    assert.equal(describeResponse(response), describeResponse(await sendId(randomUUID())), message);
    if (isInPath) assert.equal(response.status, 404, message);
    // A list that only selects among visible records may skip an id instead of refusing it.
    const isSkipped =
      field.endsWith('Ids') &&
      response.status === 200 &&
      !JSON.stringify(response.body).includes(hiddenId);
    assert.ok(isSkipped || (response.status >= 400 && response.status < 500), message);
  }
}

async function assertRoleAccess(name, role) {
  if (!endpoints[name].roles.includes(role)) {
    const response = await sendInput(foreignStudio[role], name, buildInput(name, foreignFixture));
    assert.equal(response.status, 403, `as ${role}`);
    return;
  }
  const studio = await server.createStudio();
  const hasUpload = endpoints[name].transfer === 'download';
  const fixture = await createFixture(studio, { caller: studio[role], hasUpload });
  await assertReferencesHidden(
    name,
    fixture,
    foreignFixture,
    `as ${role} with another studio's id`,
  );
  if (role === 'client' && listReferences(name).length > 0) {
    const otherClient = await studio.addUser('client');
    const otherFixture = await createFixture(studio, {
      caller: otherClient,
      client: otherClient,
      hasUpload,
    });
    await assertReferencesHidden(
      name,
      fixture,
      otherFixture,
      "as client with another project's id",
    );
  }
  assertAllowed(await sendInput(fixture.caller, name, buildInput(name, fixture)), `as ${role}`);
}

for (const [name, { method, path, roles }] of Object.entries(endpoints)) {
  if (roles === 'public') continue;
  test(`access to ${method} ${path}`, async () => {
    assert.equal(
      (await sendInput(server.signedOut, name, buildInput(name, foreignFixture))).status,
      401,
      'signed out',
    );
    for (const role of ALL_ROLES) await assertRoleAccess(name, role);
  });
}

test('no refused request changed the other studio', async () => {
  assert.deepEqual(await foreignStudio.admin.pullAll(), foreignRecords);
});

test('only signing in, password links and the health check are public', () => {
  const publicPaths = Object.values(endpoints)
    .filter(({ roles }) => roles === 'public')
    .map(({ path }) => path);
  assert.deepEqual(publicPaths.sort(), [
    '/auth/login',
    '/auth/logout',
    '/auth/password',
    '/auth/refresh',
    '/auth/reset',
    '/health',
  ]);
});
