import type { tasksTexts as english } from '../en/tasks';
import type { Translation } from '../translation';

export const tasksTexts: Translation<typeof english> = {
  add: 'הוספת משימה',
  new: 'משימה חדשה',
  edit: 'עריכת משימה',
  delete: 'מחיקת המשימה',
  deleteQuestion: 'למחוק את המשימה?',
  emptyHint: 'התקדמות הפרויקט מחושבת לפי המשימות שהושלמו.',
  groups: {
    overdue: 'באיחור',
    open: 'לביצוע',
    done: 'הושלמו',
  },
  fields: {
    title: 'משימה',
    dueDate: 'תאריך יעד',
    assignee: 'באחריות',
  },
  unassigned: 'ללא שיוך',
  doneLabel: 'הושלמה: {{title}}',
  completed: 'המשימה הושלמה',
  errors: {
    assignee_not_staff: 'אפשר לשייך משימות רק לצוות הסטודיו.',
  },
};
