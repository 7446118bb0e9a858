export const invoicesTexts = { errors: {} };
