import type { Item, ItemStatus } from '@traklin/domain/items/records';
import { and, eq, type SQL } from 'drizzle-orm';

import { isAnyOf, refersTo } from '../../database/conditions';
import { decisions, items, stageEvents } from '../../items/tables';
import { loadRecords } from '../../records/load-records';
import { rooms } from '../../rooms/tables';
import type { EntityKind } from '../matching/mentions';
import { isInstantInRange, listEntities, matchesAny, type ReportContext } from './report';

function listNames(context: ReportContext, kind: EntityKind): string[] | undefined {
  const names = listEntities(context, kind).map((entity) => entity.name);
  return names.length > 0 ? names : undefined;
}

/** Loads the visible items that meet `condition` and match every name in the question. */
export function loadItems(context: ReportContext, condition?: SQL): Promise<Item[]> {
  const roomNames = listNames(context, 'room');
  return loadRecords(
    context.scope,
    'items',
    and(
      matchesAny(items.projectId, context.projectIds),
      matchesAny(items.vendor, listNames(context, 'vendor')),
      matchesAny(items.name, listNames(context, 'item')),
      roomNames && refersTo(items.roomId, rooms, isAnyOf(rooms.name, roomNames)),
      condition,
    ),
  );
}

async function loadStatusEvents({ scope, range }: ReportContext, status: ItemStatus) {
  const { timeZone } = scope.studio;
  if (status === 'approved' || status === 'rejected') {
    const isInRange = isInstantInRange(decisions.at, range, timeZone);
    return loadRecords(scope, 'decisions', and(eq(decisions.status, status), isInRange));
  }
  const isInRange = isInstantInRange(stageEvents.at, range, timeZone);
  return loadRecords(scope, 'stageEvents', and(eq(stageEvents.status, status), isInRange));
}

/**
 * With dates, loads the items that reached `status` on those dates. Without, loads the items that
 * now have `status` or one of `laterStatuses`.
 */
export async function loadItemsByStatus(
  context: ReportContext,
  status: ItemStatus,
  laterStatuses: readonly ItemStatus[] = [],
): Promise<Item[]> {
  if (!context.range) return loadItems(context, isAnyOf(items.status, [status, ...laterStatuses]));
  const events = await loadStatusEvents(context, status);
  const itemIds = events.map((event) => event.itemId);
  return loadItems(context, isAnyOf(items.id, itemIds));
}
