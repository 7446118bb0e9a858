import type { User } from '@traklin/domain/account/records';
import { requireRecord } from '@traklin/domain/core/record-reader';

import type { Feature } from '../feature';
import { emitToViewers } from '../sockets/emit-to-viewers';
import type { SavedChanges, Write } from '../writes/write';
import { approvalMailJob, notifyApprovalRequest } from './approval-notifications';
import { decisionMailJob, notifyDecision } from './decision-notifications';

/** Emits `item:stage` for each stage event that the write added or undid. */
async function emitStageChanges(
  write: Write<User | null>,
  { created, updated, previous }: SavedChanges,
) {
  const stageEvents = [...(created.stageEvents ?? []), ...(previous.stageEvents ?? [])];
  const movedItems = (updated.items ?? []).filter((item) =>
    stageEvents.some((stageEvent) => stageEvent.itemId === item.id),
  );
  for (const item of movedItems) {
    await emitToViewers(write, 'items', item, (sockets) =>
      sockets.emit('item:stage', { itemId: item.id, status: item.status }),
    );
  }
}

async function notifySubmittedItems(
  write: Write<User | null>,
  { created, updated, previous }: SavedChanges,
) {
  const previousStatusesById = new Map(previous.items?.map((item) => [item.id, item.status]));
  const submittedItems = [...(created.items ?? []), ...(updated.items ?? [])].filter(
    (item) =>
      item.status === 'awaiting_approval' && previousStatusesById.get(item.id) !== item.status,
  );
  for (const projectId of new Set(submittedItems.map((item) => item.projectId))) {
    const project = await write.readAll((records) => requireRecord(records, 'projects', projectId));
    const projectItems = submittedItems.filter((item) => item.projectId === projectId);
    await notifyApprovalRequest(write, project, projectItems);
  }
}

export const itemsFeature: Feature = {
  async onSave(write, changes) {
    await emitStageChanges(write, changes);
    await notifySubmittedItems(write, changes);
    for (const decision of changes.created.decisions ?? []) await notifyDecision(write, decision);
  },
  jobs: [approvalMailJob, decisionMailJob],
};
