import { getClientDecisionView, getClientItemView } from '@traklin/domain/items/client-view';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf, refersTo } from '../database/conditions';
import { prepareQuery } from '../database/prepared-query';
import { isClientProject } from '../projects/visibility';
import { ALL_ROWS, type RecordSource, type RowCondition } from '../records/record-source';
import { decisions, items, stageEvents } from './tables';

export const isClientItem: RowCondition = (viewer) =>
  sql`${items.status} <> 'draft' and ${isClientProject(items.projectId, viewer)}`;

export const itemSource: RecordSource<'items'> = {
  table: items,
  visibility: { admin: ALL_ROWS, member: ALL_ROWS, client: isClientItem },
  buildClientViews: (records) => records.map(getClientItemView),
};

export const stageEventSource: RecordSource<'stageEvents'> = {
  table: stageEvents,
  visibility: {
    admin: ALL_ROWS,
    member: ALL_ROWS,
    client: (viewer) => refersTo(stageEvents.itemId, items, isClientItem(viewer)),
  },
};

export const decisionSource: RecordSource<'decisions'> = {
  table: decisions,
  visibility: {
    admin: ALL_ROWS,
    member: ALL_ROWS,
    client: (viewer) => refersTo(decisions.itemId, items, isClientItem(viewer)),
  },
  async buildClientViews(records, { db }) {
    const itemIds = records.map((decision) => decision.itemId);
    const pricedItems = await prepareQuery(db, 'priced_items', () =>
      db
        .select({ id: items.id })
        .from(items)
        .where(and(isAnyOf(items.id, sql.placeholder('itemIds')), eq(items.priceVisible, true))),
    ).execute({ itemIds });
    const pricedItemIds = new Set(pricedItems.map((item) => item.id));
    return records.map((decision) =>
      getClientDecisionView(decision, { priceVisible: pricedItemIds.has(decision.itemId) }),
    );
  },
};
