import { sortTotals, type Money } from '@traklin/domain/money/totals';

import type { Value } from '../model';
import type { DocumentContext } from './context';

/**
 * Returns a line per currency, the studio's own first. The later lines start with a plus sign, so
 * that they cannot be read as conversions of the first.
 */
export function createTotalLines(
  totals: Money[],
  { studio, createMoney }: DocumentContext,
): Value[] {
  return sortTotals(totals, studio.defaultCurrency)
    .flatMap((total) => createMoney(total) ?? [])
    .map((value, index) => (index === 0 ? value : { ...value, text: `+\u00a0${value.text}` }));
}
