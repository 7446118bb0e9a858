import { setTimeout as sleep } from 'node:timers/promises';

import { parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';

import { describeError } from '../logger';
import type { Services } from '../services';
import type { Job } from './job';
import { createWorkerLogger } from './worker-logger';

const CONCURRENT_JOB_COUNT = 2;
const RESTART_DELAY_MS = 1_000;
/** The priority keeps scheduled jobs ahead of mail that waits on a slow SMTP server. */
const CRON_OPTIONS = { backfillPeriod: 0, maxAttempts: 1, priority: -1 };

function createTask(job: Job<never>, services: Services): Task {
  return async (payload, helpers) => {
    try {
      await job.run(payload as never, services, { isRetry: helpers.job.attempts > 1 });
    } catch (error) {
      // The worker logs and stores what it catches, so it gets the redacted message alone.
      throw new Error(describeError(error));
    }
  };
}

function startRunner(services: Services, pool: pg.Pool): Promise<Runner> {
  const jobs = services.features.flatMap((feature) => feature.jobs ?? []);
  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, services)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron, options: CRON_OPTIONS }] : [],
      ),
    ),
  });
}

/**
 * Runs the features' jobs until `stop`. graphile-worker's runner exits when it loses the database
 * during a job, so it is restarted.
 */
export async function startWorker(
  services: Services,
  pool: pg.Pool,
): Promise<{ stop(): Promise<void> }> {
  let runner: Runner | undefined = await startRunner(services, pool);
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilExit(activeRunner: Runner): Promise<void> {
    // `stop` rejects when the runner is already stopping by itself.
    const stopRunner = () => activeRunner.stop().catch(() => undefined);
    signal.addEventListener('abort', stopRunner);
    if (signal.aborted) await stopRunner();
    await activeRunner.promise;
    signal.removeEventListener('abort', stopRunner);
  }

  async function superviseRunner(): Promise<void> {
    for (;;) {
      if (runner) await runUntilExit(runner);
      if (signal.aborted) return;
      await sleep(RESTART_DELAY_MS);
      runner = await startRunner(services, pool).catch((error: unknown) => {
        services.logger.warn({ error }, 'Could not restart the job runner');
        return undefined;
      });
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
