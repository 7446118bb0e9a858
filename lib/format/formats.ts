import type { Language } from '@traklin/domain/account/session';

import { isolateText } from '@/lib/i18n/bidi';
import { getTranslator } from '@/lib/i18n/instances';
import { LANGUAGES } from '@/lib/i18n/languages';

import { createDateFormats } from './dates';
import { createNumberFormats } from './numbers';

function createFormats(language: Language, locale: string) {
  /** Joins the non-empty `parts` with a middle dot, each isolated from its neighbours. */
  function joinParts(...parts: (string | false | null | undefined)[]): string {
    return parts
      .flatMap((part) => (part ? isolateText(part, LANGUAGES[language].direction) : []))
      .join(' · ');
  }

  return {
    ...createNumberFormats(locale),
    ...createDateFormats(locale, getTranslator(language)),
    joinParts,
  };
}

export type Formats = ReturnType<typeof createFormats>;

// Constructing an Intl format costs far more than using one.
const formatsByLocale = new Map<string, Formats>();

/** `locale` is a regional variant of `language`, such as `en-GB`. */
export function getFormats(
  language: Language,
  locale: string = LANGUAGES[language].defaultLocale,
): Formats {
  let formats = formatsByLocale.get(locale);
  if (!formats) {
    formats = createFormats(language, locale);
    formatsByLocale.set(locale, formats);
  }
  return formats;
}
