import { requireRecord } from '@traklin/domain/core/record-reader';
import type { Item } from '@traklin/domain/items/records';
import { buildSchedule, getLineTotal } from '@traklin/domain/items/schedule';

import type { Fact, SpecSheet, Value } from '../model';
import type { TargetOf } from '../options';
import { type DocumentContent, type DocumentContext, type FieldKey } from './context';
import { getUnitPrice, selectItems, type ItemSelection } from './item-selection';
import { createFact, createLink, createParagraph, createText } from './values';

function listItemFacts(item: Item, selection: ItemSelection, context: DocumentContext): Fact[] {
  const { t, createMoney } = context;
  const entries: [FieldKey, Value | null][] = [
    ['vendor', selection.hasVendors ? createText(item.vendor) : null],
    ['sku', createText(item.sku)],
    ['leadTime', context.createDayCount(item.leadTimeDays)],
    ['finish', createText(item.finish)],
    ['dimensions', createText(item.dimensions)],
    ['quantity', context.createNumber(item.quantity)],
    ['unitPriceBeforeTax', selection.hasPrices ? createMoney(getUnitPrice(item)) : null],
    ['totalBeforeTax', selection.hasPrices ? createMoney(getLineTotal(item)) : null],
    ['link', selection.hasLinks ? createLink(item.productUrl) : null],
  ];
  return entries.flatMap(([key, value]) => createFact(t(`exports.fields.${key}`), [value]));
}

export function buildSpecSheets(
  { projectId, itemId }: TargetOf<'specSheets'>,
  context: DocumentContext,
): DocumentContent {
  const { records, t, today } = context;
  const project = requireRecord(records, 'projects', projectId);
  const singleItem = itemId === undefined ? null : requireRecord(records, 'items', itemId);
  const candidates = singleItem ? [singleItem] : records.list('items', { projectId });
  const selection = selectItems(candidates, context);
  const schedule = buildSchedule(records.list('rooms', { projectId }), selection.items);

  const sheets = schedule.rooms.flatMap(({ room, items }) =>
    items.map((item): SpecSheet => ({
      type: 'specSheet',
      projectName: project.name,
      roomName: room.name,
      itemName: item.name,
      status: context.createItemStatus(item.status),
      picture: context.options.includePictures ? { fileId: item.imageFileId } : null,
      facts: listItemFacts(item, selection, context),
      description:
        createFact(t('exports.fields.description'), [createParagraph(item.description)])[0] ?? null,
    })),
  );
  const title = t(singleItem ? 'exports.specSheet' : 'exports.documents.specSheets');
  return {
    title,
    subject: project.name,
    fileNameParts: [singleItem?.name ?? project.name, title, today],
    notes: sheets.length === 0 ? [t('exports.schedule.empty')] : [],
    omissions: selection.omissions,
    blocks: sheets,
  };
}
