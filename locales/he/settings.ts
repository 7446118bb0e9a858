import type { settingsTexts as english } from '../en/settings';
import type { Translation } from '../translation';

export const settingsTexts: Translation<typeof english> = {
  title: 'הגדרות',
  preferences: 'העדפות',
  security: 'אבטחה',
  account: 'חשבון',
  language: 'שפה',
  appearance: 'מראה',
  followDevice: 'לפי המכשיר',
  light: 'בהיר',
  dark: 'כהה',
  version: 'גרסה {{version}}',
};
