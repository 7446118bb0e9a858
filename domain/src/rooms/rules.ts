import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import { isSubmittableDraft, markAwaitingApproval } from '../items/approval';
import type {
  createRoomSchema,
  deleteRoomSchema,
  reorderRoomsSchema,
  submitRoomDraftsSchema,
  updateRoomSchema,
} from './inputs';
import { requireProjectRoom, sortRooms } from './project-rooms';

export const createRoom: Rule<typeof createRoomSchema> = (input, { records }) => {
  requireRecord(records, 'projects', input.projectId);
  const sortOrders = records
    .list('rooms', { projectId: input.projectId })
    .map((room) => room.sortOrder);
  const sortOrder = input.sortOrder ?? Math.max(-1, ...sortOrders) + 1;
  return { created: { rooms: [{ ...input, sortOrder }] } };
};

export const updateRoom: Rule<typeof updateRoomSchema> = (edit, { records }) => {
  return { updated: { rooms: [applyEdit(requireRecord(records, 'rooms', edit.id), edit)] } };
};

/** Rooms missing from `roomIds`, such as one added on another phone, follow the listed ones. */
export const reorderRooms: Rule<typeof reorderRoomsSchema> = ({ id, roomIds }, { records }) => {
  requireRecord(records, 'projects', id);
  const unlistedRooms = sortRooms(records.list('rooms', { projectId: id })).filter(
    (room) => !roomIds.includes(room.id),
  );
  const listedRooms = roomIds.map((roomId) => requireProjectRoom(records, roomId, id));
  const rooms = [...listedRooms, ...unlistedRooms].map((room, sortOrder) => ({
    ...room,
    sortOrder,
  }));
  return { updated: { rooms } };
};

export const deleteRoom: Rule<typeof deleteRoomSchema> = (input, { records, now }) => {
  const { id, moveItemsToRoomId } = input;
  const room = requireRecord(records, 'rooms', id);
  const items = records.list('items', { roomId: id });

  if (moveItemsToRoomId && moveItemsToRoomId !== id) {
    requireProjectRoom(records, moveItemsToRoomId, room.projectId);
    const movedItems = items.map((item) => ({
      ...item,
      roomId: moveItemsToRoomId,
      updatedAt: now,
    }));
    return { updated: { items: movedItems }, removed: { rooms: [id] } };
  }
  if (items.length > 0) {
    throw new DomainError('room_not_empty', `Room ${id} still holds ${items.length} items`);
  }
  return { removed: { rooms: [id] } };
};

export const submitRoomDrafts: Rule<typeof submitRoomDraftsSchema> = (input, { records, now }) => {
  requireRecord(records, 'rooms', input.id);
  const items = records
    .list('items', { roomId: input.id })
    .filter((item) => isSubmittableDraft(item) && (input.itemIds?.includes(item.id) ?? true))
    .map((item) => markAwaitingApproval(item, now));
  return { updated: { items } };
};
