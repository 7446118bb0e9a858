import { compareOptionalDates, compareStrings } from '../core/compare';
import { addDays, countDaysBetween } from '../core/dates';
import type { Item, ItemStatus } from './records';

export const ORDER_STAGES = ['ordered', 'at_vendor_shipped', 'at_warehouse', 'delivered'] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

/** Returns the index of `status` in ORDER_STAGES, or -1 before ordering. */
export function getStageIndex(status: ItemStatus): number {
  return (ORDER_STAGES as readonly ItemStatus[]).indexOf(status);
}

export function isOrderStage(status: ItemStatus): status is OrderStage {
  return getStageIndex(status) >= 0;
}

export function isOpenOrder(item: Item): boolean {
  return isOrderStage(item.status) && item.status !== 'delivered';
}

export function getExpectedDate(orderedAt: string | null, leadTimeDays: number | null) {
  return orderedAt === null || leadTimeDays === null ? null : addDays(orderedAt, leadTimeDays);
}

/** `today` is the studio's date. An item becomes late on the day after `expectedDate`. */
export function isItemLate(item: Item, today: string): boolean {
  return item.expectedDate !== null && item.expectedDate < today && item.status !== 'delivered';
}

/** Returns 0 for an item that is not late. */
export function countDaysLate(item: Item, today: string): number {
  if (item.expectedDate === null || !isItemLate(item, today)) return 0;
  return countDaysBetween(item.expectedDate, today);
}

/** Returns `items` by expected date, undated ones last. */
export function sortOrders(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      compareOptionalDates(first.expectedDate, second.expectedDate) ||
      compareStrings(first.id, second.id),
  );
}

/** Returns one group per stage, empty ones included. Items that are not ordered are left out. */
export function groupOrdersByStage(items: readonly Item[]): { stage: OrderStage; items: Item[] }[] {
  return ORDER_STAGES.map((stage) => ({
    stage,
    items: sortOrders(items.filter((item) => item.status === stage)),
  }));
}
