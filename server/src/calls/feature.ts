import { DomainError } from '@traklin/domain/core/domain-error';
import { requireRecord } from '@traklin/domain/core/record-reader';
import { isStaff } from '@traklin/domain/core/roles';
import { eq } from 'drizzle-orm';

import { users } from '../account/tables';
import type { CallerContext, Feature } from '../feature';
import { loadRecipients } from '../mail/recipients';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { createRecordCache } from '../records/record-cache';
import { runWrite } from '../writes/run-write';
import type { Write } from '../writes/write';
import { getCallAvailability, getCallConflicts } from './availability';
import { createCall } from './create-call';
import { dueCallsJob } from './due-calls';
import { removeUsersWithoutAccess } from './lost-access';
import { announceCallChanges } from './notices/announce-changes';
import { buildCallView, buildViewCalendarFile } from './notices/call-view';
import { noticeMailJob } from './notices/notice-mail-job';
import { reminderMailJob } from './reminders';
import { replyToCall } from './reply-to-call';
import { updateCall } from './update-call';

const CLIENT_BOOKING_LIMIT = { name: 'client_bookings', maxCount: 200, windowSeconds: 3600 };

async function runBookingWrite(context: CallerContext, work: (write: Write) => Promise<void>) {
  const { services, actor } = context;
  if (!isStaff(actor)) await consumeRateLimit(services, CLIENT_BOOKING_LIMIT, actor.id);
  return runWrite(context, work);
}

async function getCallCalendarFile({ id }: { id: string }, context: CallerContext) {
  const [recipient] = await loadRecipients(context.db, eq(users.id, context.actor.id));
  if (!recipient) throw new DomainError('unauthenticated', 'The caller has been deactivated');
  const view = await createRecordCache(context).read((records) =>
    buildCallView(records, requireRecord(records, 'calls', id), recipient),
  );
  return { content: buildViewCalendarFile(view, 'PUBLISH', context.services.settings) };
}

export const callsFeature: Feature = {
  handlers: {
    getCallAvailability,
    getCallConflicts,
    getCallCalendarFile,
    createCall: (input, context) => runBookingWrite(context, (write) => createCall(write, input)),
    updateCall: (input, context) => runBookingWrite(context, (write) => updateCall(write, input)),
    replyToCall: (input, context) => runBookingWrite(context, (write) => replyToCall(write, input)),
  },
  async onSave(write, changes) {
    await announceCallChanges(write, changes);
    await removeUsersWithoutAccess(write, changes);
  },
  jobs: [dueCallsJob, noticeMailJob, reminderMailJob],
};
