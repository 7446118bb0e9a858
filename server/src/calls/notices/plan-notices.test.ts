import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCall } from '../../../../test/support/call-builders';
import { planNotices } from './plan-notices';

function planChange(calls, fields) {
  return planNotices(calls.map((before) => ({ before, after: { ...before, ...fields } })));
}

test('adding a participant notifies only that participant', () => {
  const notices = planChange([buildCall()], { participantIds: ['organizer', 'guest', 'added'] });
  assert.deepEqual(
    notices.map(({ recipientId, kind }) => [recipientId, kind]),
    [['added', 'invited']],
  );
});

test('a removed participant receives the title that they knew', () => {
  const notices = planChange([buildCall()], { participantIds: ['organizer'], title: 'Internal' });
  const notice = notices.find(({ recipientId }) => recipientId === 'guest');
  assert.deepEqual([notice.kind, notice.call.title], ['removed', 'Kitchen review']);
});

test('a participant who declined a later occurrence is not mailed its invitation', () => {
  const replies = [{ userId: 'guest', status: 'declined', proposedStartsAt: null }];
  const call = buildCall({ replies, invitationSent: false });
  assert.deepEqual(
    planChange([call], { invitationSent: true }).map((notice) => notice.recipientId),
    ['organizer'],
  );
});

test('editing notes notifies nobody', () => {
  assert.deepEqual(planChange([buildCall()], { notes: 'Order samples' }), []);
});

test('the end of a call notifies nobody', () => {
  assert.deepEqual(planChange([buildCall()], { status: 'done' }), []);
});

test('cancelling a series sends no attachment for an occurrence that was never mailed', () => {
  const calls = [9, 16, 23].map((day) =>
    buildCall({
      seriesId: 'series',
      participantIds: ['organizer'],
      startsAt: new Date(Date.UTC(2027, 2, day)).toISOString(),
      invitationSent: day < 23,
    }),
  );
  const notices = planChange(calls, { status: 'cancelled' });
  assert.deepEqual(
    notices.map((notice) => [notice.call.id, notice.followingCalls.length]),
    [
      [calls[0].id, 2],
      [calls[1].id, 0],
    ],
  );
});
