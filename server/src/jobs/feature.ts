import { sql } from 'drizzle-orm';

import type { Feature } from '../feature';
import type { Job } from './job';

/**
 * A job stays locked when its process is killed or loses the database, and graphile-worker frees
 * it only after four hours. Every job must finish within the three minutes allowed here.
 */
const unlockAbandonedJobsJob: Job<unknown> = {
  name: 'unlock_abandoned_jobs',
  cron: '* * * * *',
  async run(_payload, { db }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes'))`);
  },
};

/** The payload of a mail that could never be delivered holds users' text. */
const pruneFailedJobsJob: Job<unknown> = {
  name: 'prune_failed_jobs',
  cron: '27 2 * * *',
  async run(_payload, { db }) {
    await db.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and created_at < now() - interval '14 days'))`);
  },
};

export const jobsFeature: Feature = { jobs: [unlockAbandonedJobsJob, pruneFailedJobsJob] };
