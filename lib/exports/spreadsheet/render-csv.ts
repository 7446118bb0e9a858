import { toMajorUnits } from '@traklin/domain/money/currencies';
import { stringify } from 'csv-stringify/browser/esm/sync';

import type { ExportDocument, Value } from '../model';
import { buildGrids, iterateGridRows } from './grid';

/** Amounts are passed as numbers, because `escape_formulas` would prefix the string `-450`. */
function getCsvValue(value: Value | null): string | number {
  if (value === null) return '';
  switch (value.type) {
    case 'number':
      return value.number;
    case 'duration':
      return Math.round((value.minutes / 60) * 100) / 100;
    case 'money':
      return toMajorUnits(value.amountMinor, value.currency);
    case 'date':
      return value.date;
    case 'link':
      return value.url;
    default:
      return value.text;
  }
}

/** Renders the document's main table. The byte order mark makes Excel read the file as UTF-8. */
export function renderCsv(document: ExportDocument): Uint8Array {
  const [grid] = buildGrids(document, { includePictures: false });
  if (!grid) throw new Error(`Document "${document.title}" has no table to render as CSV`);

  const rows = Array.from(iterateGridRows(grid), ({ cells }) =>
    grid.headings.map((_heading, columnIndex) => getCsvValue(cells[columnIndex] ?? null)),
  );
  // Excel splits on semicolons in some regions, where an unquoted `a;=1` would start a formula.
  const text = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
  return new TextEncoder().encode(text);
}
