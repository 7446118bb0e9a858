import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { createMemoryStudio } from '../../../test/support/memory-studio';
import { addMinutes } from '../core/dates';
import { compareByStart, countMinutes, needsRealEnd } from './intervals';

const toInstant = (time, date = '2027-03-10') => new Date(`${date}T${time}Z`).toISOString();

function createTimeFixture(options) {
  const studio = createMemoryStudio(options);
  const { member, project, records, runRule } = studio;
  const listEntries = () => [...records.list('timeEntries')].sort(compareByStart);
  return {
    ...studio,
    listEntries,
    listTimes: () => listEntries().map(({ start, end }) => [start, end]),
    addEntry(start, end, fields) {
      const id = randomUUID();
      runRule(member, 'createTimeEntry', { id, projectId: project.id, start, end, ...fields });
      return id;
    },
    stopTimer: (id, end) => runRule(member, 'updateTimeEntry', { id, end, was: { end: null } }),
  };
}

for (const [end, expectedMinutes] of [
  ['09:05:00', 5],
  ['09:05:00.900', 5],
  ['09:05:01', 6],
]) {
  test(`09:00 to ${end} is ${expectedMinutes} minutes`, () => {
    assert.equal(countMinutes({ start: toInstant('09:00'), end: toInstant(end) }), expectedMinutes);
  });
}

test('accepts entries that touch', () => {
  const { addEntry, listEntries } = createTimeFixture();
  addEntry(toInstant('09:00'), toInstant('13:00'));
  addEntry(toInstant('13:00'), toInstant('17:00'));
  assert.equal(listEntries().length, 2);
});

test('accepts 13:00 to 17:00 after a timer that stopped at 13:00:40', () => {
  const { addEntry, stopTimer, listEntries } = createTimeFixture();
  stopTimer(addEntry(toInstant('09:00')), toInstant('13:00:40'));
  addEntry(toInstant('13:00'), toInstant('17:00'));
  assert.deepEqual(
    listEntries().map(({ minutes }) => minutes),
    [241, 240],
  );
});

for (const [description, stored, added] of [
  ['shares one minute with an entry', ['09:00', '13:01'], ['13:00', '17:00']],
  ['lies within a running timer', ['09:00'], ['10:00', '11:00']],
  ['starts a timer within a manual entry', ['09:00', '13:00'], ['10:00']],
]) {
  test(`rejects a write that ${description}`, () => {
    const { addEntry } = createTimeFixture();
    const addTimes = (times) => addEntry(...times.map((time) => toInstant(time)));
    addTimes(stored);
    assert.throws(() => addTimes(added), { code: 'time_entry_overlap' });
  });
}

test('finds an overlap between entries from zones whose dates are two days apart', () => {
  const { addEntry } = createTimeFixture();
  addEntry(toInstant('10:00'), toInstant('12:00'), { day: '2027-03-09' });
  assert.throws(() => addEntry(toInstant('11:00'), toInstant('13:00'), { day: '2027-03-11' }), {
    code: 'time_entry_overlap',
  });
});

test('rejects an edit that extends a timer over the next one', () => {
  const { addEntry, stopTimer, runRule, member } = createTimeFixture();
  const id = addEntry(toInstant('09:00'));
  stopTimer(id, toInstant('10:00'));
  stopTimer(addEntry(toInstant('10:00')), toInstant('11:00'));
  assert.throws(() => runRule(member, 'updateTimeEntry', { id, end: toInstant('10:30') }), {
    code: 'time_entry_overlap',
  });
});

test('the maximum length is exactly 16 hours', () => {
  const { addEntry, listEntries } = createTimeFixture();
  assert.throws(() => addEntry(toInstant('01:00'), toInstant('17:00:01')), {
    code: 'time_entry_too_long',
  });
  addEntry(toInstant('01:00'), toInstant('17:00'));
  assert.equal(listEntries()[0].minutes, 960);
});

test('rejects an end that is not after the start', () => {
  const { addEntry } = createTimeFixture();
  assert.throws(() => addEntry(toInstant('09:00'), toInstant('09:00')), {
    fields: { end: 'end_not_after_start' },
  });
});

test('rejects a day that the start has in no zone', () => {
  const { addEntry } = createTimeFixture();
  assert.throws(() => addEntry(toInstant('09:00'), toInstant('10:00'), { day: '2027-03-01' }), {
    fields: { day: 'invalid_date' },
  });
});

