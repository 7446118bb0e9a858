import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { endpoints } from '@traklin/domain/endpoints';

import { addRecords, buildOutboxEntry, buildTask } from '@/test/support/store-builders';

import { createEmptyOverlay, updateOverlay } from './overlay';

const account = { user: { id: randomUUID(), role: 'member' }, studio: { id: randomUUID() } };
const task = buildTask({ title: 'Original' });
const { projectId } = task;
const replicaTables = addRecords({}, { projects: [{ id: projectId }], tasks: [task] });
const rename = buildOutboxEntry({
  input: { id: task.id, title: 'Mine', was: { title: 'Original' } },
});
const creation = buildOutboxEntry({
  endpointName: 'createTask',
  input: { id: randomUUID(), projectId, title: 'New' },
});

function buildOverlay(sources, previousOverlay = createEmptyOverlay()) {
  return updateOverlay(previousOverlay, { replicaTables, account, ...sources });
}

test('shows a pending edit over the replica', () => {
  const { reader } = buildOverlay({ entries: [rename] });
  assert.equal(reader.get('tasks', task.id).title, 'Mine');
});

test("merges a pending edit with another person's edit of another field", () => {
  const pulledTables = addRecords(replicaTables, { tasks: [{ ...task, dueDate: '2027-04-01' }] });
  const { reader } = buildOverlay({ entries: [rename], replicaTables: pulledTables });
  assert.deepEqual(reader.get('tasks', task.id), { ...task, title: 'Mine', dueDate: '2027-04-01' });
});

test('skips a replay that its rule refuses', () => {
  const pulledTables = addRecords(replicaTables, { tasks: [{ ...task, title: 'Theirs' }] });
  const { reader } = buildOverlay({ entries: [rename], replicaTables: pulledTables });
  assert.equal(reader.get('tasks', task.id).title, 'Theirs');
});

test('does not replay a creation over the pulled record', () => {
  const pulledTask = buildTask({ ...creation.input, title: 'Renamed since' });
  const pulledTables = addRecords(replicaTables, { tasks: [pulledTask] });
  const { reader } = buildOverlay({ entries: [creation], replicaTables: pulledTables });
  assert.equal(reader.get('tasks', pulledTask.id), pulledTask);
});

test('keeps a rejected new record visible', () => {
  const { reader } = buildOverlay({ entries: [{ ...creation, rejection: { code: 'forbidden' } }] });
  assert.equal(reader.get('tasks', creation.input.id).title, 'New');
});

test("shows the server's value under a rejected edit", () => {
  const { reader } = buildOverlay({ entries: [{ ...rename, rejection: { code: 'forbidden' } }] });
  assert.equal(reader.get('tasks', task.id), task);
});

test('keeps the reference of a list with pending writes across an unrelated pull', () => {
  const entries = [rename, creation];
  const overlay = buildOverlay({ entries });
  const expected = overlay.reader.list('tasks', { projectId });

  const pulledTables = addRecords(replicaTables, { tasks: [buildTask()] });
  const { reader } = buildOverlay({ entries, replicaTables: pulledTables }, overlay);

  assert.equal(reader.list('tasks', { projectId }), expected);
});

test('does not replay earlier entries when one is appended', (testContext) => {
  const overlay = buildOverlay({ entries: [rename] });
  const renameRule = testContext.mock.method(endpoints.updateTask, 'rule');

  buildOverlay({ entries: [rename, creation] }, overlay);

  assert.equal(renameRule.mock.callCount(), 0);
});
