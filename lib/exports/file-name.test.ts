import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { buildFileName } from './file-name';

const buildScheduleName = (projectName) =>
  buildFileName([projectName, 'Item schedule', '2027-01-07'], 'pdf');

test('joins the project, the document and the date', () => {
  assert.equal(buildScheduleName('Loft'), 'Loft - Item schedule - 2027-01-07.pdf');
});

test('keeps Hebrew', () => {
  assert.equal(buildFileName(['כהן בע"מ', 'דוח שעות'], 'csv'), 'כהן בעמ - דוח שעות.csv');
});

test('replaces path separators and characters that a file URI reserves', () => {
  assert.equal(
    buildScheduleName('../Flat #4/B: 50%?'),
    'Flat 4 B 50 - Item schedule - 2027-01-07.pdf',
  );
});

test('drops a part that has no usable character', () => {
  assert.equal(buildScheduleName('///'), 'Item schedule - 2027-01-07.pdf');
});

test('shortens a long part at a space', () => {
  assert.equal(
    buildFileName(['Rothschild Boulevard penthouse renovation'], 'pdf'),
    'Rothschild Boulevard penthouse.pdf',
  );
});

test('removes direction overrides', () => {
  assert.equal(buildFileName(['Loft\u202eexe'], 'pdf'), 'Loftexe.pdf');
});

test('any project name gives one well-formed path segment of at most 255 bytes', () => {
  const names = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(names, (projectName) => {
      const fileName = buildScheduleName(projectName);
      assert.match(fileName, /^[^./\\\0][^/\\\0]*\.pdf$/);
      assert.ok(fileName.isWellFormed() && Buffer.byteLength(fileName) <= 255);
    }),
    { seed: 1 },
  );
});
