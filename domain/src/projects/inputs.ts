import { createEditSchema } from '../core/edit';
import { projectSchema } from './records';

export const projectFieldsSchema = projectSchema.pick({
  name: true,
  clientName: true,
  clientAddress: true,
  clientTaxNumber: true,
  status: true,
  startDate: true,
});

const projectTeamSchema = projectSchema.pick({ memberIds: true, clientUserIds: true });
const editableFieldsSchema = projectFieldsSchema.extend(projectTeamSchema.shape);

export const createProjectSchema = editableFieldsSchema
  .partial()
  .extend(projectSchema.pick({ id: true, name: true, clientName: true }).shape);

export const updateProjectSchema = createEditSchema(editableFieldsSchema);
export const updateProjectTeamSchema = createEditSchema(projectTeamSchema);
export const deleteProjectSchema = projectSchema.pick({ id: true, name: true });
