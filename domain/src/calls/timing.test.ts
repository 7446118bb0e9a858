import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCall } from '../../../test/support/call-builders';
import { getCallStatus, getJoinRefusal, isCallImminent } from './timing';

const call = buildCall({ startsAt: '2027-03-09T10:00:00.000Z', durationMin: 30 });

test('a call is done from its scheduled end', () => {
  assert.equal(getCallStatus(call, '2027-03-09T10:29:59.999Z'), 'scheduled');
  assert.equal(getCallStatus(call, '2027-03-09T10:30:00.000Z'), 'done');
});

test('a call is imminent from 15 minutes before its start', () => {
  assert.equal(isCallImminent(call, '2027-03-09T09:44:59.000Z'), false);
  assert.equal(isCallImminent(call, '2027-03-09T09:45:00.000Z'), true);
});

const JOIN_CASES = [
  { name: 'days early', now: '2027-03-01T10:00:00.000Z', expected: null },
  { name: 'while overrunning', now: '2027-03-09T12:30:00.000Z', expected: null },
  { name: 'long after the end', now: '2027-03-09T12:31:00.000Z', expected: 'ended' },
  { name: 'as a non-participant', userId: 'other', expected: 'not_participant' },
  { name: 'a cancelled call', fields: { status: 'cancelled' }, expected: 'cancelled' },
  { name: 'a phone call', fields: { medium: 'phone' }, expected: 'phone_call' },
];

for (const { name, fields, userId = 'guest', now = call.startsAt, expected } of JOIN_CASES) {
  test(`joining ${name} is ${expected ? 'refused' : 'allowed'}`, () => {
    assert.equal(getJoinRefusal({ ...call, ...fields }, userId, now), expected);
  });
}
