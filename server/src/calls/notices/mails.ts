import type { Call } from '@traklin/domain/calls/records';

import type { MailContent } from '../../mail/content';
import type { Services } from '../../services';
import { buildViewCalendarFile, getCallPath, type CallView } from './call-view';
import { callMailTexts } from './mail-texts';
import { isCancellation, type CallNotice } from './plan-notices';
import { createTimeFormats } from './time-formats';

interface CallMailOptions {
  headline: string;
  introduction: string;
  /** Rows that follow the call's time. A row with an empty value is left out. */
  timeDetails?: MailContent['details'];
  followingCalls?: Call[];
}

export function buildCallMail(view: CallView, options: CallMailOptions): MailContent {
  const { call, recipient } = view;
  const { headline, introduction, timeDetails = [], followingCalls = [] } = options;
  const { labels, media, actions } = callMailTexts[recipient.language];
  const { formatStart, formatDateAndTimes, formatOccurrence, formatZoneName } =
    createTimeFormats(recipient);
  const isCancelled = call.status === 'cancelled';

  const details = [
    { label: labels.title, value: call.title },
    followingCalls.length > 0
      ? { label: labels.dates, value: [call, ...followingCalls].map(formatOccurrence).join('\n') }
      : { label: labels.when, value: formatDateAndTimes(call) },
    ...timeDetails,
    { label: labels.timeZone, value: formatZoneName() },
    { label: labels.reason, value: call.cancelReason },
    { label: labels.medium, value: isCancelled ? '' : media[call.medium] },
    { label: labels.participants, value: view.participantNames.join('\n') },
    { label: labels.project, value: view.projectName },
    { label: labels.agenda, value: isCancelled ? '' : call.agenda },
  ];
  return {
    subject: `${headline}: ${call.title} · ${formatStart(call.startsAt)}`,
    heading: headline,
    paragraphs: [introduction],
    details: details.filter(({ value }) => value !== ''),
    action: { label: actions.open, path: getCallPath(call) },
  };
}

export function buildNoticeMail(
  view: CallView,
  { kind, call, previousCall, followingCalls }: CallNotice,
  settings: Services['settings'],
): MailContent {
  const texts = callMailTexts[view.recipient.language];
  const { formatStart } = createTimeFormats(view.recipient);
  const isMoved = previousCall && previousCall.startsAt !== call.startsAt;
  const previousTime = isMoved ? formatStart(previousCall.startsAt) : '';
  const method = isCancellation(kind) ? 'CANCEL' : 'REQUEST';

  const mail = buildCallMail(view, {
    headline: texts.headlines[kind],
    introduction: followingCalls.length > 0 ? texts.seriesIntroduction : texts.introductions[kind],
    timeDetails: [{ label: texts.labels.previousTime, value: previousTime }],
    followingCalls,
  });
  if (call.invitationSent) {
    const content = buildViewCalendarFile(view, method, settings);
    mail.icalEvent = { method, filename: 'invite.ics', content };
  }
  if (method === 'REQUEST') {
    const hasDelayedInvitations = [call, ...followingCalls].some(
      (listed) => !listed.invitationSent,
    );
    mail.action = { label: texts.actions.reply, path: getCallPath(call) };
    mail.footnote = hasDelayedInvitations ? texts.seriesFootnote : undefined;
  }
  if (kind === 'removed') mail.action = undefined;
  return mail;
}
