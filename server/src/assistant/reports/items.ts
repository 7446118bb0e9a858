import { isStaff } from '@traklin/domain/core/roles';
import {
  countDaysLate,
  isItemLate,
  isOpenOrder,
  ORDER_STAGES,
  sortOrders,
} from '@traklin/domain/items/orders';
import type { Item, ItemStatus } from '@traklin/domain/items/records';
import { getLineTotal, sortItems, sumItemTotals } from '@traklin/domain/items/schedule';
import { and, ne } from 'drizzle-orm';

import { isAnyOf } from '../../database/conditions';
import { items } from '../../items/tables';
import { loadItems, loadItemsByStatus } from './load-items';
import {
  buildRows,
  getProjectLabel,
  getSingleProjectId,
  getWorkListPath,
  isDateInRange,
  listEntities,
  type Report,
  type ReportContext,
  type ReportRow,
} from './report';

type ItemLoader = (context: ReportContext) => Promise<Item[]>;

function getSchedulePath(context: ReportContext): string | undefined {
  if (!isStaff(context.scope.actor)) return '/my-items';
  const projectId = getSingleProjectId(context);
  return projectId && `/projects/${projectId}?tab=items`;
}

function buildItemRow(item: Item, context: ReportContext): ReportRow {
  const { today, texts, formats } = context;
  const { expectedDate, trackingNumber, approvalComment } = item;
  const lateDayCount = countDaysLate(item, today);
  const isNamed = listEntities(context, 'item').length > 0;
  return {
    title: item.name,
    details: [
      getProjectLabel(context, item.projectId),
      item.vendor && formats.formatUserText(item.vendor),
      texts.itemStatuses[item.status],
      isOpenOrder(item) && expectedDate && texts.formatExpected(formats.formatDate(expectedDate)),
      lateDayCount > 0 && texts.formatDaysLate(lateDayCount),
      isNamed && trackingNumber && texts.formatTracking(formats.formatUserText(trackingNumber)),
      item.status === 'rejected' && approvalComment && formats.formatUserText(approvalComment),
    ],
    path: `/items/${item.id}`,
  };
}

function createListReport(
  timeframe: Report['timeframe'],
  load: ItemLoader,
  workListFilter?: string,
): Report {
  return {
    timeframe,
    acceptsItemFilters: true,
    build: async (context) => ({
      ...buildRows(await load(context), (item) => buildItemRow(item, context)),
      listPath:
        workListFilter && isStaff(context.scope.actor)
          ? getWorkListPath(context, workListFilter)
          : getSchedulePath(context),
    }),
  };
}

function createCostReport(timeframe: Report['timeframe'], load: ItemLoader): Report {
  return {
    timeframe,
    acceptsItemFilters: true,
    async build(context) {
      const { texts, formats } = context;
      const countedItems = (await load(context)).filter((item) => item.status !== 'rejected');
      const pricedItems = countedItems.filter((item) => getLineTotal(item) !== null);
      const hasHiddenPrices = pricedItems.length < countedItems.length;
      if (hasHiddenPrices && pricedItems.length === 0) {
        return { restriction: texts.restrictions.prices };
      }

      const getAmount = (item: Item) => getLineTotal(item)?.amountMinor ?? 0;
      pricedItems.sort((first, second) => getAmount(second) - getAmount(first));
      const rows = buildRows(pricedItems, (item) => ({
        title: item.name,
        details: [
          getProjectLabel(context, item.projectId),
          formats.formatAmounts(sumItemTotals([item])),
        ],
        path: `/items/${item.id}`,
      }));
      return {
        ...rows,
        total: formats.formatAmounts(sumItemTotals(pricedItems)),
        notes: [
          rows.rowCount > 0 && texts.notes.beforeTax,
          hasHiddenPrices && texts.notes.hiddenPrices,
        ],
        listPath: getSchedulePath(context),
      };
    },
  };
}

function createStatusLoader(status: ItemStatus, laterStatuses?: readonly ItemStatus[]): ItemLoader {
  return async (context) => sortItems(await loadItemsByStatus(context, status, laterStatuses));
}

async function loadOpenOrders(context: ReportContext): Promise<Item[]> {
  const condition = and(
    isAnyOf(items.status, ORDER_STAGES),
    ne(items.status, 'delivered'),
    isDateInRange(items.expectedDate, context.range),
  );
  return sortOrders(await loadItems(context, condition));
}

async function loadLateOrders(context: ReportContext): Promise<Item[]> {
  return (await loadOpenOrders(context)).filter((item) => isItemLate(item, context.today));
}

const loadAllItems: ItemLoader = async (context) => sortItems(await loadItems(context));
const loadPlacedOrders = createStatusLoader('ordered', ORDER_STAGES);
const draftReport = createListReport('current', createStatusLoader('draft'));

export const itemReports = {
  items: createListReport('current', loadAllItems),
  draftItems: {
    ...draftReport,
    build: async (context) =>
      isStaff(context.scope.actor)
        ? draftReport.build(context)
        : { restriction: context.texts.restrictions.drafts },
  },
  awaitingItems: createListReport('current', createStatusLoader('awaiting_approval'), 'awaiting'),
  approvedItems: createListReport('past', createStatusLoader('approved', ORDER_STAGES)),
  rejectedItems: createListReport('past', createStatusLoader('rejected')),
  unorderedItems: createListReport('current', createStatusLoader('approved')),
  placedOrders: createListReport('past', loadPlacedOrders),
  openOrders: createListReport('future', loadOpenOrders, 'ordered'),
  lateOrders: createListReport('current', loadLateOrders, 'late'),
  shippedItems: createListReport('past', createStatusLoader('at_vendor_shipped')),
  warehouseItems: createListReport('past', createStatusLoader('at_warehouse')),
  deliveredItems: createListReport('past', createStatusLoader('delivered')),
  itemCosts: createCostReport('current', loadAllItems),
  orderCosts: createCostReport('past', loadPlacedOrders),
} satisfies Record<string, Report>;
