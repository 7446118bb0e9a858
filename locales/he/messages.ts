import type { messagesTexts as english } from '../en/messages';
import type { Translation } from '../translation';

export const messagesTexts: Translation<typeof english> = {
  title: 'הודעות',
  missing: 'השרשור לא זמין',
  search: 'חיפוש פרויקט',
  threadKinds: {
    team: 'שרשור הצוות',
    client: 'שרשור הלקוחות',
  },
  audiences: {
    team: 'גלוי רק לסטודיו',
    client: 'גלוי גם ללקוחות',
  },
  composer: {
    team: 'הודעה לצוות',
    client: 'הודעה ללקוחות',
    studio: 'הודעה לסטודיו',
  },
  you: 'אני',
  photo: 'תמונה',
  photoPending: 'תמונה בדרך',
  photosNotSent:
    'ההודעה נשלחה בלי התמונות שנשארו כאן. כדאי לבדוק שיש מקום פנוי בטלפון ולשלוח אותן שוב.',
  addPhoto: 'הוספת תמונה',
  openPhoto: 'פתיחת התמונה',
  sent: 'נשלחה',
  read: 'נקראה',
  readBy: 'נקראה על ידי {{names}}',
  notRead: 'עוד לא נקראה',
  deleteHint: 'אפשר עד עשר דקות אחרי השליחה',
  deleteQuestion: 'למחוק את ההודעה?',
  deleteExplanation: 'ההודעה תימחק אצל כולם, יחד עם התמונות שבה.',
  emptyListTitle: 'עדיין אין שרשורים',
  emptyListMessage: 'השרשורים של פרויקט יופיעו כאן אחרי שיצרפו אותך אליו.',
  emptyThreadTitle: 'עדיין אין הודעות',
  emptyThreadMessage: 'אפשר לכתוב את הראשונה כאן למטה.',
  errors: {
    message_too_old: 'אפשר למחוק הודעה רק בעשר הדקות שאחרי השליחה.',
  },
};
