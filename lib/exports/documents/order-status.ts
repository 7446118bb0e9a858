import { compareStrings } from '@traklin/domain/core/compare';
import { getDateInZone } from '@traklin/domain/core/dates';
import { groupByKey } from '@traklin/domain/core/group-by-key';
import { requireRecord } from '@traklin/domain/core/record-reader';
import {
  countDaysLate,
  groupOrdersByStage,
  isItemLate,
  isOpenOrder,
  type OrderStage,
} from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';

import type { PrintColumn, Row, RowGroup, Table } from '../model';
import type { TargetOf } from '../options';
import type { DocumentContent, DocumentContext } from './context';
import { createFact, createText } from './values';

const FITTED_KEYS = [
  'status',
  'ordered',
  'shipped',
  'atWarehouse',
  'delivered',
  'expected',
  'daysLate',
] as const;

export function buildOrderRow(item: Item, context: DocumentContext): Row {
  const { records, studio, today, createDate, createNumber } = context;
  const stageEvents = records.list('stageEvents', { itemId: item.id });
  const createStageDate = (stage: OrderStage) => {
    const stageEvent = stageEvents.find(({ status }) => status === stage);
    return stageEvent && createDate(getDateInZone(stageEvent.at, studio.timeZone));
  };
  const daysLate = countDaysLate(item, today);
  return {
    project: createText(records.get('projects', item.projectId)?.name),
    room: createText(records.get('rooms', item.roomId)?.name),
    item: createText(item.name),
    vendor: createText(item.vendor),
    quantity: createNumber(item.quantity),
    status: context.createItemStatus(item.status),
    ordered: createDate(item.orderedAt),
    shipped: createStageDate('at_vendor_shipped'),
    atWarehouse: createStageDate('at_warehouse'),
    delivered: createStageDate('delivered'),
    expected: createDate(item.expectedDate),
    daysLate: daysLate > 0 ? createNumber(daysLate, 'danger') : null,
    tracking: createText(item.trackingNumber),
  };
}

function groupOrders(orders: Item[], context: DocumentContext): RowGroup[] {
  const { records, options, t } = context;
  const isByVendor = options.groupBy === 'vendor';
  return [...groupByKey(orders, (item) => (isByVendor ? item.vendor : item.projectId))]
    .map(([key, items]) => ({
      title: isByVendor
        ? key || t('exports.orders.noVendor')
        : requireRecord(records, 'projects', key).name,
      rows: items.map((item) => buildOrderRow(item, context)),
    }))
    .sort((first, second) => compareStrings(first.title.toLowerCase(), second.title.toLowerCase()));
}

function buildOrderTable(orders: Item[], isOneProject: boolean, context: DocumentContext): Table {
  const { options, t, createField } = context;
  const isByVendor = options.groupBy === 'vendor';
  const locationKey = isOneProject ? 'room' : 'project';
  const itemColumn: PrintColumn = {
    keys: ['item', isByVendor ? locationKey : 'vendor'],
    grow: 1.6,
  };
  return {
    type: 'table',
    name: t('exports.documents.orderStatus'),
    fields: [
      createField('project', { isUnlabeled: true }),
      createField('room', { isUnlabeled: true }),
      createField('item', { isEmphasized: true }),
      createField('vendor', { isUnlabeled: true }),
      createField('quantity'),
      ...FITTED_KEYS.map((key) => createField(key)),
      createField('tracking'),
    ],
    printColumns: [
      { keys: ['quantity'] },
      itemColumn,
      { keys: ['tracking'], grow: 1 },
      ...FITTED_KEYS.map((key) => ({ keys: [key], isNumeric: key === 'daysLate' })),
    ],
    groups:
      isOneProject && !isByVendor
        ? [{ rows: orders.map((item) => buildOrderRow(item, context)) }]
        : groupOrders(orders, context),
    emptyText: t('exports.orders.empty'),
  };
}

export function buildOrderStatus(
  { projectId }: TargetOf<'orderStatus'>,
  context: DocumentContext,
): DocumentContent {
  const { records, options, t, today, createDate, createNumber } = context;
  const project = projectId === undefined ? null : requireRecord(records, 'projects', projectId);
  const items = records
    .list('items', project ? { projectId } : undefined)
    .filter((item) => options.vendor === null || item.vendor === options.vendor);
  const orders = groupOrdersByStage(items).flatMap((group) => group.items);
  const lateOrders = orders.filter((item) => isItemLate(item, today));

  return {
    subject: project?.name ?? options.vendor ?? t('exports.orders.allProjects'),
    orientation: 'landscape',
    facts: [
      ...createFact(t('exports.fields.vendor'), [createText(project && options.vendor)]),
      ...createFact(t('exports.fields.date'), [createDate(today)]),
      ...createFact(t('exports.orders.all'), [createNumber(orders.length)]),
      ...createFact(t('exports.orders.open'), [createNumber(orders.filter(isOpenOrder).length)]),
      ...createFact(t('exports.orders.late'), [createNumber(lateOrders.length)], 3),
    ],
    blocks: [buildOrderTable(orders, project !== null, context)],
  };
}
