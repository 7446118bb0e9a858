import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesSearch } from './search';

for (const [query, text, expected] of [
  [' CAFE ', 'Café Noir', true],
  ['noir cafe', 'Café Noir', true],
  ['בע"מ', 'נגריה בע״מ', true],
  ['סלון', 'סָלוֹן', true],
  ['cafe blanc', 'Café Noir', false],
]) {
  test(`"${query}" ${expected ? 'matches' : 'does not match'} "${text}"`, () => {
    assert.equal(matchesSearch(query, text), expected);
  });
}
