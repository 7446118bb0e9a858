import type { Item } from '@traklin/domain/items/records';
import { getLineTotal } from '@traklin/domain/items/schedule';
import type { Milestone } from '@traklin/domain/milestones/records';
import { sortMilestones } from '@traklin/domain/milestones/timeline';

import type { Table, Value } from '../model';
import type { DocumentContext } from './context';
import type { ItemSelection } from './item-selection';
import { buildOrderRow } from './order-status';
import { createText } from './values';

function createMilestoneStatus(milestone: Milestone, { t, today }: DocumentContext): Value {
  if (milestone.done) return { type: 'status', text: t('exports.report.done'), tone: 'success' };
  return milestone.date < today
    ? { type: 'status', text: t('exports.report.overdue'), tone: 'danger' }
    : { type: 'status', text: t('exports.report.planned'), tone: 'neutral' };
}

export function buildMilestoneTable(
  milestones: readonly Milestone[],
  context: DocumentContext,
): Table {
  const { t, createField } = context;
  const rows = sortMilestones(milestones).map((milestone) => ({
    milestone: createText(milestone.title),
    date: context.createDate(milestone.date),
    status: createMilestoneStatus(milestone, context),
  }));
  return {
    type: 'table',
    name: t('exports.report.milestones'),
    hasHeading: true,
    fields: [
      createField('milestone', { isEmphasized: true }),
      createField('date'),
      createField('status'),
    ],
    printColumns: [
      { keys: ['date'], grow: 1 },
      { keys: ['milestone'], grow: 4 },
      { keys: ['status'] },
    ],
    groups: [{ rows }],
  };
}

export function buildOpenDecisionTable(
  items: Item[],
  { hasPrices }: ItemSelection,
  context: DocumentContext,
): Table {
  const { records, t, createField } = context;
  const rows = items.map((item) => ({
    item: createText(item.name),
    room: createText(records.get('rooms', item.roomId)?.name),
    quantity: context.createNumber(item.quantity),
    totalBeforeTax: context.createMoney(getLineTotal(item)),
  }));
  return {
    type: 'table',
    name: t('exports.report.openDecisions'),
    hasHeading: true,
    fields: [
      createField('item', { isEmphasized: true }),
      createField('room'),
      createField('quantity'),
      ...(hasPrices ? [createField('totalBeforeTax')] : []),
    ],
    printColumns: [
      { keys: ['item'], grow: 1.6 },
      { keys: ['room'], grow: 1 },
      { keys: ['quantity'] },
      { keys: ['totalBeforeTax'] },
    ],
    groups: [{ rows }],
    emptyText: t('exports.report.noOpenDecisions'),
  };
}

export function buildDeliveryTable(
  orders: Item[],
  { hasVendors }: ItemSelection,
  context: DocumentContext,
): Table {
  const { t, createField } = context;
  return {
    type: 'table',
    name: t('exports.report.deliveries'),
    hasHeading: true,
    fields: [
      createField('item', { isEmphasized: true }),
      ...(hasVendors ? [createField('vendor')] : []),
      createField('status'),
      createField('expected'),
      createField('daysLate'),
    ],
    printColumns: [
      { keys: ['item'], grow: 1.6 },
      { keys: ['vendor'], grow: 1 },
      { keys: ['status'] },
      { keys: ['expected'] },
      { keys: ['daysLate'], isNumeric: true },
    ],
    groups: [{ rows: orders.map((item) => buildOrderRow(item, context)) }],
    emptyText: t('exports.report.noDeliveries'),
  };
}
