import measureEditDistance from 'damerau-levenshtein';
import { stemmer } from 'stemmer';

const HEBREW_LETTER = /\p{Script=Hebrew}/u;
const HEBREW_PREFIX = /^ו?(ש|כש)?(ה|ב|ל|כ|מ|מה)?$/;
const HEBREW_SUFFIX = /(?<=.{3})(ימ|ות|תי|נו|תמ)$|(?<=.{4})[התו]$/;
const HEBREW_FINAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };
const MAX_PREFIX_LENGTH = 4;

export function isHebrew(text: string): boolean {
  return HEBREW_LETTER.test(text);
}

/** Removes case, accents, vowel points, apostrophes, `'s` and Hebrew final letter forms. */
export function normalizeWord(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’]s$/, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[ךםןףץ]/g, (letter) => HEBREW_FINAL_LETTERS[letter] ?? letter);
}

/** Returns `word`, then each form of it without Hebrew prefixes, longest first. */
export function listWordForms(word: string): string[] {
  const forms = [word];
  for (let prefixLength = 1; prefixLength <= MAX_PREFIX_LENGTH; prefixLength++) {
    const prefix = word.slice(0, prefixLength);
    const form = word.slice(prefixLength);
    // With a two-letter remainder, names would parse as function words: כהן as כ + הן.
    const minLength = ['ו', 'ש', 'ה', 'מה'].includes(prefix) ? 2 : 3;
    if (form.length >= minLength && HEBREW_PREFIX.test(prefix)) forms.push(form);
  }
  return forms;
}

export function getStem(word: string): string {
  return isHebrew(word) ? word.replace(HEBREW_SUFFIX, '') : stemmer(word);
}

export function countEdits(first: string, second: string): number {
  return measureEditDistance(first, second).steps;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Short words allow fewer kinds of edit, because many names are one letter from a short word. */
export function isTypoOf(typedWord: string, word: string): boolean {
  const maxEditCount = typedWord.length >= 9 ? 2 : 1;
  const hasSwappedStart =
    typedWord.length >= 5 && typedWord[0] === word[1] && typedWord[1] === word[0];
  if (typedWord[0] !== word[0] && !hasSwappedStart) return false;
  if (Math.abs(typedWord.length - word.length) > maxEditCount) return false;
  if (typedWord.length < 3 || /\d/.test(typedWord + word)) return false;

  const isOmission = typedWord.length < word.length;
  const isLongEnough = typedWord.length >= (isOmission ? 4 : 5);
  if (!isLongEnough && sortLetters(typedWord) !== sortLetters(word)) return false;
  return countEdits(typedWord, word) <= maxEditCount;
}

export function hasSameStem(first: string, second: string): boolean {
  // A doubled י or ו is optional in Hebrew spelling.
  const getShortStem = (word: string) => getStem(word).replace(/([יו])\1/g, '$1');
  return first.slice(0, 2) === second.slice(0, 2) && getShortStem(first) === getShortStem(second);
}
