export const notificationsTexts = {};
