export const accountTexts = { errors: {} };
