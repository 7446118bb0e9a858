import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sumByCurrency } from './totals';

test('keeps one total per currency', () => {
  const totals = sumByCurrency([
    { amountMinor: 100, currency: 'USD' },
    { amountMinor: 250, currency: 'ILS' },
    { amountMinor: 50, currency: 'USD' },
  ]);
  assert.deepEqual(totals, [
    { amountMinor: 250, currency: 'ILS' },
    { amountMinor: 150, currency: 'USD' },
  ]);
});
