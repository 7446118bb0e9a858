import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { interpretQuestion } from '@traklin/server/assistant/matching/interpret-question';
import fc from 'fast-check';

import { assistantTexts as englishTexts } from '@/locales/en/assistant';
import { assistantTexts as hebrewTexts } from '@/locales/he/assistant';

import { describeQuestion, listFailures, readQuestionSets } from './question-sets';

const buildProject = (name) => ({ kind: 'project', name, projectIds: [name] });

for (const { fileName, cases } of readQuestionSets()) {
  test(`interprets the questions of ${fileName}`, () => {
    assert.deepEqual(listFailures(cases), []);
  });
}

test('an unknown name or period is never dropped from a question', () => {
  const names = readFileSync(new URL('./unknown-names.txt', import.meta.url), 'utf8')
    .trim()
    .split(/\s+/);
  const questions = names.flatMap((name) =>
    /[א-ת]/.test(name)
      ? [`משימות באיחור של ${name}`, `משימות באיחור ב${name}`, `משימות באיחור ל${name}`]
      : [`overdue tasks for ${name}`, `${name}'s overdue tasks`],
  );
  const unfilteredQuestions = questions.filter((question) =>
    describeQuestion(question).startsWith('overdueTasks'),
  );
  assert.deepEqual(unfilteredQuestions, []);
});

test('an unknown room made of vocabulary words is unresolved', () => {
  assert.equal(describeQuestion('late orders in the living room', { entities: [] }), 'unknown');
});

test('a vendor whose name is a stop word is found', () => {
  const entities = [{ kind: 'vendor', name: 'Made' }];
  assert.equal(describeQuestion('late orders from made', { entities }), 'lateOrders, Made');
});

test('a word that fits two projects is ambiguous', () => {
  const entities = ['Cedar Loft', 'Cedar Villa'].map(buildProject);
  assert.equal(describeQuestion('overdue tasks in Cedar', { entities }), 'ambiguous');
});

test('a whole name outranks a longer name that contains it', () => {
  const entities = ['Loft', 'The Loft Annex'].map(buildProject);
  assert.equal(describeQuestion('overdue tasks in the loft', { entities }), 'overdueTasks, Loft');
});

test('a name made of vocabulary words is a name', () => {
  const entities = [buildProject('Late Call')];
  assert.equal(describeQuestion('how is late call going', { entities }), 'progress*, Late Call');
});

test('names that differ only in a number are told apart', () => {
  const entities = ['Project 12', 'Project 13'].map(buildProject);
  assert.equal(
    describeQuestion('late orders in project 13', { entities }),
    'lateOrders, Project 13',
  );
});

test('a number in a period does not name a project', () => {
  const entities = [buildProject('Herzl 3')];
  assert.equal(
    describeQuestion('tasks in the next 3 days', { entities }),
    'openTasks, 01-13..01-16',
  );
});

test('names do not decide the language', () => {
  const entities = [buildProject('Rothschild Penthouse North')];
  const { language } = interpretQuestion('סטטוס Rothschild Penthouse North', entities, {
    isClient: false,
  });
  assert.equal(language, 'he');
});

test('every suggested question is understood', () => {
  const questions = [englishTexts, hebrewTexts].flatMap((texts) =>
    Object.values(texts.suggestions),
  );
  assert.deepEqual(
    questions.filter((question) => describeQuestion(question) === 'unknown'),
    [],
  );
});

test('any text has an interpretation', () => {
  const hasDescription = (text) => describeQuestion(text).length > 0;
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), hasDescription), { seed: 7 });
});
