export const itemsTexts = { errors: {} };
