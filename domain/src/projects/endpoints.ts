import { defineEndpoint } from '../core/endpoint';
import { ADMIN_ROLES, STAFF_ROLES } from '../core/roles';
import {
  createProjectSchema,
  deleteProjectSchema,
  updateProjectSchema,
  updateProjectTeamSchema,
} from './inputs';
import { createProject, deleteProject, updateProject } from './rules';

export const projectEndpoints = {
  createProject: defineEndpoint({
    method: 'POST',
    path: '/projects',
    summary: 'Create a project with its team thread and client thread',
    roles: STAFF_ROLES,
    input: createProjectSchema,
    rule: createProject,
    worksOffline: true,
  }),
  updateProject: defineEndpoint({
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Edit a project',
    roles: STAFF_ROLES,
    input: updateProjectSchema,
    rule: updateProject,
    worksOffline: true,
  }),
  updateProjectTeam: defineEndpoint({
    method: 'PATCH',
    path: '/projects/:id/team',
    summary: "Change a project's team and clients",
    roles: STAFF_ROLES,
    input: updateProjectTeamSchema,
    rule: updateProject,
  }),
  deleteProject: defineEndpoint({
    method: 'DELETE',
    path: '/projects/:id',
    summary: 'Delete a project and its contents, confirmed by its name',
    roles: ADMIN_ROLES,
    input: deleteProjectSchema,
    rule: deleteProject,
  }),
};
