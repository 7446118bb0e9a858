// Hermes builds a new collator for each `localeCompare` call, which makes sorting slow.
const collator = new Intl.Collator();

/** Orders names alphabetically, by the rules of the phone's language. */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
