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
    .sort((first, second) => (first.currency < second.currency ? -1 : 1));
}
