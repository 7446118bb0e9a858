import type { Concept } from '../vocabulary/lexicon';
import { hasConcept, type Term } from './terms';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';
/** -1 is the past and 1 the future. 0 leaves the direction to the subject of the question. */
type Direction = -1 | 0 | 1;

export type BasePeriod =
  | { kind: 'calendar'; unit: PeriodUnit; offset: number }
  | { kind: 'rolling'; unit: PeriodUnit; count: number; direction: Direction }
  | { kind: 'weekday' | 'monthName'; index: number; direction: Direction; weekOffset?: number };

/** `until` and `since` extend the period to today. */
export type Period = BasePeriod & { bound?: 'until' | 'since' };

const UNITS = ['day', 'week', 'month', 'year'] as const;
const DAY_OFFSETS = [
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
] as const;
const MODIFIERS: Concept[] = ['next', 'upcoming', 'last', 'recent', 'ago'];
const MAX_COUNTS: Record<PeriodUnit, number> = { day: 366, week: 52, month: 24, year: 5 };

function getDirection(modifier: Term | undefined): Direction {
  if (!modifier) return 0;
  return hasConcept(modifier, 'next', 'upcoming') ? 1 : -1;
}

function readUnitPeriod(term: Term, number?: Term, modifier?: Term): BasePeriod | null {
  const isFortnight = hasConcept(term, 'fortnight');
  const unit = isFortnight ? 'week' : UNITS.find((candidate) => hasConcept(term, candidate));
  const count = isFortnight ? 2 : number?.value;
  if (!unit || (isFortnight && number)) return null;
  if (count !== undefined && (count < 1 || count > MAX_COUNTS[unit])) return null;

  const direction = getDirection(modifier);
  if (hasConcept(modifier, 'ago')) return { kind: 'calendar', unit, offset: -(count ?? 1) };
  if (count) return { kind: 'rolling', unit, count, direction };
  // "The coming days" is a week, and "days" alone, as in "days late", is no period.
  if (unit === 'day') return modifier ? { kind: 'rolling', unit, count: 7, direction } : null;
  return hasConcept(modifier, 'upcoming', 'recent')
    ? { kind: 'rolling', unit, count: 1, direction }
    : { kind: 'calendar', unit, offset: direction };
}

/** Reads the period whose main word is `term`. Hebrew puts the modifier last, English first. */
function readPeriod(term: Term, precedingTerms: Term[], followingTerm: Term | undefined) {
  const dayOffset = DAY_OFFSETS.find(([concept]) => hasConcept(term, concept));
  if (dayOffset) {
    const period: BasePeriod = { kind: 'calendar', unit: 'day', offset: dayOffset[1] };
    return { period, terms: [term] };
  }

  const findTermBefore = ({ startIndex }: Term) =>
    precedingTerms.find((other) => other.endIndex === startIndex);
  const number = [findTermBefore(term)].find((candidate) => hasConcept(candidate, 'number'));
  const modifier = [findTermBefore(number ?? term), followingTerm].find((candidate) =>
    hasConcept(candidate, ...MODIFIERS),
  );
  const kind = (['weekday', 'monthName'] as const).find((concept) => hasConcept(term, concept));
  if (kind) {
    if (hasConcept(modifier, 'ago')) return null;
    const period: BasePeriod = { kind, index: term.value ?? 0, direction: getDirection(modifier) };
    return { period, terms: [term, modifier] };
  }
  const period = readUnitPeriod(term, number, modifier);
  return period && { period, terms: [term, number, modifier] };
}

/** In "Tuesday next week", "next" belongs to "week". */
function findFollowingModifier(term: Term, terms: Term[]): Term | undefined {
  const modifier = terms.find((other) => other.startIndex === term.endIndex);
  const laterTerm = terms.find((other) => other.startIndex === modifier?.endIndex);
  return hasConcept(term, 'weekday') && hasConcept(laterTerm, 'week') ? undefined : modifier;
}

/** Reads "Tuesday next week" and "the month of March" as one period each. */
function mergePeriods(periods: Period[]): Period[] {
  const calendar = periods.find((period) => period.kind === 'calendar');
  const named = periods.find((period) => period !== calendar);
  if (periods.length !== 2 || !calendar) return periods;
  if (named?.kind === 'monthName' && calendar.unit === 'month') return [named];
  if (named?.kind === 'weekday' && calendar.unit === 'week') {
    return [{ ...named, weekOffset: calendar.offset }];
  }
  return periods;
}

/** Returns the periods among `terms`, and the terms that are not part of one. */
export function extractPeriods(terms: Term[]): { periods: Period[]; otherTerms: Term[] } {
  const conceptTerms = terms.filter((term) => term.concepts.length > 0);
  const periodTerms = new Set<Term | undefined>();
  const periods: Period[] = [];

  for (const [index, term] of conceptTerms.entries()) {
    const precedingTerms = conceptTerms.slice(0, index).filter((other) => !periodTerms.has(other));
    const followingTerm = findFollowingModifier(term, conceptTerms);
    const match = readPeriod(term, precedingTerms, followingTerm);
    if (!match) continue;
    for (const periodTerm of match.terms) periodTerms.add(periodTerm);
    const boundTerm = precedingTerms.findLast((other) => !periodTerms.has(other));
    const bound = (['until', 'since'] as const).find((concept) => hasConcept(boundTerm, concept));
    periods.push(bound ? { ...match.period, bound } : match.period);
  }
  return {
    periods: mergePeriods(periods),
    otherTerms: terms.filter((term) => !periodTerms.has(term)),
  };
}
