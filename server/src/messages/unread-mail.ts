import type { User } from '@traklin/domain/account/records';
import { compareStrings } from '@traklin/domain/core/compare';
import { addMinutes } from '@traklin/domain/core/dates';
import { requireRecord } from '@traklin/domain/core/record-reader';
import { getReadMarkerId, isUnread } from '@traklin/domain/messages/read-state';
import type { Message } from '@traklin/domain/messages/records';
import { and, eq, gt, sql } from 'drizzle-orm';

import { enqueueJob, type Job } from '../jobs/job';
import type { MailContent } from '../mail/content';
import type { Recipient } from '../mail/recipients';
import { enqueueMail } from '../mail/send-mail';
import { loadRecords } from '../records/load-records';
import { runSystemWrite } from '../writes/run-write';
import type { Write } from '../writes/write';
import { messageMailTexts } from './mail-texts';
import { messages, unreadMails } from './tables';

const UNREAD_DELAY_MINUTES = 10;
const MAX_QUOTED_MESSAGES = 5;

/** Returns the messages of the thread that `user` may see and has not read, oldest first. */
async function loadUnreadMessages(
  write: Write<null>,
  user: User,
  threadId: string,
): Promise<Message[]> {
  const scope = { ...write, actor: user };
  const [marker] = await loadRecords(scope, 'readMarkers', [getReadMarkerId(threadId, user.id)]);
  const condition = and(
    eq(messages.threadId, threadId),
    marker && gt(messages.sentAt, marker.readUpTo),
  );
  return (await loadRecords(scope, 'messages', condition))
    .filter((message) => isUnread(message, user.id, marker?.readUpTo))
    .sort((first, second) => compareStrings(first.sentAt, second.sentAt));
}

/** Records a mail that covers the thread up to now. Returns false if an earlier mail covered `message`. */
async function recordUnreadMail(
  write: Write<null>,
  userId: string,
  message: Message,
): Promise<boolean> {
  const savedRows = await write.db
    .insert(unreadMails)
    .values({ threadId: message.threadId, userId, mailedAt: write.now })
    .onConflictDoUpdate({
      target: [unreadMails.threadId, unreadMails.userId],
      set: { mailedAt: write.now },
      setWhere: sql`${unreadMails.mailedAt} < ${message.sentAt}`,
    })
    .returning();
  return savedRows.length > 0;
}

async function buildUnreadMail(
  write: Write<null>,
  recipient: Recipient,
  message: Message,
): Promise<MailContent | null> {
  const unreadMessages = await loadUnreadMessages(write, recipient, message.threadId);
  if (!unreadMessages.some(({ id }) => id === message.id)) return null;
  if (!(await recordUnreadMail(write, recipient.id, message))) return null;

  const texts = messageMailTexts[recipient.language];
  return write.readAll((records) => {
    const { projectId } = requireRecord(records, 'threads', message.threadId);
    const project = requireRecord(records, 'projects', projectId);
    return {
      subject: texts.formatSubject(project.name),
      heading: project.name,
      paragraphs: [texts.formatUnreadCount(unreadMessages.length)],
      details: unreadMessages.slice(-MAX_QUOTED_MESSAGES).map(({ senderId, body }) => ({
        label: requireRecord(records, 'users', senderId).displayName,
        value: body || texts.photo,
      })),
      action: { label: texts.openThread, path: `/threads/${message.threadId}` },
    };
  });
}

export const mailUnreadMessageJob: Job<{ studioId: string; messageId: string }> = {
  name: 'mail_unread_message',
  run: ({ studioId, messageId }, services) =>
    runSystemWrite(services, studioId, async (write) => {
      const [message] = await loadRecords(write, 'messages', [messageId]);
      if (!message) return;
      const thread = await write.readAll((records) =>
        requireRecord(records, 'threads', message.threadId),
      );
      await enqueueMail(write, {
        userIds: thread.memberIds,
        kind: 'messages',
        buildContent: (recipient) => buildUnreadMail(write, recipient, message),
      });
    }),
};

export function scheduleUnreadMail(write: Write<User | null>, message: Message): Promise<void> {
  const payload = { studioId: write.studio.id, messageId: message.id };
  return enqueueJob(write.db, mailUnreadMessageJob, payload, {
    runAt: addMinutes(message.sentAt, UNREAD_DELAY_MINUTES),
  });
}
