import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyEdit, buildConflictResolutions, buildEdit } from './edit';

const original = {
  id: 'item-1',
  name: 'Pendant',
  quantity: 3,
  unitPriceMinor: 450,
  currency: 'ILS',
};

test('buildEdit sends only changed fields, with their previous values', () => {
  const edit = buildEdit(original, { name: 'Pendant', quantity: 4 });
  assert.deepEqual(edit, { id: 'item-1', quantity: 4, was: { quantity: 3 } });
});

test('buildEdit returns null when nothing changed', () => {
  assert.equal(buildEdit(original, { name: 'Pendant' }), null);
});

test('edits to different fields both apply', () => {
  const renamed = applyEdit(original, buildEdit(original, { name: 'Lamp' }));
  const result = applyEdit(renamed, buildEdit(original, { quantity: 4 }));
  assert.deepEqual(result, { ...original, name: 'Lamp', quantity: 4 });
});

test('an edit to a field that changed meanwhile reports the current value', () => {
  const edit = buildEdit(original, { quantity: 4 });
  assert.throws(() => applyEdit({ ...original, quantity: 9 }, edit), {
    code: 'edit_conflict',
    details: { current: { quantity: 9 } },
  });
});

test('a price edit conflicts with a concurrent change of currency', () => {
  const edit = buildEdit(original, { unitPriceMinor: 500, currency: 'ILS' }, [
    'unitPriceMinor',
    'currency',
  ]);
  assert.throws(() => applyEdit({ ...original, currency: 'EUR' }, edit), { code: 'edit_conflict' });
});

test('two edits to the same value do not conflict', () => {
  const edit = buildEdit(original, { quantity: 4 });
  assert.equal(applyEdit({ ...original, quantity: 4 }, edit).quantity, 4);
});

for (const [version, expectedPrice] of [
  ['mine', { unitPriceMinor: 200, currency: 'USD' }],
  ['theirs', { unitPriceMinor: 100, currency: 'EUR' }],
]) {
  test(`keeping ${version} takes the price and the currency from the same version`, () => {
    const opened = { id: 'item', name: 'Lamp', unitPriceMinor: 100, currency: 'USD' };
    const stored = { ...opened, currency: 'EUR' };
    const linkedFields = ['unitPriceMinor', 'currency'];
    const edit = buildEdit(
      opened,
      { name: 'Pendant', unitPriceMinor: 200, currency: 'USD' },
      linkedFields,
    );

    const { edits } = buildConflictResolutions(edit, stored, ['currency'], linkedFields);

    assert.deepEqual(applyEdit(stored, edits[version]), {
      id: 'item',
      name: 'Pendant',
      ...expectedPrice,
    });
  });
}
