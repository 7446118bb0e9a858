import { readdirSync, readFileSync } from 'node:fs';

import { resolveDateRange } from '@traklin/server/assistant/matching/date-ranges';
import { interpretQuestion } from '@traklin/server/assistant/matching/interpret-question';
import { reports } from '@traklin/server/assistant/reports/registry';

const QUESTIONS_DIRECTORY = new URL('./questions/', import.meta.url);

const ENTITIES = [
  { kind: 'project', name: 'Loft', projectIds: ['loft'] },
  { kind: 'project', name: 'Rothschild Penthouse', projectIds: ['penthouse'] },
  { kind: 'project', name: 'Harbour Café', projectIds: ['cafe'] },
  { kind: 'project', name: 'בית בזכרון יעקב', projectIds: ['house'] },
  { kind: 'project', name: 'וילה הרצליה', projectIds: ['villa'] },
  { kind: 'client', name: 'Rachel Adler', projectIds: ['penthouse'] },
  { kind: 'client', name: 'משפחת כהן', projectIds: ['villa'] },
  { kind: 'staff', name: 'Daniel Peretz', userId: 'daniel', projectIds: ['loft'] },
  { kind: 'staff', name: 'נועה שלו', userId: 'noa', projectIds: ['villa'] },
  ...['Kitchen', 'Living room', 'Main bedroom', 'מטבח', 'סלון', 'חדר שינה'].map((name) => ({
    kind: 'room',
    name,
  })),
  ...['Flos', 'Oak & Iron', 'קמחי תאורה', 'נגריית הגליל'].map((name) => ({ kind: 'vendor', name })),
  ...['Marlow sofa', 'ספה פינתית'].map((name) => ({ kind: 'item', name })),
];

/** Questions are asked on Wednesday 13 January 2027, in a week that starts on Monday. */
const RANGE_NAMES = {
  '01-12..01-12': 'yesterday',
  '01-13..01-13': 'today',
  '01-14..01-14': 'tomorrow',
  '01-04..01-10': 'lastWeek',
  '01-11..01-17': 'thisWeek',
  '01-18..01-24': 'nextWeek',
  '12-01..12-31': 'lastMonth',
  '01-01..01-31': 'thisMonth',
  '02-01..02-28': 'nextMonth',
  '01-01..12-31': 'year',
};

function describeRange(periods, timeframe): string {
  if (periods.length === 0 || timeframe === 'current') return '';
  const defaultDirection = timeframe === 'past' ? -1 : 1;
  const range = resolveDateRange(periods, {
    today: '2027-01-13',
    weekStart: 'mon',
    defaultDirection,
  });
  const dates = `${range?.startDate.slice(5)}..${range?.endDate.slice(5)}`;
  return RANGE_NAMES[dates] ?? dates;
}

/** Summarises how a question is understood. An overview is its first report followed by `*`. */
export function describeQuestion(question: string, { isClient = false, entities = ENTITIES } = {}) {
  const interpretation = interpretQuestion(question, entities, { isClient });
  if (interpretation.kind === 'help') return `help:${interpretation.topic}`;
  if (interpretation.kind === 'unresolved') return 'unknown';
  if (interpretation.kind !== 'query') return interpretation.kind;

  const { reportNames, isOverview, isFirstPerson, periods, entities: named } = interpretation.query;
  const isPersonal = !isOverview && /Tasks|hours/.test(reportNames[0]);
  return [
    isOverview ? `${reportNames[0]}*` : reportNames.join('+'),
    isPersonal && isFirstPerson ? 'mine' : '',
    ...new Set(named.map((entity) => entity.name).sort()),
    describeRange(periods, reports[reportNames[0]].timeframe),
  ]
    .filter(Boolean)
    .join(', ');
}

/** In a file, a line `# a | b` gives the accepted descriptions of the questions below it. */
export function readQuestionSets() {
  return readdirSync(QUESTIONS_DIRECTORY).map((fileName) => {
    const groups = readFileSync(new URL(fileName, QUESTIONS_DIRECTORY), 'utf8')
      .split(/^# /m)
      .slice(1);
    const cases = groups.flatMap((group) => {
      const [label, ...lines] = group.trim().split('\n');
      return lines.map((line) => ({
        question: line.replace(/^client: /, ''),
        isClient: line.startsWith('client: '),
        expected: label.split(' | '),
      }));
    });
    return { fileName, cases };
  });
}

export function listFailures(cases) {
  return cases
    .map((testCase) => ({ ...testCase, actual: describeQuestion(testCase.question, testCase) }))
    .filter(({ actual, expected }) => !expected.includes(actual));
}
