import { createEditSchema } from '../core/edit';
import { createIdListSchema, idInputSchema, idSchema } from '../core/fields';
import { roomSchema } from './records';

export const roomFieldsSchema = roomSchema.pick({ name: true });
export const createRoomSchema = roomSchema.partial({ sortOrder: true });
export const updateRoomSchema = createEditSchema(roomSchema.pick({ name: true, sortOrder: true }));
export const deleteRoomSchema = idInputSchema.extend({ moveItemsToRoomId: idSchema.optional() });

/** `id` is the project's id. */
export const reorderRoomsSchema = idInputSchema.extend({ roomIds: createIdListSchema(500) });

export const submitRoomDraftsSchema = idInputSchema.extend({
  /** Limits the write to the drafts that its author saw. When absent, it takes every draft. */
  itemIds: createIdListSchema(2_000).optional(),
});
