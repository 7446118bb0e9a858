import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getFormats } from './formats';

process.env.TZ = 'America/Los_Angeles';

const english = getFormats('en');
const hebrew = getFormats('he');

test("an amount has its currency's number of decimals", () => {
  assert.equal(english.formatMoney(135_000, 'USD'), '$1,350.00');
  assert.equal(english.formatMoney(1_350, 'JPY'), '¥1,350');
  assert.match(english.formatMoney(1_350, 'KWD'), /^KWD\s1\.350$/);
});

test('a calendar date does not shift west of UTC', () => {
  assert.equal(english.formatDate('2027-01-01'), 'Jan 1, 2027');
});

test("a time is in the device's zone unless one is given", () => {
  assert.equal(hebrew.formatTime('2027-01-08T20:30:00Z'), '12:30');
  assert.equal(hebrew.formatTime('2027-01-08T20:30:00Z', 'Asia/Jerusalem'), '22:30');
});

test('a regional locale orders a date its own way', () => {
  assert.equal(getFormats('en', 'en-GB').formatDate('2027-01-08'), '8 Jan 2027');
});

test('adjacent days are named', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-02'];
  assert.deepEqual(
    dates.map((date) => english.formatRelativeDay(date, '2027-01-01')),
    ['Yesterday', 'Today', 'Tomorrow'],
  );
});

test('a relative day shows its year only when that differs', () => {
  assert.equal(english.formatRelativeDay('2027-03-05', '2027-01-01'), 'Mar 5');
  assert.equal(english.formatRelativeDay('2026-03-05', '2027-01-01'), 'Mar 5, 2026');
});

test('a duration omits a zero part', () => {
  assert.deepEqual([5, 60, 135].map(english.formatDuration), ['5 min', '1 h', '2 h 15 min']);
});

test("two hours take Hebrew's dual form", () => {
  assert.equal(hebrew.formatDuration(120), 'שעתיים');
});

test('a file size is in KB below one MB', () => {
  assert.deepEqual([10, 1_572_864].map(english.formatFileSize), ['1 KB', '1.5 MB']);
});

test('joinParts skips empty parts', () => {
  assert.equal(english.joinParts('Loft', '', null, false, 'Kitchen'), 'Loft · Kitchen');
});
