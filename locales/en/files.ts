export const filesTexts = { errors: {} };
