import type { Language } from '@traklin/domain/account/session';
import type { CellObject, Image } from 'write-excel-file/universal-single-thread';

import type { Pictures } from '../model';
import { iterateGridRows, type Grid } from './grid';
import { createXlsxImage } from './xlsx-pictures';
import { getCellStyle, getStyleKey } from './xlsx-styles';

/** In characters. The padding leaves room for the heading's filter button. */
const COLUMN_WIDTH = { min: 12, max: 48, padding: 4 };

export interface SheetPlan {
  grid: Grid;
  /** Includes headings, totals and notes. */
  rowCount: number;
  columnWidths: number[];
  images: Image[];
}

export interface WorkbookPlan {
  sheets: SheetPlan[];
  stylesByKey: Map<string, CellObject>;
}

function fitColumnWidth(text: string, currentWidth = COLUMN_WIDTH.min): number {
  return Math.min(Math.max(currentWidth, text.length + COLUMN_WIDTH.padding), COLUMN_WIDTH.max);
}

/** Collects what must be known before the first cell is written. Yields after each row. */
export function* planWorkbook(
  grids: Grid[],
  language: Language,
  pictures: Pictures,
): Generator<void, WorkbookPlan> {
  const sheets = grids.map((grid): SheetPlan => ({
    grid,
    rowCount: 0,
    columnWidths: [],
    images: [],
  }));
  const stylesByKey = new Map<string, CellObject>();

  for (const sheet of sheets) {
    const { columnWidths, images } = sheet;
    for (const { kind, cells } of iterateGridRows(sheet.grid)) {
      sheet.rowCount += 1;
      cells.forEach((value, columnIndex) => {
        const styleKey = getStyleKey(value, kind);
        if (!stylesByKey.has(styleKey)) {
          stylesByKey.set(styleKey, getCellStyle(value, kind, language));
        }
        if (value && kind !== 'note') {
          columnWidths[columnIndex] = fitColumnWidth(value.text, columnWidths[columnIndex]);
        }
        if (value?.type === 'picture' && value.fileId !== null) {
          const anchor = { row: sheet.rowCount, column: columnIndex + 1 };
          const image = createXlsxImage(value.fileId, pictures, anchor);
          if (image) images.push(image);
        }
      });
      yield;
    }
  }
  return { sheets, stylesByKey };
}
