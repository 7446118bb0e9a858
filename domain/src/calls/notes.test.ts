import assert from 'node:assert/strict';
import { test } from 'node:test';

import { taskSchema } from '../tasks/records';
import { listNoteLines } from './notes';

function listTitles(notes) {
  return listNoteLines({ id: 'call', notes }).map((line) => line.taskTitle);
}

test('list markers and blank lines are dropped', () => {
  const titles = listTitles('- Order samples\r\n\n  2) Measure niche\n•\n• לשלוח הצעה');
  assert.deepEqual(titles, ['Order samples', 'Measure niche', 'לשלוח הצעה']);
});

test('a leading measurement is not a list marker', () => {
  assert.deepEqual(listTitles('2.4 m ceiling\n-5% discount'), ['2.4 m ceiling', '-5% discount']);
});

test('a long line is truncated to a valid task title', () => {
  const [title] = listTitles('🛋'.repeat(150));
  assert.equal(taskSchema.shape.title.parse(title), title);
});
