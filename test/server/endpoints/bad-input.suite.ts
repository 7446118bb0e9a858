import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { endpoints } from '@traklin/domain/endpoints';
import fastCheck from 'fast-check';

import { server } from '../../support/shared-server';
import { buildInput, sendInput } from './build-input';
import { createFixture } from './fixture';

const SEED = 20_270_108;

const BAD_VALUES = [
  ...[null, true, '', [], {}, [null], [[]], { toString: null }],
  ...['a\0b', 'lone \uD800', "'; --\r\n", 'x'.repeat(5_000)],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...['2027-02-30', '1900-01-01', '2199-12-31', '0000-01-01'],
  ...['1900-01-01T00:00:00+14:00', '2199-12-31T23:59:59.999-12:00', '2027-01-01T25:00:00Z'],
  ...fastCheck.sample(fastCheck.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), {
    seed: SEED,
    numRuns: 8,
  }),
];

const DEEPLY_NESTED_JSON = `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

/** Lists inputs with one bad field: all that pass validation, and one that does not. */
function listBadInputs(name, fixture) {
  const schema = endpoints[name].input;
  // The server may fetch `url`, so it keeps the address that buildInput gives it.
  const fields = Object.keys(schema.shape).filter((field) => field !== 'url');
  const inputs = fields.flatMap((field) =>
    BAD_VALUES.map((value) => ({ ...buildInput(name, fixture), [field]: value })),
  );
  return inputs.filter((input, index) => index === 0 || schema.safeParse(input).success);
}

for (const [name, { method, path }] of Object.entries(endpoints)) {
  test(`bad input to ${method} ${path} never gives a 5xx`, async () => {
    const studio = await server.createStudio();
    const fixture = await createFixture(studio, { caller: studio.admin });
    for (const input of listBadInputs(name, fixture)) {
      const { status } = await sendInput(studio.admin, name, input);
      assert.ok(status < 500, `${status} for ${inspect(input, { maxStringLength: 40 })}`);
    }
  });
}

for (const [name, { method, path }] of Object.entries(endpoints)) {
  if (method !== 'PATCH') continue;
  test(`PATCH ${path} refuses a field that it cannot change`, async () => {
    const studio = await server.createStudio();
    const fixture = await createFixture(studio, { caller: studio.admin });
    const input = { ...buildInput(name, fixture), studioId: studio.id };
    await assert.rejects(studio.admin.call(name, input), {
      status: 400,
      fields: { studioId: 'not_editable' },
    });
  });
}

test('a bad payload of any socket event never gives a server error', async () => {
  const socket = await (await server.createStudio()).admin.connectSocket();
  const events = server.services.features.flatMap((feature) =>
    Object.keys(feature.socketHandlers ?? {}),
  );
  assert.ok(events.includes('message:send'));
  for (const event of events) {
    socket.emit(event);
    for (const payload of BAD_VALUES) {
      const reply = await socket.emitWithAck(event, payload);
      assert.doesNotMatch(reply.error?.code ?? '', /^server_/, `${event} with ${inspect(payload)}`);
    }
  }
});

const MALFORMED_REQUESTS = {
  'truncated JSON': [400, { body: '{"name":' }],
  'a JSON array': [400, { body: '[]' }],
  'JSON null': [400, { body: 'null' }],
  'deeply nested JSON': [400, { body: DEEPLY_NESTED_JSON }],
  'a body over 1 MB': [413, { body: JSON.stringify({ name: 'x'.repeat(1024 * 1024) }) }],
  'a body that is not JSON': [
    400,
    { body: 'name=Loft', headers: { 'Content-Type': 'text/plain' } },
  ],
  'a corrupt compressed body': [400, { body: '{}', headers: { 'Content-Encoding': 'gzip' } }],
  'an overlong idempotency key': [
    400,
    { body: '{}', headers: { 'Idempotency-Key': 'x'.repeat(201) } },
  ],
  'a malformed escape in the path': [400, { path: '/tasks/%E0%A4%A' }],
  'an unknown path': [404, { path: '/unknown' }],
};

for (const [description, [expectedStatus, { path = '/studio', body, headers }]] of Object.entries(
  MALFORMED_REQUESTS,
)) {
  test(`${description} answers ${expectedStatus} in the API's error format`, async () => {
    const { admin } = await server.createStudio();
    const response = await fetch(server.url + path, {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${admin.accessToken}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body,
    });
    assert.equal(response.status, expectedStatus);
    assert.match((await response.json()).error.code, /^\w+$/);
  });
}
