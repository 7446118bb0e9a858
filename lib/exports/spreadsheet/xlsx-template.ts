import { strFromU8, unzipSync } from 'fflate';
import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeXlsxFile, {
  type FileContent,
  type Sheet,
} from 'write-excel-file/universal-single-thread';
import {
  findElement,
  getCellAddress,
  getChildElements,
  replaceElement,
  type FoundElement,
} from 'write-excel-file/utility';

import type { ExportDocument } from '../model';
import type { SheetPlan, WorkbookPlan } from './xlsx-plan';

/** A workbook that lacks only its cells and the bytes of its pictures. */
export interface WorkbookTemplate {
  files: Record<string, Uint8Array>;
  /** By the keys of `WorkbookPlan.stylesByKey`. */
  styleIds: Map<string, number>;
}

export function getWorksheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

function requireElement(xml: string, tagName: string): FoundElement {
  const element = findElement(xml, tagName);
  if (!element) throw new Error(`The worksheet template has no <${tagName}> element`);
  return element;
}

function getSheetOptions({ grid, columnWidths, images }: SheetPlan, document: ExportDocument) {
  return {
    sheet: grid.name,
    columns: columnWidths.map((width) => ({ width })),
    images: images.length > 0 ? images : undefined,
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: grid.rowCount + 1, column: grid.headings.length },
    },
    rightToLeft: document.language === 'he',
    orientation: 'landscape' as const,
    printedPageHeader: {
      center: [document.title, document.mark?.text].filter(Boolean).join(' · '),
    },
    printedPageFooter: { center: document.formatPageLabel('&P', '&N') },
  };
}

/** Each sheet has one row, with a sample cell per style, from which the style ids are read. */
export async function createWorkbookTemplate(
  { sheets, stylesByKey }: WorkbookPlan,
  document: ExportDocument,
): Promise<WorkbookTemplate> {
  const sampleRow = [...stylesByKey.values()].map((style) =>
    style.format ? { ...style, type: Number, value: 0 } : { ...style, type: String, value: 'text' },
  );
  const workbook = writeXlsxFile(
    sheets.map((sheet): Sheet<FileContent> => ({
      ...getSheetOptions(sheet, document),
      data: [sampleRow],
    })),
    { fontFamily: 'Calibri', fontSize: 11, features: [printedPageHeaderFooter] },
  );
  const files = unzipSync(new Uint8Array(await workbook.toArrayBuffer()));

  const xml = strFromU8(files[getWorksheetPath(0)] ?? new Uint8Array());
  const sampleCells = getChildElements(xml, requireElement(xml, 'row'));
  const styleIds = new Map(
    [...stylesByKey.keys()].map((styleKey, cellIndex) => [
      styleKey,
      Number(sampleCells[cellIndex]?.openingTagAttributes.s),
    ]),
  );
  return { files, styleIds };
}

/** Returns the parts of a worksheet in which `rowElements` replace the template's sample row. */
export function* fillWorksheet(
  templateFile: Uint8Array,
  { grid, rowCount }: SheetPlan,
  rowElements: Iterable<string>,
): Generator<string> {
  const templateXml = strFromU8(templateFile);
  const dimension = `<dimension ref="A1:${getCellAddress(rowCount - 1, grid.headings.length - 1)}"/>`;
  const xml = replaceElement(templateXml, requireElement(templateXml, 'dimension'), dimension);
  const sheetData = requireElement(xml, 'sheetData');

  yield xml.slice(0, sheetData.openingTagEndIndex + 1);
  yield* rowElements;
  yield xml.slice(sheetData.closingTagStartIndex);
}
