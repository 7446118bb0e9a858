export const navigationTexts = {};
