/** Digits with group separators (`1,350`, `1 350`, `1'350`, `1,35,000`) and an optional fraction. */
export const AMOUNT_PATTERN = String.raw`(?:\d{1,2}(?:,\d{2}){1,3},\d{3}|\d{1,3}(?:[.,'’]\d{3}| \d{3}(?![%a-z])){1,4}|\d{1,12})(?:[.,]\d{1,20}|[.,] \d\d(?!%))?(?!\d)`;

const AMOUNT = new RegExp(String.raw`${AMOUNT_PATTERN}|(?<![\p{L}\d.])\.\d\d(?!\d)`, 'u');
const DECIMAL_NUMBER = /^\d+(\.\d+)?$/;

/**
 * Reads the first amount in text written for people. A lone separator before three digits groups
 * thousands, unless the currency has three `minorDigits`.
 */
export function parseDisplayedAmount(text: string, minorDigits = 2): number | undefined {
  const amountText = AMOUNT.exec(text)?.[0];
  if (!amountText) return undefined;

  const [, whole = amountText, separator = '', fraction = ''] =
    /^(.*)([.,]) ?(\d+)$/.exec(amountText) ?? [];
  const isGroupSeparator =
    fraction.length === 3 &&
    (whole.includes(separator) || (/^[1-9]\d{0,2}$/.test(whole) && minorDigits !== 3));
  const wholeDigits = whole.replace(/\D/g, '');
  return Number(isGroupSeparator ? wholeDigits + fraction : `${wholeDigits}.${fraction}`);
}

/** Reads an amount in structured data, which should be a decimal number but often is not. */
export function parseDeclaredAmount(text: string | undefined): number | undefined {
  if (!text) return undefined;
  const amount = DECIMAL_NUMBER.test(text) ? Number(text) : parseDisplayedAmount(text);
  // Shops declare 0 for "price on request".
  return amount === 0 ? undefined : amount;
}

export function isSameAmount(firstAmount: number, secondAmount: number): boolean {
  return Math.abs(firstAmount - secondAmount) < 0.0051;
}
