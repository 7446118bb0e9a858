import { compareStrings } from '../core/compare';

export interface Money {
  amountMinor: number;
  currency: string;
}

/** Returns one total per currency, ordered by currency code. Currencies are never added together. */
export function sumByCurrency(amounts: Iterable<Money>): Money[] {
  const totals = new Map<string, number>();
  for (const { amountMinor, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return [...totals]
    .map(([currency, amountMinor]) => ({ amountMinor, currency }))
    .sort((first, second) => compareStrings(first.currency, second.currency));
}

/** Moves the total in `firstCurrency` to the front. The others keep their order. */
export function sortTotals(totals: readonly Money[], firstCurrency: string): Money[] {
  return [
    ...totals.filter(({ currency }) => currency === firstCurrency),
    ...totals.filter(({ currency }) => currency !== firstCurrency),
  ];
}
