export const messagesTexts = { errors: {} };
