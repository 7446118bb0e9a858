import { getMinorDigits, isCurrency } from '@traklin/domain/money/currencies';

import { AMOUNT_PATTERN, parseDisplayedAmount } from './amounts';
import { isLocalSymbol, resolveCurrency, SYMBOL_PATTERN } from './currency-symbols';

export interface Price {
  /** In major units. */
  amount: number;
  currency: string | undefined;
}

export interface TextRange {
  start: number;
  end: number;
}

export type PriceMatch = Price & TextRange;

const MAX_AMOUNT_LENGTH = 32;
const SYMBOL = new RegExp(SYMBOL_PATTERN, 'giu');
const AMOUNT_BEFORE = new RegExp(
  String.raw`(?<!\d)(${AMOUNT_PATTERN}|(?<!\S)\.\d\d)(?:[.,][-–]+)?(\s?)$`,
);
const AMOUNT_AFTER = new RegExp(String.raw`^:?(\s?)(${AMOUNT_PATTERN}|\.\d\d)`);
const TRAILING_FRACTION = /^(\d\d(?![\d.,%])| \d\d(?=\n|$))/;
const PREFIX_SYMBOL = /[$£¥￥₹]|^rs/i;
/** From the gap that binds an amount to a symbol most tightly to the one that binds it least. */
const GAPS = ['', ' ', '\n', undefined];

/** Finds the amount that belongs to the symbol at `range`, at or after `minIndex`. */
function findAmount(text: string, range: TextRange, minIndex: number) {
  const { start, end } = range;
  const before = AMOUNT_BEFORE.exec(
    text.slice(Math.max(minIndex, start - MAX_AMOUNT_LENGTH), start),
  );
  const after = AMOUNT_AFTER.exec(text.slice(end, end + MAX_AMOUNT_LENGTH));
  const gapDifference = GAPS.indexOf(before?.[2]) - GAPS.indexOf(after?.[1]);
  const isPrefix = PREFIX_SYMBOL.test(text.slice(start, end));

  if (after && (gapDifference > 0 || (gapDifference === 0 && isPrefix))) {
    return { amountText: after[0], start, end: end + after[0].length };
  }
  if (!before) return undefined;
  // French shops write 12€99.
  const isInteger = /^[\d ]+$/.test(before[0]);
  const fraction = (isInteger && TRAILING_FRACTION.exec(text.slice(end, end + 4))?.[0]) || '';
  return {
    amountText: `${before[1]},${fraction}`,
    start: start - before[0].length,
    end: end + fraction.length,
  };
}

/** Finds every amount in `text` that has a currency symbol or code beside it. */
export function findPrices(text: string, pageCurrencies: readonly string[]): PriceMatch[] {
  const prices: PriceMatch[] = [];
  for (const { 0: symbol, index } of text.matchAll(SYMBOL)) {
    const currency = resolveCurrency(symbol, pageCurrencies);
    if (!currency) continue;

    const previousPrice = prices.at(-1);
    const symbolRange = { start: index, end: index + symbol.length };
    const match = findAmount(text, symbolRange, previousPrice?.end ?? 0);
    // "RM 45.00" is a price on any page, but "RM 500" or "6.25 ft" only in the currency's country.
    const hasMoneyFormat = /^\p{Lu}/u.test(symbol) && /[.,]\d\d/.test(match?.amountText ?? '');
    if (isLocalSymbol(symbol) && !hasMoneyFormat && !pageCurrencies.includes(currency)) continue;

    const isTrailingCode =
      previousPrice &&
      isCurrency(symbol) &&
      /^\p{Sc}[\d., ]+$/u.test(text.slice(previousPrice.start, index));

    if (isTrailingCode) {
      // In "$20 CAD" the code says which dollar is meant.
      Object.assign(previousPrice, { currency, end: symbolRange.end });
    } else if (match) {
      const amount = parseDisplayedAmount(match.amountText, getMinorDigits(currency)) ?? 0;
      prices.push({ amount, currency, start: match.start, end: match.end });
    }
  }
  return prices.filter(({ amount }) => amount > 0);
}
