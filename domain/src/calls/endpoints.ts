import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { idInputSchema, instantSchema } from '../core/fields';
import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../core/roles';
import { conflictReportSchema } from './conflicts';
import {
  availabilityQuerySchema,
  cancelCallSchema,
  conflictsQuerySchema,
  createCallSchema,
  createClosureSchema,
  createTimeBlockSchema,
  replyToCallSchema,
  updateCallNotesSchema,
  updateCallSchema,
} from './inputs';
import {
  cancelCall,
  createClosure,
  createTimeBlock,
  deleteClosure,
  deleteTimeBlock,
  replyToCall,
  updateCallNotes,
} from './rules';

export const callEndpoints = {
  getCallAvailability: defineEndpoint({
    method: 'GET',
    path: '/calls/availability',
    summary: 'List the start times at which all participants are free',
    roles: ALL_ROLES,
    input: availabilityQuerySchema,
    output: z.object({ slots: z.array(instantSchema) }),
  }),
  getCallConflicts: defineEndpoint({
    method: 'GET',
    path: '/calls/conflicts',
    summary: 'Check a start time against the schedules of all participants',
    roles: STAFF_ROLES,
    input: conflictsQuerySchema,
    output: conflictReportSchema,
  }),
  createCall: defineEndpoint({
    method: 'POST',
    path: '/calls',
    summary: 'Book a call or a series of calls',
    roles: ALL_ROLES,
    input: createCallSchema,
  }),
  updateCall: defineEndpoint({
    method: 'PATCH',
    path: '/calls/:id',
    summary: 'Edit or reschedule a call, alone or with its following occurrences',
    roles: ALL_ROLES,
    input: updateCallSchema,
  }),
  cancelCall: defineEndpoint({
    method: 'POST',
    path: '/calls/:id/cancel',
    summary: 'Cancel a call, alone or with its following occurrences',
    roles: ALL_ROLES,
    input: cancelCallSchema,
    rule: cancelCall,
  }),
  replyToCall: defineEndpoint({
    method: 'POST',
    path: '/calls/:id/reply',
    summary: 'Accept or decline a call, optionally proposing another time',
    roles: ALL_ROLES,
    input: replyToCallSchema,
    rule: replyToCall,
  }),
  updateCallNotes: defineEndpoint({
    method: 'PATCH',
    path: '/calls/:id/notes',
    summary: "Edit a call's notes, which clients never receive",
    roles: STAFF_ROLES,
    input: updateCallNotesSchema,
    rule: updateCallNotes,
    worksOffline: true,
  }),
  getCallCalendarFile: defineEndpoint({
    method: 'GET',
    path: '/calls/:id/calendar-file',
    summary: 'Get a call as iCalendar text',
    roles: ALL_ROLES,
    input: idInputSchema,
    output: z.object({ content: z.string() }),
  }),
  createTimeBlock: defineEndpoint({
    method: 'POST',
    path: '/time-blocks',
    summary: "Block out time in the caller's schedule",
    roles: STAFF_ROLES,
    input: createTimeBlockSchema,
    rule: createTimeBlock,
    worksOffline: true,
  }),
  deleteTimeBlock: defineEndpoint({
    method: 'DELETE',
    path: '/time-blocks/:id',
    summary: 'Delete a time block',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteTimeBlock,
    worksOffline: true,
  }),
  createClosure: defineEndpoint({
    method: 'POST',
    path: '/closures',
    summary: 'Close the studio to calls for a range of dates',
    roles: ADMIN_ROLES,
    input: createClosureSchema,
    rule: createClosure,
    worksOffline: true,
  }),
  deleteClosure: defineEndpoint({
    method: 'DELETE',
    path: '/closures/:id',
    summary: 'Delete a closure',
    roles: ADMIN_ROLES,
    input: idInputSchema,
    rule: deleteClosure,
    worksOffline: true,
  }),
};
