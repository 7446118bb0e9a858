import currencyCodes from 'currency-codes';

// ISO 4217 data rather than Intl, so that the phone's engine and the server always agree.
const minorDigitsByCurrency = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES = [...minorDigitsByCurrency.keys()];

export function isCurrency(code: string): boolean {
  return minorDigitsByCurrency.has(code);
}

/** Returns the number of decimal digits in the currency's minor unit: 0 for JPY, 3 for KWD. */
export function getMinorDigits(currency: string): number {
  const digits = minorDigitsByCurrency.get(currency);
  if (digits === undefined) throw new RangeError(`currency ${currency} is not in ISO 4217`);
  return digits;
}

export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorDigits(currency);
}
