import { addMinutes } from '@traklin/domain/core/dates';
import type { Project } from '@traklin/domain/projects/records';

import { loadStudio } from '../account/load-session';
import { enqueueJob, type Job } from '../jobs/job';
import { loadRecords } from '../records/load-records';
import type { ReadScope } from '../records/record-source';
import type { Write } from '../writes/write';

/** A batch is mailed once nothing has been added to it for this long. */
const BATCH_DELAY_MINUTES = 1;

interface BatchEntry {
  studioId: string;
  projectId: string;
  recordIds: string[];
}

export function createBatchJob(
  name: string,
  sendBatch: (scope: ReadScope, project: Project, recordIds: string[]) => Promise<void>,
): Job<[BatchEntry, ...BatchEntry[]]> {
  return {
    name,
    // One transaction, so that a retry does not mail the first recipients a second time.
    run: (entries, services) =>
      services.db.transaction(async (db) => {
        const [{ studioId, projectId }] = entries;
        const scope = { db, studio: await loadStudio(db, studioId), actor: null };
        const [project] = await loadRecords(scope, 'projects', [projectId]);
        const recordIds = entries.flatMap((entry) => entry.recordIds);
        if (project) await sendBatch(scope, project, recordIds);
      }),
  };
}

/** Adds `recordIds` to the project's queued batch; the job queue concatenates array payloads. */
export function addToBatch(
  write: Pick<Write, 'db' | 'studio' | 'now'>,
  job: ReturnType<typeof createBatchJob>,
  projectId: string,
  recordIds: string[],
): Promise<void> {
  return enqueueJob(write.db, job, [{ studioId: write.studio.id, projectId, recordIds }], {
    jobKey: `${job.name}:${projectId}`,
    runAt: addMinutes(write.now, BATCH_DELAY_MINUTES),
  });
}
