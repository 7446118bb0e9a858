import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import type { idInputSchema } from '../core/fields';
import { requireRecord, type RecordReader } from '../core/record-reader';
import { isStaff } from '../core/roles';
import type { Rule } from '../core/rule';
import type { createTaskSchema, updateTaskSchema } from './inputs';

function assertAssignable(records: RecordReader, assigneeId: string): void {
  if (isStaff(requireRecord(records, 'users', assigneeId))) return;
  throw new DomainError('assignee_not_staff', `assigneeId ${assigneeId} has the role client`, {
    fields: { assigneeId: 'assignee_not_staff' },
  });
}

export const createTask: Rule<typeof createTaskSchema> = (input, { records, now }) => {
  const { dueDate = null, assigneeId = null, done = false } = input;
  requireRecord(records, 'projects', input.projectId);
  if (assigneeId) assertAssignable(records, assigneeId);

  const task = { ...input, dueDate, assigneeId, done, doneAt: done ? now : null, createdAt: now };
  return { created: { tasks: [task] } };
};

export const updateTask: Rule<typeof updateTaskSchema> = (edit, { records, now }) => {
  const task = applyEdit(requireRecord(records, 'tasks', edit.id), edit);
  if (edit.assigneeId) assertAssignable(records, edit.assigneeId);

  const doneAt = task.done ? (task.doneAt ?? now) : null;
  return { updated: { tasks: [{ ...task, doneAt }] } };
};

export const deleteTask: Rule<typeof idInputSchema> = ({ id }, { records }) => {
  requireRecord(records, 'tasks', id);
  return { removed: { tasks: [id] } };
};
