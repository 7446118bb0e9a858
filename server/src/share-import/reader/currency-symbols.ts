import { CURRENCY_CODES, isCurrency } from '@traklin/domain/money/currencies';

/** Lower-case symbols and the currencies that they can mean, the most common one first. */
const SYMBOL_TABLE: [symbols: string, currencies: string][] = [
  ['$|＄', 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD UYU DOP JMD TTD FJD NAD'],
  ['us$|us $|$us|u$s', 'USD'],
  ['c$|ca$|ca $|can$|cdn$|cad$|cad $', 'CAD'],
  ['a$|au$|au $|aud$|aud $', 'AUD'],
  ['nz$|nz $', 'NZD'],
  ['s$|sg$', 'SGD'],
  ['hk$', 'HKD'],
  ['nt$', 'TWD'],
  ['mx$', 'MXN'],
  ['r$', 'BRL'],
  ['€|euro|euros|eur', 'EUR'],
  ['£|￡', 'GBP EGP'],
  ["₪|ש\"ח|ש״ח|ש”ח|ש''ח|שח|שקלים|nis", 'ILS'],
  ['¥|￥', 'JPY CNY'],
  ['円', 'JPY'],
  ['元|rmb', 'CNY TWD'],
  ['₩|원', 'KRW'],
  ['₹', 'INR'],
  ['rs|rs.|₨', 'INR PKR LKR NPR MUR'],
  ['kr|kr.|:-', 'SEK DKK NOK ISK'],
  ['fr.|sfr.', 'CHF'],
  ['zł|zl', 'PLN'],
  ['kč', 'CZK'],
  ['ft', 'HUF'],
  ['lei', 'RON MDL'],
  ['лв|лв.', 'BGN'],
  ['₽|руб|руб.|рублей|р.|р|rur', 'RUB BYN'],
  ['₴|грн|грн.', 'UAH'],
  ['₸|тг', 'KZT'],
  ['₺|tl', 'TRY'],
  ['฿|บาท', 'THB'],
  ['₫|đ|vnđ', 'VND'],
  ['₱', 'PHP'],
  ['₾', 'GEL'],
  ['₼', 'AZN'],
  ['дин|din', 'RSD'],
  ['сум', 'UZS'],
  ['s/|s/.', 'PEN'],
  ['ج.م|جنيه', 'EGP'],
  ['₦', 'NGN'],
  ['৳|tk', 'BDT'],
  ['rp|rp.', 'IDR'],
  ['rm', 'MYR'],
  ['r', 'ZAR'],
  ['ksh', 'KES'],
  ['kd|د.ك', 'KWD'],
  ['د.إ|درهم|dhs|dh', 'AED MAD'],
  ['ر.س|ريال|sr', 'SAR QAR OMR'],
];

/** These are also words, units or model prefixes, so they need further evidence. */
const LOCAL_SYMBOL =
  /^(r|р|din|dh|s\/|rm|rp|ft|tl|tk|kd|sr|fr\.|lei|all|top|cup|try|pen|mad|gel|mop|bob|sos|amd|php|bam|cop|std|x[a-z]{2})$/i;

const currenciesBySymbol = new Map(
  SYMBOL_TABLE.flatMap(([symbols, currencies]) =>
    symbols.split('|').map((symbol) => [symbol, currencies.split(' ').filter(isCurrency)] as const),
  ),
);

function buildSymbolPattern(symbol: string): string {
  const startBoundary = /^\p{Sc}/u.test(symbol) ? '' : '(?<!\\p{L})';
  const endBoundary = /[\p{Sc}.円元원]$/u.test(symbol) ? '' : '(?!\\p{L})';
  return startBoundary + symbol.replace(/[$.]/g, '\\$&') + endBoundary;
}

export const SYMBOL_PATTERN = [...currenciesBySymbol.keys()]
  .sort((first, second) => second.length - first.length)
  .map(buildSymbolPattern)
  .concat(`(?<!\\p{L})(?:${CURRENCY_CODES.join('|')})(?!\\p{L})`)
  .join('|');

/**
 * Returns the currency of a symbol or ISO code. `pageCurrencies`, the most trusted one first,
 * decides between the currencies that share a symbol.
 */
export function resolveCurrency(
  symbol: string | undefined,
  pageCurrencies: readonly string[],
): string | undefined {
  if (!symbol) return undefined;
  const currencies =
    currenciesBySymbol.get(symbol.toLowerCase()) ?? [symbol.toUpperCase()].filter(isCurrency);
  return pageCurrencies.find((currency) => currencies.includes(currency)) ?? currencies[0];
}

export function isLocalSymbol(symbol: string): boolean {
  const isLowerCaseCode = !currenciesBySymbol.has(symbol.toLowerCase()) && !isCurrency(symbol);
  return isLowerCaseCode || LOCAL_SYMBOL.test(symbol);
}
