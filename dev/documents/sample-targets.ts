import type { Language } from '@traklin/domain/account/session';
import {
  addDays,
  getDateInZone,
  getLanguageWeekStart,
  getWeekStartDate,
} from '@traklin/domain/core/dates';
import { getInvoiceStatus } from '@traklin/domain/invoices/figures';
import { INVOICE_STATUSES } from '@traklin/domain/invoices/records';

import type { ExportSource } from '@/lib/exports/documents/context';
import type { ExportTarget } from '@/lib/exports/options';

import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';

/** Returns every kind of document, with one invoice per status and a project written in `language`. */
export function listSampleTargets(
  { records, studio, now }: ExportSource,
  language: Language,
): ExportTarget[] {
  const today = getDateInZone(now, studio.timeZone);
  const startDate = getWeekStartDate(addDays(today, -7), getLanguageWeekStart(language));
  const projectId = SAMPLE_PROJECT_IDS[language === 'he' ? 'gardenHouse' : 'penthouse'];
  const invoices = INVOICE_STATUSES.flatMap(
    (status) =>
      records.list('invoices').find((invoice) => getInvoiceStatus(invoice, today) === status) ?? [],
  );

  return [
    ...invoices.map(({ id }): ExportTarget => ({ kind: 'invoice', invoiceId: id })),
    { kind: 'itemSchedule', projectId },
    { kind: 'specSheets', projectId },
    { kind: 'orderStatus' },
    { kind: 'approvals', projectId },
    { kind: 'projectReport', projectId },
    { kind: 'timesheet', startDate, endDate: addDays(startDate, 6) },
    { kind: 'invoiceList' },
    { kind: 'studioData' },
  ];
}
