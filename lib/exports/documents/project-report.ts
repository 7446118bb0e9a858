import { requireRecord } from '@traklin/domain/core/record-reader';
import { isInvoiceIssued } from '@traklin/domain/invoices/figures';
import { buildProjectOverview } from '@traklin/domain/projects/overview';
import { getProgressPercent, getProjectProgress } from '@traklin/domain/projects/progress';
import type { Project } from '@traklin/domain/projects/records';

import type { Block } from '../model';
import type { TargetOf } from '../options';
import { type DocumentContent, type DocumentContext } from './context';
import { createTotalLines } from './currency-totals';
import { sumInvoices } from './invoice-list';
import { selectItems } from './item-selection';
import { listProjectFacts } from './project-facts';
import {
  buildDeliveryTable,
  buildMilestoneTable,
  buildOpenDecisionTable,
} from './project-report-tables';
import { createFact, createText } from './values';

function listProgressBlocks(project: Project, { records, formats, t }: DocumentContext): Block[] {
  const progress = getProjectProgress(project, records.list('tasks', { projectId: project.id }));
  const percent = getProgressPercent(progress);
  if (percent === null) return [];
  const caption = t('exports.report.tasksDone', {
    ...progress,
    percent: formats.formatPercent(percent / 100),
  });
  return [{ type: 'progress', label: t('exports.report.progress'), caption, percent }];
}

/** A member outside the project's team holds none of its invoices, and so gets no balance. */
function listBalanceBlocks(project: Project, context: DocumentContext): Block[] {
  const { records, t } = context;
  const invoices = records.list('invoices', { projectId: project.id });
  if (!invoices.some(isInvoiceIssued)) return [];
  const facts = (['issued', 'paid', 'owed'] as const).flatMap((key) =>
    createFact(t(`exports.fields.${key}`), createTotalLines(sumInvoices(invoices, key), context)),
  );
  return [{ type: 'facts', variant: 'figures', heading: t('exports.report.balance'), facts }];
}

export function buildProjectReport(
  { projectId }: TargetOf<'projectReport'>,
  context: DocumentContext,
): DocumentContent {
  const { records, options, studio, t, today, createDate, createNumber } = context;
  const project = requireRecord(records, 'projects', projectId);
  const items = records.list('items', { projectId });
  const overview = buildProjectOverview({ tasks: [], items }, today, studio.weekStart);
  const awaiting = selectItems(overview.awaitingItems, context);
  const deliveredItems = items.filter((item) => item.status === 'delivered');
  const milestones = records.list('milestones', { projectId });
  const hasMilestones = options.audience === 'studio' && milestones.length > 0;

  const counts = [
    ...createFact(t('exports.report.openDecisions'), [createNumber(awaiting.items.length)]),
    ...createFact(t('exports.orders.open'), [createNumber(overview.openOrders.length)]),
    ...createFact(t('exports.orders.late'), [createNumber(overview.lateOrders.length)]),
    ...createFact(t('exports.report.delivered'), [createNumber(deliveredItems.length)]),
  ];
  return {
    subject: project.name,
    facts: [
      ...listProjectFacts(project, context),
      ...createFact(t('exports.report.started'), [createDate(project.startDate)]),
      ...createFact(
        t('exports.fields.status'),
        [createText(t(`projects.statuses.${project.status}`))],
        0.6,
      ),
    ],
    omissions: [
      ...awaiting.omissions,
      { reason: 'milestones', count: hasMilestones ? 0 : milestones.length },
    ],
    blocks: [
      ...listProgressBlocks(project, context),
      { type: 'facts', variant: 'figures', facts: counts },
      ...(awaiting.hasPrices ? listBalanceBlocks(project, context) : []),
      ...(hasMilestones ? [buildMilestoneTable(milestones, context)] : []),
      buildOpenDecisionTable(awaiting.items, awaiting, context),
      buildDeliveryTable(overview.openOrders, awaiting, context),
    ],
  };
}
