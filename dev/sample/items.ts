import { addDays } from '@traklin/domain/core/dates';
import { getStageIndex, isOrderStage, ORDER_STAGES } from '@traklin/domain/items/orders';
import type { ItemStatus } from '@traklin/domain/items/records';

import type { ApiUser } from './api-user';
import { renderPicture } from './pictures/render-picture';
import type { SampleItem } from './project-data/types';
import { getSampleItemId } from './project-ids';
import { getSampleId } from './sample-id';

interface ItemContext {
  projectId: string;
  roomId: string;
  designer: ApiUser;
  /** The user who enters the client's decisions. */
  approver: ApiUser;
  today: string;
}

function getInitialStatus(status: ItemStatus): ItemStatus {
  if (isOrderStage(status)) return 'approved';
  return status === 'draft' ? 'draft' : 'awaiting_approval';
}

async function seedStages(
  id: string,
  status: ItemStatus,
  orderedDaysAgo: number,
  context: ItemContext,
) {
  const stages = ORDER_STAGES.slice(0, getStageIndex(status) + 1);
  for (const [stageIndex, stage] of stages.entries()) {
    const daysAgo = Math.ceil(orderedDaysAgo * (1 - stageIndex / ORDER_STAGES.length));
    const at = `${addDays(context.today, -daysAgo)}T${10 + stageIndex}:20:00Z`;
    await context.designer.callEndpoint('setItemStage', { id, status: stage, at });
  }
}

/** Creates the item and moves it to its status through the same endpoints that the app calls. */
export async function seedItem(sampleItem: SampleItem, context: ItemContext): Promise<void> {
  const { projectId, roomId, designer, approver } = context;
  const { status, unitPrice, picture, orderedDaysAgo, comment, rejectedRevision, ...fields } =
    sampleItem;
  const id = getSampleItemId(fields.name);

  await designer.callEndpoint('createItem', {
    id,
    projectId,
    roomId,
    quantity: 1,
    currency: 'ILS',
    unitPriceMinor: unitPrice * 100,
    ...fields,
    finish: rejectedRevision?.finish ?? fields.finish,
    // Decisions cannot be backdated, so an item that was ordered in the past has none.
    needsApproval: !isOrderStage(status),
    status: getInitialStatus(status),
  });

  if (picture) {
    const file = { id: getSampleId('file', id), name: `${fields.name}.jpg` };
    await designer.uploadFile({ ...file, projectId, itemId: id }, await renderPicture(picture));
  }
  if (rejectedRevision) {
    await approver.callEndpoint('decideItem', {
      id,
      status: 'rejected',
      revision: 1,
      comment: rejectedRevision.comment,
    });
    await designer.callEndpoint('updateItem', { id, finish: fields.finish });
    await designer.callEndpoint('setItemStage', { id, status: 'awaiting_approval' });
  } else if (status === 'approved' || status === 'rejected') {
    await approver.callEndpoint('decideItem', { id, status, revision: 1, comment });
  }
  if (orderedDaysAgo) await seedStages(id, status, orderedDaysAgo, context);
}
