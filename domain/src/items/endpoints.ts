import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { ALL_ROLES, STAFF_ROLES } from '../core/roles';
import { decideItem } from './decision-rules';
import {
  createItemSchema,
  decideItemSchema,
  setItemStageSchema,
  undoStageEventSchema,
  updateItemSchema,
} from './inputs';
import { createItem, deleteItem, updateItem } from './rules';
import { setItemStage, undoStageEvent } from './stage-rules';

export const itemEndpoints = {
  createItem: defineEndpoint({
    method: 'POST',
    path: '/items',
    summary: 'Add an item to a room',
    roles: STAFF_ROLES,
    input: createItemSchema,
    rule: createItem,
    worksOffline: true,
  }),
  updateItem: defineEndpoint({
    method: 'PATCH',
    path: '/items/:id',
    summary: "Edit an item's fields other than its status",
    roles: STAFF_ROLES,
    input: updateItemSchema,
    rule: updateItem,
    worksOffline: true,
  }),
  deleteItem: defineEndpoint({
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete an item with its stage events and decisions',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteItem,
    worksOffline: true,
  }),
  setItemStage: defineEndpoint({
    method: 'POST',
    path: '/items/:id/stage',
    summary: 'Move an item to the given status',
    roles: STAFF_ROLES,
    input: setItemStageSchema,
    rule: setItemStage,
    worksOffline: true,
  }),
  undoStageEvent: defineEndpoint({
    method: 'DELETE',
    path: '/stage-events/:id',
    summary: "Undo the caller's latest move of an item within ten minutes",
    roles: STAFF_ROLES,
    input: undoStageEventSchema,
    rule: undoStageEvent,
    worksOffline: true,
  }),
  decideItem: defineEndpoint({
    method: 'POST',
    path: '/items/:id/decision',
    summary: "Approve or reject an item, as its client or on the client's behalf",
    roles: ALL_ROLES,
    input: decideItemSchema,
    rule: decideItem,
    worksOffline: true,
  }),
};
