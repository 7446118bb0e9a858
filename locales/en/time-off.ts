export const timeOffTexts = { errors: {} };
