import type { AssistantAnswer, AssistantSource } from '@traklin/domain/assistant/records';

import type { ReportName } from './reports/registry';
import type { AnswerContext, ReportResult, ReportRow, Restriction } from './reports/report';
import { runReport } from './reports/run-report';
import { taskReports } from './reports/tasks';

const MAX_ROW_COUNTS = { oneSection: 10, severalSections: 5, nextOrLast: 3 };

interface Section extends ReportResult {
  reportName: ReportName;
}

interface AnswerLine {
  text: string;
  source?: AssistantSource;
}

function isSection(result: Section | Restriction): result is Section {
  return !('restriction' in result);
}

/** "Do I have overdue tasks?" may mean the studio's, so those follow when the asker has none. */
async function buildSections(reportName: ReportName, context: AnswerContext) {
  const section = { ...(await runReport(reportName, context)), reportName };
  const hasNoOwnTasks =
    reportName in taskReports &&
    context.query.isFirstPerson &&
    isSection(section) &&
    section.rowCount === 0;
  if (!hasNoOwnTasks) return [section];

  const query = { ...context.query, isFirstPerson: false };
  const teamResult = await runReport(reportName, { ...context, query });
  if ('restriction' in teamResult || teamResult.rowCount === 0) return [section];
  const filterLabels = [context.texts.wholeTeam, ...(teamResult.filterLabels ?? [])];
  return [section, { ...teamResult, filterLabels, reportName }];
}

/** An overview tries several reports, and shows those that have something to say. */
function selectOverviewResults(results: (Section | Restriction)[]) {
  const sections = results.filter(isSection);
  const filledSections = sections.filter((section) => section.rowCount > 0);
  const [firstSection, ...laterSections] = filledSections;
  if (firstSection?.reportName === 'progress') {
    // The progress rows already name the projects that the later sections are about.
    return [firstSection, ...laterSections.map((section) => ({ ...section, filterLabels: [] }))];
  }
  if (firstSection) return filledSections;
  return sections.length > 0 ? sections : results;
}

function buildRowLine({ title, details, path }: ReportRow, { formats }: AnswerContext): AnswerLine {
  const detail = details.filter(Boolean).join(' · ');
  return { text: `• ${formats.formatUserText(title)}: ${detail}`, source: { title, detail, path } };
}

function buildSectionLines(section: Section, maxRowCount: number, context: AnswerContext) {
  const { texts, query } = context;
  const { reportName, rowCount, total, filterLabels = [], notes = [], listPath } = section;
  const { title, empty } = texts.reports[reportName];
  const filters = filterLabels.length > 0 ? ` (${filterLabels.join(' · ')})` : '';
  const heading = rowCount > 0 ? `${title}${filters}: ${total ?? rowCount}` : `${empty}${filters}.`;
  const isSingleProject = reportName === 'progress' && rowCount === 1 && query.entities.length > 0;

  const lines: AnswerLine[] = isSingleProject ? [] : [{ text: heading }];
  lines.push(...section.listRows(maxRowCount).map((row) => buildRowLine(row, context)));
  if (rowCount > maxRowCount) {
    const text = texts.formatRemainder(rowCount - maxRowCount);
    lines.push({ text, source: listPath ? { title: text, path: listPath } : undefined });
  }
  return [...lines, ...notes.flatMap((text): AnswerLine[] => (text ? [{ text }] : []))];
}

function getMaxRowCount(sectionCount: number, { query }: AnswerContext): number {
  if (query.has('next', 'last')) return MAX_ROW_COUNTS.nextOrLast;
  return sectionCount > 1 ? MAX_ROW_COUNTS.severalSections : MAX_ROW_COUNTS.oneSection;
}

export async function answerQuery(context: AnswerContext): Promise<AssistantAnswer> {
  const { reportNames, isOverview } = context.query;
  const allResults: (Section | Restriction)[] = [];
  for (const reportName of reportNames)
    allResults.push(...(await buildSections(reportName, context)));

  const results = isOverview ? selectOverviewResults(allResults) : allResults;
  const sections = results.filter(isSection);
  const maxRowCount = getMaxRowCount(sections.length, context);
  const restrictions = new Set(
    results.flatMap((result) => (isSection(result) ? [] : result.restriction)),
  );
  const lines: AnswerLine[] = [
    ...[...restrictions].map((text) => ({ text })),
    ...sections.flatMap((section) => buildSectionLines(section, maxRowCount, context)),
  ];
  return {
    answer: lines.map((line) => line.text).join('\n'),
    sources: lines.flatMap(({ source }, lineIndex) => (source ? { ...source, lineIndex } : [])),
  };
}
