export const appLockTexts = {};
