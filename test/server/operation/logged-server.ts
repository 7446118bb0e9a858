import { after } from 'node:test';

import { createLogger } from '@traklin/server/logger';

import { startTestServer } from '../../support/server';

export const logLines = [];
export const logger = createLogger('debug', { write: (line) => logLines.push(line) });

/** The server of the operation suites, which cause failures and so collect its log. */
export const server = await startTestServer({
  settings: { publicUrl: 'https://traklin.example.com' },
  adapters: { logger },
});

after(() => server.stop());

/** Frees the jobs of a lost worker now instead of after three minutes. */
export async function unlockAbandonedJobs() {
  await server.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '4 minutes'`,
  );
  await server.query(`select graphile_worker.add_job('unlock_abandoned_jobs')`);
}
