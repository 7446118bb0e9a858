/** Orders by code unit, which suits ids, dates and instants and is far faster than localeCompare. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders dates or instants ascending, with null last. */
export function compareOptionalDates(first: string | null, second: string | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return compareStrings(first, second);
}
