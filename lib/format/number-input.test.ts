import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_AMOUNT_MINOR } from '@traklin/domain/core/fields';
import fc from 'fast-check';

import { formatMoneyInput, parseMoneyInput, parseNumberInput } from './number-input';

for (const [text, decimalCount, expected] of [
  [' 3 ', 0, { value: 3 }],
  ['1,200', 0, { value: 1200 }],
  ['', 0, { value: null }],
  ['17,5', 2, { value: 1750 }],
  ['18 %', 2, { value: 1800 }],
  ['2.5', 0, { value: NaN, errorCode: 'not_integer' }],
  ['8.875', 2, { value: NaN, errorCode: 'too_many_decimals' }],
  ['1e3', 0, { value: NaN, errorCode: 'invalid_number' }],
  ['.', 2, { value: NaN, errorCode: 'invalid_number' }],
]) {
  test(`"${text}" with ${decimalCount} decimals gives ${expected.errorCode ?? expected.value}`, () => {
    assert.deepEqual(parseNumberInput(text, decimalCount), expected);
  });
}

test("a money field's initial text parses back to the stored amount", () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR });
  fc.assert(
    fc.property(amounts, fc.constantFrom('USD', 'JPY', 'KWD'), (amountMinor, currency) => {
      assert.equal(
        parseMoneyInput(formatMoneyInput(amountMinor, currency), currency).value,
        amountMinor,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
