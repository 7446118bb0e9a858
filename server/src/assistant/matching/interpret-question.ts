import type { Language } from '@traklin/domain/account/session';

import { findHelpTopic, isHelpQuestion } from '../help/select-topic';
import type { HelpTopic } from '../help/topics';
import { findMentions, isAmbiguous, listMentionedEntities, type Entity } from './mentions';
import { extractPeriods, type Period } from './periods';
import { selectReports, type QuestionFeatures, type ReportSelection } from './select-reports';
import {
  createConceptTest,
  findTerms,
  findWordCandidates,
  hasConcept,
  type ConceptTest,
  type Term,
} from './terms';
import { splitTokens } from './tokens';
import { listUnresolvedWords, type ParsedQuestion } from './unresolved-words';
import { isHebrew } from './word-forms';

export interface RecordQuery extends ReportSelection {
  entities: Entity[];
  periods: Period[];
  invoiceNumbers: number[];
  /** True for "my tasks" and "how many hours did I log". */
  isFirstPerson: boolean;
  has: ConceptTest;
}

type Intent =
  | { kind: 'query'; query: RecordQuery }
  | { kind: 'help'; topic: HelpTopic; isRecordLookup: boolean }
  | { kind: 'unresolved'; words: string[]; hasSubject: boolean }
  | { kind: 'ambiguous'; entities: Entity[] }
  | { kind: 'thanks' | 'unknown' | 'tooLong' };

type Interpretation = Intent & { language: Language };

/** Bounds the cost of matching, which is the number of words times the number of names. */
const MAX_WORD_COUNT = 40;

/** Names do not count: "מה המצב של Rothschild Penthouse" is Hebrew. */
function detectLanguage({ tokens, terms }: ParsedQuestion): Language {
  const termTokens = terms.flatMap((term) => tokens.slice(term.startIndex, term.endIndex));
  const countedTokens = termTokens.length > 0 ? termTokens : tokens;
  const hebrewCount = countedTokens.filter((token) => isHebrew(token.word)).length;
  return hebrewCount > 0 && hebrewCount * 2 >= countedTokens.length ? 'he' : 'en';
}

/** "Not late" has no report, and the report of late records would say the opposite. */
function hasUnsupportedNegation(terms: Term[]): boolean {
  const conceptTerms = terms.filter((term) => term.concepts.length > 0);
  return conceptTerms.some(
    (term, index) =>
      hasConcept(term, 'not') &&
      hasConcept(conceptTerms[index + 1], 'late', 'rejected', 'cancelled', 'draft', 'me', 'active'),
  );
}

function selectIntent(question: ParsedQuestion): Intent {
  const { periods, otherTerms } = extractPeriods(question.terms);
  const has = createConceptTest(otherTerms);
  const entities = question.mentions.flatMap(listMentionedEntities);
  const unresolvedWords = listUnresolvedWords(question, otherTerms);
  const features: QuestionFeatures = {
    has,
    hasEntity: (...kinds) => entities.some((entity) => kinds.includes(entity.kind)),
    hasPeriod: periods.length > 0,
  };

  if (isHelpQuestion(features)) {
    const topic = findHelpTopic(features, unresolvedWords.length > 0);
    const isRecordLookup =
      has('query') && !has('howTo') && has('message', 'file', 'photo', 'timeOff', 'timer', 'notes');
    if (topic) return { kind: 'help', topic, isRecordLookup };
    if (entities.length === 0) return { kind: 'unknown' };
  }

  const selection = selectReports(features);
  const hasSubject = selection.reportNames.length > 0;
  if (unresolvedWords.length > 0) return { kind: 'unresolved', words: unresolvedWords, hasSubject };
  if (!hasSubject) {
    if (has('thanks')) return { kind: 'thanks' };
    const topic = findHelpTopic(features, false);
    const isRecordLookup = has('query') && has('team', 'client');
    return topic ? { kind: 'help', topic, isRecordLookup } : { kind: 'unknown' };
  }
  if (hasUnsupportedNegation(otherTerms)) return { kind: 'unknown' };
  const ambiguousMention = question.mentions.find(isAmbiguous);
  if (ambiguousMention) return { kind: 'ambiguous', entities: ambiguousMention.entities };

  const invoiceNumbers = otherTerms.flatMap((term) => term.value ?? []);
  const isFirstPerson = has('me') && !has('team');
  const query = { ...selection, entities, periods, invoiceNumbers, isFirstPerson, has };
  if (invoiceNumbers.length > 0) query.reportNames = ['numberedInvoices'];
  return { kind: 'query', query };
}

/** For a client, "my house" is their project even when its name has no such word. */
function replaceSiteTerms(terms: Term[]): Term[] {
  return terms.map((term) =>
    hasConcept(term, 'site') ? { ...term, concepts: ['project'] } : term,
  );
}

/** Works out what `text` asks, given the `entities` that the asker may see. Reads no records. */
export function interpretQuestion(
  text: string,
  entities: Entity[],
  { isClient }: { isClient: boolean },
): Interpretation {
  const tokens = splitTokens(text);
  if (tokens.length > MAX_WORD_COUNT) {
    return { kind: 'tooLong', language: detectLanguage({ tokens, mentions: [], terms: [] }) };
  }
  const candidates = tokens.map(findWordCandidates);
  const mentions = findMentions(tokens, findTerms(candidates, []), entities);
  const terms = findTerms(candidates, mentions);
  const isOwnSite = isClient && !tokens.some((token) => token.isProperNoun);
  const question = { tokens, mentions, terms: isOwnSite ? replaceSiteTerms(terms) : terms };
  return { ...selectIntent(question), language: detectLanguage(question) };
}
