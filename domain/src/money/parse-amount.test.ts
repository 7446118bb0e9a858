import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { toMajorUnits } from './currencies';
import { parseAmount } from './parse-amount';

for (const [text, currency, amountMinor] of [
  ['450', 'ILS', 45_000],
  ['₪ 450', 'ILS', 45_000],
  ['450 ש"ח', 'ILS', 45_000],
  ['usd 450.', 'USD', 45_000],
  ['.5', 'USD', 50],
  ['1,350', 'USD', 135_000],
  ['1,350.00', 'USD', 135_000],
  ['1 350,5', 'EUR', 135_050],
  ['1.350,00', 'EUR', 135_000],
  ['1.350.000', 'EUR', 135_000_000],
  ["1'350.50", 'CHF', 135_050],
  ['-₪450.00', 'ILS', -45_000],
  ['1.350', 'JPY', 1_350],
  ['1.350', 'KWD', 1_350],
]) {
  test(`parses "${text}" in ${currency} as ${amountMinor} minor units`, () => {
    assert.deepEqual(parseAmount(text, currency), { amountMinor });
  });
}

for (const [text, currency, error] of [
  [' ', 'USD', 'required'],
  ['1.350', 'EUR', 'ambiguous_amount'],
  ['1,350', 'KWD', 'ambiguous_amount'],
  ['4.5678', 'USD', 'too_many_decimals'],
  ['4.5', 'JPY', 'too_many_decimals'],
  ['1,35,0', 'USD', 'invalid_amount'],
  ['12 34', 'USD', 'invalid_amount'],
  ['1e5', 'USD', 'invalid_amount'],
  ['.', 'USD', 'invalid_amount'],
]) {
  test(`refuses "${text}" in ${currency} with ${error}`, () => {
    assert.deepEqual(parseAmount(text, currency), { error });
  });
}

test('parses every amount that Intl formats for English, Hebrew and German', () => {
  const property = fc.property(
    fc.integer({ min: -1e9, max: 1e9 }),
    fc.constantFrom('en', 'he', 'de'),
    fc.constantFrom('ILS', 'EUR', 'USD', 'JPY'),
    (amountMinor, locale, currency) => {
      const text = toMajorUnits(amountMinor, currency).toLocaleString(locale, {
        style: 'currency',
        currency,
      });
      assert.deepEqual(parseAmount(text, currency), { amountMinor });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
