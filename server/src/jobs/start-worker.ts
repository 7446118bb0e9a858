import { parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';

import { describeError } from '../logger';
import type { Services } from '../services';
import type { Job } from './job';
import { createWorkerLogger } from './worker-logger';

const CONCURRENT_JOB_COUNT = 2;

function createTask(job: Job<never>, services: Services): Task {
  return async (payload) => {
    try {
      await job.run(payload as never, services);
    } catch (error) {
      // The worker logs and stores what it catches, so it gets the redacted message alone.
      throw new Error(describeError(error));
    }
  };
}

export function startWorker(services: Services, pool: pg.Pool): Promise<Runner> {
  const jobs = services.features.flatMap((feature) => feature.jobs ?? []);
  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, services)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
      ),
    ),
  });
}
