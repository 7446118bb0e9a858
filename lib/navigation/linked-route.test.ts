import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLinkedRoute } from './linked-route';

for (const [url, expected] of [
  ['traklin://projects/1?tab=items', '/projects/1?tab=items'],
  ['traklin:///invoices/2', '/invoices/2'],
  ['http://127.0.0.1:8081/people', '/people'],
  ['traklin://', null],
  ['traklin://sign-in?email=name%40example.com', null],
  ['traklin://expo-sharing', null],
]) {
  test(`${url} resumes at ${expected ?? 'no route'}`, () => {
    assert.equal(getLinkedRoute(url), expected);
  });
}
