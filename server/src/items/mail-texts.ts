import type { Language } from '@traklin/domain/account/session';

const english = {
  formatApprovalSubject: (itemCount: number): string =>
    itemCount === 1
      ? 'An item is waiting for your approval'
      : `${itemCount} items are waiting for your approval`,
  formatApprovalBody: (studioName: string, projectName: string) =>
    `${studioName} has chosen the following for ${projectName}. See the pictures and details in the app, then approve each item or say what you would change.`,
  approvalAction: 'Review items',
  formatDecisionSubject: (decisionCount: number): string =>
    decisionCount === 1
      ? 'A new decision from the client'
      : `${decisionCount} new decisions from the client`,
  formatDecisionBody: (projectName: string) =>
    `The client has answered on the following in ${projectName}.`,
  decisionAction: 'Open the item schedule',
  formatQuantity: (quantity: number) => `Quantity: ${quantity}`,
  statuses: { approved: 'Approved', rejected: 'Rejected' },
};

const hebrew: typeof english = {
  formatApprovalSubject: (itemCount) =>
    itemCount === 1 ? 'פריט ממתין לאישורך' : `${itemCount} פריטים ממתינים לאישורך`,
  formatApprovalBody: (studioName, projectName) =>
    `אלה הבחירות של ${studioName} לפרויקט ${projectName}. באפליקציה אפשר לראות תמונות ופרטים, ולאשר כל פריט או לכתוב מה כדאי לשנות.`,
  approvalAction: 'מעבר לפריטים',
  formatDecisionSubject: (decisionCount) =>
    decisionCount === 1 ? 'החלטה חדשה מהלקוחות' : `${decisionCount} החלטות חדשות מהלקוחות`,
  formatDecisionBody: (projectName) => `התקבלה תשובה מהלקוחות בפרויקט ${projectName}.`,
  decisionAction: 'פתיחת רשימת הפריטים',
  formatQuantity: (quantity) => `כמות: ${quantity}`,
  statuses: { approved: 'אושר', rejected: 'נדחה' },
};

export const itemMailTexts: Record<Language, typeof english> = { en: english, he: hebrew };
