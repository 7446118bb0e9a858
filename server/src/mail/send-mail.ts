import type { NotificationKind } from '@traklin/domain/notifications/kinds';

import { enqueueJob, type Job } from '../jobs/job';
import type { ReadScope } from '../records/record-source';
import type { Services } from '../services';
import type { Mail, MailContent } from './content';
import { renderMailHtml, renderMailText } from './layout';
import { loadSubscribedRecipients, type Recipient } from './recipients';

/** Returns the address of the page that opens the app at the route `path`. */
export function buildOpenUrl(publicUrl: string, path: string): string {
  return `${publicUrl}/open?path=${encodeURIComponent(path).replaceAll('%2F', '/')}`;
}

export function buildMail(recipient: Recipient, studioName: string, content: MailContent): Mail {
  const to = { name: recipient.displayName, address: recipient.email };
  return { to, language: recipient.language, studioName, content };
}

/** Sends at once, so call it only from a job. */
export async function sendMail({ mailer, settings }: Services, mail: Mail): Promise<void> {
  const { subject, action, icalEvent } = mail.content;
  const actionUrl =
    action && ('url' in action ? action.url : buildOpenUrl(settings.publicUrl, action.path));
  await mailer.sendMail({
    from: settings.mailFrom,
    to: mail.to,
    subject,
    text: renderMailText(mail, actionUrl),
    html: renderMailHtml(mail, actionUrl),
    icalEvent,
    headers: { 'Content-Language': mail.language, 'Auto-Submitted': 'auto-generated' },
  });
}

export const sendMailJob: Job<Mail> = {
  name: 'send_mail',
  run: (mail, services) => sendMail(services, mail),
};

interface Notification {
  userIds: readonly string[];
  /** Users who have switched this kind off are skipped. Null reaches them too. */
  kind: NotificationKind | null;
  /** Returns null to send this recipient nothing. */
  buildContent(recipient: Recipient): MailContent | null | Promise<MailContent | null>;
}

/** Queues one mail for each of the studio's invited or active users among `userIds`. */
export async function enqueueMail(
  { db, studio }: Omit<ReadScope, 'actor'>,
  { userIds, kind, buildContent }: Notification,
): Promise<void> {
  const recipients = await loadSubscribedRecipients({ db, studio }, userIds, kind);
  for (const recipient of recipients) {
    const content = await buildContent(recipient);
    if (content) await enqueueJob(db, sendMailJob, buildMail(recipient, studio.name, content));
  }
}
