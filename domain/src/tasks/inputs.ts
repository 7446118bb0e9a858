import { createEditSchema } from '../core/edit';
import { taskSchema } from './records';

const taskFieldsSchema = taskSchema.pick({
  title: true,
  dueDate: true,
  assigneeId: true,
  done: true,
});

export const createTaskSchema = taskSchema
  .omit({ doneAt: true, createdAt: true })
  .partial({ dueDate: true, assigneeId: true, done: true });

export const updateTaskSchema = createEditSchema(taskFieldsSchema);
