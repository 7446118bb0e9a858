import type { Banner } from '@traklin/domain/notifications/banner';
import type { NotificationKind } from '@traklin/domain/notifications/kinds';

import type { MailContent } from '../mail/content';
import { loadSubscribedRecipients, type Recipient } from '../mail/recipients';
import { enqueueMail } from '../mail/send-mail';
import { getUserRoom } from '../sockets/rooms';
import type { Write } from '../writes/write';

type NotificationScope = Pick<Write, 'services' | 'db' | 'studio' | 'afterCommit'>;

interface Notification<Content> {
  userIds: readonly string[];
  /** Users who have switched this kind off are skipped. */
  kind: NotificationKind;
  /** Returns null to send this recipient nothing. */
  buildContent(recipient: Recipient): Content | null | Promise<Content | null>;
}

/** Shows a banner in each recipient's open apps once the write commits. */
export async function emitBanners(
  write: NotificationScope,
  { userIds, kind, buildContent }: Notification<Banner>,
): Promise<void> {
  for (const recipient of await loadSubscribedRecipients(write, userIds, kind)) {
    const banner = await buildContent(recipient);
    if (!banner) continue;
    write.afterCommit(() =>
      write.services.io.to(getUserRoom(recipient.id)).emit('notification', banner),
    );
  }
}

function buildBanner({ subject, paragraphs, action }: MailContent): Banner {
  return {
    title: subject,
    body: paragraphs[0] ?? '',
    path: action && 'path' in action ? action.path : '/',
  };
}

/** Queues a mail, and shows its subject and first paragraph as a banner. */
export async function notifyUsers(
  write: NotificationScope,
  notification: Notification<MailContent>,
): Promise<void> {
  await enqueueMail(write, notification);
  await emitBanners(write, {
    ...notification,
    async buildContent(recipient) {
      const content = await notification.buildContent(recipient);
      return content && buildBanner(content);
    },
  });
}
