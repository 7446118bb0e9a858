import assert from 'node:assert/strict';
import { test } from 'node:test';

import { paginateFragments } from './paginate';

const createFragment = (html, height, flags = {}) => ({ html, height, ...flags });
const listPages = (...fragments) => paginateFragments(fragments, () => 100).map(({ html }) => html);

test('fills a page to exactly its capacity', () => {
  assert.deepEqual(listPages(createFragment('a', 60), createFragment('b', 40)), ['ab']);
});

test('moves a fragment that does not fit to the next page', () => {
  assert.deepEqual(listPages(createFragment('a', 60), createFragment('b', 41)), ['a', 'b']);
});

test('moves a heading together with its first row', () => {
  const heading = createFragment('H', 10, { keepWithNext: true });
  assert.deepEqual(listPages(createFragment('a', 60), heading, createFragment('b', 40)), [
    'a',
    'Hb',
  ]);
});

test('repeats the continuation header only at the top of a page', () => {
  const continuationHeader = createFragment('H', 10);
  const rows = ['b', 'c', 'd'].map((html) => createFragment(html, 45, { continuationHeader }));
  assert.deepEqual(listPages(createFragment('a', 45), ...rows), ['ab', 'Hcd']);
});

test('gives a fragment taller than a page its own page, with no blank page before it', () => {
  assert.deepEqual(listPages(createFragment('a', 150), createFragment('b', 10)), ['a', 'b']);
});

test('starts a page for each fragment that asks for one', () => {
  const sheets = ['a', 'b'].map((html) => createFragment(html, 10, { startsPage: true }));
  assert.deepEqual(listPages(...sheets), ['a', 'b']);
});
