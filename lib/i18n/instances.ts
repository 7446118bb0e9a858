// Hermes has no Intl.PluralRules, without which i18next ignores Hebrew's dual form.
import 'intl-pluralrules';

import type { Language } from '@traklin/domain/account/session';
import { createInstance, type i18n, type TFunction } from 'i18next';

import { englishTexts } from '@/locales/en';
import { hebrewTexts } from '@/locales/he';

import { isolateText } from './bidi';
import { LANGUAGES } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: englishTexts }, he: { translation: hebrewTexts } },
    initAsync: false,
    // React needs no HTML escaping; the hook isolates each interpolated value instead.
    interpolation: { escape: (value) => isolateText(String(value), LANGUAGES[language].direction) },
  });
  return instance;
}

/** One instance per language, so that a document can use another language than the screen. */
export const I18N_INSTANCES = { en: createI18n('en'), he: createI18n('he') };

export function getTranslator(language: Language): TFunction {
  return I18N_INSTANCES[language].t;
}
