import type { User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { addDays, type DateRange } from '@traklin/domain/core/dates';
import type { Project } from '@traklin/domain/projects/records';
import { and, between, gte, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { Temporal } from 'temporal-polyfill';

import { isAnyOf } from '../../database/conditions';
import type { AnswerFormats } from '../formats';
import type { AskerScope } from '../load-entities';
import type { RecordQuery } from '../matching/interpret-question';
import type { Entity, EntityKind } from '../matching/mentions';
import type { AnswerTexts } from '../texts/answer-texts';

export interface AnswerContext {
  scope: AskerScope;
  query: RecordQuery;
  now: string;
  language: Language;
  /** The projects and users that the asker may see. */
  projects: readonly Project[];
  users: readonly User[];
  texts: AnswerTexts;
  formats: AnswerFormats;
}

export interface ReportContext extends AnswerContext {
  today: string;
  /** Undefined when the question does not narrow the projects or the dates. */
  projectIds: string[] | undefined;
  range: DateRange | undefined;
}

export interface ReportRow {
  title: string;
  details: (string | false | null | undefined)[];
  path: string;
}

export interface ReportResult {
  rowCount: number;
  /** Formats the first `maxCount` rows. A report can have thousands, of which few are shown. */
  listRows(maxCount: number): ReportRow[];
  /** Shown in the heading in place of `rowCount`. */
  total?: string;
  /** Filters that the report applied besides the question's names and dates. */
  filterLabels?: string[];
  notes?: (string | false)[];
  /** The screen that lists these records. */
  listPath?: string;
}

/** Says why the asker gets no figure. A count of visible records would be a false zero. */
export interface Restriction {
  restriction: string;
}

export interface Report {
  /** `current` reports describe the present and take no dates. */
  timeframe: 'past' | 'current' | 'future';
  /** True when the report can be narrowed to a room, a vendor or an item. */
  acceptsItemFilters?: boolean;
  /** Kinds of people that the report filters by itself. Any other person means their projects. */
  personKinds?: EntityKind[];
  /** True when dates are in the asker's zone instead of the studio's. */
  usesAskerZone?: boolean;
  build(context: ReportContext): Promise<ReportResult | Restriction>;
}

export function buildRows<Value>(values: Value[], buildRow: (value: Value) => ReportRow) {
  return {
    rowCount: values.length,
    listRows: (maxCount: number) => values.slice(0, maxCount).map(buildRow),
  };
}

export function listEntities({ query }: AnswerContext, ...kinds: EntityKind[]): Entity[] {
  return query.entities.filter((entity) => kinds.includes(entity.kind));
}

export function getSingleProjectId({ projectIds, projects }: ReportContext): string | undefined {
  const ids = projectIds ?? projects.map((project) => project.id);
  return ids.length === 1 ? ids[0] : undefined;
}

/** Returns the project's name for a row, or null when every row has the same project. */
export function getProjectLabel(context: ReportContext, projectId: string | null): string | null {
  const project = context.projects.find(({ id }) => id === projectId);
  if (!project || getSingleProjectId(context)) return null;
  return context.formats.formatUserText(project.name);
}

export function matchesAny(column: PgColumn, values: string[] | undefined): SQL | undefined {
  return values && isAnyOf(column, values);
}

export function isDateInRange(column: PgColumn, range: DateRange | undefined): SQL | undefined {
  return range && between(column, range.startDate, range.endDate);
}

export function isInstantInRange(column: PgColumn, range: DateRange | undefined, timeZone: string) {
  if (!range) return undefined;
  const getDayStart = (date: string) =>
    Temporal.PlainDate.from(date).toZonedDateTime(timeZone).toInstant().toString();
  return and(
    gte(column, getDayStart(range.startDate)),
    lt(column, getDayStart(addDays(range.endDate, 1))),
  );
}

/** `filter` is a filter of the app's work list screen. */
export function getWorkListPath(context: ReportContext, filter: string): string {
  const projectId = getSingleProjectId(context);
  return `/work-list?filter=${filter}${projectId ? `&projectId=${projectId}` : ''}`;
}
