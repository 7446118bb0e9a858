import { hasDeclined, isExpectedInCall } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { addMinutes } from '@traklin/domain/core/dates';
import { requireRecord } from '@traklin/domain/core/record-reader';
import { and, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';

import { loadStudio } from '../account/load-session';
import { users } from '../account/tables';
import { includesId } from '../database/conditions';
import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../jobs/job';
import { loadSubscribedRecipients } from '../mail/recipients';
import { buildMail, sendMail } from '../mail/send-mail';
import { emitBanners } from '../notifications/notify-users';
import { createRecordCache } from '../records/record-cache';
import type { Write } from '../writes/write';
import { buildCallBanner } from './notices/banner';
import { buildCallView } from './notices/call-view';
import { callMailTexts } from './notices/mail-texts';
import { buildCallMail } from './notices/mails';
import { calls, sentCallReminders } from './tables';

/** Replaces a lead time that had already elapsed when the call was booked or moved. */
const FALLBACK_LEAD_MIN = 15;
/** After an outage, a reminder is dropped once the call has been running for this long. */
const MAX_REMINDER_DELAY_MIN = 5;

interface Reminder {
  studioId: string;
  callId: string;
  userId: string;
  scheduledAt: string;
}

/** Derives the due reminders from the calls as they are now, so none has to be moved or removed. */
export function listDueReminders(
  db: Database,
  now: string,
  studioId?: string,
): Promise<Reminder[]> {
  const leadInstant = sql`${calls.startsAt} - make_interval(mins => ${users.callReminderMin})`;
  const fallbackInstant = sql`${calls.startsAt} - make_interval(mins => ${FALLBACK_LEAD_MIN})`;
  const dueInstant = sql`case
    when ${leadInstant} >= ${calls.scheduledAt} then ${leadInstant}
    when ${fallbackInstant} >= ${calls.scheduledAt} then ${fallbackInstant}
    else ${calls.startsAt} end`;
  const declinedReplies = sql`jsonb_build_array(
    jsonb_build_object('userId', ${users.id}, 'status', 'declined'))`;
  const isSameReminder = and(
    eq(sentCallReminders.callId, calls.id),
    eq(sentCallReminders.userId, users.id),
    eq(sentCallReminders.scheduledAt, calls.scheduledAt),
  );

  return db
    .select({
      studioId: calls.studioId,
      callId: calls.id,
      userId: users.id,
      scheduledAt: calls.scheduledAt,
    })
    .from(calls)
    .innerJoin(
      users,
      and(eq(users.studioId, calls.studioId), includesId(calls.participantIds, users.id)),
    )
    .leftJoin(sentCallReminders, isSameReminder)
    .where(
      and(
        studioId ? eq(calls.studioId, studioId) : undefined,
        eq(calls.status, 'scheduled'),
        gte(calls.startsAt, addMinutes(now, -MAX_REMINDER_DELAY_MIN)),
        isNotNull(users.callReminderMin),
        sql`${dueInstant} between ${calls.scheduledAt} and ${now}`,
        sql`not ${calls.replies} @> ${declinedReplies}`,
        isNull(sentCallReminders.callId),
      ),
    );
}

function isReminderCurrent({ userId, scheduledAt }: Reminder, call: Call): boolean {
  return (
    isExpectedInCall(call, userId) &&
    !hasDeclined(call, userId) &&
    call.scheduledAt === scheduledAt &&
    new Date().toISOString() <= addMinutes(call.startsAt, MAX_REMINDER_DELAY_MIN)
  );
}

/** Reads the call again on every attempt, so a retry after an SMTP failure is never stale. */
export const reminderMailJob: Job<Reminder> = {
  name: 'send_call_reminder_mail',
  async run(reminder, services) {
    const { studioId, callId, userId } = reminder;
    const scope = { db: services.db, studio: await loadStudio(services.db, studioId), actor: null };
    const [recipient] = await loadSubscribedRecipients(scope, [userId], 'calls');
    if (!recipient) return;
    const view = await createRecordCache(scope).read((records) =>
      buildCallView(records, requireRecord(records, 'calls', callId), recipient),
    );
    if (!isReminderCurrent(reminder, view.call)) return;

    const { headlines, introductions } = callMailTexts[recipient.language];
    const content = buildCallMail(view, {
      headline: headlines.reminder,
      introduction: introductions.reminder,
    });
    await sendMail(services, buildMail(recipient, scope.studio.name, content));
  },
};

/** The studio's lock makes each reminder go out once, however many processes run this. */
export async function sendDueReminders(write: Write<null>, now: string): Promise<void> {
  for (const reminder of await listDueReminders(write.db, now, write.studio.id)) {
    const { callId, userId, scheduledAt } = reminder;
    const call = await write.readAll((records) => requireRecord(records, 'calls', callId));
    await write.db.insert(sentCallReminders).values({ callId, userId, scheduledAt });
    await enqueueJob(write.db, reminderMailJob, reminder);
    await emitBanners(write, {
      userIds: [userId],
      kind: 'calls',
      buildContent: (recipient) => buildCallBanner(call, recipient, 'reminder'),
    });
  }
}
