import { applyEdit } from '../core/edit';
import type { idInputSchema } from '../core/fields';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import type { createMilestoneSchema, updateMilestoneSchema } from './inputs';

export const createMilestone: Rule<typeof createMilestoneSchema> = (input, { records }) => {
  requireRecord(records, 'projects', input.projectId);
  return { created: { milestones: [{ ...input, done: input.done ?? false }] } };
};

export const updateMilestone: Rule<typeof updateMilestoneSchema> = (edit, { records }) => {
  const milestone = applyEdit(requireRecord(records, 'milestones', edit.id), edit);
  return { updated: { milestones: [milestone] } };
};

export const deleteMilestone: Rule<typeof idInputSchema> = ({ id }, { records }) => {
  requireRecord(records, 'milestones', id);
  return { removed: { milestones: [id] } };
};
