import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPersistedStore } from '@/store/persisted-store';
import { saveLaunchFigures } from '@/store/projects/launch-figures';
import { selectCurrentFigures, selectProjectSummary } from '@/store/projects/summaries';
import { MANIFEST_KEY } from '@/store/replica/manifest';

import { server } from '../support/shared-server';
import { launchMemberApp } from './test-app';

const TODAY = '2027-03-10';

/** Launches an app that has stored the figures of a project with one open task. */
async function launchWithFigures(testContext) {
  const fixture = await launchMemberApp(testContext, server);
  const { app, buildTaskInput } = fixture;
  await app.submitWrite('createTask', buildTaskInput('Open'));
  app.store.dispatch(saveLaunchFigures(selectCurrentFigures(app.getState(), TODAY)));
  await app.syncNow();
  return fixture;
}

test("a large replica's projects have figures before their tasks are loaded", async (testContext) => {
  const { app } = await launchWithFigures(testContext);
  const manifest = JSON.parse(app.disk.values.get(MANIFEST_KEY));
  manifest.tables.tasks.recordCount = 20_000;
  app.disk.values.set(MANIFEST_KEY, JSON.stringify(manifest));

  const { store, rehydrateStore } = createPersistedStore(app.device.keyValueStorage);
  await rehydrateStore();

  const { progress } = selectProjectSummary(
    store.getState(),
    app.listRecords('projects')[0],
    TODAY,
  );
  assert.deepEqual(progress, { doneTaskCount: 0, taskCount: 1 });
});

test('the current figures follow a write', async (testContext) => {
  const { app, buildTaskInput } = await launchWithFigures(testContext);
  await app.submitWrite('createTask', { ...buildTaskInput('Overdue'), dueDate: '2027-03-09' });
  assert.equal(selectCurrentFigures(app.getState(), TODAY).studioCounts.overdue, 1);
});

test('signing out removes the launch figures', async (testContext) => {
  const { app, projectId } = await launchWithFigures(testContext);
  await app.signOut();
  assert.ok([...app.disk.values.values()].every((value) => !value.includes(projectId)));
});
