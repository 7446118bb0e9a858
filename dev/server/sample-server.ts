import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '../database';
import { seedSampleData } from '../sample/seed-sample-data';
import { startDevServer } from './dev-server';

/** Runs `work` against a temporary server that holds the sample studio. */
export async function runWithSampleServer(work: (apiUrl: string) => Promise<void>): Promise<void> {
  const database = await createTestDatabase();
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'traklin-files-'));
  let server;
  try {
    server = await startDevServer({
      DATABASE_URL: database.url,
      FILES_DIR: filesDirectory,
      PORT: '0',
    });
    await seedSampleData(server);
    await work(server.url);
  } finally {
    await server?.stop();
    await Promise.all([database.drop(), rm(filesDirectory, { recursive: true })]);
  }
}
