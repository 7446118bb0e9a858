export const exportsTexts = {};
