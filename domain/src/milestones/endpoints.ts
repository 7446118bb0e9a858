import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { STAFF_ROLES } from '../core/roles';
import { createMilestoneSchema, updateMilestoneSchema } from './inputs';
import { createMilestone, deleteMilestone, updateMilestone } from './rules';

export const milestoneEndpoints = {
  createMilestone: defineEndpoint({
    method: 'POST',
    path: '/milestones',
    summary: "Add a milestone to a project's timeline",
    roles: STAFF_ROLES,
    input: createMilestoneSchema,
    rule: createMilestone,
    worksOffline: true,
  }),
  updateMilestone: defineEndpoint({
    method: 'PATCH',
    path: '/milestones/:id',
    summary: 'Edit, complete or reopen a milestone',
    roles: STAFF_ROLES,
    input: updateMilestoneSchema,
    rule: updateMilestone,
    worksOffline: true,
  }),
  deleteMilestone: defineEndpoint({
    method: 'DELETE',
    path: '/milestones/:id',
    summary: 'Delete a milestone',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteMilestone,
    worksOffline: true,
  }),
};
