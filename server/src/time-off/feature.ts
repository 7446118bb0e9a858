import type { User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { requireRecord } from '@traklin/domain/core/record-reader';
import type { TimeOffRequest } from '@traklin/domain/time-off/records';

import type { Feature } from '../feature';
import { formatLongDate } from '../formats';
import type { MailContent } from '../mail/content';
import { notifyUsers } from '../notifications/notify-users';
import { listViewers } from '../records/viewers';
import type { Write } from '../writes/write';
import { timeOffMailTexts } from './mail-texts';

function buildRequestContent(
  request: TimeOffRequest,
  subject: string,
  language: Language,
): MailContent {
  const texts = timeOffMailTexts[language];
  const dates = [...new Set([request.startDate, request.endDate])].map((date) =>
    formatLongDate(date, language),
  );
  return {
    subject,
    heading: subject,
    paragraphs: [`${texts.types[request.type]}: ${dates.join(' – ')}`],
    details: request.note ? [{ label: texts.noteLabel, value: request.note }] : undefined,
    action: { label: texts.actionLabel, path: '/time-off' },
  };
}

async function notifyAdmins(write: Write<User | null>, request: TimeOffRequest): Promise<void> {
  const requester = await write.readAll((records) =>
    requireRecord(records, 'users', request.userId),
  );
  const viewers = await listViewers(write, 'timeOffRequests', request.id);
  await notifyUsers(write, {
    userIds: viewers.map(({ id }) => id).filter((id) => id !== requester.id),
    kind: 'timeOff',
    buildContent({ language }) {
      const subject = timeOffMailTexts[language].formatRequestSubject(requester.displayName);
      return buildRequestContent(request, subject, language);
    },
  });
}

async function notifyRequester(write: Write<User | null>, request: TimeOffRequest): Promise<void> {
  const { status, userId } = request;
  const isDecided = status === 'approved' || status === 'rejected';
  if (!isDecided || userId === request.decidedBy) return;
  await notifyUsers(write, {
    userIds: [userId],
    kind: 'timeOff',
    buildContent: ({ language }) =>
      buildRequestContent(request, timeOffMailTexts[language].decisionSubjects[status], language),
  });
}

export const timeOffFeature: Feature = {
  async onSave(write, { created, updated }) {
    for (const request of created.timeOffRequests ?? []) await notifyAdmins(write, request);
    for (const request of updated.timeOffRequests ?? []) await notifyRequester(write, request);
  },
};
