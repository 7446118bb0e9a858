import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runSimulation } from './simulation/run-simulation';

const seed = Number(process.env.SIMULATION_SEED ?? 1);
const operationCount = Number(process.env.SIMULATION_OPERATIONS ?? 400);

const REQUIRED_EVENTS = [
  'request.dropRequest',
  'request.loseReply',
  'request.repeatRequest',
  'killDuringStorageWrite',
  'access.team',
  'restore',
];

test(`six phones converge under faults, with each write applied once (seed ${seed})`, async (testContext) => {
  const eventCounts = await runSimulation({
    seed,
    operationCount,
    onProgress: (completedCount) =>
      console.log(`${completedCount} of ${operationCount} operations`),
  });

  testContext.diagnostic(JSON.stringify(eventCounts, Object.keys(eventCounts).sort()));
  assert.deepEqual(
    REQUIRED_EVENTS.filter((event) => !eventCounts[event]),
    [],
  );
});
