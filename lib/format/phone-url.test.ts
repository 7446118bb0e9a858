import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPhoneUrl } from './phone-url';

const CASES = [
  ['+972 50-000-0004', 'tel:+972500000004'],
  ['(212) 555-0142 ext. 3', 'tel:2125550142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['ask reception', null],
];

for (const [phone, expected] of CASES) {
  test(`"${phone}" gives ${expected}`, () => assert.equal(getPhoneUrl(phone), expected));
}
