import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createMemoryStudio } from '../../../test/support/memory-studio';

function createRequest(endDate = '2027-04-06') {
  const studio = createMemoryStudio();
  const id = randomUUID();
  const input = { id, startDate: '2027-04-04', endDate, type: 'vacation' };
  studio.runRule(studio.member, 'requestTimeOff', input);
  return { ...studio, id, getRequest: () => studio.records.get('timeOffRequests', id) };
}

test('a request for a single day is pending', () => {
  assert.equal(createRequest('2027-04-04').getRequest().status, 'pending');
});

for (const [endDate, expectedCode] of [
  ['2027-04-03', 'time_off_ends_before_start'],
  ['2028-04-04', 'time_off_too_long'],
]) {
  test(`rejects 2027-04-04 to ${endDate} with ${expectedCode}`, () => {
    assert.throws(() => createRequest(endDate), { fields: { endDate: expectedCode } });
  });
}

test('a decision records the admin who made it', () => {
  const { runRule, admin, id, getRequest } = createRequest();
  runRule(admin, 'decideTimeOff', { id, status: 'rejected' });
  assert.equal(getRequest().decidedBy, admin.id);
});

test('an approved request cannot be withdrawn', () => {
  const { runRule, admin, member, id } = createRequest();
  runRule(admin, 'decideTimeOff', { id, status: 'approved' });
  assert.throws(() => runRule(member, 'withdrawTimeOff', { id }), { code: 'time_off_not_pending' });
});

test('a withdrawn request cannot be approved', () => {
  const { runRule, admin, member, id } = createRequest();
  runRule(member, 'withdrawTimeOff', { id });
  assert.throws(() => runRule(admin, 'decideTimeOff', { id, status: 'approved' }), {
    code: 'time_off_not_pending',
  });
});

test('an admin cannot withdraw another user’s request', () => {
  const { runRule, admin, id } = createRequest();
  assert.throws(() => runRule(admin, 'withdrawTimeOff', { id }), { code: 'forbidden' });
});
