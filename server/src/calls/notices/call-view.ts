import { getReply } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import parseAddresses from 'nodemailer/lib/addressparser';

import type { Recipient } from '../../mail/recipients';
import { buildOpenUrl } from '../../mail/send-mail';
import type { Services } from '../../services';
import { buildCalendarFile, type CalendarFileOptions } from './calendar-file';
import { callMailTexts } from './mail-texts';

/** A call with the names that a mail or calendar file shows to one recipient. */
export interface CallView {
  call: Call;
  recipient: Recipient;
  organizerName: string;
  participantNames: string[];
  projectName: string;
}

export function getCallPath(call: Call): string {
  return `/calls/${call.id}`;
}

export function buildCallView(records: RecordReader, call: Call, recipient: Recipient): CallView {
  const getName = (userId: string) => records.get('users', userId)?.displayName ?? '';
  const project = call.projectId ? records.get('projects', call.projectId) : undefined;
  return {
    call,
    recipient,
    organizerName: getName(call.organizerId),
    participantNames: call.participantIds.map(getName),
    projectName: project?.name ?? '',
  };
}

export function buildViewCalendarFile(
  { call, recipient, organizerName, participantNames }: CallView,
  method: CalendarFileOptions['method'],
  { publicUrl, mailFrom }: Services['settings'],
): string {
  const { labels, media, actions } = callMailTexts[recipient.language];
  const url = buildOpenUrl(publicUrl, getCallPath(call));
  const paragraphs = [
    call.agenda,
    `${labels.medium}: ${media[call.medium]}\n${labels.participants}: ${participantNames.join(', ')}`,
    `${actions.reply}:\n${url}`,
  ];
  const attendee = {
    name: recipient.displayName,
    email: recipient.email,
    hasAccepted: getReply(call, recipient.id)?.status === 'accepted',
  };

  return buildCalendarFile({
    method,
    call,
    url,
    description: paragraphs.filter(Boolean).join('\n\n'),
    now: new Date().toISOString(),
    organizer: { name: organizerName, email: parseAddresses(mailFrom)[0]?.address ?? mailFrom },
    // RFC 5546 allows no ATTENDEE in a PUBLISH.
    attendee: method === 'PUBLISH' ? undefined : attendee,
    alarmMin: recipient.callReminderMin,
  });
}
