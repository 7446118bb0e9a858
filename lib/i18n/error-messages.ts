import type { TFunction } from 'i18next';

import { englishTexts } from '@/locales/en';

function isTranslatedCode(code: unknown): code is keyof typeof englishTexts.errors {
  return typeof code === 'string' && code in englishTexts.errors;
}

/** Translates a field error code such as `required` or `too_long:120`. */
export function getFieldErrorMessage(t: TFunction, fieldErrorCode: string, details = {}): string {
  const [code, limit] = fieldErrorCode.split(':');
  if (!isTranslatedCode(code)) return t('errors.invalid_value');
  return t(`errors.${code}`, { replace: { limit, ...details } });
}

/** Translates a thrown value by its `code`, with its `details` as interpolation values. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const { code, details } = Object(error) as { code?: unknown; details?: object };
  if (!isTranslatedCode(code)) return t('errors.unexpected');
  return t(`errors.${code}`, { replace: { ...details } });
}
