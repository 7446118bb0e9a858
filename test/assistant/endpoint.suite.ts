import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { AWAITING, createLoftProject } from '../support/loft-project';
import { buildRecord } from '../support/project-records';
import { server } from '../support/shared-server';

const INPUT = { question: 'How are the projects going?' };
const listTurns = async (user) => (await user.pullAll()).assistantTurns ?? [];

test('a question is stored with its answer', async () => {
  const { member } = await server.createStudio();
  const reply = await member.call('askAssistant', INPUT);

  const [{ question, answer, sources }] = await listTurns(member);
  assert.deepEqual({ question, answer, sources }, { ...INPUT, ...reply });
});

test('a repeated idempotency key returns the first answer', async () => {
  const studio = await server.createStudio();
  const options = { idempotencyKey: randomUUID() };
  const firstReply = await studio.admin.call('askAssistant', INPUT, options);
  await createLoftProject(studio);

  assert.deepEqual(await studio.admin.call('askAssistant', INPUT, options), firstReply);
  assert.equal((await listTurns(studio.admin)).length, 1);
});

test('the history keeps the newest 100 turns', async () => {
  const { member, insertRecords } = await server.createStudio();
  const assistantTurns = Array.from({ length: 100 }, (_value, index) =>
    buildRecord('assistantTurns', {
      userId: member.id,
      at: new Date(Date.UTC(2020, 0, 1 + index)).toISOString(),
    }),
  );
  await insertRecords({ assistantTurns });
  await member.call('askAssistant', INPUT);

  const turnIds = (await listTurns(member)).map((turn) => turn.id);
  assert.equal(turnIds.length, 100);
  assert.ok(!turnIds.includes(assistantTurns[0].id));
});

test("clearing the history deletes only the caller's turns", async () => {
  const { admin, member } = await server.createStudio();
  await admin.call('askAssistant', INPUT);
  await member.call('askAssistant', INPUT);
  await admin.call('clearAssistantHistory', {});

  assert.equal((await listTurns(admin)).length, 0);
  assert.equal((await listTurns(member)).length, 1);
});

test('a demoted user loses the answers given to their former role', async () => {
  const { admin, member } = await server.createStudio();
  await member.call('askAssistant', INPUT);
  await admin.call('updateUser', { id: member.id, role: 'client' });

  assert.deepEqual(await listTurns(member), []);
});

test('a client who is removed from a project loses their answers', async () => {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  await studio.client.call('askAssistant', INPUT);
  await studio.admin.call('updateProjectTeam', { id: projectId, clientUserIds: [] });

  assert.deepEqual(await listTurns(studio.client), []);
});

test('a question past the rate limit is refused', async () => {
  const { member } = await server.createStudio();
  await member.call('askAssistant', INPUT);
  await server.query(`update rate_limits set points = 300 where key like 'assistant_questions%'`);

  await assert.rejects(member.call('askAssistant', INPUT), { status: 429, code: 'rate_limited' });
});

test('an answer uses the name that a project got after the previous question', async () => {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  await studio.member.call('askAssistant', INPUT);
  await studio.admin.call('updateProject', { id: projectId, name: 'Harbour' });

  const { answer } = await studio.member.call('askAssistant', INPUT);
  assert.match(answer, /Harbour/);
});

test('an answer omits a project that was deleted after the previous question', async () => {
  const studio = await server.createStudio();
  const { projectId } = await createLoftProject(studio);
  await studio.member.call('askAssistant', INPUT);
  await studio.admin.call('deleteProject', { id: projectId, name: 'Loft' });

  const { answer } = await studio.member.call('askAssistant', INPUT);
  assert.doesNotMatch(answer, /Loft/);
});

test('a question can name a vendor that was added after the previous question', async () => {
  const studio = await server.createStudio();
  const { createItem } = await createLoftProject(studio);
  const input = { question: 'Which items from Artemide are awaiting approval?' };
  await studio.member.call('askAssistant', input);
  await createItem({ ...AWAITING, vendor: 'Artemide' });

  const { answer } = await studio.member.call('askAssistant', input);
  assert.match(answer, /Pendant/);
});
