import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getProgressPercent, getProjectProgress } from './progress';

test('progress is done tasks divided by all tasks', () => {
  const progress = getProjectProgress({}, [{ done: true }, { done: true }, { done: false }]);
  assert.equal(getProgressPercent(progress), 67);
});

test('a project without tasks has no percentage', () => {
  assert.equal(getProgressPercent(getProjectProgress({}, [])), null);
});

test('progress stays below 100 while a task is open', () => {
  assert.equal(getProgressPercent({ doneTaskCount: 999, taskCount: 1000 }), 99);
});

test("a client's progress comes from the project's counts", () => {
  const progress = { doneTaskCount: 1, taskCount: 4 };
  assert.deepEqual(getProjectProgress({ progress }, []), progress);
});
