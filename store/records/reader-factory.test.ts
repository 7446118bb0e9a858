import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addRecords, buildTask } from '@/test/support/store-builders';

import { createArrayReader } from '../../dev/array-reader';
import { createReaderFactory } from './reader-factory';
import { patchTables } from './table';

test('lists the same records as a linear scan after any sequence of changes', () => {
  const idArbitrary = fc.constantFrom('a00', 'b00', 'c00', 'a01', 'b01', 'aff');
  const fieldsArbitrary = fc.record({
    projectId: fc.constantFrom('loft', 'villa'),
    done: fc.boolean(),
  });
  const patchArbitrary = fc.array(fc.tuple(idArbitrary, fc.option(fieldsArbitrary)));
  const filterArbitrary = fc.constantFrom(
    {},
    { projectId: 'loft' },
    { done: true, projectId: 'villa' },
  );

  const property = fc.property(fc.array(fc.tuple(patchArbitrary, filterArbitrary)), (steps) => {
    const createReader = createReaderFactory();
    const tasksById = new Map();
    let tables = {};
    for (const [changes, filter] of steps) {
      const patch = new Map(changes.map(([id, fields]) => [id, fields && { id, ...fields }]));
      patch.forEach((task, id) => tasksById.set(id, task));
      tables = patchTables(tables, new Map([['tasks', patch]]));

      const tasks = [...tasksById.values()].filter(Boolean);
      const expected = createArrayReader({ tasks }).list('tasks', filter);
      const actual = createReader(tables).list('tasks', filter);
      assert.deepEqual([actual.length, new Set(actual)], [expected.length, new Set(expected)]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('keeps the reference of a list when a record outside it changes', () => {
  const createReader = createReaderFactory();
  const [task, otherTask] = [buildTask(), buildTask()];
  const tables = addRecords({}, { tasks: [task, otherTask] });
  const filter = { projectId: task.projectId };
  const expected = createReader(tables).list('tasks', filter);

  const changedTables = addRecords(tables, { tasks: [{ ...otherTask, done: true }] });

  assert.equal(createReader(changedTables).list('tasks', filter), expected);
});

test('keeps the reference of a two-field list when a record that matches one field changes', () => {
  const createReader = createReaderFactory();
  const openTask = buildTask();
  const doneTask = buildTask({ projectId: openTask.projectId, done: true });
  const tables = addRecords({}, { tasks: [openTask, doneTask] });
  const filter = { projectId: openTask.projectId, done: false };
  const expected = createReader(tables).list('tasks', filter);

  const changedTables = addRecords(tables, { tasks: [{ ...doneTask, title: 'Renamed' }] });

  assert.equal(createReader(changedTables).list('tasks', filter), expected);
});

test('finds nothing for a route parameter that is not a UUID', () => {
  const reader = createReaderFactory()(addRecords({}, { tasks: [buildTask()] }));
  assert.equal(reader.get('tasks', 'not-an-id'), undefined);
});
