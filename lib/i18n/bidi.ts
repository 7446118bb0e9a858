import type { Direction } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const RTL_LETTER = /[\u0590-\u06FF]/;
const LATIN_LETTER = /[a-z]/i;
const STABLE_IN_RTL = /^([\u0590-\u06FF\s]*|\d+)$/;

/**
 * Wraps `text` in Unicode isolates so that it keeps its own order inside a line of `direction`.
 * Text that cannot be reordered is returned unchanged.
 */
export function isolateText(text: string, direction: Direction): string {
  const isStable = direction === 'ltr' ? !RTL_LETTER.test(text) : STABLE_IN_RTL.test(text);
  if (isStable) return text;
  // An isolate ends at a line break, so each line needs its own.
  return text.replace(/.+/g, (line) => FIRST_STRONG_ISOLATE + line + POP_ISOLATE);
}

/** True when `text` has letters only of the script that reads against `direction`, and no isolates. */
export function isForeignText(text: string, direction: Direction): boolean {
  const [ownLetter, foreignLetter] =
    direction === 'rtl' ? [RTL_LETTER, LATIN_LETTER] : [LATIN_LETTER, RTL_LETTER];
  return foreignLetter.test(text) && !ownLetter.test(text) && !text.includes(FIRST_STRONG_ISOLATE);
}

/**
 * Isolates a whole line that is not written in the script of `direction`. A line assembled from
 * isolated parts keeps `direction`, so that its parts stay in reading order.
 */
export function isolateForeignText(text: string, direction: Direction): string {
  if (text.includes(FIRST_STRONG_ISOLATE)) return text;
  if (direction === 'rtl' && RTL_LETTER.test(text)) return text;
  return isolateText(text, direction);
}

/** For text that leaves the app: Excel draws Unicode isolates as boxes. */
export function removeIsolates(text: string): string {
  return text.replace(/[\u2066-\u2069]/g, '');
}
