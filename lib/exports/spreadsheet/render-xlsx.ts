import type { ExportDocument, Pictures } from '../model';
import { runInSlices } from '../run-in-slices';
import { buildGrids, iterateGridRows, type GridRow } from './grid';
import { createCellRenderer } from './xlsx-cells';
import { PICTURE_ROW_HEIGHT, resolveImageContent } from './xlsx-pictures';
import { planWorkbook, type SheetPlan } from './xlsx-plan';
import {
  createWorkbookTemplate,
  fillWorksheet,
  getWorksheetPath,
  type WorkbookTemplate,
} from './xlsx-template';
import { createZipWriter } from './zip-writer';

/** The compressed file and the index of its distinct strings are held in memory. */
export const MAX_WORKBOOK_ROWS = 250_000;
const ROWS_PER_PROGRESS_REPORT = 1_000;
const HEADING_ROW_HEIGHT = 24;
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

export class WorkbookSizeError extends Error {}

interface RenderOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

function sumRowCounts(sheets: { rowCount: number }[]): number {
  return sheets.reduce((sum, sheet) => sum + sheet.rowCount, 0);
}

function getRowHeight({ kind }: GridRow, { images }: SheetPlan): number | undefined {
  if (kind === 'heading') return HEADING_ROW_HEIGHT;
  return kind === 'data' && images.length > 0 ? PICTURE_ROW_HEIGHT : undefined;
}

function* writeWorkbook(
  { files, styleIds }: WorkbookTemplate,
  sheets: SheetPlan[],
  pictures: Pictures,
  onProgress: RenderOptions['onProgress'],
): Generator<void, Uint8Array> {
  const zip = createZipWriter();
  const { renderRow, renderSharedStrings } = createCellRenderer(styleIds);
  const sheetsByPath = new Map(sheets.map((sheet, index) => [getWorksheetPath(index), sheet]));
  let writtenRowCount = 0;

  function* renderRows(sheet: SheetPlan): Generator<string> {
    let rowIndex = 0;
    for (const row of iterateGridRows(sheet.grid)) {
      yield renderRow(row, rowIndex, getRowHeight(row, sheet));
      rowIndex += 1;
      writtenRowCount += 1;
      if (writtenRowCount % ROWS_PER_PROGRESS_REPORT === 0) {
        onProgress?.(writtenRowCount / sumRowCounts(sheets));
      }
    }
  }

  for (const [path, file] of Object.entries(files)) {
    const sheet = sheetsByPath.get(path);
    if (sheet) {
      yield* zip.addTextFile(path, fillWorksheet(file, sheet, renderRows(sheet)));
    } else if (path.startsWith('xl/media/')) {
      zip.addFile(path, resolveImageContent(file, pictures), { isCompressible: false });
    } else if (path !== SHARED_STRINGS_PATH) {
      zip.addFile(path, file);
    }
    yield;
  }
  yield* zip.addTextFile(SHARED_STRINGS_PATH, renderSharedStrings());
  return zip.finishArchive();
}

/**
 * write-excel-file builds a whole workbook in memory in one synchronous call, so it writes only a
 * template, into which the rows are streamed. Resolves to null when `signal` was aborted.
 */
export async function renderXlsx(
  document: ExportDocument,
  pictures: Pictures,
  { signal, onProgress }: RenderOptions = {},
): Promise<Uint8Array | null> {
  const grids = buildGrids(document, { includePictures: true });
  const rowCount = sumRowCounts(grids);
  if (rowCount > MAX_WORKBOOK_ROWS) {
    throw new WorkbookSizeError(`rowCount ${rowCount} exceeds ${MAX_WORKBOOK_ROWS}`);
  }

  const plan = await runInSlices(planWorkbook(grids, document.language, pictures), signal);
  if (!plan) return null;
  const template = await createWorkbookTemplate(plan, document);
  return runInSlices(writeWorkbook(template, plan.sheets, pictures, onProgress), signal);
}
