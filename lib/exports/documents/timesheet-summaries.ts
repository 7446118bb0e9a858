import type { DateRange } from '@traklin/domain/core/dates';
import { groupByKey } from '@traklin/domain/core/group-by-key';
import type { TimeEntry } from '@traklin/domain/time/records';
import { buildTimesheet, type Timesheet } from '@traklin/domain/time/timesheet';

import type { Field, Row, Table } from '../model';
import type { DocumentContext } from './context';
import { createDuration, createText } from './values';

/** A longer range has too many days for a column each. */
const MAX_DAY_COLUMNS = 7;

interface SummaryLine {
  name: string | undefined;
  minutes: number;
  minutesByDay: number[];
}

function buildSummaryTable(
  subjectKey: 'project' | 'person',
  lines: SummaryLine[],
  { days, totalMinutes }: Timesheet,
  { t, formats, createField }: DocumentContext,
): Table {
  const dayFields = (days.length > MAX_DAY_COLUMNS ? [] : days).map(({ date }): Field => ({
    key: date,
    label: `${formats.formatDate(date, 'weekdayShort')} ${formats.formatDate(date, 'day')}`,
  }));
  const buildDurations = (minutes: number, minutesByDay: number[]): Row => ({
    ...Object.fromEntries(
      dayFields.map(({ key }, index) => {
        const dayMinutes = minutesByDay[index];
        return [key, dayMinutes ? createDuration(dayMinutes) : null];
      }),
    ),
    hours: createDuration(minutes),
  });
  const rows = lines.map(({ name, minutes, minutesByDay }) => ({
    [subjectKey]: createText(name),
    ...buildDurations(minutes, minutesByDay),
  }));
  const totalValues = buildDurations(
    totalMinutes,
    days.map((day) => day.minutes),
  );
  const durationFields = [...dayFields, createField('hours', { isEmphasized: true })];

  return {
    type: 'table',
    name: t(`exports.timesheet.by.${subjectKey}`),
    hasHeading: true,
    isSummary: true,
    fields: [createField(subjectKey, { isEmphasized: true }), ...durationFields],
    printColumns: [
      { keys: [subjectKey], grow: 1 },
      ...durationFields.map(({ key }) => ({ keys: [key], isNumeric: true })),
    ],
    groups: [{ rows }],
    totals: [{ label: t('exports.fields.total'), values: totalValues }],
  };
}

export function buildProjectSummary(timesheet: Timesheet, context: DocumentContext): Table {
  const lines = timesheet.projects.map((project) => ({
    ...project,
    name: context.records.get('projects', project.projectId)?.name,
  }));
  return buildSummaryTable('project', lines, timesheet, context);
}

export function buildPersonSummary(
  entries: TimeEntry[],
  range: DateRange,
  context: DocumentContext,
): Table {
  const lines = [...groupByKey(entries, (entry) => entry.userId)]
    .map(([userId, userEntries]) => {
      const { days, totalMinutes } = buildTimesheet(userEntries, range);
      const name = context.records.get('users', userId)?.displayName;
      return { name, minutes: totalMinutes, minutesByDay: days.map((day) => day.minutes) };
    })
    .sort((first, second) => second.minutes - first.minutes);
  return buildSummaryTable('person', lines, buildTimesheet(entries, range), context);
}
