import { compareStrings } from '@traklin/domain/core/compare';
import { getDateInZone } from '@traklin/domain/core/dates';
import { requireRecord } from '@traklin/domain/core/record-reader';
import { getClientDecisionView } from '@traklin/domain/items/client-view';
import type { Decision, Item } from '@traklin/domain/items/records';
import { buildSchedule, getLineTotal } from '@traklin/domain/items/schedule';

import type { PrintColumn, Row } from '../model';
import type { TargetOf } from '../options';
import { type DocumentContent, type DocumentContext } from './context';
import { getUnitPrice, selectItems } from './item-selection';
import { listProjectFacts } from './project-facts';
import { createFact, createParagraph, createText } from './values';

const PRINT_COLUMNS: PrintColumn[] = [
  { keys: ['item', 'revised'], grow: 1.3 },
  { keys: ['decision'] },
  { keys: ['decidedBy', 'date', 'recordedByStaff'], grow: 1.1 },
  { keys: ['quantity'] },
  { keys: ['unitPrice'] },
  { keys: ['total'] },
];

function listDecisions(item: Item, { records, options }: DocumentContext): Decision[] {
  return records
    .list('decisions', { itemId: item.id })
    .map((decision) =>
      options.audience === 'studio' ? decision : getClientDecisionView(decision, item),
    )
    .sort((first, second) => compareStrings(first.at, second.at));
}

function buildRow(decision: Decision, item: Item, context: DocumentContext): Row {
  const { records, studio, formats, t } = context;
  const date = formats.formatDate(getDateInZone(decision.at, studio.timeZone));
  // A client's copy of the data may not hold the staff user who recorded the decision.
  const fallbackName = decision.recordedByStaff ? studio.name : t('exports.fields.client');
  return {
    item: createText(item.name),
    revised: decision.revision < item.revision ? createText(t('exports.fields.revised')) : null,
    decision: context.createItemStatus(decision.status),
    decidedBy: createText(records.get('users', decision.byUserId)?.displayName ?? fallbackName),
    date: createText(`${date}, ${formats.formatTime(decision.at, studio.timeZone)}`),
    recordedByStaff: decision.recordedByStaff
      ? createText(t('exports.fields.recordedByStaff'))
      : null,
    quantity: context.createNumber(decision.quantity),
    unitPrice: context.createMoney(getUnitPrice(decision)),
    total: context.createMoney(getLineTotal(decision)),
    comment: createParagraph(decision.comment),
  };
}

export function buildApprovals(
  { projectId }: TargetOf<'approvals'>,
  context: DocumentContext,
): DocumentContent {
  const { records, options, user, t, createField, createNumber } = context;
  const project = requireRecord(records, 'projects', projectId);
  const decidedItems = records
    .list('items', { projectId })
    .filter((item) => records.list('decisions', { itemId: item.id }).length > 0);
  const { items, omissions, hasPrices } = selectItems(decidedItems, {
    user,
    options: { ...options, includeRejected: true },
  });
  const groups = buildSchedule(records.list('rooms', { projectId }), items).rooms.map((group) => ({
    title: group.room.name,
    rows: group.items.flatMap((item) =>
      listDecisions(item, context).map((decision) => buildRow(decision, item, context)),
    ),
  }));
  const decisionCount = groups.reduce((count, group) => count + group.rows.length, 0);

  return {
    subject: project.name,
    facts: [
      ...listProjectFacts(project, context),
      ...createFact(t('exports.approvals.decisions'), [createNumber(decisionCount)], 1.6),
    ],
    notes: hasPrices ? [t('exports.notes.asDecided'), t('exports.notes.beforeTax')] : [],
    omissions,
    blocks: [
      {
        type: 'table',
        name: t('exports.documents.approvals'),
        fields: [
          createField('item', { isEmphasized: true }),
          createField('revised', { isUnlabeled: true }),
          createField('decision'),
          createField('decidedBy'),
          createField('date', { isUnlabeled: true }),
          createField('recordedByStaff', { isUnlabeled: true }),
          createField('quantity'),
          ...(hasPrices ? [createField('unitPrice'), createField('total')] : []),
          createField('comment'),
        ],
        printColumns: PRINT_COLUMNS,
        noteKey: 'comment',
        groups,
        emptyText: t('exports.approvals.empty'),
      },
    ],
  };
}
