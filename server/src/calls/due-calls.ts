import type { Call } from '@traklin/domain/calls/records';
import { addMinutes } from '@traklin/domain/core/dates';
import { sql, type SQL } from 'drizzle-orm';

import type { Job } from '../jobs/job';
import { loadUnredactedRecords } from '../records/load-records';
import type { Services } from '../services';
import { runSystemWrite } from '../writes/run-write';
import type { Write } from '../writes/write';
import { listDueReminders, sendDueReminders } from './reminders';
import { calls } from './tables';

const INVITATION_LEAD_MIN = 14 * 24 * 60;

function hasEnded(now: string): SQL {
  return sql`${calls.status} = 'scheduled'
    and ${calls.startsAt} + make_interval(mins => ${calls.durationMin}) <= ${now}`;
}

function needsInvitation(now: string): SQL {
  return sql`${calls.status} = 'scheduled' and not ${calls.invitationSent}
    and ${calls.startsAt} <= ${addMinutes(now, INVITATION_LEAD_MIN)}`;
}

async function updateCalls(write: Write<null>, condition: SQL, fields: Partial<Call>) {
  const matchingCalls = await loadUnredactedRecords(write, 'calls', condition);
  if (matchingCalls.length === 0) return;
  await write.save({ updated: { calls: matchingCalls.map((call) => ({ ...call, ...fields })) } });
}

async function listDueStudioIds({ db }: Services, now: string): Promise<Set<string>> {
  const dueCalls = await db
    .selectDistinct({ studioId: calls.studioId })
    .from(calls)
    .where(sql`(${hasEnded(now)}) or (${needsInvitation(now)})`);
  const dueReminders = await listDueReminders(db, now);
  return new Set([...dueCalls, ...dueReminders].map(({ studioId }) => studioId));
}

/** Marks ended calls as done, and sends the invitations and reminders that are due at `now`. */
export async function processDueCalls(services: Services, now: string): Promise<void> {
  for (const studioId of await listDueStudioIds(services, now)) {
    try {
      await runSystemWrite(services, studioId, async (write) => {
        await updateCalls(write, hasEnded(now), { status: 'done' });
        // The feature's `onSave` hook mails the invitation.
        await updateCalls(write, needsInvitation(now), { invitationSent: true });
        await sendDueReminders(write, now);
      });
    } catch (error) {
      services.logger.error(
        { error, studioId },
        'Processing due calls failed; the next run retries',
      );
    }
  }
}

export const dueCallsJob: Job<unknown> = {
  name: 'process_due_calls',
  cron: '* * * * *',
  run: (_payload, services) => processDueCalls(services, new Date().toISOString()),
};
