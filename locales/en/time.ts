export const timeTexts = { errors: {} };
