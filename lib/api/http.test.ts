import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { getRetryAfterMs } from './errors';
import { createRequestSender } from './http';

const updateTask = { method: 'PATCH', path: '/tasks/:id' };

async function startSender(testContext, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return createRequestSender(`http://127.0.0.1:${server.address().port}`, fetch);
}

async function echoRequest(request, response) {
  response.end(JSON.stringify({ url: request.url, body: await text(request) }));
}

test('puts path parameters in the path and the other fields in the body', async (testContext) => {
  const sendRequest = await startSender(testContext, echoRequest);
  assert.deepEqual(await sendRequest(updateTask, { id: 'a/b', done: true }), {
    url: '/tasks/a%2Fb',
    body: '{"done":true}',
  });
});

test('encodes the fields of a GET in the query', async (testContext) => {
  const sendRequest = await startSender(testContext, echoRequest);
  const reply = await sendRequest({ method: 'GET', path: '/sync' }, { cursor: 'a&b', from: null });
  assert.equal(reply.url, '/sync?cursor=a%26b');
});

for (const [status, code] of [
  [200, 'no_connection'],
  [401, 'no_connection'],
  [403, 'no_connection'],
  [511, 'no_connection'],
  [502, 'server_unavailable'],
]) {
  test(`an HTML page with status ${status} is ${code}`, async (testContext) => {
    const sendRequest = await startSender(testContext, (_request, response) =>
      response.writeHead(status).end('<html>Accept the terms</html>'),
    );
    await assert.rejects(sendRequest(updateTask, { id: 'task' }), { code });
  });
}

test('times out on a body that never ends', async (testContext) => {
  const sendRequest = await startSender(testContext, (_request, response) => response.write('{'));
  await assert.rejects(sendRequest(updateTask, { id: 'task' }, { timeoutMs: 50 }), {
    code: 'request_timeout',
  });
});

test("adds Retry-After to the error's details", async (testContext) => {
  const body = JSON.stringify({ error: { code: 'rate_limited', message: '' } });
  const sendRequest = await startSender(testContext, (_request, response) =>
    response.writeHead(429, { 'Retry-After': '7' }).end(body),
  );
  await assert.rejects(sendRequest(updateTask, { id: 'task' }), {
    details: { retryAfterSeconds: 7 },
  });
});

test('limits the delay that Retry-After can impose to five minutes', async (testContext) => {
  const sendRequest = await startSender(testContext, (_request, response) =>
    response.writeHead(503, { 'Retry-After': '86400' }).end('<html>Maintenance</html>'),
  );
  assert.equal(await sendRequest(updateTask, { id: 'task' }).catch(getRetryAfterMs), 300_000);
});
