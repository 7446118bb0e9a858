import { toMajorUnits } from '@traklin/domain/money/currencies';
import {
  convertDateToSerialNumber,
  escapeXString,
  getCellAddress,
  sanitizeTextContent,
} from 'write-excel-file/utility';

import type { Value } from '../model';
import type { GridRow } from './grid';
import { getWallClockDate } from './wall-clock';
import { getStyleKey } from './xlsx-styles';

/** Returns null for a value that is stored as text. */
function getCellNumber(value: Value): number | null {
  switch (value.type) {
    case 'number':
      return value.number;
    case 'duration':
      return value.minutes / 60;
    case 'money':
      return toMajorUnits(value.amountMinor, value.currency);
    case 'date':
      return convertDateToSerialNumber(new Date(value.date));
    case 'instant':
      return convertDateToSerialNumber(getWallClockDate(value.instant, value.timeZone));
    default:
      return null;
  }
}

/** Renders the cells of one workbook. Text is stored in the shared strings, never as a formula. */
export function createCellRenderer(styleIds: ReadonlyMap<string, number>) {
  const stringIndexes = new Map<string, number>();

  function renderCell(value: Value | null, attributes: string): string {
    if (value === null || value.type === 'picture') return `<c ${attributes}/>`;
    const number = getCellNumber(value);
    if (number !== null) return `<c ${attributes}><v>${number}</v></c>`;
    if (!stringIndexes.has(value.text)) stringIndexes.set(value.text, stringIndexes.size);
    return `<c ${attributes} t="s"><v>${stringIndexes.get(value.text)}</v></c>`;
  }

  /** A row without `height` fits its text. */
  function renderRow({ kind, cells }: GridRow, rowIndex: number, height?: number): string {
    const cellElements = cells.map((value, columnIndex) => {
      if (value === null && kind === 'data') return '';
      const styleId = styleIds.get(getStyleKey(value, kind));
      return renderCell(value, `r="${getCellAddress(rowIndex, columnIndex)}" s="${styleId}"`);
    });
    const heightAttributes = height ? ` ht="${height}" customHeight="1"` : '';
    return `<row r="${rowIndex + 1}"${heightAttributes}>${cellElements.join('')}</row>`;
  }

  /** Must follow the last call of `renderRow`. */
  function* renderSharedStrings(): Generator<string> {
    yield '<?xml version="1.0" encoding="UTF-8"?>';
    yield '<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">';
    for (const text of stringIndexes.keys()) {
      yield `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;
    }
    yield '</sst>';
  }

  return { renderRow, renderSharedStrings };
}
