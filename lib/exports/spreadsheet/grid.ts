import type { ExportDocument, Row, Table, TotalRow, Value } from '../model';

type GridRow = (Value | null)[];

/** A table as cells. Totals and notes are apart from the rows, so that the rows can be sorted. */
export interface Grid {
  name: string;
  headings: string[];
  rows: GridRow[];
  totals: GridRow[];
  notes: string[];
}

/** Translations isolate their interpolated values with characters that Excel draws as boxes. */
function removeIsolates(text: string): string {
  return text.replace(/[\u2066-\u2069]/g, '');
}

function listNotes(document: ExportDocument): string[] {
  const { letterhead, title, subject, mark, notes, syncNote } = document;
  const description = [letterhead.name, title, subject, mark?.text].filter(Boolean).join(' · ');
  return [description, ...notes, syncNote].map(removeIsolates);
}

/** A total names its currency in the table's `currency` column, since a CSV amount has no format. */
function addCurrency(values: Row): Row {
  const amount = Object.values(values).find((value) => value?.type === 'money');
  return amount ? { currency: { type: 'text', text: amount.currency }, ...values } : values;
}

function buildGrid(table: Table, notes: string[], includePictures: boolean): Grid {
  const fields = table.fields.filter((field) => includePictures || field.key !== 'picture');
  const listCells = (row: Row): GridRow => fields.map((field) => row[field.key] ?? null);
  const listTotalCells = ({ label, values }: TotalRow): GridRow => [
    { type: 'text', text: removeIsolates(label) },
    ...listCells(addCurrency(values)).slice(1),
  ];
  const totals = [...table.groups.flatMap((group) => group.totals ?? []), ...(table.totals ?? [])];
  return {
    name: table.name,
    headings: fields.map((field) => field.spreadsheetLabel ?? field.label),
    rows: table.groups.flatMap((group) => group.rows.map(listCells)),
    totals: totals.map(listTotalCells),
    notes,
  };
}

/** Returns a grid per table, summaries last. */
export function buildGrids(
  document: ExportDocument,
  options: { includePictures: boolean },
): Grid[] {
  const tables = document.blocks.filter((block) => block.type === 'table');
  const notes = listNotes(document);
  return [
    ...tables.filter((table) => !table.isSummary),
    ...tables.filter((table) => table.isSummary),
  ].map((table) => buildGrid(table, notes, options.includePictures));
}
