import { groupByKey } from '@traklin/domain/core/group-by-key';

import { splitTokens } from '../matching/tokens';
import { getStem } from '../matching/word-forms';
import { NUMBERED_PHRASES } from './calendar';
import { ENGLISH_PHRASES } from './english';
import { ENGLISH_HELP_PHRASES } from './english-help';
import { HEBREW_PHRASES } from './hebrew';
import { HEBREW_HELP_PHRASES } from './hebrew-help';
import { STOP_PHRASES } from './stop-words';

export type Concept =
  keyof typeof ENGLISH_PHRASES | keyof typeof ENGLISH_HELP_PHRASES | keyof typeof NUMBERED_PHRASES;

export interface Phrase {
  words: string[];
  /** Empty for a stop phrase. */
  concepts: Concept[];
  /** The number, weekday index or month index that the phrase names. */
  value?: number;
}

function buildPhrases(): Phrase[] {
  const phrasesByText = new Map<string, Phrase>();

  function addPhrases(phraseList: string, concepts: Concept[], value?: number) {
    for (const text of phraseList.split(',')) {
      const words = splitTokens(text).map((token) => token.word);
      const key = words.join(' ');
      const earlierConcepts = phrasesByText.get(key)?.concepts ?? [];
      phrasesByText.set(key, { words, concepts: [...earlierConcepts, ...concepts], value });
    }
  }

  addPhrases(STOP_PHRASES, []);
  const tables = [ENGLISH_PHRASES, ENGLISH_HELP_PHRASES, HEBREW_PHRASES, HEBREW_HELP_PHRASES];
  for (const [concept, phraseList] of tables.flatMap((table) => Object.entries<string>(table))) {
    addPhrases(phraseList, [concept as Concept]);
  }
  for (const [concept, phraseLists] of Object.entries(NUMBERED_PHRASES)) {
    phraseLists.forEach((phraseList, value) => addPhrases(phraseList, [concept as Concept], value));
  }
  return [...phrasesByText.values()];
}

const phrases = buildPhrases();

export const knownWords = new Set(phrases.flatMap((phrase) => phrase.words));
export const conceptWords = new Set(
  phrases.flatMap(({ words, concepts }) =>
    words.length === 1 && concepts.length > 0 ? words : [],
  ),
);
export const phrasesByFirstWord = groupByKey(phrases, (phrase) => phrase.words[0]);
export const wordsByStem = groupByKey(knownWords, getStem);
