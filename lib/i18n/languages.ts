import type { Language } from '@traklin/domain/account/session';

export const LANGUAGES = {
  en: { direction: 'ltr', defaultLocale: 'en-US' },
  he: { direction: 'rtl', defaultLocale: 'he-IL' },
} as const;

export type Direction = 'ltr' | 'rtl';

/** Android can report Hebrew under its withdrawn code, `iw`. */
const LANGUAGES_BY_CODE: Record<string, Language> = { en: 'en', he: 'he', iw: 'he' };

/** For `system`, returns the first supported language of the BCP 47 `languageTags`, or English. */
export function resolveLanguage(preference: Language | 'system', languageTags: string[]): Language {
  if (preference !== 'system') return preference;
  const languages = languageTags.map((tag) => LANGUAGES_BY_CODE[tag.replace(/-.*/, '')]);
  return languages.find(Boolean) ?? 'en';
}

/** Returns the device's regional variant of `language`, such as `en-GB`, or the default one. */
export function resolveLocale(language: Language, languageTags: string[]): string {
  const regionalTag = languageTags.find((tag) => tag.startsWith(`${language}-`));
  return regionalTag ?? LANGUAGES[language].defaultLocale;
}
