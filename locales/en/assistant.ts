export const assistantTexts = {};
