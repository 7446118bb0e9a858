import { getLineTotal } from '@traklin/domain/items/schedule';

import { createLink, createText } from '../values';
import type { DataContext } from './data-context';

export function buildItemSheets(context: DataContext) {
  const { records, buildRecordSheet, createItemStatus, createBoolean, createNumber } = context;
  const { createAmount, createDate, createInstant, createName, createUserName } = context;
  const createProjectName = ({ itemId }: { itemId: string }) =>
    createName('projects', records.get('items', itemId)?.projectId ?? null);

  return {
    items: buildRecordSheet('items', (item) => item.createdAt, {
      project: (item) => createName('projects', item.projectId),
      room: (item) => createName('rooms', item.roomId),
      item: (item) => createText(item.name),
      status: (item) => createItemStatus(item.status),
      vendor: (item) => createText(item.vendor),
      quantity: (item) => createNumber(item.quantity),
      currency: (item) => createText(item.currency),
      unitPriceBeforeTax: (item) => createAmount(item.unitPriceMinor, item.currency),
      totalBeforeTax: (item) => createAmount(getLineTotal(item)?.amountMinor, item.currency),
      priceVisible: (item) => createBoolean(item.priceVisible),
      needsApproval: (item) => createBoolean(item.needsApproval),
      sku: (item) => createText(item.sku),
      finish: (item) => createText(item.finish),
      dimensions: (item) => createText(item.dimensions),
      description: (item) => createText(item.description),
      link: (item) => createLink(item.productUrl),
      picture: (item) => createName('files', item.imageFileId),
      leadTimeDays: (item) => createNumber(item.leadTimeDays),
      ordered: (item) => createDate(item.orderedAt),
      expected: (item) => createDate(item.expectedDate),
      tracking: (item) => createText(item.trackingNumber),
      comment: (item) => createText(item.approvalComment),
      revision: (item) => createNumber(item.revision),
      created: (item) => createInstant(item.createdAt),
      updated: (item) => createInstant(item.updatedAt),
      projectId: (item) => createText(item.projectId),
      roomId: (item) => createText(item.roomId),
    }),
    stageEvents: buildRecordSheet('stageEvents', (event) => event.at, {
      project: createProjectName,
      item: (event) => createName('items', event.itemId),
      status: (event) => createItemStatus(event.status),
      date: (event) => createInstant(event.at),
      addedBy: (event) => createUserName(event.byUserId),
      itemId: (event) => createText(event.itemId),
      personId: (event) => createText(event.byUserId),
    }),
    decisions: buildRecordSheet('decisions', (decision) => decision.at, {
      project: createProjectName,
      item: (decision) => createName('items', decision.itemId),
      decision: (decision) => createItemStatus(decision.status),
      date: (decision) => createInstant(decision.at),
      decidedBy: (decision) => createUserName(decision.byUserId),
      recordedByStaff: (decision) => createBoolean(decision.recordedByStaff),
      quantity: (decision) => createNumber(decision.quantity),
      currency: (decision) => createText(decision.currency),
      unitPriceBeforeTax: (decision) => createAmount(decision.unitPriceMinor, decision.currency),
      comment: (decision) => createText(decision.comment),
      revision: (decision) => createNumber(decision.revision),
      itemId: (decision) => createText(decision.itemId),
      personId: (decision) => createText(decision.byUserId),
    }),
  };
}