test('a timer started at 23:59 in the user’s zone keeps that day when it stops on the next', () => {
  const { addEntry, stopTimer, listEntries } = createTimeFixture({ timeZone: 'America/New_York' });
  stopTimer(addEntry('2027-03-09T23:59:00-05:00'), '2027-03-10T00:30:00-05:00');
  assert.equal(listEntries()[0].day, '2027-03-09');
});

test('an admin cannot edit another user’s entry', () => {
  const { addEntry, runRule, admin } = createTimeFixture();
  const id = addEntry(toInstant('09:00'), toInstant('10:00'));
  assert.throws(() => runRule(admin, 'updateTimeEntry', { id, note: 'Edited' }), {
    code: 'forbidden',
  });
});

for (const arrivalOrder of [
  ['09:00', '10:00'],
  ['10:00', '09:00'],
]) {
  test(`the later timer keeps running when starts arrive as ${arrivalOrder.join(', ')}`, () => {
    const { addEntry, listTimes } = createTimeFixture();
    for (const time of arrivalOrder) addEntry(toInstant(time));
    assert.deepEqual(listTimes(), [
      [toInstant('09:00'), toInstant('10:00')],
      [toInstant('10:00'), null],
    ]);
  });
}

test('a timer that a second one ends after 16 hours asks for its real end', () => {
  const { addEntry, listEntries } = createTimeFixture();
  addEntry(toInstant('09:00', '2027-03-08'));
  addEntry(toInstant('10:00'));
  assert.deepEqual(
    listEntries().map((entry) => needsRealEnd(entry, toInstant('10:01'))),
    [true, false],
  );
});

test('discarding a running timer returns the time that it took from a stopped one', () => {
  const { addEntry, stopTimer, runRule, member, listTimes } = createTimeFixture();
  stopTimer(addEntry(toInstant('09:00')), toInstant('12:00'));
  runRule(member, 'deleteTimeEntry', { id: addEntry(toInstant('10:00')) });
  assert.deepEqual(listTimes(), [[toInstant('09:00'), toInstant('12:00')]]);
});

test('a second stop of the same timer is an edit conflict', () => {
  const { addEntry, stopTimer } = createTimeFixture();
  const id = addEntry(toInstant('09:00'));
  stopTimer(id, toInstant('10:00'));
  assert.throws(() => stopTimer(id, toInstant('18:00')), { code: 'edit_conflict' });
});

/** Each digit is a phone. A phone's first write starts its timer and its second stops it. */
const ARRIVAL_ORDERS = ['0011', '0101', '0110', '1001', '1010', '1100'];

function replayTimers(timers, arrivalOrder) {
  const { addEntry, stopTimer, listEntries } = createTimeFixture();
  const ids = {};
  for (const phone of arrivalOrder) {
    const { start, minutes } = timers[phone];
    if (ids[phone]) stopTimer(ids[phone], addMinutes(start, minutes));
    else ids[phone] = addEntry(start, null, { note: phone });
  }
  return listEntries();
}

test('two offline timers keep all their time, counted once, in every arrival order', () => {
  const halfHours = (max) => fc.integer({ min: 1, max }).map((count) => count * 30);
  const property = fc.property(
    fc.tuple(halfHours(32), halfHours(32), halfHours(60)),
    fc.constantFrom(...ARRIVAL_ORDERS),
    ([firstMinutes, secondMinutes, delayMinutes], arrivalOrder) => {
      const start = toInstant('09:00', '2027-03-08');
      const timers = [
        { start, minutes: firstMinutes },
        { start: addMinutes(start, delayMinutes), minutes: secondMinutes },
      ];
      const minutesByPhone = [0, 0];
      for (const { note, minutes } of replayTimers(timers, arrivalOrder)) {
        minutesByPhone[note] += minutes;
      }

      const sharedMinutes = Math.max(0, Math.min(firstMinutes - delayMinutes, secondMinutes));
      assert.deepEqual(minutesByPhone, [firstMinutes - sharedMinutes, secondMinutes]);
    },
  );
  const nestedExamples = ARRIVAL_ORDERS.map((arrivalOrder) => [[180, 60, 60], arrivalOrder]);
  fc.assert(property, { seed: 1, numRuns: 300, examples: nestedExamples });
});
