export const shareImportTexts = {};
