import { getMinorDigits, toMajorUnits } from '@traklin/domain/money/currencies';
import { parseAmount } from '@traklin/domain/money/parse-amount';

/** `value` is null for empty text, and NaN, which every schema refuses, when `errorCode` is set. */
export interface ParsedNumber {
  value: number | null;
  errorCode?: string;
}

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,\s]\d{3})+$/;
const DECIMAL_NUMBER = /^(-?\d*)(?:[.,](\d*))?$/;

/** Parses `text` to an integer scaled by 10^`decimalCount`: "17.5" with 2 decimals is 1750. */
export function parseNumberInput(text: string, decimalCount: number): ParsedNumber {
  const trimmedText = text.replace('%', '').trim();
  if (trimmedText === '') return { value: null };

  const isGrouped = GROUPED_INTEGER.test(trimmedText);
  const match = DECIMAL_NUMBER.exec(isGrouped ? trimmedText.replace(/\D/g, '') : trimmedText);
  if (!match || !/\d/.test(trimmedText)) return { value: NaN, errorCode: 'invalid_number' };

  const [, whole = '', fraction = ''] = match;
  if (fraction.length > decimalCount) {
    return { value: NaN, errorCode: decimalCount === 0 ? 'not_integer' : 'too_many_decimals' };
  }
  return { value: Number(whole + fraction.padEnd(decimalCount, '0')) };
}

export function parseMoneyInput(text: string, currency: string): ParsedNumber {
  if (text.trim() === '') return { value: null };
  const parsed = parseAmount(text, currency);
  return 'error' in parsed
    ? { value: NaN, errorCode: parsed.error }
    : { value: parsed.amountMinor };
}

export function formatMoneyInput(amountMinor: number, currency: string): string {
  return toMajorUnits(amountMinor, currency).toFixed(getMinorDigits(currency));
}
