import type { trackerTexts as english } from '../en/tracker';
import type { Translation } from '../translation';

export const trackerTexts: Translation<typeof english> = {
  title: 'מעקב',
  search: 'חיפוש הזמנות',
  filter: 'שלב',
  allOrders: 'כל ההזמנות',
  toOrder: 'להזמנה',
  showToOrder_one: 'הצגת פריט אחד להזמנה',
  showToOrder_two: 'הצגת שני פריטים להזמנה',
  showToOrder_other: 'הצגת {{count}} פריטים להזמנה',
  late: 'באיחור',
  empty: 'עדיין אין הזמנות',
  emptyHint: 'כשמסמנים שפריט מאושר הוזמן, עוקבים אחריו כאן מהספק ועד האספקה.',
  openProjects: 'מעבר לפרויקטים',
  noMatches: 'אין הזמנות מתאימות',
  showAll: 'הצגת כל ההזמנות',
  expected: 'צפי: {{date}}',
  noExpectedDate: 'אין צפי אספקה',
  leadTime_one: 'זמן אספקה: יום',
  leadTime_two: 'זמן אספקה: יומיים',
  leadTime_other: 'זמן אספקה: {{count}} ימים',
  daysLate_one: 'איחור של יום',
  daysLate_two: 'איחור של יומיים',
  daysLate_other: 'איחור של {{count}} ימים',
  advanceLabel: '{{name}}: {{status}}. {{action}}',
  undoLabel: 'ביטול העדכון האחרון של {{name}}',
};
