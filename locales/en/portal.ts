export const portalTexts = {};
