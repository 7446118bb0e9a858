import { RECORD_KINDS } from '@traklin/domain/records';

import { getZoneCity } from '@/lib/format/time-zones';

import type { DocumentContent, DocumentContext } from '../context';
import { buildConversationSheets } from './conversation-sheets';
import { createDataContext } from './data-context';
import { buildInvoiceSheets } from './invoice-sheets';
import { buildItemSheets } from './item-sheets';
import { buildProjectSheets } from './project-sheets';
import { buildTeamSheets } from './team-sheets';

export function buildStudioData(documentContext: DocumentContext): DocumentContent {
  const context = createDataContext(documentContext);
  const { studio, options, t, today } = context;
  const sheets = {
    ...buildTeamSheets(context),
    ...buildProjectSheets(context),
    ...buildItemSheets(context),
    ...buildInvoiceSheets(context),
    ...buildConversationSheets(context),
  };

  return {
    subject: '',
    fileNameParts: [studio.name, t('exports.documents.studioData'), today],
    notes: [
      t('exports.notes.timeZone', { timeZone: getZoneCity(studio.timeZone, options.language) }),
    ],
    blocks: RECORD_KINDS.flatMap((kind) =>
      kind === 'invoices' ? [sheets.invoices, sheets.invoiceLines] : [sheets[kind]],
    ),
  };
}
