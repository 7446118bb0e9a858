import { createEditSchema } from '../core/edit';
import { milestoneSchema } from './records';

export const milestoneFieldsSchema = milestoneSchema.pick({ title: true, date: true, done: true });
export const createMilestoneSchema = milestoneSchema.partial({ done: true });
export const updateMilestoneSchema = createEditSchema(milestoneFieldsSchema);
