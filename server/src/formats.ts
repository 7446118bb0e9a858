import type { Language } from '@traklin/domain/account/session';
import { getMinorDigits, toMajorUnits } from '@traklin/domain/money/currencies';

export function formatMoney(amountMinor: number, currency: string, language: Language) {
  return toMajorUnits(amountMinor, currency).toLocaleString(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: getMinorDigits(currency),
  });
}

/** `date` is `YYYY-MM-DD`. */
export function formatLongDate(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
}

/** Keeps a user's text, number or code in its own direction inside a sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function getDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'he' ? 'rtl' : 'ltr';
}
