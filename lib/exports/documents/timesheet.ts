import type { TimeEntry } from '@traklin/domain/time/records';
import { buildTimesheet, listTimeEntries, type Timesheet } from '@traklin/domain/time/timesheet';

import type { Row, Table } from '../model';
import type { TargetOf } from '../options';
import type { DocumentContent, DocumentContext } from './context';
import { buildPersonSummary, buildProjectSummary } from './timesheet-summaries';
import { createDuration, createFact, createParagraph, createText } from './values';

function buildEntryRow(entry: TimeEntry, context: DocumentContext): Row {
  const { records, formats } = context;
  const times = [entry.start, entry.end].map((instant) => instant && formats.formatTime(instant));
  return {
    date: context.createDate(entry.day),
    person: createText(records.get('users', entry.userId)?.displayName),
    project: createText(records.get('projects', entry.projectId)?.name),
    note: createParagraph(entry.note),
    time: createText(times.join('–')),
    minutes: context.createNumber(entry.minutes),
    hours: createDuration(entry.minutes),
  };
}

function buildEntryTable(timesheet: Timesheet, isTeam: boolean, context: DocumentContext): Table {
  const { t, formats, createField, createNumber } = context;
  const buildTotal = (label: string, minutes: number, isPrimary = false) => ({
    label,
    values: { minutes: createNumber(minutes), hours: createDuration(minutes) },
    isPrimary,
  });
  const groups = timesheet.days
    .filter((day) => day.entries.length > 0)
    .map(({ date, entries, minutes }) => ({
      title: formats.formatDate(date, 'full'),
      rows: entries.map((entry) => buildEntryRow(entry, context)),
      totals: [
        buildTotal(
          t('exports.timesheet.dayTotal', { date: formats.formatDate(date, 'short') }),
          minutes,
        ),
      ],
    }));

  return {
    type: 'table',
    name: t('exports.timesheet.by.day'),
    hasHeading: true,
    fields: [
      createField('date'),
      ...(isTeam ? [createField('person', { isUnlabeled: true })] : []),
      createField('project', { isEmphasized: true }),
      createField('note'),
      createField('time'),
      createField('minutes'),
      createField('hours'),
    ],
    printColumns: [
      { keys: ['project', 'person'], grow: 1 },
      { keys: ['note'], grow: 1.6 },
      { keys: ['time'] },
      { keys: ['hours'], isNumeric: true },
    ],
    groups,
    totals: [buildTotal(t('exports.timesheet.totalHours'), timesheet.totalMinutes, true)],
    emptyText: t('exports.timesheet.empty'),
  };
}

export function buildTimesheetDocument(
  target: TargetOf<'timesheet'>,
  context: DocumentContext,
): DocumentContent {
  const { records, options, user, t, createDate } = context;
  const range = {
    startDate: options.startDate ?? target.startDate,
    endDate: options.endDate ?? target.endDate,
  };
  const isTeam = options.includeTeam && user.role === 'admin';
  const allEntries = listTimeEntries(records, range, isTeam ? undefined : user.id);
  const entries = allEntries.filter((entry) => entry.end !== null);
  const timesheet = buildTimesheet(entries, range);
  const subject = isTeam ? t('exports.timesheet.team') : user.displayName;
  const summaries = [
    buildProjectSummary(timesheet, context),
    ...(isTeam ? [buildPersonSummary(entries, range, context)] : []),
  ];

  return {
    subject,
    fileNameParts: [subject, t('exports.documents.timesheet'), range.startDate, range.endDate],
    facts: [
      ...createFact(t('exports.fields.from'), [createDate(range.startDate)]),
      ...createFact(t('exports.fields.to'), [createDate(range.endDate)]),
      ...createFact(t('exports.timesheet.totalHours'), [createDuration(timesheet.totalMinutes)], 2),
    ],
    notes: entries.length < allEntries.length ? [t('exports.notes.runningTimer')] : [],
    blocks: [...(entries.length > 0 ? summaries : []), buildEntryTable(timesheet, isTeam, context)],
  };
}
