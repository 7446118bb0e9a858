import { requireRecord } from '@traklin/domain/core/record-reader';
import type { Item } from '@traklin/domain/items/records';
import { buildSchedule, getLineTotal } from '@traklin/domain/items/schedule';
import type { Money } from '@traklin/domain/money/totals';
import type { Room } from '@traklin/domain/rooms/records';

import type { Field, PrintColumn, Row, TotalRow } from '../model';
import type { TargetOf } from '../options';
import { type DocumentContent, type DocumentContext } from './context';
import { createTotalLines } from './currency-totals';
import { countHiddenPrices, getUnitPrice, selectItems, type ItemSelection } from './item-selection';
import { listProjectFacts } from './project-facts';
import { createFact, createLink, createText } from './values';

const PRINT_COLUMNS: PrintColumn[] = [
  { keys: ['picture'] },
  { keys: ['item', 'finish', 'dimensions', 'sku'], grow: 1.4 },
  { keys: ['status', 'vendor', 'leadTime'], grow: 1 },
  { keys: ['quantity'] },
  { keys: ['unitPrice'] },
  { keys: ['total'] },
];

function listFields(
  selection: ItemSelection,
  { createField, options, t }: DocumentContext,
): Field[] {
  const priceFields = [createField('currency'), createField('unitPrice'), createField('total')];
  return [
    createField('room'),
    ...(options.includePictures ? [createField('picture')] : []),
    createField('item', { isEmphasized: true }),
    createField('sku'),
    createField('finish'),
    createField('dimensions'),
    ...(selection.hasVendors ? [createField('vendor')] : []),
    createField('quantity'),
    ...(selection.hasPrices ? priceFields : []),
    createField('leadTime', { spreadsheetLabel: t('exports.fields.leadTimeDays') }),
    createField('status'),
    ...(selection.hasLinks ? [createField('link')] : []),
  ];
}

function buildRow(item: Item, room: Room, context: DocumentContext): Row {
  return {
    room: createText(room.name),
    picture: { type: 'picture', text: '', fileId: item.imageFileId },
    item: createText(item.name),
    sku: createText(item.sku),
    finish: createText(item.finish),
    dimensions: createText(item.dimensions),
    vendor: createText(item.vendor),
    quantity: context.createNumber(item.quantity),
    currency: createText(item.unitPriceMinor === null ? null : item.currency),
    unitPrice: context.createMoney(getUnitPrice(item)),
    total: context.createMoney(getLineTotal(item)),
    leadTime: context.createDayCount(item.leadTimeDays),
    status: context.createItemStatus(item.status),
    link: createLink(item.productUrl),
  };
}

function listNotes({ items, hasPrices }: ItemSelection, { t }: DocumentContext): string[] {
  if (!hasPrices) return [];
  const hiddenPriceCount = countHiddenPrices(items);
  const hasRejectedItems = items.some((item) => item.status === 'rejected');
  return [
    t('exports.notes.beforeTax'),
    ...(hiddenPriceCount > 0 ? [t('exports.notes.unpriced', { count: hiddenPriceCount })] : []),
    ...(hasRejectedItems ? [t('exports.notes.rejected')] : []),
  ];
}

export function buildItemSchedule(
  { projectId }: TargetOf<'itemSchedule'>,
  context: DocumentContext,
): DocumentContent {
  const { records, options, t, createNumber } = context;
  const project = requireRecord(records, 'projects', projectId);
  const selection = selectItems(records.list('items', { projectId }), context);
  const schedule = buildSchedule(records.list('rooms', { projectId }), selection.items);
  const isFiltered = options.roomIds.length > 0 || options.vendor !== null;
  const totalLabel = t(isFiltered ? 'exports.fields.total' : 'exports.schedule.projectTotal');

  const listTotals = (label: string, totals: Money[], isPrimary = false): TotalRow[] =>
    selection.hasPrices
      ? createTotalLines(totals, context).map((total) => ({ label, values: { total }, isPrimary }))
      : [];

  return {
    subject: project.name,
    facts: [
      ...listProjectFacts(project, context),
      ...createFact(t('exports.fields.items'), [createNumber(selection.items.length)], 0.6),
      ...createFact(
        totalLabel,
        selection.hasPrices ? createTotalLines(schedule.totals, context) : [],
      ),
    ],
    notes: listNotes(selection, context),
    omissions: selection.omissions,
    blocks: [
      {
        type: 'table',
        name: t('exports.documents.itemSchedule'),
        fields: listFields(selection, context),
        printColumns: PRINT_COLUMNS,
        groups: schedule.rooms.map(({ room, items, totals }) => ({
          title: room.name,
          rows: items.map((item) => buildRow(item, room, context)),
          totals: listTotals(t('exports.schedule.roomTotal', { room: room.name }), totals),
        })),
        totals: listTotals(totalLabel, schedule.totals, true),
        emptyText: t('exports.schedule.empty'),
      },
    ],
  };
}
