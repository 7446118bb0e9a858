import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture } from '../../../test/support/project-fixture';
import { sortRooms } from './project-rooms';

const listRoomNames = (records) => sortRooms(records.list('rooms')).map((room) => room.name);

test('a new room is listed last', () => {
  const { createRecord, records, projectId } = createProjectFixture();
  createRecord('createRoom', { projectId, name: 'Bath' });
  assert.deepEqual(listRoomNames(records), ['Kitchen', 'Bath']);
});

test('reordering appends the rooms that roomIds omits', () => {
  const { applyWrite, createRecord, records, projectId, roomId } = createProjectFixture();
  createRecord('createRoom', { projectId, name: 'Bath' });
  const hallId = createRecord('createRoom', { projectId, name: 'Hall' });
  applyWrite('reorderRooms', { id: projectId, roomIds: [hallId, roomId] });
  assert.deepEqual(listRoomNames(records), ['Hall', 'Kitchen', 'Bath']);
});

test('a room with items cannot be deleted', () => {
  const { applyWrite, createItem, roomId } = createProjectFixture();
  createItem();
  assert.throws(() => applyWrite('deleteRoom', { id: roomId }), { code: 'room_not_empty' });
});

test('deleting a room moves its items to moveItemsToRoomId', () => {
  const { applyWrite, createRecord, createItem, getItem, projectId, roomId } =
    createProjectFixture();
  const itemId = createItem();
  const hallId = createRecord('createRoom', { projectId, name: 'Hall' });
  applyWrite('deleteRoom', { id: roomId, moveItemsToRoomId: hallId });
  assert.equal(getItem(itemId).roomId, hallId);
});

test('items cannot be moved to the room that is being deleted', () => {
  const { applyWrite, createItem, roomId } = createProjectFixture();
  createItem();
  assert.throws(() => applyWrite('deleteRoom', { id: roomId, moveItemsToRoomId: roomId }), {
    code: 'room_not_empty',
  });
});

test('submitting a room sends only the drafts that need approval', () => {
  const { applyWrite, createItem, createDecidedItem, getItem, roomId } = createProjectFixture();
  const itemIds = [
    createItem(),
    createItem({ needsApproval: false }),
    createDecidedItem('rejected'),
  ];
  applyWrite('submitRoomDrafts', { id: roomId });
  assert.deepEqual(
    itemIds.map((id) => getItem(id).status),
    ['awaiting_approval', 'draft', 'rejected'],
  );
});

test('submitting a room skips drafts outside itemIds', () => {
  const { applyWrite, createItem, getItem, roomId } = createProjectFixture();
  const itemIds = [createItem(), createItem()];
  applyWrite('submitRoomDrafts', { id: roomId, itemIds: [itemIds[0]] });
  assert.deepEqual(
    itemIds.map((id) => getItem(id).status),
    ['awaiting_approval', 'draft'],
  );
});
