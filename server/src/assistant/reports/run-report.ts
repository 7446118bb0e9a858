import { getDateInZone, getLanguageWeekStart } from '@traklin/domain/core/dates';
import { isStaff } from '@traklin/domain/core/roles';

import { resolveDateRange } from '../matching/date-ranges';
import type { Period } from '../matching/periods';
import { reports, type ReportName } from './registry';
import {
  listEntities,
  type AnswerContext,
  type Report,
  type ReportResult,
  type Restriction,
} from './report';

const CURRENT_WEEK: Period = { kind: 'calendar', unit: 'week', offset: 0 };

function isLimitedToOwnProjects({ query, scope }: AnswerContext): boolean {
  return query.has('ownProjects') && isStaff(scope.actor);
}

/** Names of one kind add their projects together. Names of different kinds narrow each other. */
function listProjectIds(report: Report, context: AnswerContext): string[] | undefined {
  const { projects, scope } = context;
  const idLists = (['project', 'client', 'staff'] as const)
    .filter((kind) => !report.personKinds?.includes(kind))
    .map((kind) => listEntities(context, kind))
    .filter((entities) => entities.length > 0)
    .map((entities) => entities.flatMap((entity) => entity.projectIds ?? []));
  if (isLimitedToOwnProjects(context)) {
    const ownProjects = projects.filter(({ memberIds }) => memberIds.includes(scope.actor.id));
    idLists.push(ownProjects.map((project) => project.id));
  }
  if (idLists.length === 0) return undefined;
  return projects.map(({ id }) => id).filter((id) => idLists.every((ids) => ids.includes(id)));
}

/** Hours with no dates mean this week's, unless they are a project's. */
function listPeriods(reportName: ReportName, context: AnswerContext): Period[] {
  const { periods, has } = context.query;
  if (reportName !== 'hours' || periods.length > 0) return periods;
  const isAllTime = has('allTime') || listEntities(context, 'project', 'client').length > 0;
  return isAllTime ? [] : [CURRENT_WEEK];
}

/** Uses the zone and the week of the screen that shows the same records. */
function getCalendar(reportName: ReportName, { scope, now, language }: AnswerContext) {
  const { actor, studio } = scope;
  const { usesAskerZone, timeframe } = reports[reportName];
  const appLanguage = actor.locale === 'system' ? language : actor.locale;
  return {
    today: getDateInZone(now, usesAskerZone ? actor.timeZone : studio.timeZone),
    weekStart: reportName === 'hours' ? getLanguageWeekStart(appLanguage) : studio.weekStart,
    defaultDirection: timeframe === 'past' ? -1 : 1,
  } as const;
}

/** Runs a report with every filter of the question, or says which filter it cannot apply. */
export async function runReport(
  reportName: ReportName,
  context: AnswerContext,
): Promise<ReportResult | Restriction> {
  const { texts, formats } = context;
  const report = reports[reportName];
  if (!report.acceptsItemFilters && listEntities(context, 'room', 'vendor', 'item').length > 0) {
    return { restriction: texts.unsupportedItemFilter };
  }

  const calendar = getCalendar(reportName, context);
  const { today } = calendar;
  const periods = listPeriods(reportName, context);
  const askedRange = periods.length > 0 ? resolveDateRange(periods, calendar) : undefined;
  const isCurrent = report.timeframe === 'current';
  const excludesToday = askedRange && (askedRange.startDate > today || askedRange.endDate < today);
  if (askedRange === null || (isCurrent && excludesToday)) {
    return { restriction: texts.unsupportedPeriod };
  }

  const range = isCurrent ? undefined : askedRange;
  const projectIds = listProjectIds(report, context);
  const result = await report.build({ ...context, today, range, projectIds });
  if ('restriction' in result) return result;

  const namedEntities = listEntities(context, 'project', 'client', 'staff', 'room', 'vendor');
  const filterLabels = [
    ...namedEntities.map((entity) => formats.formatUserText(entity.name)),
    ...(isLimitedToOwnProjects(context) ? [texts.ownProjects] : []),
    ...(result.filterLabels ?? []),
    ...(range ? [formats.formatDateRange(range)] : []),
  ];
  return { ...result, filterLabels: [...new Set(filterLabels)] };
}
