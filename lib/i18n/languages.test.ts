import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveLanguage } from './languages';

for (const [preference, languageTags, expected] of [
  ['system', ['ru-RU', 'he-IL', 'en-US'], 'he'],
  ['system', ['iw-IL'], 'he'],
  ['system', ['fr-FR'], 'en'],
  ['en', ['he-IL'], 'en'],
]) {
  test(`preference ${preference} on a device with ${languageTags} gives ${expected}`, () => {
    assert.equal(resolveLanguage(preference, languageTags), expected);
  });
}
