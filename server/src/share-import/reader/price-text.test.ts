import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findPrices } from './price-text';

const CASES = [
  ['$1,350.50', '1350.5 USD'],
  ['1.350,50 €', '1350.5 EUR'],
  ['1.350 €', '1350 EUR'],
  ['1 350,50 zł', '1350.5 PLN'],
  ['CHF 1’350.–', '1350 CHF'],
  ['Rs. 1,35,000', '135000 INR'],
  ['KWD 12.500', '12.5 KWD'],
  ['12€99', '12.99 EUR'],
  ['450, 50 €', '450.5 EUR'],
  ['450 ש"ח', '450 ILS'],
  ['2 $450', '450 USD'],
  ['£25 100% linen', '25 GBP'],
  ['600 € 450 €', '600 EUR, 450 EUR'],
  ['₪ 600 ₪ 450', '600 ILS, 450 ILS'],
  ['RM 45.00', '45 MYR'],
  ['RM 500 frame, 6.25 ft', ''],
  ['TOP 10 lamps, see all 24', ''],
];

for (const [text, expected] of CASES) {
  test(`findPrices reads "${text}" as "${expected}"`, () => {
    const prices = findPrices(text, []).map(({ amount, currency }) => `${amount} ${currency}`);
    assert.equal(prices.join(', '), expected);
  });
}
