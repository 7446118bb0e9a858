import assert from 'node:assert/strict';
import { test } from 'node:test';

import { endpoints } from '@traklin/domain/endpoints';
import { findHandler } from '@traklin/server/http/invoke-endpoint';

import { server } from '../../support/shared-server';

test('every endpoint has a rule or a handler', () => {
  const unhandledNames = Object.keys(endpoints).filter((name) => {
    const groups =
      endpoints[name].roles === 'public' ? ['publicHandlers'] : ['handlers', 'rawHandlers'];
    return (
      !endpoints[name].rule &&
      !groups.some((group) => findHandler(server.services.features, group, name))
    );
  });
  assert.deepEqual(unhandledNames, []);
});

test('the OpenAPI document has one operation for each endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  assert.deepEqual(operationIds.sort(), Object.keys(endpoints).sort());
});

test('the OpenAPI document separates path parameters from the body', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const { parameters, requestBody } = paths['/items/{id}/stage'].post;
  assert.deepEqual(
    parameters.map((parameter) => parameter.name),
    ['id', 'Idempotency-Key'],
  );
  assert.deepEqual(requestBody.content['application/json'].schema.required, ['status']);
});
