import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createTimeFixture, toInstant } from '../../../test/support/time-fixture';
import { addMinutes } from '../core/dates';
import { DomainError } from '../core/domain-error';
import { hasOverlap, needsRealEnd } from './intervals';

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
  const generateHalfHours = (max) => fc.integer({ min: 1, max }).map((count) => count * 30);
  const property = fc.property(
    fc.tuple(generateHalfHours(32), generateHalfHours(32), generateHalfHours(60)),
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

const writesArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('start', 'start', 'stop', 'stop', 'add', 'move', 'delete'),
    startHour: fc.nat(20),
    hourCount: fc.integer({ min: 1, max: 6 }),
    entryIndex: fc.nat(5),
  }),
  { maxLength: 14, size: 'max' },
);

/** Applies the writes that the rules accept, and returns the resulting entries. */
function replayWrites(writes) {
  const { addEntry, stopTimer, listEntries, runRule, member } = createTimeFixture();
  for (const { action, startHour, hourCount, entryIndex } of writes) {
    const start = addMinutes(toInstant('00:00'), startHour * 60);
    const entry = listEntries()[entryIndex];
    const actions = {
      start: () => addEntry(start),
      add: () => addEntry(start, addMinutes(start, hourCount * 60)),
      stop: () => entry && stopTimer(entry.id, addMinutes(entry.start, hourCount * 60)),
      move: () => entry && runRule(member, 'updateTimeEntry', { id: entry.id, start }),
      delete: () => entry && runRule(member, 'deleteTimeEntry', { id: entry.id }),
    };
    try {
      actions[action]();
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return listEntries();
}

test('no sequence of writes leaves entries that overlap', () => {
  const property = fc.property(writesArbitrary, (writes) => {
    const entries = replayWrites(writes).filter(({ end }) => end !== null);
    return entries.every(
      (entry, index) => !entries.slice(index + 1).some((later) => hasOverlap(entry, later)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
});

test('no sequence of writes leaves two timers running', () => {
  const property = fc.property(
    writesArbitrary,
    (writes) => replayWrites(writes).filter(({ end }) => end === null).length <= 1,
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
