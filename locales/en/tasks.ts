export const tasksTexts = {
  add: 'Add task',
  new: 'New task',
  edit: 'Edit task',
  delete: 'Delete task',
  deleteQuestion: 'Delete this task?',
  emptyHint: 'The project’s progress follows the tasks you complete.',
  groups: {
    overdue: 'Overdue',
    open: 'To do',
    done: 'Done',
  },
  fields: {
    title: 'Task',
    dueDate: 'Due date',
    assignee: 'Assigned to',
  },
  unassigned: 'No one',
  doneLabel: 'Done: {{title}}',
  completed: 'Task completed',
  errors: {
    assignee_not_staff: 'Tasks can be assigned only to people in the studio.',
  },
};
