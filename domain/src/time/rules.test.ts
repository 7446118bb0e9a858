import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTimeFixture, toInstant } from '../../../test/support/time-fixture';
import { countMinutes } from './intervals';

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
