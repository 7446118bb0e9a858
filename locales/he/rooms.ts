import type { roomsTexts as english } from '../en/rooms';
import type { Translation } from '../translation';

export const roomsTexts: Translation<typeof english> = {
  title: 'חדרים',
  room: 'חדר',
  add: 'הוספת חדר',
  new: 'חדר חדש',
  edit: 'עריכת חדר',
  name: 'שם החדר',
  delete: 'מחיקת החדר',
  deleteQuestion: 'למחוק את החדר?',
  emptyHint: 'רשימת הפריטים מסודרת לפי חדרים. אפשר להתחיל מהראשון, למשל המטבח.',
  moveUp: 'הזזת {{name}} למעלה',
  moveDown: 'הזזת {{name}} למטה',
  moveItemsTo: 'העברת הפריטים אל',
  moveAndDelete: 'העברת הפריטים ומחיקה',
  addItem: 'הוספת פריט לחדר ״{{name}}״',
  addFirstItem: 'הוספת פריט ראשון',
  submitDrafts_one: 'שליחת טיוטה אחת לאישור',
  submitDrafts_two: 'שליחת שתי טיוטות לאישור',
  submitDrafts_other: 'שליחת {{count}} טיוטות לאישור',
  submitHint: 'הטיוטות בחדר ״{{name}}״ יוצגו ללקוחות לצורך החלטה.',
  errors: {
    room_not_empty: 'יש בחדר הזה פריטים. קודם צריך להעביר אותם לחדר אחר.',
    room_in_other_project: 'יש לבחור חדר מהפרויקט הזה.',
  },
};
