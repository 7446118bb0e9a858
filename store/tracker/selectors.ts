import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import {
  isItemLate,
  ORDER_STAGES,
  sortOrders,
  type OrderStage,
} from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';

import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

interface OrderGroup {
  key: OrderStage | 'approved';
  items: readonly Item[];
}

const buildOrderGroup = weakMapMemoize((items: readonly Item[], key: OrderStage): OrderGroup => ({
  key,
  items,
}));

/** The items are unsorted. A group keeps its reference until one of them changes. */
export function selectOrdersByStage(state: RootState): OrderGroup[] {
  return ORDER_STAGES.map((status) =>
    buildOrderGroup(selectRecords(state, 'items', { status }), status),
  );
}

// The cache is keyed by one stage's array, so an edit recounts only the stages that it changed.
const countLateItems = weakMapMemoize(
  (items: readonly Item[], today: string) => items.filter((item) => isItemLate(item, today)).length,
);

export function selectLateOrderCount(state: RootState, today: string): number {
  return selectOrdersByStage(state).reduce(
    (lateCount, group) => lateCount + countLateItems(group.items, today),
    0,
  );
}

/** Approved items are sorted so that one vendor's items can be ordered together. */
export function sortGroupItems({ key, items }: OrderGroup): Item[] {
  if (key === 'approved') {
    return [...items].sort(
      (first, second) =>
        compareStrings(first.vendor, second.vendor) ||
        compareStrings(first.createdAt, second.createdAt),
    );
  }
  if (key === 'delivered') {
    return [...items].sort((first, second) => compareStrings(second.updatedAt, first.updatedAt));
  }
  return sortOrders(items);
}
