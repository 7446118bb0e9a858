export const syncTexts = { errors: {} };
