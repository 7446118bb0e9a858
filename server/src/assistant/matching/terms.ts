import {
  conceptWords,
  knownWords,
  phrasesByFirstWord,
  wordsByStem,
  type Concept,
  type Phrase,
} from '../vocabulary/lexicon';
import { includesIndex, type Token, type TokenSpan } from './tokens';
import { countEdits, getStem, isHebrew, isTypoOf } from './word-forms';

type MatchKind = 'exact' | 'inflection' | 'typo';

/** A phrase of the vocabulary, found in a question. */
export interface Term extends TokenSpan, Phrase {
  /** How the phrase's first word matched. */
  matchKind: MatchKind;
}

/** The vocabulary words that one token may stand for, most likely first. */
interface WordCandidates {
  token: Token;
  words: string[];
  matchKind: MatchKind;
}

/** True when the question contains at least one of `concepts`. */
export type ConceptTest = (...concepts: Concept[]) => boolean;

const MIN_CORRECTED_STEM_LENGTH = 5;

function sortByDistance(words: string[], typedWord: string): string[] {
  return words.toSorted(
    (first, second) =>
      countEdits(typedWord, first) - countEdits(typedWord, second) ||
      Number(conceptWords.has(second)) - Number(conceptWords.has(first)) ||
      second.length - first.length,
  );
}

function listInflections(form: string): string[] {
  return sortByDistance(wordsByStem.get(getStem(form)) ?? [], form);
}

/** The vocabulary lists few plurals, so a misspelt plural is compared with a derived one. */
function listCorrections(form: string): string[] {
  const stem = getStem(form);
  const isMisspeltPlural = isHebrew(form)
    ? (word: string) =>
        stem.length >= MIN_CORRECTED_STEM_LENGTH && isTypoOf(stem, word) && getStem(word) === word
    : (word: string) => form.endsWith('s') && isTypoOf(form, `${word}s`);
  const words = [...knownWords].filter((word) => isTypoOf(form, word) || isMisspeltPlural(word));
  return sortByDistance(words, form);
}

export function findWordCandidates(token: Token): WordCandidates {
  const exactWords = token.forms.filter((form) => knownWords.has(form));
  const inflectedForms = exactWords.length > 0 ? exactWords.slice(0, 1) : token.forms;
  const words = [...exactWords, ...inflectedForms.flatMap(listInflections)];
  if (exactWords.length > 0 || /^\d+$/.test(token.word))
    return { token, words, matchKind: 'exact' };
  if (words.length > 0 || token.isProperNoun) return { token, words, matchKind: 'inflection' };
  return { token, words: token.forms.flatMap(listCorrections), matchKind: 'typo' };
}

function findLongestPhrase(candidates: WordCandidates[]): Phrase | undefined {
  const [first] = candidates;
  if (!first) return undefined;
  if (/^\d+$/.test(first.token.word)) {
    return { words: [first.token.word], concepts: ['number'], value: Number(first.token.word) };
  }
  return first.words
    .flatMap((word) => phrasesByFirstWord.get(word) ?? [])
    .filter(({ words }) => words.every((word, index) => candidates[index]?.words.includes(word)))
    .sort((firstPhrase, secondPhrase) => secondPhrase.words.length - firstPhrase.words.length)[0];
}

/** Takes the longest phrase at each position. No term overlaps `excludedSpans`. */
export function findTerms(candidates: WordCandidates[], excludedSpans: TokenSpan[]): Term[] {
  const terms: Term[] = [];
  const isExcluded = (index: number) => excludedSpans.some((span) => includesIndex(span, index));

  let startIndex = 0;
  while (startIndex < candidates.length) {
    let limitIndex = startIndex;
    while (limitIndex < candidates.length && !isExcluded(limitIndex)) limitIndex++;
    const phrase = findLongestPhrase(candidates.slice(startIndex, limitIndex));
    const endIndex = startIndex + (phrase?.words.length ?? 1);
    if (phrase) {
      const matchKind = candidates[startIndex]?.matchKind ?? 'exact';
      terms.push({ ...phrase, startIndex, endIndex, matchKind });
    }
    startIndex = endIndex;
  }
  return terms;
}

export function hasConcept(term: Term | undefined, ...concepts: Concept[]): boolean {
  return concepts.some((concept) => term?.concepts.includes(concept));
}

export function createConceptTest(terms: Term[]): ConceptTest {
  return (...concepts) => terms.some((term) => hasConcept(term, ...concepts));
}
