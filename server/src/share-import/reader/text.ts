import { decodeHTML } from 'entities';

const FORMAT_CHARACTERS = /[\p{Cf}\p{Cs}\0]/gu;

/** Removes bidi marks and other invisible characters, and collapses whitespace. */
export function collapseWhitespace(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '').replace(/\s+/g, ' ');
}

/** Cleans a metadata value, in which shops often leave tags and doubly encoded entities. */
export function cleanText(text: string): string {
  return collapseWhitespace(decodeHTML(text).replace(/<\/?[a-z][^<>]*>/gi, ' ')).trim();
}

export function getWords(text: string): Set<string> {
  const plainText = text.replace(/[®™]/g, '').normalize('NFKD').replace(/\p{M}/gu, '');
  return new Set(plainText.toLowerCase().match(/[\p{L}\p{N}]+/gu));
}

/** Returns the Dice coefficient of the two word sets, from 0 to 1. */
export function getSimilarity(firstText: string, secondText: string): number {
  const firstWords = getWords(firstText);
  const secondWords = getWords(secondText);
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (firstWords.size + secondWords.size);
}

/** Builds a regular expression source that matches any of `alternatives` as a whole word. */
export function buildWordPattern(...alternatives: string[]): string {
  return `(?<!\\p{L})(?:${alternatives.join('|')})(?!\\p{L})`;
}
