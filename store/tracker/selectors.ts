import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import { ORDER_STAGES, sortOrders, type OrderStage } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';

import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

interface OrderGroup {
  key: OrderStage;
  items: readonly Item[];
}

// The cache is keyed by one stage's array, so a move sorts only the two stages that it changes.
const buildOrderGroup = weakMapMemoize((items: readonly Item[], stage: OrderStage): OrderGroup => ({
  key: stage,
  items:
    stage === 'delivered'
      ? [...items].sort((first, second) => compareStrings(second.updatedAt, first.updatedAt))
      : sortOrders(items),
}));

export function selectOrdersByStage(state: RootState): OrderGroup[] {
  return ORDER_STAGES.map((status) =>
    buildOrderGroup(selectRecords(state, 'items', { status }), status),
  );
}

/** Approved items, sorted so that one vendor's items can be ordered together. */
export const selectItemsToOrder = createSelector(
  [(state: RootState) => selectRecords(state, 'items', { status: 'approved' })],
  (items) =>
    [...items].sort(
      (first, second) =>
        compareStrings(first.vendor, second.vendor) ||
        compareStrings(first.createdAt, second.createdAt),
    ),
);
