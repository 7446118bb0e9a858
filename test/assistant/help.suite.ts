import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { answerHelp } from '@traklin/server/assistant/help/answer-help';
import { englishHelpTexts } from '@traklin/server/assistant/help/english';
import { hebrewHelpTexts } from '@traklin/server/assistant/help/hebrew';
import { HELP_TOPICS, SCREEN_PATHS } from '@traklin/server/assistant/help/topics';
import { answerTexts } from '@traklin/server/assistant/texts/answer-texts';

import { englishTexts } from '@/locales/en';
import { hebrewTexts } from '@/locales/he';

import { readQuestionSets } from './question-sets';

const listStrings = (texts) =>
  Object.values(texts).flatMap((value) => (typeof value === 'string' ? value : listStrings(value)));

const getEnglishHelp = (topic, role) =>
  answerHelp({ topic, language: 'en', isRecordLookup: false }, role);

for (const [language, helpTexts, appTexts] of [
  ['en', englishHelpTexts, englishTexts],
  ['he', hebrewHelpTexts, hebrewTexts],
]) {
  test(`every label that the help quotes is a text of the app (${language})`, () => {
    const appLabels = new Set(listStrings(appTexts));
    const quotedLabels = [
      ...listStrings(helpTexts)
        .join('\n')
        .matchAll(/[“"](.+?)[”"]/g),
    ].map((match) => match[1]);
    const labels = [...quotedLabels, ...Object.values(helpTexts.screenNames)];
    assert.deepEqual(
      labels.filter((label) => !appLabels.has(label)),
      [],
    );
  });

  test(`answers name statuses as the app does (${language})`, () => {
    const { projectStatuses, itemStatuses, invoiceStatuses } = answerTexts[language];
    assert.deepEqual(
      [projectStatuses, itemStatuses, invoiceStatuses],
      [appTexts.projects.statuses, appTexts.items.statuses, appTexts.invoices.status],
    );
  });

  test(`the question sets reach every help topic (${language})`, () => {
    const descriptions = readQuestionSets()
      .filter(({ fileName }) => fileName.endsWith(`.${language}.txt`))
      .flatMap(({ cases }) => cases.flatMap(({ expected }) => expected));
    assert.deepEqual(
      Object.keys(HELP_TOPICS).filter((topic) => !descriptions.includes(`help:${topic}`)),
      [],
    );
  });
}

test('every screen that the help links to has a route', () => {
  const hasRoute = (path) =>
    [path, `${path}/index`, `/(tabs)${path}`, `/(tabs)${path}index`].some((route) =>
      existsSync(new URL(`../../app/(signed-in)${route}.tsx`, import.meta.url)),
    );
  assert.deepEqual(
    Object.values(SCREEN_PATHS).filter((path) => !hasRoute(path)),
    [],
  );
});

test("a client's help links to the client's screen", () => {
  assert.equal(getEnglishHelp('payInvoice', 'client').sources[0].path, '/my-invoices');
});

test('a client is told that a staff feature is not theirs', () => {
  assert.equal(getEnglishHelp('timer', 'client').answer, englishHelpTexts.staffOnly);
});

test('a member is told that an admin feature needs an admin', () => {
  assert.equal(getEnglishHelp('studioDetails', 'member').answer, englishHelpTexts.adminOnly);
});
