import type { Language } from '@traklin/domain/account/session';
import { getLanguageWeekStart } from '@traklin/domain/core/dates';
import { createContext, use } from 'react';

import { LANGUAGES } from '@/lib/i18n/languages';

export const LanguageContext = createContext<{ language: Language; locale: string }>({
  language: 'en',
  locale: LANGUAGES.en.defaultLocale,
});

export function useLanguage() {
  const { language, locale } = use(LanguageContext);
  const { direction } = LANGUAGES[language];
  const weekStart = getLanguageWeekStart(language);
  return { language, locale, direction, weekStart, isRtl: direction === 'rtl' };
}
