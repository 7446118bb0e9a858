import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readQuestionSets } from './question-sets';
import { admin, askQuestion, client, member, pendant, villa } from './studio-fixture';

async function getAnswerLines(user, question) {
  const { answer } = await askQuestion(user, question);
  return answer
    .replace(/[\u2068\u2069]/g, '')
    .replace(/[\u2009\u202f]/g, ' ')
    .split('\n');
}

const FIRST_LINE_CASES = [
  [
    'progress is done tasks out of all tasks',
    client,
    'How is Loft going?',
    '• Loft: 25% · 1 of 4 tasks done',
  ],
  [
    "overdue starts the day after the due date in the studio's zone",
    admin,
    'overdue tasks in Loft',
    'Overdue tasks (Loft): 1',
  ],
  [
    "tasks use the studio's week",
    admin,
    'tasks due this week',
    'Open tasks (Jan 10 – 16, 2027): 2',
  ],
  [
    '"my tasks" are those assigned to the asker',
    member,
    'my tasks',
    'Open tasks (assigned to you): 1',
  ],
  ['a vendor narrows the orders', admin, 'late orders from Vitra', 'Late orders (Vitra): 1'],
  ['a room narrows the orders', admin, 'late orders in the kitchen', 'Late orders (Kitchen): 1'],
  ['a total leaves out rejected items', admin, 'kitchen total', 'Items total (Kitchen): $1,077.00'],
  [
    "a client's total leaves out hidden prices",
    client,
    'kitchen total',
    'Items total (Kitchen): $300.00',
  ],
  [
    'what is owed has one figure per currency',
    admin,
    'What does Rachel owe?',
    'Still owed (Rachel Adler): €50.00 + $600.00',
  ],
  [
    'a partly paid invoice can be past due',
    admin,
    'overdue invoices',
    'Invoices past due: $600.00',
  ],
  ['an invoice is found by its number', client, 'Is invoice 42 paid?', 'Invoice total: €50.00'],
  [
    "a member's invoice total says that it is partial",
    member,
    'Who owes us?',
    'Still owed (your projects): €50.00 + $600.00',
  ],
  [
    'the English timesheet week starts on Monday',
    member,
    'my hours this week',
    'Hours logged (Daniel Peretz · Jan 11 – 17, 2027): 1 h 30 min',
  ],
  [
    'the Hebrew timesheet week starts on Sunday',
    member,
    'כמה שעות עבדתי השבוע?',
    'שעות שדווחו (Daniel Peretz · 10–16 בינו׳ 2027): 2 שע׳ 30 דק׳',
  ],
  [
    "a project's hours cover all time",
    admin,
    'hours on Loft',
    'Hours logged (Loft · whole team · all time): 4 h 30 min',
  ],
  [
    "calls use the asker's day and leave out cancelled ones",
    member,
    'calls today',
    'Your calls (Jan 12, 2027): 1',
  ],
];

for (const [title, user, question, expected] of FIRST_LINE_CASES) {
  test(title, async () => {
    assert.equal((await getAnswerLines(user, question))[0], expected);
  });
}

const REFUSAL_CASES = [
  ["a client's question about tasks", client, 'overdue tasks', /^Tasks are visible only/],
  ["a client's question about hours", client, 'hours this week', /^Hours are visible only/],
  [
    "a client's question about milestones",
    client,
    'next milestone',
    /^The timeline is visible only/,
  ],
  ["a client's question about drafts", client, 'any drafts?', /^Drafts are visible only/],
  [
    'a question about a hidden price',
    client,
    'How much is the stool?',
    /hasn’t shared these prices/,
  ],
  [
    "a client's question about another project",
    client,
    'How is Villa going?',
    /^I don’t know what “Villa”/,
  ],
  [
    "a client's question about another project's invoice",
    client,
    'invoice 43',
    /^I can’t find an invoice/,
  ],
  [
    "a member's question about a colleague's hours",
    member,
    'How many hours did Noa log?',
    /only your own hours/,
  ],
  [
    "a member's question about another team's invoices",
    member,
    'What does Levi owe?',
    /whose team you’re on/,
  ],
  ['an unknown vendor', admin, 'late orders from Acme', /^I don’t know what “Acme”/],
  ['a filter that the report lacks', admin, 'How much do we owe Flos?', /can’t break that down/],
  ['a past period for a current figure', admin, 'What was overdue last month?', /for those dates/],
  ['a pair of separate periods', admin, 'calls yesterday and next month', /for those dates/],
];

for (const [title, user, question, expected] of REFUSAL_CASES) {
  test(`${title} gets a reason and no figure`, async () => {
    const { answer } = await askQuestion(user, question);
    assert.match(answer, expected);
    assert.doesNotMatch(answer, /\d/);
  });
}

test('an item is found by its misspelt name, and linked', async () => {
  const { sources } = await askQuestion(client, 'where is the pendnat?');
  const detail = 'Flos · Ordered · Expected Jan 10, 2027 · 3 days late';
  assert.deepEqual(sources, [
    { title: 'Pendant', detail, path: `/items/${pendant.id}`, lineIndex: 1 },
  ]);
});

test('a long list ends with a link to the rest', async () => {
  const { sources } = await askQuestion(admin, 'overdue tasks in the villa');
  assert.deepEqual(sources.at(-1), {
    title: 'And 2 more',
    path: `/work-list?filter=overdue&projectId=${villa.id}`,
    lineIndex: 11,
  });
});

test("the team's tasks follow when the asker has none", async () => {
  const lines = await getAnswerLines(member, 'Do I have overdue tasks?');
  assert.deepEqual(lines.slice(0, 2), [
    'No tasks are overdue (assigned to you).',
    'Overdue tasks (whole team): 13',
  ]);
});

test('no question in the English sets shows a client a hidden record', async () => {
  const cases = readQuestionSets()
    .filter(({ fileName }) => fileName.endsWith('.en.txt'))
    .flatMap((questionSet) => questionSet.cases);
  const questionsByDescription = new Map(
    cases.map(({ expected, question }) => [expected[0], question]),
  );
  for (const question of [
    ...questionsByDescription.values(),
    'curtain',
    'all items',
    'all invoices',
  ]) {
    const { answer, sources } = await askQuestion(client, question);
    const text = [answer, ...sources.map((source) => source.title)].join('\n');
    assert.doesNotMatch(text, /MARKER|Levi|777|888|999/, question);
  }
});
