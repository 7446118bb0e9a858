import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture, FIXTURE_NOW } from '../../../test/support/project-fixture';

test('completing a task records the time', () => {
  const { applyWrite, createRecord, records, projectId } = createProjectFixture();
  const id = createRecord('createTask', { projectId, title: 'Measure' });
  applyWrite('updateTask', { id, done: true });
  assert.equal(records.get('tasks', id).doneAt, FIXTURE_NOW);
});

test('reopening a task clears doneAt', () => {
  const { applyWrite, createRecord, records, projectId } = createProjectFixture();
  const id = createRecord('createTask', { projectId, title: 'Measure', done: true });
  applyWrite('updateTask', { id, done: false });
  assert.equal(records.get('tasks', id).doneAt, null);
});

test('a task cannot be assigned to a client', () => {
  const { createRecord, projectId, client } = createProjectFixture();
  const input = { projectId, title: 'Measure', assigneeId: client.id };
  assert.throws(() => createRecord('createTask', input), { code: 'assignee_not_staff' });
});
