import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sanitizeFileName } from './file-name';

for (const [name, expected] of [
  ['תוכנית מטבח.pdf', 'תוכנית מטבח.pdf'],
  ['../../plan.pdf', 'plan.pdf'],
  ['50% #2?.png', '50 2.png'],
  ['...', 'file'],
  [`${'a'.repeat(200)}.dwg`, `${'a'.repeat(40)}.dwg`],
]) {
  test(`sanitizeFileName turns ${name.slice(0, 20)} into ${expected}`, () => {
    assert.equal(sanitizeFileName(name), expected);
  });
}
