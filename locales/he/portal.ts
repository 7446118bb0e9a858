import type { portalTexts as english } from '../en/portal';
import type { Translation } from '../translation';

export const portalTexts: Translation<typeof english> = {
  itemsTitle: 'פריטים',
  noProject: 'הפרויקט שלך עדיין לא כאן',
  noProjectHint: 'הוא יופיע ברגע שהצוות של {{studio}} יצרף אותך אליו.',
  noProgress: 'ההתקדמות תופיע כאן',
  greeting: 'שלום, {{name}}',
  assistant: 'עוזר',
  awaiting: 'ממתינים לאישורך',
  allDecided: 'הכול טופל',
  nothingAwaiting: 'אין כרגע פריטים שממתינים לאישורך.',
  noItemsHint: 'פריטים יופיעו כאן כשהסטודיו ישתף אותם איתך.',
};
