export const trackerTexts = {};
