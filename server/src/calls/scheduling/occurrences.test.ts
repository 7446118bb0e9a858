import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listMovedStarts, listOccurrenceStarts } from './occurrences';

const WEEKLY = { intervalWeeks: 1, occurrenceCount: 4, timeZone: 'Asia/Jerusalem' };

function formatLocalTimes(instants, timeZone) {
  return instants.map((instant) =>
    new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(5, 16),
  );
}

test('a weekly call keeps its wall-clock time across a clock change', () => {
  const starts = listOccurrenceStarts('2027-03-09T14:00:00.000Z', WEEKLY);
  const expected = ['03-09 16:00', '03-16 16:00', '03-23 16:00', '03-30 16:00'];
  assert.deepEqual(formatLocalTimes(starts, 'Asia/Jerusalem'), expected);
});

test('New York sees Tuesdays at 16:00 in Jerusalem as 09:00, 10:00, 10:00, 09:00', () => {
  const starts = listOccurrenceStarts('2027-03-09T14:00:00.000Z', WEEKLY);
  const expected = ['03-09 09:00', '03-16 10:00', '03-23 10:00', '03-30 09:00'];
  assert.deepEqual(formatLocalTimes(starts, 'America/New_York'), expected);
});

test('a fortnightly call skips every second week', () => {
  const repeat = { intervalWeeks: 2, occurrenceCount: 2, timeZone: 'UTC' };
  const starts = listOccurrenceStarts('2027-03-09T14:00:00.000Z', repeat);
  assert.deepEqual(starts, ['2027-03-09T14:00:00.000Z', '2027-03-23T14:00:00.000Z']);
});

test('an occurrence at a skipped local time is refused with its date and time', () => {
  assert.throws(() => listOccurrenceStarts('2027-03-19T00:30:00.000Z', WEEKLY), {
    code: 'local_time_missing',
    details: { date: '2027-03-26', time: '02:30', timeZone: 'Asia/Jerusalem' },
  });
});

test('moving a series keeps the gap of a cancelled occurrence', () => {
  const calls = ['2027-03-16T14:00:00.000Z', '2027-03-30T13:00:00.000Z'].map((startsAt, index) => ({
    startsAt,
    repeat: { ...WEEKLY, occurrenceIndex: 1 + index * 2 },
  }));
  const starts = listMovedStarts(calls, '2027-03-17T09:00:00.000Z');
  assert.deepEqual(formatLocalTimes(starts, 'Asia/Jerusalem'), ['03-17 11:00', '03-31 11:00']);
});

test('moving a series never gives two occurrences the same start', () => {
  const calls = ['2027-02-02T14:00:00.000Z', '2027-02-03T14:00:00.000Z'].map((startsAt, index) => ({
    startsAt,
    repeat: { ...WEEKLY, occurrenceIndex: index },
  }));
  const starts = listMovedStarts(calls, '2027-02-02T15:00:00.000Z');
  assert.deepEqual(starts, ['2027-02-02T15:00:00.000Z', '2027-02-09T15:00:00.000Z']);
});
