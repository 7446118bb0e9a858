import type { Language } from '@traklin/domain/account/session';
import { getMinorDigits, toMajorUnits } from '@traklin/domain/money/currencies';

export function formatMailAmount(amountMinor: number, currency: string, language: Language) {
  return toMajorUnits(amountMinor, currency).toLocaleString(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: getMinorDigits(currency),
  });
}

/** `date` is `YYYY-MM-DD`. */
export function formatMailDate(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
}
