import { listWordForms, normalizeWord } from './word-forms';

/** A change of script ends a word, so that a Hebrew prefix separates from a Latin name. */
const WORD = /[א-ת][א-ת\p{M}]*(?:['’׳"״][א-ת]+)*|(?:(?![א-ת])[\p{L}\p{M}\p{N}])+(?:['’][a-z]+)*/giu;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;
const LOWERCASE_WORD = /(?<!\S)[\p{Ll}א-ת]/u;
const SENTENCE_START = /(^|[.?!:,\n])[^\p{L}\p{N}]*$/u;

export interface Token {
  /** As typed. */
  text: string;
  word: string;
  /** `word` with and without Hebrew prefixes. */
  forms: string[];
  /** True when the word is capitalised inside a sentence that is not in title case. */
  isProperNoun: boolean;
}

/** The tokens from `startIndex` up to, and excluding, `endIndex`. */
export interface TokenSpan {
  startIndex: number;
  endIndex: number;
}

export function splitTokens(text: string): Token[] {
  const isTitleCase = !LOWERCASE_WORD.test(text);
  return [...text.matchAll(WORD)].flatMap((match) => {
    const word = normalizeWord(match[0]);
    const isProperNoun =
      !isTitleCase &&
      CAPITALIZED_WORD.test(match[0]) &&
      !SENTENCE_START.test(text.slice(0, match.index));
    return word ? { text: match[0], word, forms: listWordForms(word), isProperNoun } : [];
  });
}

export function includesIndex({ startIndex, endIndex }: TokenSpan, index: number): boolean {
  return index >= startIndex && index < endIndex;
}
