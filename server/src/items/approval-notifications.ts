import type { User } from '@traklin/domain/account/records';
import type { Item } from '@traklin/domain/items/records';
import { listAwaitingItems } from '@traklin/domain/items/schedule';
import type { Project } from '@traklin/domain/projects/records';

import { isolateText } from '../formats';
import { enqueueMail } from '../mail/send-mail';
import { emitBanners } from '../notifications/notify-users';
import { listIds } from '../records/by-kind';
import { loadRecords } from '../records/load-records';
import type { Write } from '../writes/write';
import { addToBatch, createBatchJob } from './mail-batches';
import { itemMailTexts } from './mail-texts';

function getReviewPath(project: Project, [firstItem, ...otherItems]: Item[]): string {
  if (firstItem && otherItems.length === 0) return `/items/${firstItem.id}`;
  return `/work-list?filter=awaiting&projectId=${project.id}`;
}

export const approvalMailJob = createBatchJob('mail_approval_requests', (scope, project, itemIds) =>
  enqueueMail(scope, {
    userIds: project.clientUserIds,
    kind: 'approvals',
    async buildContent(recipient) {
      const items = listAwaitingItems(
        await loadRecords({ ...scope, actor: recipient }, 'items', itemIds),
      );
      if (items.length === 0) return null;

      const texts = itemMailTexts[recipient.language];
      const heading = texts.formatApprovalSubject(items.length);
      return {
        subject: `${heading} · ${isolateText(project.name)}`,
        heading,
        paragraphs: [
          texts.formatApprovalBody(isolateText(scope.studio.name), isolateText(project.name)),
        ],
        details: items.map((item) => ({
          label: item.name,
          value: texts.formatQuantity(item.quantity),
        })),
        action: { label: texts.approvalAction, path: getReviewPath(project, items) },
      };
    },
  }),
);

/** Shows the project's clients a banner at once, and adds `items` to their next mail. */
export async function notifyApprovalRequest(
  write: Write<User | null>,
  project: Project,
  items: Item[],
): Promise<void> {
  await addToBatch(write, approvalMailJob, project.id, listIds(items));
  await emitBanners(write, {
    userIds: project.clientUserIds,
    kind: 'approvals',
    buildContent: ({ language }) => ({
      title: itemMailTexts[language].formatApprovalSubject(items.length),
      body: project.name,
      path: getReviewPath(project, items),
    }),
  });
}
