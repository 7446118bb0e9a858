import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildCall,
  buildParticipant,
  buildScheduleSource,
} from '../../../../test/support/call-builders';
import { listSlots } from './slots';

const TUESDAY = '2027-03-09';

/** Returns the UTC times of the slots on TUESDAY. */
function listSlotTimes(sourceFields, durationMin = 30) {
  const startMs = Date.parse(TUESDAY);
  const range = { startMs, endMs: startMs + 86_400_000 };
  const slots = listSlots(buildScheduleSource(sourceFields), range, durationMin);
  return slots.map((slot) => slot.slice(11, 16));
}

function getBounds(times) {
  return [times[0], times.at(-1)];
}

test('the last slot ends when the working day ends', () => {
  assert.deepEqual(getBounds(listSlotTimes({}, 45)), ['09:00', '17:15']);
});

test('slots lie in the working hours of every zone', () => {
  const participants = [
    buildParticipant({ timeZone: 'Asia/Jerusalem' }),
    buildParticipant({ id: 'guest', role: 'client', timeZone: 'America/New_York' }),
  ];
  assert.deepEqual(getBounds(listSlotTimes({ participants })), ['14:00', '15:30']);
});

test('a call removes its own time and the buffer on both sides', () => {
  const times = listSlotTimes({ calls: [buildCall({ startsAt: `${TUESDAY}T10:00:00.000Z` })] });
  assert.deepEqual(times.slice(0, 3), ['09:00', '09:15', '10:45']);
});

test('a declined call leaves the time free', () => {
  const replies = [{ userId: 'organizer', status: 'declined', proposedStartsAt: null }];
  assert.ok(listSlotTimes({ calls: [buildCall({ replies })] }).includes('10:00'));
});

test('a time block removes its time without a buffer', () => {
  const timeBlocks = [
    { userId: 'organizer', start: `${TUESDAY}T09:30:00.000Z`, end: `${TUESDAY}T17:30:00.000Z` },
  ];
  assert.deepEqual(listSlotTimes({ timeBlocks }), ['09:00', '17:30']);
});

test('approved time off removes the whole day', () => {
  const approvedTimeOff = [{ userId: 'organizer', startDate: TUESDAY, endDate: TUESDAY }];
  assert.deepEqual(listSlotTimes({ approvedTimeOff }), []);
});

test("a closure ends at midnight in the studio's zone", () => {
  const times = listSlotTimes({
    studio: { weekStart: 'mon', timeZone: 'Asia/Tokyo' },
    closures: [{ startDate: TUESDAY, endDate: TUESDAY }],
  });
  assert.equal(times[0], '15:00');
});

test('a slot may span two adjacent working intervals', () => {
  const workingHours = [
    { weekday: 2, startMinute: 1410, endMinute: 1440 },
    { weekday: 3, startMinute: 0, endMinute: 30 },
  ];
  const participants = [buildParticipant({ workingHours })];
  assert.deepEqual(listSlotTimes({ participants }, 60), ['23:30']);
});

test('the minimum notice applies when a client books', () => {
  const times = listSlotTimes({ actor: { role: 'client' }, now: '2027-03-08T13:05:00.000Z' });
  assert.equal(times[0], '13:15');
});

test('staff are offered the next quarter hour', () => {
  assert.equal(listSlotTimes({ now: `${TUESDAY}T13:05:00.000Z` })[0], '13:15');
});

test('a client who books is offered times outside their own working hours', () => {
  const client = buildParticipant({ id: 'guest', role: 'client', timeZone: 'Pacific/Honolulu' });
  const times = listSlotTimes({ actor: client, participants: [buildParticipant(), client] });
  assert.deepEqual(getBounds(times), ['09:00', '17:30']);
});
