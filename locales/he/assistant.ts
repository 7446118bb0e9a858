import type { assistantTexts as english } from '../en/assistant';
import type { Translation } from '../translation';

export const assistantTexts: Translation<typeof english> = {
  title: 'עוזר',
  introTitle: 'במה אפשר לעזור?',
  introMessage: 'התשובות מבוססות על הנתונים שלך ועל העזרה של האפליקציה, עם קישור לכל מקור.',
  questionLabel: 'מה השאלה?',
  answering: 'רק רגע…',
  offline: 'העוזר דורש חיבור. התשובות הקודמות נשארות כאן.',
  suggestionsTitle: 'הצעות לשאלות',
  clearHistory: 'ניקוי ההיסטוריה',
  clearHistoryQuestion: 'למחוק את השאלות והתשובות שלך?',
  suggestions: {
    overdue: 'מה באיחור?',
    dueThisWeek: 'מה מתוכנן השבוע?',
    lateOrders: 'אילו הזמנות מתעכבות?',
    decisions: 'מה ממתין להחלטה?',
    owed: 'כמה חייבים לנו?',
    teamHours: 'כמה שעות דיווח הצוות השבוע?',
    ownTasks: 'מה המשימות שלי?',
    ownHours: 'כמה שעות דיווחתי השבוע?',
    nextCall: 'מתי השיחה הבאה שלי?',
    importLink: 'איך מוסיפים פריט מאתר?',
    clientProgress: 'איך הפרויקט שלי מתקדם?',
    clientDecisions: 'מה מחכה לאישור שלי?',
    clientDeliveries: 'אילו אספקות צפויות?',
    clientBalance: 'כמה נשאר לשלם?',
    clientPayment: 'איך משלמים חשבונית?',
  },
};
