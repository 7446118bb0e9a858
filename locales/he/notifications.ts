import type { notificationsTexts as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notificationsTexts: Translation<typeof english> = {
  title: 'התראות',
  explanation: 'ההתראות מגיעות במייל, ומופיעות גם על המסך כשהאפליקציה פתוחה.',
  kinds: {
    messages: {
      label: 'הודעות',
      hint: 'מייל נשלח על הודעה שלא נקראה בתוך עשר דקות',
    },
    approvals: {
      label: 'אישורים',
      hint: 'פריטים לאישור וההחלטות עליהם',
    },
    invoices: {
      label: 'חשבוניות',
      hint: 'חשבוניות חדשות ותשלומים',
    },
    timeOff: {
      label: 'חופשות',
      hint: 'בקשות ותשובות',
    },
    calls: {
      label: 'שיחות',
      hint: 'זימונים, שינויים ותזכורות',
    },
  },
};
