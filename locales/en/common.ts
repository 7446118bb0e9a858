export const commonTexts = { errors: {} };
