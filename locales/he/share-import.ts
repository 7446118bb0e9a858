import type { shareImportTexts as english } from '../en/share-import';
import type { Translation } from '../translation';

export const shareImportTexts: Translation<typeof english> = {
  title: 'הוספה מקישור',
  pasteLink: 'הדבקת קישור',
  paste: 'הדבקה',
  link: 'קישור למוצר',
  linkHint: 'השם, המחיר והתמונה יתמלאו מתוך הדף.',
  noLinkCopied: 'לא הועתק קישור. יש להעתיק אותו קודם מהדפדפן.',
  noLinkShared: 'אין קישור בטקסט ששותף. אפשר להדביק כאן את הקישור למוצר.',
  noProjectsHint: 'כדי להוסיף את הפריט צריך קודם ליצור פרויקט.',
  offline: 'קריאת קישור דורשת חיבור. היא תמשיך כשהחיבור יחזור.',
  signInFirst: 'כדי להוסיף את הקישור ששיתפת יש להתחבר.',
  reading: 'קוראים את הדף…',
  failed: 'הקישור עדיין לא נקרא',
  outcomes: {
    complete: 'הפרטים מולאו מתוך הדף. כדאי לבדוק אותם: מחיר בחנות כולל לרוב מע״מ.',
    noPrice: 'לא נמצא בדף מחיר ברור. אפשר להזין אותו, או 0 בינתיים.',
    unreadable: 'לא הצלחנו לקרוא את הדף. אפשר להשלים את הפרטים, או לשמור את הקישור כמו שהוא.',
  },
  added: 'הפריט נוסף',
  staffOnly: {
    title: 'את הפריטים מוסיף הסטודיו',
    message: 'מצאת משהו שאהבת? אפשר לשלוח את הקישור לסטודיו בהודעה.',
    action: 'העתקה ומעבר להודעות',
  },
};
