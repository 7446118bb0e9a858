import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCall } from '../../../test/support/call-builders';
import { createAcceptance, removeParticipants, reviseCall } from './revisions';

const now = '2027-03-02T00:00:00.000Z';
const context = { actorId: 'organizer', now };
const startsAt = '2027-03-10T10:00:00.000Z';

test('an edit that changes nothing keeps the sequence', () => {
  const call = buildCall();
  assert.equal(reviseCall(call, { title: call.title }, context).sequence, 0);
});

test('moving a call voids the replies of the other participants', () => {
  const call = buildCall({ replies: [createAcceptance('guest')] });
  assert.deepEqual(reviseCall(call, { startsAt }, context).replies, [
    createAcceptance('organizer'),
  ]);
});

test('moving a call to a proposed time counts as accepted by the proposer', () => {
  const replies = [{ userId: 'guest', status: 'declined', proposedStartsAt: startsAt }];
  const revised = reviseCall(buildCall({ replies }), { startsAt }, context);
  assert.deepEqual(revised.replies, ['organizer', 'guest'].map(createAcceptance));
});

test('a removed organiser is succeeded by a staff participant', () => {
  const call = buildCall({ participantIds: ['organizer', 'client', 'designer'] });
  const revised = removeParticipants(call, ['organizer'], { staffIds: ['designer'], now });
  assert.deepEqual([revised.organizerId, revised.status], ['designer', 'scheduled']);
});

test('a call left with one participant is cancelled', () => {
  const revised = removeParticipants(buildCall(), ['guest'], { staffIds: ['organizer'], now });
  assert.equal(revised.status, 'cancelled');
});

test('a call left with only clients is cancelled', () => {
  const call = buildCall({ participantIds: ['organizer', 'client', 'partner'] });
  assert.equal(removeParticipants(call, ['organizer'], { staffIds: [], now }).status, 'cancelled');
});
