import { dateSchema, instantSchema } from '@traklin/domain/core/fields';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import { invoiceLineSchema, invoiceSchema } from '@traklin/domain/invoices/records';
import { RECORD_KINDS, recordSchemas, type RecordKind } from '@traklin/domain/records';
import { z } from 'zod';

import type { Table, Value } from '../model';
import type { DocumentContent, DocumentContext } from './context';

type Shape = Record<string, z.ZodType>;
type FlatRecord = Record<string, unknown>;

/** An invoice's lines can exceed a cell's 32,767 characters, so they have a sheet of their own. */
const OMITTED_FIELDS = ['lines', 'progress', 'storagePath', 'studioId'];
const INVOICE_LINE_SHAPE = {
  invoiceId: invoiceSchema.shape.id,
  number: invoiceSchema.shape.number,
  currency: invoiceSchema.shape.currency,
  ...invoiceLineSchema.shape,
};

function createValue(record: FlatRecord, key: string, schema: z.ZodType): Value | null {
  const value = record[key];
  if (value === null || value === undefined || value === '') return null;
  if (typeof value === 'object') return { type: 'text', text: JSON.stringify(value) };

  // No page shows these values, so `text` only sizes the columns and needs no localization.
  const text = String(value);
  if (typeof value === 'number') {
    return key.endsWith('Minor') && typeof record.currency === 'string'
      ? { type: 'money', text, amountMinor: value, currency: record.currency }
      : { type: 'number', text, number: value };
  }
  const valueSchema = schema instanceof z.ZodNullable ? schema.unwrap() : schema;
  if (valueSchema === dateSchema) return { type: 'date', text, date: text };
  if (valueSchema === instantSchema) return { type: 'instant', text, instant: text };
  return { type: 'text', text };
}

/** Columns carry the API's field names in either language, so that other software can read them. */
function buildRecordTable(name: string, shape: Shape, records: readonly FlatRecord[]): Table {
  const columns = Object.entries(shape).filter(([key]) => !OMITTED_FIELDS.includes(key));
  const rows = records.map((record) =>
    Object.fromEntries(columns.map(([key, schema]) => [key, createValue(record, key, schema)])),
  );
  const fields = columns.map(([key]) => ({ key, label: key.replace(/Minor$/, '') }));
  return { type: 'table', name, fields, groups: [{ rows }] };
}

function listFlatRecords(records: RecordReader, kind: RecordKind): readonly FlatRecord[] {
  if (kind !== 'payments') return records.list(kind);
  return records.list(kind).map((payment) => ({
    ...payment,
    currency: records.get('invoices', payment.invoiceId)?.currency,
  }));
}

function listInvoiceLines(records: RecordReader): FlatRecord[] {
  return records
    .list('invoices')
    .flatMap(({ id, number, currency, lines }) =>
      lines.map((line) => ({ invoiceId: id, number, currency, ...line })),
    );
}

export function buildStudioData({ records, studio, t, today }: DocumentContext): DocumentContent {
  const blocks = RECORD_KINDS.flatMap((kind) => {
    const name = t(`exports.recordKinds.${kind}`);
    const table = buildRecordTable(name, recordSchemas[kind].shape, listFlatRecords(records, kind));
    if (kind !== 'invoices') return [table];
    const linesName = t('exports.recordKinds.invoiceLines');
    return [table, buildRecordTable(linesName, INVOICE_LINE_SHAPE, listInvoiceLines(records))];
  });
  return {
    subject: '',
    fileNameParts: [studio.name, t('exports.documents.studioData'), today],
    notes: [t('exports.notes.utc')],
    blocks,
  };
}
