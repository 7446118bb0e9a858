import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProjectFixture } from '../../../test/support/project-fixture';
import { getThreadId } from '../messages/threads';

test('the creator of a project joins its team', () => {
  const { createRecord, records, admin, member } = createProjectFixture();
  const input = { name: 'Villa', clientName: '', memberIds: [admin.id] };
  const id = createRecord('createProject', input, { actor: member });
  assert.deepEqual(records.get('projects', id).memberIds, [member.id, admin.id]);
});

test("a project starts on the studio's date, not on the UTC date", () => {
  const { createRecord, records } = createProjectFixture();
  const options = { now: '2027-03-10T22:30:00.000Z' };
  const id = createRecord('createProject', { name: 'Villa', clientName: '' }, options);
  assert.equal(records.get('projects', id).startDate, '2027-03-11');
});

for (const endpointName of ['updateProject', 'updateProjectTeam']) {
  test(`${endpointName} updates the members of both threads`, () => {
    const { applyWrite, records, projectId, member, client } = createProjectFixture();
    applyWrite(endpointName, { id: projectId, memberIds: [member.id], clientUserIds: [client.id] });
    const getMemberIds = (kind) => records.get('threads', getThreadId(projectId, kind)).memberIds;
    assert.deepEqual(getMemberIds('team'), [member.id]);
    assert.deepEqual(getMemberIds('client'), [member.id, client.id]);
  });

  test(`${endpointName} refuses a team edit by a member outside the team`, () => {
    const { applyWrite, projectId, member } = createProjectFixture();
    const input = { id: projectId, memberIds: [member.id] };
    assert.throws(() => applyWrite(endpointName, input, { actor: member }), {
      code: 'not_on_team',
    });
  });
}

test('a client cannot be on the team', () => {
  const { applyWrite, projectId, client } = createProjectFixture();
  assert.throws(() => applyWrite('updateProject', { id: projectId, memberIds: [client.id] }), {
    code: 'team_member_not_staff',
  });
});

test("a staff user cannot be a project's client", () => {
  const { createRecord, member } = createProjectFixture();
  const input = { name: 'Villa', clientName: '', clientUserIds: [member.id] };
  assert.throws(() => createRecord('createProject', input), { code: 'project_client_not_client' });
});

test('deleting a project requires its name', () => {
  const { applyWrite, projectId } = createProjectFixture();
  assert.throws(() => applyWrite('deleteProject', { id: projectId, name: 'Lof' }), {
    code: 'project_name_mismatch',
  });
});

test('outer spaces in the typed name are ignored', () => {
  const { applyWrite, records, projectId } = createProjectFixture();
  applyWrite('deleteProject', { id: projectId, name: 'Loft ' });
  assert.equal(records.get('projects', projectId), undefined);
});

test('a project that has received a payment cannot be deleted', () => {
  const { applyWrite, saveRecord, projectId } = createProjectFixture();
  saveRecord('invoices', { id: 'invoice-1', projectId, paidMinor: 1 });
  assert.throws(() => applyWrite('deleteProject', { id: projectId, name: 'Loft' }), {
    code: 'project_has_payments',
  });
});
