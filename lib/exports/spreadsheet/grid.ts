import { removeIsolates } from '@/lib/i18n/bidi';

import { createText } from '../documents/values';
import type { DataSheet, ExportDocument, Row, Table, TotalRow, Value } from '../model';

type Cells = (Value | null)[];

export interface GridRow {
  kind: 'heading' | 'data' | 'total' | 'note';
  cells: Cells;
}

/** A table as cells. Totals and notes are apart from the rows, so that the rows can be sorted. */
export interface Grid extends Omit<DataSheet, 'type'> {
  totals: Cells[];
  notes: string[];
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
  const listCells = (row: Row): Cells => fields.map((field) => row[field.key] ?? null);
  const listTotalCells = ({ label, values }: TotalRow): Cells => [
    createText(removeIsolates(label)),
    ...listCells(addCurrency(values)).slice(1),
  ];
  const rows = table.groups.flatMap((group) => group.rows.map(listCells));
  const totals = [...table.groups.flatMap((group) => group.totals ?? []), ...(table.totals ?? [])];
  return {
    name: table.name,
    headings: fields.map((field) => field.spreadsheetLabel ?? field.label),
    rowCount: rows.length,
    iterateRows: () => rows,
    totals: totals.map(listTotalCells),
    notes,
  };
}

/** Returns a grid per data sheet and table, summaries last. */
export function buildGrids(
  document: ExportDocument,
  options: { includePictures: boolean },
): Grid[] {
  const tables = document.blocks.filter((block) => block.type === 'table');
  const notes = listNotes(document);
  const dataSheets = document.blocks.filter((block) => block.type === 'dataSheet');
  const tableGrids = [
    ...tables.filter((table) => !table.isSummary),
    ...tables.filter((table) => table.isSummary),
  ].map((table) => buildGrid(table, notes, options.includePictures));
  return [...dataSheets.map((sheet) => ({ ...sheet, totals: [], notes })), ...tableGrids];
}

/** Returns every row of the file in order. An empty row separates the data from what follows. */
export function* iterateGridRows(grid: Grid): Generator<GridRow> {
  yield { kind: 'heading', cells: grid.headings.map(createText) };
  for (const cells of grid.iterateRows()) yield { kind: 'data', cells };
  yield { kind: 'note', cells: [] };
  for (const cells of grid.totals) yield { kind: 'total', cells };
  for (const note of grid.notes) yield { kind: 'note', cells: [createText(note)] };
}
