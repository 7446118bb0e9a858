import type { appLockTexts as english } from '../en/app-lock';
import type { Translation } from '../translation';

export const appLockTexts: Translation<typeof english> = {
  title: 'נעילת האפליקציה',
  hint: 'זיהוי פנים, טביעת אצבע או קוד המכשיר אחרי 30 שניות מחוץ לאפליקציה',
  notSetUp: 'בטלפון הזה אין נעילת מסך. כדי לנעול את האפליקציה יש להגדיר אותה בהגדרות הטלפון.',
  lockedTitle: 'האפליקציה נעולה',
  lockedMessage: 'אפשר לפתוח בזיהוי פנים, בטביעת אצבע או בקוד.',
  unlock: 'ביטול הנעילה',
  prompt: 'ביטול הנעילה של Traklin',
  turnOffPrompt: 'כיבוי נעילת האפליקציה',
};
