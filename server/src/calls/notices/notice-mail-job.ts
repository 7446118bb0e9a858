import { isExpectedInCall } from '@traklin/domain/calls/participants';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import type { Job } from '../../jobs/job';
import type { Mail } from '../../mail/content';
import { sendMail } from '../../mail/send-mail';
import { calls } from '../tables';

interface NoticeMail {
  mail: Mail;
  callId: string;
  recipientId: string;
  /** The start that `mail` announces. Null when it is a cancellation. */
  startsAt: string | null;
}

async function isSuperseded(db: Database, notice: NoticeMail): Promise<boolean> {
  const [call] = await db.select().from(calls).where(eq(calls.id, notice.callId));
  const currentStartsAt = call && isExpectedInCall(call, notice.recipientId) ? call.startsAt : null;
  return currentStartsAt !== notice.startsAt;
}

/** Backoff reorders retries, so an invitation could otherwise arrive after its cancellation. */
export const noticeMailJob: Job<NoticeMail> = {
  name: 'send_call_notice_mail',
  async run(notice, services, { isRetry }) {
    if (isRetry && (await isSuperseded(services.db, notice))) return;
    await sendMail(services, notice.mail);
  },
};
