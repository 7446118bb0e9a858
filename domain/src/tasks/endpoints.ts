import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { STAFF_ROLES } from '../core/roles';
import { createTaskSchema, updateTaskSchema } from './inputs';
import { createTask, deleteTask, updateTask } from './rules';

export const taskEndpoints = {
  createTask: defineEndpoint({
    method: 'POST',
    path: '/tasks',
    summary: 'Add a task to a project',
    roles: STAFF_ROLES,
    input: createTaskSchema,
    rule: createTask,
    worksOffline: true,
  }),
  updateTask: defineEndpoint({
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Edit, complete or reopen a task',
    roles: STAFF_ROLES,
    input: updateTaskSchema,
    rule: updateTask,
    worksOffline: true,
  }),
  deleteTask: defineEndpoint({
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteTask,
    worksOffline: true,
  }),
};
