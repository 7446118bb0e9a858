import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findLink } from './find-link';

const LINK = 'https://example.com/dome?size=l&finish=aged%20brass';

const CASES = [
  ['drops the punctuation after a link', `Look at this (${LINK}).`, LINK],
  ['prefers a full link to a bare domain', `Example.com: Dome pendant ${LINK}`, LINK],
  ['drops bidi marks', `מנורה יפה \u202a${LINK}\u202c\u200f`, LINK],
  ['keeps a Hebrew path', 'ראו https://example.com/מוצר/מנורה', 'https://example.com/מוצר/מנורה'],
  ['adds a missing scheme', 'www.example.com/dome', 'https://www.example.com/dome'],
  ['ignores other schemes', 'ftp://example.com/dome', undefined],
  ['ignores an email address', 'Ask sales@example.com', undefined],
];

for (const [title, text, expected] of CASES) {
  test(`findLink ${title}`, () => assert.equal(findLink(text), expected));
}
