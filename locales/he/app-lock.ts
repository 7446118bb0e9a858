import type { appLockTexts as english } from '../en/app-lock';
import type { Translation } from '../translation';

export const appLockTexts: Translation<typeof english> = {};
