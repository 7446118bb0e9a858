import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildOutboxEntry } from '@/test/support/store-builders';

import { listSendableEntries } from './send-order';

const rejectedRoom = buildOutboxEntry({ changedIds: ['room'], rejection: { code: 'forbidden' } });
const item = buildOutboxEntry({ changedIds: ['item'], referencedIds: ['item', 'room'] });
const task = buildOutboxEntry({ changedIds: ['task'], referencedIds: ['task'] });
const upload = buildOutboxEntry({
  uploadPath: 'documents/uploads/photo',
  changedIds: ['file'],
  referencedIds: ['file', 'item'],
});

test("holds only the writes that name a rejected write's record", () => {
  assert.deepEqual(listSendableEntries([rejectedRoom, item, task]), [task]);
});

test('holds an entry that depends on a held entry', () => {
  assert.deepEqual(listSendableEntries([rejectedRoom, item, upload]), []);
});

test('holds an upload until its target is acknowledged', () => {
  assert.deepEqual(listSendableEntries([item, upload]), [item]);
});

test("sends an edit of an item during its photo's upload", () => {
  assert.deepEqual(listSendableEntries([upload, item]), [upload, item]);
});

test('holds the deletion of a file until its upload is acknowledged', () => {
  const deletion = buildOutboxEntry({ changedIds: ['file'], referencedIds: ['file'] });
  assert.deepEqual(listSendableEntries([upload, deletion]), [upload]);
});
