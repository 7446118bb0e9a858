import type { timeOffTexts as english } from '../en/time-off';
import type { Translation } from '../translation';

export const timeOffTexts: Translation<typeof english> = {
  title: 'חופשות',
  request: 'בקשת חופשה',
  send: 'שליחת הבקשה',
  startDate: 'מתאריך',
  endDate: 'עד תאריך',
  type: 'סוג',
  note: 'הערה',
  types: { vacation: 'חופשה', sick: 'מחלה', other: 'אחר' },
  statuses: { pending: 'ממתינה', approved: 'אושרה', rejected: 'נדחתה', withdrawn: 'בוטלה' },
  groups: { queue: 'ממתינות לאישור', own: 'הבקשות שלי', team: 'הצוות' },
  approve: 'אישור',
  reject: 'דחייה',
  rejectTitle: 'לדחות את הבקשה?',
  rejectMessage: 'תישלח הודעה אל {{name}}.',
  withdraw: 'ביטול הבקשה',
  withdrawTitle: 'לבטל את הבקשה?',
  withdrawMessage: 'אפשר לשלוח בקשה חדשה בכל עת.',
  empty: 'אין בקשות חופשה',
  emptyHint: 'כאן מבקשים ימי חופשה. אחרי האישור לא יוצעו שיחות בימים האלה.',
  errors: {
    time_off_not_pending: 'הבקשה כבר טופלה או בוטלה.',
    time_off_ends_before_start: 'תאריך הסיום לא יכול להיות לפני תאריך ההתחלה.',
    time_off_too_long: 'בקשה יכולה לכסות שנה לכל היותר.',
  },
};
