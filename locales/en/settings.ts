export const settingsTexts = {
  title: 'Settings',
  preferences: 'Preferences',
  security: 'Security',
  account: 'Account',
  language: 'Language',
  appearance: 'Appearance',
  followDevice: 'Follow device',
  light: 'Light',
  dark: 'Dark',
  version: 'Version {{version}}',
};
