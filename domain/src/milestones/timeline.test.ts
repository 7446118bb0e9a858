import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture } from '../../../test/support/project-fixture';
import { findNextMilestone } from './timeline';

test('the next milestone is the earliest one that is not done', () => {
  const { applyWrite, createRecord, records, projectId } = createProjectFixture();
  createRecord('createMilestone', { projectId, title: 'Handover', date: '2027-06-01' });
  createRecord('createMilestone', { projectId, title: 'Joinery', date: '2027-04-01' });
  const id = createRecord('createMilestone', { projectId, title: 'Survey', date: '2027-02-01' });
  applyWrite('updateMilestone', { id, done: true });
  assert.equal(findNextMilestone(records.list('milestones')).title, 'Joinery');
});
