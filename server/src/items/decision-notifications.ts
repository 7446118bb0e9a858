import type { User } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import { compareStrings } from '@traklin/domain/core/compare';
import { requireRecord } from '@traklin/domain/core/record-reader';
import type { Decision } from '@traklin/domain/items/records';

import { isolateText } from '../formats';
import { enqueueMail } from '../mail/send-mail';
import { emitBanners } from '../notifications/notify-users';
import { loadRecords } from '../records/load-records';
import type { Write } from '../writes/write';
import { addToBatch, createBatchJob } from './mail-batches';
import { itemMailTexts } from './mail-texts';

function formatDecision({ status, comment }: Decision, language: Language): string {
  const statusLabel = itemMailTexts[language].statuses[status];
  return comment === '' ? statusLabel : `${statusLabel}: ${isolateText(comment)}`;
}

export const decisionMailJob = createBatchJob(
  'mail_decisions',
  async (scope, project, decisionIds) => {
    const batchDecisions = await loadRecords(scope, 'decisions', decisionIds);
    const itemIds = batchDecisions.map((decision) => decision.itemId);
    const items = await loadRecords(scope, 'items', itemIds);
    const itemNamesById = new Map(items.map((item) => [item.id, item.name]));

    await enqueueMail(scope, {
      userIds: project.memberIds,
      kind: 'approvals',
      buildContent({ id: recipientId, language }) {
        const decisions = batchDecisions
          .filter((decision) => decision.byUserId !== recipientId)
          .sort((first, second) => compareStrings(first.at, second.at));
        if (decisions.length === 0) return null;

        const texts = itemMailTexts[language];
        const heading = texts.formatDecisionSubject(decisions.length);
        return {
          subject: `${heading} · ${isolateText(project.name)}`,
          heading,
          paragraphs: [texts.formatDecisionBody(isolateText(project.name))],
          details: decisions.map((decision) => ({
            label: itemNamesById.get(decision.itemId) ?? '',
            value: formatDecision(decision, language),
          })),
          action: { label: texts.decisionAction, path: `/projects/${project.id}?tab=items` },
        };
      },
    });
  },
);

/** Shows the project's team a banner at once, and adds `decision` to their next mail. */
export async function notifyDecision(write: Write<User | null>, decision: Decision): Promise<void> {
  const item = await write.readAll((records) => requireRecord(records, 'items', decision.itemId));
  const project = await write.readAll((records) =>
    requireRecord(records, 'projects', item.projectId),
  );

  await addToBatch(write, decisionMailJob, project.id, [decision.id]);
  await emitBanners(write, {
    userIds: project.memberIds.filter((userId) => userId !== decision.byUserId),
    kind: 'approvals',
    buildContent: ({ language }) => ({
      title: item.name,
      body: formatDecision(decision, language),
      path: `/items/${item.id}`,
    }),
  });
}
