import type { ReportName } from '../reports/registry';
import type { EntityKind } from './mentions';
import type { ConceptTest } from './terms';

export interface QuestionFeatures {
  has: ConceptTest;
  /** True when the question names an entity of one of `kinds`. */
  hasEntity(...kinds: EntityKind[]): boolean;
  hasPeriod: boolean;
}

export interface ReportSelection {
  reportNames: ReportName[];
  /** True when the question has no one subject, as in "What is late?". */
  isOverview: boolean;
}

function isAboutHours({ has, hasPeriod }: QuestionFeatures): boolean {
  if (has('hours') || (has('log') && (hasPeriod || has('time', 'amount')))) return true;
  if (has('open', 'done', 'until', 'arriving', 'late')) return false;
  return has('time') ? has('spent', 'amount', 'work') : has('amount') && has('work');
}

function isAboutInvoices({ has, hasEntity }: QuestionFeatures): boolean {
  // חייב means both "owes" and "must".
  if (has('owe') && !has('task', 'decision')) return true;
  const hasOtherSubject =
    has('task', 'order', 'item', 'decision', 'milestone') || hasEntity('vendor', 'room', 'item');
  if (has('amount') && has('outstanding', 'due', 'late', 'account') && !hasOtherSubject)
    return true;
  return has('invoice', 'paid', 'payment', 'pay') || (has('money') && !has('spent', 'cost'));
}

function selectTaskReports(features: QuestionFeatures): ReportName[] {
  const { has } = features;
  if (!has('task', 'unassigned') || isAboutHours(features)) return [];
  if (has('late')) return ['overdueTasks'];
  if (has('progress') && has('done')) return [];
  return has('done') && !has('not', 'open', 'need') ? ['doneTasks'] : ['openTasks'];
}

function selectInvoiceReports(features: QuestionFeatures): ReportName[] {
  const { has, hasEntity, hasPeriod } = features;
  if (!isAboutInvoices(features)) return [];
  if (has('late')) return ['pastDueInvoices'];
  if (has('cancelled')) return ['voidInvoices'];
  if (has('draft') || (has('not') && has('issued') && !has('paid'))) return ['draftInvoices'];
  if (has('payment') && has('decision', 'confirm')) return ['pendingPayments'];
  if (has('payment') && has('waiting') && !has('invoice'))
    return ['unpaidInvoices', 'pendingPayments'];
  if (hasPeriod && has('due', 'arriving')) return ['dueInvoices'];
  if (has('owe', 'not', 'open', 'waiting', 'due', 'arriving', 'next')) return ['unpaidInvoices'];
  if (has('paid') || (has('received') && !has('invoice'))) {
    if (hasPeriod) return ['receivedPayments'];
    const paidReport = has('invoice') ? 'paidInvoices' : 'receivedPayments';
    // "Has the client paid?" needs both what was paid and what was not.
    const isAboutOnePayer = hasEntity('project', 'client') || has('me');
    return isAboutOnePayer ? [paidReport, 'unpaidInvoices'] : [paidReport];
  }
  if (has('invoice') && !has('pay')) return ['issuedInvoices'];
  return hasPeriod ? ['receivedPayments', 'dueInvoices'] : ['unpaidInvoices'];
}

function selectDecisionReport({ has }: QuestionFeatures): ReportName | null {
  if (has('rejected', 'reject')) return 'rejectedItems';
  if (has('unordered')) return 'unorderedItems';
  if (has('not') && has('ordered') && !has('delivered', 'arriving', 'received')) {
    return 'unorderedItems';
  }
  if (has('decision') || (has('approved') && has('not', 'waiting', 'need'))) return 'awaitingItems';
  return has('approved') ? 'approvedItems' : null;
}

function selectOrderReport({ has, hasPeriod }: QuestionFeatures): ReportName {
  if (has('late')) return 'lateOrders';
  if (has('draft')) return 'draftItems';
  if (has('not') || has('arriving')) return 'openOrders';
  if (has('warehouse')) return 'warehouseItems';
  if (has('shipped')) return 'shippedItems';
  if (has('delivered', 'received', 'done')) return 'deliveredItems';
  if (has('ordered')) return 'placedOrders';
  return hasPeriod || has('order', 'due', 'waiting', 'upcoming', 'open') ? 'openOrders' : 'items';
}

