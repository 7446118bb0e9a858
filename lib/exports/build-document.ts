import { DomainError } from '@traklin/domain/core/domain-error';

import { DOCUMENT_CATALOG } from './catalog';
import { buildApprovals } from './documents/approvals';
import {
  buildLetterhead,
  createDocumentContext,
  type DocumentContent,
  type DocumentContext,
  type ExportSource,
} from './documents/context';
import { buildInvoice } from './documents/invoice';
import { buildInvoiceList } from './documents/invoice-list';
import { buildItemSchedule } from './documents/item-schedule';
import { buildOrderStatus } from './documents/order-status';
import { buildProjectReport } from './documents/project-report';
import { buildSpecSheets } from './documents/spec-sheets';
import { buildStudioData } from './documents/studio-data/build-studio-data';
import { buildTimesheetDocument } from './documents/timesheet';
import type { ExportDocument } from './model';
import type { ExportOptions, ExportTarget } from './options';

function buildContent(target: ExportTarget, context: DocumentContext): DocumentContent {
  switch (target.kind) {
    case 'invoice':
      return buildInvoice(target, context);
    case 'itemSchedule':
      return buildItemSchedule(target, context);
    case 'specSheets':
      return buildSpecSheets(target, context);
    case 'orderStatus':
      return buildOrderStatus(target, context);
    case 'approvals':
      return buildApprovals(target, context);
    case 'projectReport':
      return buildProjectReport(target, context);
    case 'timesheet':
      return buildTimesheetDocument(target, context);
    case 'invoiceList':
      return buildInvoiceList(context);
    case 'studioData':
      return buildStudioData(context);
  }
}

function formatSyncNote({ lastSyncedAt, studio, formats, t }: DocumentContext): string {
  if (lastSyncedAt === null) return t('exports.notSynced');
  return t('exports.lastSynced', {
    date: formats.formatInstantDate(lastSyncedAt, 'medium', studio.timeZone),
    time: formats.formatTime(lastSyncedAt, studio.timeZone),
  });
}

/** Throws `forbidden` for a document that the user's role may not export. */
export function buildDocument(
  target: ExportTarget,
  options: ExportOptions,
  source: ExportSource,
): ExportDocument {
  const { roles, audiences } = DOCUMENT_CATALOG[target.kind];
  if (!roles.includes(source.user.role)) {
    throw new DomainError('forbidden', `Role ${source.user.role} cannot export ${target.kind}`);
  }
  const context = createDocumentContext(source, options);
  const { t } = context;
  const content = buildContent(target, context);
  const title = t(`exports.documents.${target.kind}`);
  const fileNameParts = content.fileNameParts ?? [content.subject, title, context.today];
  const audience = audiences.length > 0 ? context.options.audience : 'client';
  // The name tells the copies apart, so that the wrong one is not attached by mistake.
  const copyLabel = audience === 'client' ? '' : t(`exports.copies.${audience}`);

  return {
    language: options.language,
    orientation: 'portrait',
    title,
    letterhead: buildLetterhead(context, source.studio),
    mark: audience === 'studio' ? { text: copyLabel, tone: 'danger' } : null,
    facts: [],
    notes: [],
    syncNote: formatSyncNote(context),
    continuedLabel: t('exports.continued'),
    formatPageLabel: (pageNumber, pageCount) =>
      t('exports.pageLabel', { pageNumber, pageCount, interpolation: { escapeValue: false } }),
    ...content,
    fileNameParts: [...fileNameParts, copyLabel],
    omissions: content.omissions?.filter((omission) => omission.count > 0) ?? [],
  };
}
