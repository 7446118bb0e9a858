import type { milestonesTexts as english } from '../en/milestones';
import type { Translation } from '../translation';

export const milestonesTexts: Translation<typeof english> = {
  add: 'הוספת אבן דרך',
  new: 'אבן דרך חדשה',
  edit: 'עריכת אבן דרך',
  delete: 'מחיקת אבן הדרך',
  deleteQuestion: 'למחוק את אבן הדרך?',
  empty: 'עדיין אין אבני דרך',
  emptyHint: 'כאן מסמנים את התאריכים החשובים, מהמדידה ועד המסירה.',
  fields: {
    title: 'אבן דרך',
    date: 'תאריך',
  },
  done: 'הושלמה',
  doneLabel: 'הושלמה: {{title}}',
  daysAhead_one: 'מחר',
  daysAhead_two: 'בעוד יומיים',
  daysAhead_other: 'בעוד {{count}} ימים',
  daysOverdue_one: 'באיחור של יום',
  daysOverdue_two: 'באיחור של יומיים',
  daysOverdue_other: 'באיחור של {{count}} ימים',
};