function selectItemReports(features: QuestionFeatures, hasOtherSubject: boolean): ReportName[] {
  const { has, hasEntity } = features;
  const isAboutItems = has('item', 'vendor', 'room') || hasEntity('item', 'room', 'vendor');
  if (hasOtherSubject) {
    if (has('decision') && !has('payment')) return ['awaitingItems'];
    return has('order') ? [selectOrderReport(features)] : [];
  }

  if (has('cost', 'spent'))
    return has('ordered', 'order', 'spent') ? ['orderCosts'] : ['itemCosts'];
  if (hasEntity('item')) return has('amount') ? ['itemCosts'] : ['items'];
  const decisionReport = selectDecisionReport(features);
  if (decisionReport) return [decisionReport];

  const isAboutOrders =
    has(
      'order',
      'ordered',
      'shipped',
      'warehouse',
      'arriving',
      'delivered',
      'received',
      'vendor',
    ) || hasEntity('vendor');
  if (has('waiting') && !isAboutOrders && !features.hasPeriod) return ['awaitingItems'];
  if (!isAboutItems && !isAboutOrders) return [];
  const orderReport = selectOrderReport(features);
  return orderReport === 'items' && has('amount') && !has('item') ? ['itemCosts'] : [orderReport];
}

function selectCallReports({ has }: QuestionFeatures): ReportName[] {
  if (!has('call')) return [];
  if (has('cancelled')) return ['cancelledCalls'];
  return has('last', 'recent', 'done') ? ['pastCalls'] : ['calls'];
}

function selectMilestoneReports({ has }: QuestionFeatures): ReportName[] {
  if (!has('milestone')) return [];
  if (has('late')) return ['overdueMilestones'];
  return has('done') && !has('not') ? ['doneMilestones'] : ['milestones'];
}

function selectOverviewReports({ has, hasEntity, hasPeriod }: QuestionFeatures): ReportName[] {
  if (has('late')) return ['overdueTasks', 'lateOrders', 'pastDueInvoices'];
  if (has('draft')) return ['draftItems', 'draftInvoices'];
  if (has('due')) return ['openTasks', 'openOrders', 'milestones', 'dueInvoices'];

  const namesProject = hasEntity('project', 'client');
  const isProjectList = has('project', 'ownProjects', 'onHold') && !namesProject;
  if (!has('progress')) {
    const isAboutCompletedWork = has('done') && !has('not', 'need', 'open');
    if (isAboutCompletedWork && hasPeriod && !isProjectList) return ['doneTasks', 'deliveredItems'];
    if (hasPeriod || has('agenda', 'upcoming', 'next')) {
      return ['calls', 'openTasks', 'openOrders', 'milestones'];
    }
    if ((has('open') || (has('not') && has('done'))) && !isProjectList) {
      return ['openTasks', 'awaitingItems', 'openOrders', 'unpaidInvoices'];
    }
  }
  if (namesProject) return ['progress', 'overdueTasks', 'lateOrders', 'awaitingItems'];
  if ((hasEntity('staff') || (has('work') && !has('done', 'progress'))) && !isProjectList)
    return ['openTasks'];
  return isProjectList || has('progress', 'status', 'done') ? ['progress'] : [];
}

/** Chooses the reports that answer a question. None means that it is not understood. */
export function selectReports(features: QuestionFeatures): ReportSelection {
  const reportNames: ReportName[] = [
    ...selectTaskReports(features),
    ...selectInvoiceReports(features),
    ...selectCallReports(features),
    ...selectMilestoneReports(features),
  ];
  if (isAboutHours(features)) reportNames.push('hours');
  reportNames.push(...selectItemReports(features, reportNames.length > 0));

  return reportNames.length > 0
    ? { reportNames, isOverview: false }
    : { reportNames: selectOverviewReports(features), isOverview: true };
}
