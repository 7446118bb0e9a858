import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import type { Services } from '../services';

/** Background work. A job that throws is retried with exponential backoff, 25 times in all. */
export interface Job<Payload> {
  /** Stored with each queued job. Letters, digits and underscores. */
  name: string;
  /** A five-field crontab expression in UTC. One process runs each occurrence. */
  cron?: string;
  run(payload: Payload, services: Services, attempt: { isRetry: boolean }): Promise<void>;
}

interface EnqueueOptions {
  runAt?: string;
  /** A queued job with the same key is updated instead of a second one being added. */
  jobKey?: string;
  /** `replace` moves the queued job to the new `runAt`. Array payloads are concatenated. */
  jobKeyMode?: 'replace' | 'preserve_run_at';
}

/** Queues a job. When `db` is a write's transaction, the job exists only if the write commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  options: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null},
      job_key => ${options.jobKey ?? null},
      job_key_mode => ${options.jobKeyMode ?? 'replace'})`);
}
