import type { User } from '@traklin/domain/account/records';

import { enqueueJob } from '../../jobs/job';
import { loadSubscribedRecipients } from '../../mail/recipients';
import { buildMail } from '../../mail/send-mail';
import { emitBanners } from '../../notifications/notify-users';
import { emitToViewers } from '../../sockets/emit-to-viewers';
import type { SavedChanges, Write } from '../../writes/write';
import { buildCallBanner } from './banner';
import { buildCallView } from './call-view';
import { buildNoticeMail } from './mails';
import { noticeMailJob } from './notice-mail-job';
import { isCancellation, planNotices, type CallChange, type CallNotice } from './plan-notices';

function listCallChanges({ created, updated, previous }: SavedChanges): CallChange[] {
  return [...(created.calls ?? []), ...(updated.calls ?? [])].map((after) => ({
    before: previous.calls?.find(({ id }) => id === after.id),
    after,
  }));
}

async function enqueueNoticeMail(write: Write<User | null>, notice: CallNotice): Promise<void> {
  const { kind, call, recipientId } = notice;
  const [recipient] = await loadSubscribedRecipients(write, [recipientId], 'calls');
  if (!recipient) return;
  const view = await write.readAll((records) => buildCallView(records, call, recipient));
  const content = buildNoticeMail(view, notice, write.services.settings);
  await enqueueJob(write.db, noticeMailJob, {
    mail: buildMail(recipient, write.studio.name, content),
    callId: call.id,
    recipientId,
    startsAt: isCancellation(kind) ? null : call.startsAt,
  });
}

async function sendNotice(write: Write<User | null>, notice: CallNotice): Promise<void> {
  // The actor gets the mail too, because its attachment updates their calendar.
  await enqueueNoticeMail(write, notice);
  if (notice.isAttachmentOnly || notice.recipientId === write.actor?.id) return;
  await emitBanners(write, {
    userIds: [notice.recipientId],
    kind: 'calls',
    buildContent: (recipient) => buildCallBanner(notice.call, recipient, notice.kind),
  });
}

/** Sends `call:updated`, mails and banners for every call that a save has changed. */
export async function announceCallChanges(write: Write<User | null>, saved: SavedChanges) {
  const changes = listCallChanges(saved);
  for (const { after } of changes) {
    await emitToViewers(write, 'calls', after, (sockets, view) =>
      sockets.emit('call:updated', view),
    );
  }
  for (const notice of planNotices(changes)) await sendNotice(write, notice);
}
