import { defineEndpoint } from '../core/endpoint';
import { STAFF_ROLES } from '../core/roles';
import {
  createRoomSchema,
  deleteRoomSchema,
  reorderRoomsSchema,
  submitRoomDraftsSchema,
  updateRoomSchema,
} from './inputs';
import { createRoom, deleteRoom, reorderRooms, submitRoomDrafts, updateRoom } from './rules';

export const roomEndpoints = {
  createRoom: defineEndpoint({
    method: 'POST',
    path: '/rooms',
    summary: 'Add a room to a project',
    roles: STAFF_ROLES,
    input: createRoomSchema,
    rule: createRoom,
    worksOffline: true,
  }),
  updateRoom: defineEndpoint({
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'Edit a room',
    roles: STAFF_ROLES,
    input: updateRoomSchema,
    rule: updateRoom,
    worksOffline: true,
  }),
  reorderRooms: defineEndpoint({
    method: 'POST',
    path: '/projects/:id/room-order',
    summary: "Set the order of a project's rooms",
    roles: STAFF_ROLES,
    input: reorderRoomsSchema,
    rule: reorderRooms,
    worksOffline: true,
  }),
  deleteRoom: defineEndpoint({
    method: 'DELETE',
    path: '/rooms/:id',
    summary: 'Delete a room that is empty, or move its items and delete it',
    roles: STAFF_ROLES,
    input: deleteRoomSchema,
    rule: deleteRoom,
    worksOffline: true,
  }),
  submitRoomDrafts: defineEndpoint({
    method: 'POST',
    path: '/rooms/:id/submit',
    summary: "Send a room's drafts to the client for approval",
    roles: STAFF_ROLES,
    input: submitRoomDraftsSchema,
    rule: submitRoomDrafts,
    worksOffline: true,
  }),
};
