import { hasConcept, type Term } from './terms';
import { includesIndex, splitTokens, type Token, type TokenSpan } from './tokens';
import { hasSameStem, isTypoOf } from './word-forms';

export type EntityKind = 'project' | 'client' | 'staff' | 'vendor' | 'room' | 'item';

/** Something that a question can name. Vendors, rooms and items are identified by name alone. */
export interface Entity {
  kind: EntityKind;
  name: string;
  userId?: string;
  projectIds?: string[];
}

/** Words of a question, with the entities that match them equally well. */
export interface Mention extends TokenSpan {
  entities: Entity[];
}

interface EntityMatch extends TokenSpan {
  entity: Entity;
  score: number;
}

interface QuestionWord extends Token {
  /** True for a vocabulary word, which cannot identify an entity by itself. */
  isCommon: boolean;
  /** True for a word such as "house", which may or may not be part of a name. */
  isSiteWord: boolean;
  /** True for a word such as "made", which names an entity only if it is the whole name. */
  isLongStopWord: boolean;
}

/** The kinds of entity that narrow a question to their projects. */
const PROJECT_KINDS: EntityKind[] = ['project', 'client'];

/** Each weight outranks the sum of those below it. */
const SCORES = { perWord: 8, exactSpelling: 4, wholeName: 2, notAnItem: 1 };

/** In "בית בזכרון", people omit the second word's prefix. */
function listNameWords(name: string): string[][] {
  return splitTokens(name).map(({ word }, index) => {
    const prefix = index === 0 ? /^ה(?=.{4})/ : /^[בהלו](?=.{3})/;
    return [...new Set([word, word.replace(prefix, '')])];
  });
}

const nameWordsByEntity = new WeakMap<Entity, string[][]>();

function getNameWords(entity: Entity): string[][] {
  const nameWords = nameWordsByEntity.get(entity) ?? listNameWords(entity.name);
  nameWordsByEntity.set(entity, nameWords);
  return nameWords;
}

function isExactMatch(word: QuestionWord, nameForms: string[]): boolean {
  return word.forms.some((form) => nameForms.includes(form));
}

function isApproximateMatch(word: QuestionWord, nameForms: string[]): boolean {
  if (word.isCommon || word.isSiteWord) return false;
  return word.forms.some((form) =>
    nameForms.some((nameForm) => isTypoOf(form, nameForm) || hasSameStem(form, nameForm)),
  );
}

function isWordInName(word: QuestionWord, nameWords: string[][]): boolean {
  return nameWords.some((forms) => isExactMatch(word, forms) || isApproximateMatch(word, forms));
}

/** Matches consecutive words from `startIndex` to the words of the name, in any order. */
function matchEntity(
  words: QuestionWord[],
  startIndex: number,
  entity: Entity,
  nameWords: string[][],
): EntityMatch | null {
  const unusedWords = new Set(nameWords);
  const matchedWords: QuestionWord[] = [];
  let isExact = true;
  for (const word of words.slice(startIndex)) {
    const exactWord = [...unusedWords].find((forms) => isExactMatch(word, forms));
    const nameWord = exactWord ?? [...unusedWords].find((forms) => isApproximateMatch(word, forms));
    if (!nameWord) break;
    isExact &&= exactWord !== undefined;
    unusedWords.delete(nameWord);
    matchedWords.push(word);
  }

  const isWholeName = unusedWords.size === 0;
  const isDistinctive =
    matchedWords.some((word) => !word.isCommon) ||
    (isWholeName && (matchedWords.length > 1 || matchedWords.some((word) => word.isLongStopWord)));
  if (!isDistinctive) return null;

  // "the" in a partial match must not make "The Loft Annex" outrank "Loft".
  const scoredWords = isWholeName ? matchedWords : matchedWords.filter((word) => !word.isCommon);
  const score =
    scoredWords.length * SCORES.perWord +
    (isExact ? SCORES.exactSpelling : 0) +
    (isWholeName ? SCORES.wholeName : 0) +
    (entity.kind === 'item' ? 0 : SCORES.notAnItem);
  return { entity, score, startIndex, endIndex: startIndex + matchedWords.length };
}

function isOverlapping(first: TokenSpan, second: TokenSpan): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

function selectBestMatches(matches: EntityMatch[]): Mention[] {
  const mentions: (Mention & { score: number })[] = [];
  for (const { entity, ...match } of matches.sort((first, second) => second.score - first.score)) {
    const mention = mentions.find((candidate) => isOverlapping(candidate, match));
    if (!mention) mentions.push({ ...match, entities: [entity] });
    else if (mention.score === match.score) {
      mention.entities.push(entity);
    }
  }
  return mentions;
}

/** Finds the `entities` that `tokens` name, in whole or in part. */
export function findMentions(tokens: Token[], terms: Term[], entities: Entity[]): Mention[] {
  const words = tokens.map((token, index): QuestionWord => {
    const term = terms.find(
      (candidate) => includesIndex(candidate, index) && candidate.matchKind !== 'typo',
    );
    const isSiteWord = hasConcept(term, 'site');
    const isLongStopWord = term?.concepts.length === 0 && token.word.length > 3;
    const isCommon = Boolean(term) && !isSiteWord && !token.isProperNoun;
    return { ...token, isSiteWord, isLongStopWord, isCommon };
  });
  const mentions = selectBestMatches(
    entities.flatMap((entity) => {
      const nameWords = getNameWords(entity);
      if (!words.some((word) => isWordInName(word, nameWords))) return [];
      return words.flatMap((_word, index) => matchEntity(words, index, entity, nameWords) ?? []);
    }),
  );

  // In "the Cohen house", "house" does not also name the project "Garden House".
  const specificMentions = mentions.filter(
    ({ startIndex, endIndex, entities: matchedEntities }) =>
      words.slice(startIndex, endIndex).some((word) => !word.isSiteWord && !word.isCommon) ||
      matchedEntities.some(({ name }) => splitTokens(name).length === endIndex - startIndex),
  );
  const namesProject = specificMentions.some((mention) =>
    mention.entities.some(({ kind }) => PROJECT_KINDS.includes(kind)),
  );
  return namesProject ? specificMentions : mentions;
}

function hasCommonProject(first: Entity, second: Entity): boolean {
  return first.projectIds?.some((id) => second.projectIds?.includes(id)) ?? false;
}

function isSameEntity(first: Entity, second: Entity): boolean {
  if (first.kind !== second.kind) {
    const isProjectAndClient = [first, second].every(({ kind }) => PROJECT_KINDS.includes(kind));
    return isProjectAndClient && hasCommonProject(first, second);
  }
  if (first.name.toLowerCase() === second.name.toLowerCase()) return true;
  return first.kind === 'client' && hasCommonProject(first, second);
}

export function isAmbiguous({ entities }: Mention): boolean {
  // "Bedroom" means every bedroom, and "chair" every chair.
  if (entities.every(({ kind }) => kind === 'room' || kind === 'item')) return false;
  return !entities.some((first) => entities.every((second) => isSameEntity(first, second)));
}

/** A word that fits both a client and a project named after them means the client. */
export function listMentionedEntities({ entities }: Mention): Entity[] {
  const clients = entities.filter((entity) => entity.kind === 'client');
  return clients.length > 0 ? clients : entities;
}
