import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { STAFF_ROLES } from '../core/roles';
import { createTimeEntrySchema, updateTimeEntrySchema } from './inputs';
import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from './rules';

export const timeEndpoints = {
  createTimeEntry: defineEndpoint({
    method: 'POST',
    path: '/time-entries',
    summary: 'Log time, or start a timer by omitting the end',
    roles: STAFF_ROLES,
    input: createTimeEntrySchema,
    rule: createTimeEntry,
    worksOffline: true,
  }),
  updateTimeEntry: defineEndpoint({
    method: 'PATCH',
    path: '/time-entries/:id',
    summary: 'Edit your own time entry, or stop a timer by giving its end',
    roles: STAFF_ROLES,
    input: updateTimeEntrySchema,
    rule: updateTimeEntry,
    worksOffline: true,
  }),
  deleteTimeEntry: defineEndpoint({
    method: 'DELETE',
    path: '/time-entries/:id',
    summary: 'Delete your own time entry',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteTimeEntry,
    worksOffline: true,
  }),
};
