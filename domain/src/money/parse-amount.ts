import { getMinorDigits, isCurrency } from './currencies';

export type ParsedAmount =
  | { amountMinor: number }
  | { error: 'required' | 'invalid_amount' | 'ambiguous_amount' | 'too_many_decimals' };

const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const CURRENCY_SYMBOLS = /[$€£¥₪₹₩₽₺]|ש["״']?ח|NIS/gi;
const GROUP_SEPARATORS = /[\s,.'’]/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([\s,.'’])\d{3}(\1\d{3})*$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;
const SINGLE_GROUP = /^\d+([.,])\d{3}$/;

function removeCurrency(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(CURRENCY_SYMBOLS, ' ')
    .replace(/[a-z]{3}/gi, (word) => (isCurrency(word.toUpperCase()) ? ' ' : word))
    .trim();
}

/**
 * A single separator before three digits reads as a group or as decimals. A comma groups and a
 * dot is ambiguous, except in three-digit currencies, where a dot is decimal and a comma ambiguous.
 */
function classifySingleSeparator(separator: string, minorDigits: number) {
  if (minorDigits === 0) return 'group';
  if (minorDigits >= 3) return separator === '.' ? 'decimal' : 'ambiguous';
  return separator === ',' ? 'group' : 'ambiguous';
}

function combineDigits(whole: string, fraction: string, minorDigits: number): ParsedAmount {
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > minorDigits) return { error: 'too_many_decimals' };
  const amountMinor = Number(
    whole.replace(GROUP_SEPARATORS, '') + significantFraction.padEnd(minorDigits, '0'),
  );
  return Number.isSafeInteger(amountMinor) ? { amountMinor } : { error: 'invalid_amount' };
}

function parseUnsignedAmount(text: string, minorDigits: number): ParsedAmount {
  if (/^\d+$/.test(text)) return combineDigits(text, '', minorDigits);

  if (GROUPED_INTEGER.test(text)) {
    const separator = SINGLE_GROUP.exec(text)?.[1];
    const role = separator ? classifySingleSeparator(separator, minorDigits) : 'group';
    if (role === 'ambiguous') return { error: 'ambiguous_amount' };
    if (role === 'group') return combineDigits(text, '', minorDigits);
  }

  const [, whole = '', decimalSeparator, fraction = ''] = DECIMAL_NUMBER.exec(text) ?? [];
  if (!decimalSeparator || whole + fraction === '') return { error: 'invalid_amount' };
  const isValidWhole =
    /^\d*$/.test(whole) || (GROUPED_INTEGER.test(whole) && !whole.includes(decimalSeparator));
  return isValidWhole ? combineDigits(whole, fraction, minorDigits) : { error: 'invalid_amount' };
}

/** Parses an amount as people type it, such as `₪ 450`, `1,350.00` or `1 350,5`. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const signedText = removeCurrency(text);
  if (signedText === '') return { error: 'required' };

  const unsignedText = signedText.replace(/^[-−–]\s*/, '');
  const parsed = parseUnsignedAmount(unsignedText, getMinorDigits(currency));
  if ('error' in parsed || unsignedText === signedText) return parsed;
  return { amountMinor: 0 - parsed.amountMinor };
}
