import type { Concept } from '../vocabulary/lexicon';
import type { Mention } from './mentions';
import { createConceptTest, hasConcept, type Term } from './terms';
import { includesIndex, type Token } from './tokens';

export interface ParsedQuestion {
  tokens: Token[];
  mentions: Mention[];
  terms: Term[];
}

const WORD_BEFORE_NAME = /^(for|from|with|does|did|has|של|עמ|אצל)$/;
const POSSESSIVE = /['’]s$/;
const HEBREW_PREPOSITION = /^[בלמ]/;
/** Common names that are also vocabulary words, or parse as one with a Hebrew prefix. */
const ENGLISH_NAME_HOMOGRAPH = /^(will|bill|mark|may|hope|chase|price)$/;
const HEBREW_NAME_HOMOGRAPH = /^[בל]?(שלמה|בבלי|מאיה)$/;

/** Few names are a typo of a vocabulary word this long. */
const MIN_SAFE_WORD_LENGTH = 7;

/** These always change the answer, so a name misread as one of them cannot go unnoticed. */
const DECISIVE_CONCEPTS: Concept[] = [
  'late',
  'waiting',
  'task',
  'order',
  'decision',
  'invoice',
  'owe',
  'hours',
  'call',
  'day',
  'week',
  'month',
  'weekday',
  'today',
  'tomorrow',
];
const SUBJECT_CONCEPTS: Concept[] = [
  'project',
  'progress',
  'status',
  'item',
  'room',
  'payment',
  'cost',
  'client',
  'vendor',
  'due',
  'open',
  'done',
  'paid',
  'approved',
  'rejected',
  'ordered',
  'arriving',
  'delivered',
  'query',
  'next',
  'last',
  'upcoming',
];

function isInNamePosition(term: Term, token: Token, { tokens }: ParsedQuestion): boolean {
  // בחיפה is one letter from בחירה, whose ב is not a prefix.
  const isShortTypo = term.matchKind === 'typo' && token.word.length < MIN_SAFE_WORD_LENGTH;
  const hasPrefix =
    HEBREW_PREPOSITION.test(token.word) && (token.word[0] !== term.words[0]?.[0] || isShortTypo);
  const previousWord = tokens[term.startIndex - 1]?.word ?? '';
  return hasPrefix || POSSESSIVE.test(token.text) || WORD_BEFORE_NAME.test(previousWord);
}

function isAfterQuestionWord({ startIndex }: Term, terms: Term[]): boolean {
  return terms.some((other) => other.endIndex === startIndex && hasConcept(other, 'query'));
}

/** True when `token` matched the vocabulary as `term` but could as well be an unknown name. */
function mayBeName(term: Term, token: Token, question: ParsedQuestion): boolean {
  if (term.words.length > 1) return false;
  if (token.isProperNoun && term.concepts.length === 0) return true;
  if (HEBREW_NAME_HOMOGRAPH.test(token.word)) return true;

  const isNameExpected = isInNamePosition(term, token, question);
  if (ENGLISH_NAME_HOMOGRAPH.test(token.word)) return isNameExpected || token.isProperNoun;
  if (term.matchKind === 'exact') return false;

  const isSubject = hasConcept(term, ...DECISIVE_CONCEPTS, ...SUBJECT_CONCEPTS);
  if (term.matchKind === 'inflection') return isNameExpected && !isSubject;

  const hasElsewhere = createConceptTest(question.terms.filter((other) => other !== term));
  const newConcepts = term.concepts.filter((concept) => !hasElsewhere(concept));
  const isRedundant = newConcepts.length < term.concepts.length;
  if (isNameExpected) return !newConcepts.some((concept) => DECISIVE_CONCEPTS.includes(concept));
  return token.word.length < MIN_SAFE_WORD_LENGTH && (isRedundant || !isSubject);
}

/**
 * Lists the words that may narrow the question in a way that was not understood. `otherTerms` are
 * the terms outside any period.
 */
export function listUnresolvedWords(question: ParsedQuestion, otherTerms: Term[]): string[] {
  const { tokens, mentions, terms } = question;
  const has = createConceptTest(otherTerms);
  const namesRoom = mentions.some(({ entities }) => entities.some(({ kind }) => kind === 'room'));

  function isUnresolved(token: Token, index: number): boolean {
    if (mentions.some((mention) => includesIndex(mention, index))) return false;
    const term = terms.find((candidate) => includesIndex(candidate, index));
    if (!term || mayBeName(term, token, question)) return true;
    if (!otherTerms.includes(term)) return false;
    if (hasConcept(term, 'number')) return !has('invoice');
    // "The meeting room" consists of vocabulary words, and still names a room.
    if (hasConcept(term, 'room')) return !namesRoom && !isAfterQuestionWord(term, terms);
    if (hasConcept(term, 'site')) return mentions.length === 0;
    return hasConcept(term, 'ago', 'weekday', 'monthName', 'unsupported');
  }

  return tokens.filter(isUnresolved).map((token) => token.text);
}
