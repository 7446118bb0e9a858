import { compareStrings } from '../core/compare';
import { sumByCurrency, type Money } from '../money/totals';
import { sortRooms } from '../rooms/project-rooms';
import type { Room } from '../rooms/records';
import type { Item } from './records';

export interface ScheduleRoom {
  room: Room;
  items: Item[];
  totals: Money[];
}

export interface Schedule {
  rooms: ScheduleRoom[];
  totals: Money[];
}

/** Returns quantity × unit price of an item or a decision, or null when the price is hidden. */
export function getLineTotal(
  line: Pick<Item, 'quantity' | 'unitPriceMinor' | 'currency'>,
): Money | null {
  if (line.unitPriceMinor === null) return null;
  return { amountMinor: line.quantity * line.unitPriceMinor, currency: line.currency };
}

/** Returns one total per currency, without rejected items and hidden prices. */
export function sumItemTotals(items: readonly Item[]): Money[] {
  return sumByCurrency(
    items.filter((item) => item.status !== 'rejected').flatMap((item) => getLineTotal(item) ?? []),
  );
}

export function sortItems(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) =>
      compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
  );
}

/** Returns the items that await a decision, in order of creation. */
export function listAwaitingItems(items: readonly Item[]): Item[] {
  return sortItems(items.filter((item) => item.status === 'awaiting_approval'));
}

/** Groups `items` by room, empty rooms included. Items outside `rooms` are left out of the totals. */
export function buildSchedule(rooms: readonly Room[], items: readonly Item[]): Schedule {
  const itemsByRoomId = new Map<string, Item[]>(rooms.map((room) => [room.id, []]));
  for (const item of sortItems(items)) itemsByRoomId.get(item.roomId)?.push(item);

  const scheduleRooms = sortRooms(rooms).map((room) => {
    const roomItems = itemsByRoomId.get(room.id) ?? [];
    return { room, items: roomItems, totals: sumItemTotals(roomItems) };
  });
  return {
    rooms: scheduleRooms,
    totals: sumByCurrency(scheduleRooms.flatMap((scheduleRoom) => scheduleRoom.totals)),
  };
}
