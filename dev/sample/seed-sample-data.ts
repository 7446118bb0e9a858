import { getDateInZone } from '@traklin/domain/core/dates';
import { studios } from '@traklin/server/account/tables';
import type { RunningServer } from '@traklin/server/start-server';
import { changes, writes } from '@traklin/server/sync/tables';
import { eq, ne } from 'drizzle-orm';

import { createEmptyStudio, createSampleStudio, SAMPLE_STUDIO_ID } from './account';
import { resetCurrentCall, seedCalls } from './calls';
import { SAMPLE_TIME_ZONE } from './sample-context';
import { seeders } from './seeders';

/** Fills a database through the API, unless it has been filled before or holds a real studio. */
async function seedStudios(server: RunningServer): Promise<void> {
  const { db } = server.services;
  // The empty studio is created last, so a sample studio alone is from an interrupted run.
  if ((await db.$count(studios, ne(studios.id, SAMPLE_STUDIO_ID))) > 0) return;
  await db.delete(studios).where(eq(studios.id, SAMPLE_STUDIO_ID));
  // These tables have no foreign key to cascade through.
  for (const table of [changes, writes]) {
    await db.delete(table).where(eq(table.studioId, SAMPLE_STUDIO_ID));
  }

  const users = await createSampleStudio(server);
  const today = getDateInZone(new Date().toISOString(), SAMPLE_TIME_ZONE);
  for (const seedFeature of seeders) await seedFeature({ users, today });
  await seedCalls(server.services, today);
  await createEmptyStudio(server);
}

export async function seedSampleData(server: RunningServer): Promise<void> {
  await seedStudios(server);
  await resetCurrentCall(server.services);
}
