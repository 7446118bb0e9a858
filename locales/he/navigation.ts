import type { navigationTexts as english } from '../en/navigation';
import type { Translation } from '../translation';

export const navigationTexts: Translation<typeof english> = {
  tabs: {
    projects: 'פרויקטים',
    tracker: 'מעקב',
    calls: 'שיחות',
    messages: 'הודעות',
    more: 'עוד',
    home: 'בית',
    items: 'פריטים',
    invoices: 'חשבוניות',
  },
  more: {
    time: { title: 'שעות', description: 'טיימר ודוח שעות שבועי' },
    timeOff: { title: 'חופשות', description: 'בקשות ואישורים' },
    invoices: { title: 'חשבוניות', description: 'מה נשלח, מה שולם ומה פתוח' },
    assistant: { title: 'עוזר', description: 'שאלות על הפרויקטים ועל האפליקציה' },
    availability: { title: 'זמינות לשיחות', description: 'שעות עבודה וזמן חסום' },
    people: { title: 'אנשים', description: 'הצוות והלקוחות' },
    settings: { title: 'הגדרות', description: 'פרופיל, שפה ואבטחה' },
  },
  quickAdd: {
    title: 'הוספה מהירה',
    photo: 'תמונה',
    item: 'פריט',
    task: 'משימה',
    timer: 'טיימר',
    call: 'שיחה',
  },
  goHome: 'למסך הבית',
  notFound: { title: 'העמוד הזה לא קיים', message: 'ייתכן שהקישור חלקי או ישן.' },
  timeZoneChange: {
    title: 'אזור הזמן השתנה',
    message:
      'כדי לראות שיחות ושעות לפי השעון המקומי, צריך להפעיל מחדש את האפליקציה. כל מה ששמרת נשאר.',
    restart: 'הפעלה מחדש',
    later: 'לא עכשיו',
  },
  crash: { title: 'המסך הפסיק לעבוד', message: 'כל מה ששמרת נשאר שמור.' },
};
