import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '@traklin/domain/core/dates';
import fc from 'fast-check';

import {
  buildCall,
  buildParticipant,
  buildScheduleSource,
} from '../../../../test/support/call-builders';
import { assertBookable, buildConflictReport } from './booking';
import { listOccurrenceStarts } from './occurrences';
import { listSlots } from './slots';

const RANGE_MIN = 2 * 24 * 60;
const PROPERTY_OPTIONS = { seed: 20270309, numRuns: 25 };

/** Each range of two days contains the zone's clock change, where it has one. */
const ZONE_CASES = [
  { timeZone: 'Asia/Jerusalem', date: '2027-03-25' },
  { timeZone: 'America/New_York', date: '2027-11-06' },
  { timeZone: 'America/St_Johns', date: '2027-03-13' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-10-02' },
  { timeZone: 'America/Santiago', date: '2027-09-04' },
  { timeZone: 'Asia/Kolkata', date: '2027-03-13' },
  { timeZone: 'Asia/Kathmandu', date: '2027-03-25' },
];

function buildBooking(startsAt, durationMin = 30, repeat = null) {
  return { startsAt, durationMin, listStarts: (first) => listOccurrenceStarts(first, repeat) };
}

function buildScenario({ zoneCase, startMinute, lengthMin, bufferMin, durationMin, callOffsets }) {
  const startMs = Date.parse(zoneCase.date);
  const endMinute = Math.min(startMinute + lengthMin, 1440);
  const designer = buildParticipant({
    timeZone: zoneCase.timeZone,
    callBufferMin: bufferMin,
    workingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMinute, endMinute })),
  });
  const calls = callOffsets.map((offsetMin) =>
    buildCall({ startsAt: new Date(startMs + offsetMin * MINUTE_MS).toISOString() }),
  );
  const source = buildScheduleSource({
    actor: { role: 'client' },
    participants: [designer],
    calls,
  });
  const slots = listSlots(source, { startMs, endMs: startMs + RANGE_MIN * MINUTE_MS }, durationMin);
  return { source, slots, startMs, durationMin };
}

const scenarioArbitrary = fc
  .record({
    zoneCase: fc.constantFrom(...ZONE_CASES),
    startMinute: fc.integer({ min: 0, max: 600 }),
    lengthMin: fc.integer({ min: 120, max: 480 }),
    bufferMin: fc.constantFrom(0, 10, 15, 60),
    durationMin: fc.constantFrom(15, 20, 45, 90),
    callOffsets: fc.array(fc.integer({ min: 0, max: RANGE_MIN }), { maxLength: 5 }),
  })
  .map(buildScenario);

test('every offered slot can be booked', () => {
  let slotCount = 0;
  const property = fc.property(scenarioArbitrary, ({ source, slots, durationMin }) => {
    slotCount += slots.length;
    for (const slot of slots) assertBookable(source, buildBooking(slot, durationMin), false);
  });
  fc.assert(property, PROPERTY_OPTIONS);
  assert.ok(slotCount > 300, `Only ${slotCount} slots were generated`);
});

test('a client cannot book a time that is not offered', () => {
  const offsetsArbitrary = fc.array(fc.nat(RANGE_MIN / 5 - 1), { minLength: 3, maxLength: 3 });
  const property = fc.property(scenarioArbitrary, offsetsArbitrary, (scenario, stepCounts) => {
    const { source, slots, startMs, durationMin } = scenario;
    const starts = stepCounts.map((count) => new Date(startMs + count * 5 * MINUTE_MS).toJSON());
    for (const startsAt of starts.filter((start) => !slots.includes(start))) {
      assert.throws(() => assertBookable(source, buildBooking(startsAt, durationMin), true), {
        code: 'slot_unavailable',
      });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a clash reports the nearest free times on both sides', () => {
  const source = buildScheduleSource({ calls: [buildCall()] });
  const { nearestSlots } = buildConflictReport(source, buildBooking('2027-03-09T10:00:00.000Z'));
  assert.deepEqual(
    nearestSlots.map((slot) => slot.slice(11, 16)),
    ['09:00', '09:15', '10:45'],
  );
});

test('a clash in a series names the occurrence that has it', () => {
  const source = buildScheduleSource({ calls: [buildCall()] });
  const repeat = { intervalWeeks: 1, occurrenceCount: 3, timeZone: 'UTC' };
  const report = buildConflictReport(source, buildBooking('2027-03-02T10:00:00.000Z', 30, repeat));
  assert.deepEqual(report.conflicts, [
    { userId: 'organizer', reason: 'busy', startsAt: '2027-03-09T10:00:00.000Z' },
  ]);
});

test('a call that starts when another ends conflicts only with the buffer', () => {
  const source = buildScheduleSource({ calls: [buildCall()] });
  const { conflicts } = buildConflictReport(source, buildBooking('2027-03-09T10:30:00.000Z'));
  assert.deepEqual(
    conflicts.map((conflict) => conflict.reason),
    ['buffer'],
  );
});
