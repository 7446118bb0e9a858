import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isolateForeignText, isolateText } from './bidi';
import { getTranslator } from './instances';

test('dimensions are isolated in a Hebrew layout', () => {
  assert.equal(isolateForeignText('120 × 60', 'rtl'), '\u2068120 × 60\u2069');
});

test('English text is unchanged in an English layout', () => {
  assert.equal(isolateText('3M Ltd.', 'ltr'), '3M Ltd.');
});

test('a Hebrew sentence that starts with a Latin word keeps the layout direction', () => {
  assert.equal(isolateForeignText('PDF מוכן', 'rtl'), 'PDF מוכן');
});

test('each line is isolated separately', () => {
  assert.equal(isolateText('Hi!\nשלום!', 'ltr'), '\u2068Hi!\u2069\n\u2068שלום!\u2069');
});

test('an interpolated value is isolated and not HTML-escaped', () => {
  assert.equal(
    getTranslator('he')('account.team.remove', { name: 'B&B Ltd.' }),
    'הסרת \u2068B&B Ltd.\u2069',
  );
});
