import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeXlsxFile, {
  type CellObject,
  type FileContent,
  type Sheet,
} from 'write-excel-file/universal-single-thread';

import { DOCUMENT_COLORS } from '../colors';
import type { ExportDocument, Pictures } from '../model';
import { buildGrids, type Grid } from './grid';
import { createUnstyledXlsxCell, createXlsxCell } from './xlsx-cells';
import { listXlsxImages, PICTURE_ROW_HEIGHT } from './xlsx-pictures';

/** A workbook is built whole in memory. */
export const MAX_WORKBOOK_ROWS = 100_000;
const MAX_STYLED_ROWS = 2_000;
/** In characters. The padding leaves room for the heading's filter button. */
const COLUMN_WIDTH = { min: 12, max: 48, padding: 4 };

const HEADING_STYLE = {
  fontWeight: 'bold',
  textColor: DOCUMENT_COLORS.page,
  backgroundColor: DOCUMENT_COLORS.accent,
  alignVertical: 'center',
  height: 24,
} satisfies CellObject;
const TOTAL_STYLE = {
  fontWeight: 'bold',
  backgroundColor: DOCUMENT_COLORS.accentTint,
} satisfies CellObject;
const NOTE_STYLE = { textColor: DOCUMENT_COLORS.muted, wrap: false } satisfies CellObject;

export class WorkbookSizeError extends Error {}

function listColumnWidths({ headings, rows, totals }: Grid): { width: number }[] {
  const measuredRows = [...rows, ...totals];
  return headings.map((heading, columnIndex) => {
    const maxLength = measuredRows.reduce(
      (length, row) => Math.max(length, row[columnIndex]?.text.length ?? 0),
      heading.length,
    );
    const width = Math.max(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.min);
    return { width: Math.min(width, COLUMN_WIDTH.max) };
  });
}

function buildSheet(grid: Grid, document: ExportDocument, pictures: Pictures): Sheet<FileContent> {
  const { language } = document;
  const images = listXlsxImages(grid, pictures);
  const rowStyle = {
    alignVertical: 'center',
    height: images.length > 0 ? PICTURE_ROW_HEIGHT : undefined,
  } satisfies CellObject;
  const createRow = (row: Grid['rows'][number], style: Omit<CellObject, 'type' | 'value'>) =>
    row.map((value) => ({ ...createXlsxCell(value, language), ...style }));
  const createTextRow = (texts: string[], style: Omit<CellObject, 'type' | 'value'>) =>
    createRow(
      texts.map((text) => ({ type: 'text', text })),
      style,
    );
  const dataRows =
    grid.rows.length > MAX_STYLED_ROWS && images.length === 0
      ? grid.rows.map((row) => row.map((value) => createUnstyledXlsxCell(value, language)))
      : grid.rows.map((row) => createRow(row, rowStyle));

  return {
    sheet: grid.name,
    data: [
      createTextRow(grid.headings, HEADING_STYLE),
      ...dataRows,
      [],
      ...grid.totals.map((row) => createRow(row, TOTAL_STYLE)),
      ...grid.notes.map((note) => createTextRow([note], NOTE_STYLE)),
    ],
    columns: listColumnWidths(grid),
    images: images.length > 0 ? images : undefined,
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: grid.rows.length + 1, column: grid.headings.length },
    },
    rightToLeft: language === 'he',
    orientation: 'landscape',
    printedPageHeader: {
      center: [document.title, document.mark?.text].filter(Boolean).join(' · '),
    },
    printedPageFooter: { center: document.formatPageLabel('&P', '&N') },
  };
}

export async function renderXlsx(
  document: ExportDocument,
  pictures: Pictures,
): Promise<Uint8Array> {
  const grids = buildGrids(document, { includePictures: true });
  const rowCount = grids.reduce((count, grid) => count + grid.rows.length, 0);
  if (rowCount > MAX_WORKBOOK_ROWS) {
    throw new WorkbookSizeError(`rowCount ${rowCount} exceeds ${MAX_WORKBOOK_ROWS}`);
  }

  const sheets = grids.map((grid) => buildSheet(grid, document, pictures));
  const workbook = writeXlsxFile(sheets, {
    features: [printedPageHeaderFooter],
  });
  return new Uint8Array(await workbook.toArrayBuffer());
}
