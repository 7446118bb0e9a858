export const milestonesTexts = {
  add: 'Add milestone',
  new: 'New milestone',
  edit: 'Edit milestone',
  delete: 'Delete milestone',
  deleteQuestion: 'Delete this milestone?',
  empty: 'No milestones yet',
  emptyHint: 'Add the dates that matter, from the site survey to the handover.',
  fields: {
    title: 'Milestone',
    date: 'Date',
  },
  done: 'Done',
  doneLabel: 'Done: {{title}}',
  daysAhead_one: 'Tomorrow',
  daysAhead_other: 'In {{count}} days',
  daysOverdue_one: '{{count}} day overdue',
  daysOverdue_other: '{{count}} days overdue',
};
