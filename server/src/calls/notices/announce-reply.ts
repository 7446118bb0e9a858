import { canManageCall, getReply } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';

import { isolateText } from '../../formats';
import type { Recipient } from '../../mail/recipients';
import { enqueueMail } from '../../mail/send-mail';
import { emitBanners } from '../../notifications/notify-users';
import { listIds } from '../../records/by-kind';
import type { Write } from '../../writes/write';
import { requireUsers } from '../check-booking';
import { buildCallBanner } from './banner';
import { buildCallView } from './call-view';
import { callMailTexts } from './mail-texts';
import { buildCallMail } from './mails';
import { createTimeFormats } from './time-formats';

/** A reply goes to the organiser. The organiser's own reply goes to the call's other managers. */
async function listReplyRecipientIds({ actor, readAll }: Write, call: Call): Promise<string[]> {
  if (call.organizerId !== actor.id) return [call.organizerId];
  const participants = await readAll((records) => requireUsers(records, call.participantIds));
  return listIds(participants.filter((user) => user.id !== actor.id && canManageCall(call, user)));
}

/** Announces the actor's reply: by banner, and by mail unless it is an acceptance. */
export async function announceReply(write: Write, [call, ...followingCalls]: Call[]) {
  const reply = call && getReply(call, write.actor.id);
  if (!call || !reply) return;

  const { proposedStartsAt } = reply;
  const kind = proposedStartsAt ? 'proposed' : reply.status;
  const audience = { userIds: await listReplyRecipientIds(write, call), kind: 'calls' } as const;
  const describeReply = ({ language }: Recipient) =>
    callMailTexts[language].replies[kind](isolateText(write.actor.displayName));

  await emitBanners(write, {
    ...audience,
    buildContent: (recipient) => ({
      ...buildCallBanner(call, recipient, kind),
      title: describeReply(recipient),
    }),
  });
  if (kind === 'accepted') return;

  await enqueueMail(write, {
    ...audience,
    async buildContent(recipient) {
      const { headlines, labels } = callMailTexts[recipient.language];
      const { formatStart } = createTimeFormats(recipient);
      const proposedTime = proposedStartsAt ? formatStart(proposedStartsAt) : '';
      const view = await write.readAll((records) => buildCallView(records, call, recipient));
      return buildCallMail(view, {
        headline: headlines[kind],
        introduction: describeReply(recipient),
        timeDetails: [{ label: labels.proposedTime, value: proposedTime }],
        followingCalls,
      });
    },
  });
}
