import type { Language } from '@traklin/domain/account/session';
import { getMinorDigits } from '@traklin/domain/money/currencies';
import type { CellObject } from 'write-excel-file/universal-single-thread';

import { DOCUMENT_COLORS } from '../colors';
import type { Value } from '../model';
import type { GridRow } from './grid';

const DATE_FORMATS = { en: 'd mmm yyyy', he: 'dd/mm/yyyy' };
/** Only symbols that name one currency. The others are shown by their code. */
const CURRENCY_SYMBOLS: Record<string, string> = { ILS: '₪', USD: '$', EUR: '€', GBP: '£' };

const { page, accent, accentTint, muted } = DOCUMENT_COLORS;
const ROW_STYLES = {
  heading: { fontWeight: 'bold', textColor: page, backgroundColor: accent },
  data: {},
  total: { fontWeight: 'bold', backgroundColor: accentTint },
  note: { textColor: muted, wrap: false },
} satisfies Record<GridRow['kind'], CellObject>;

function getCurrencyFormat(currency: string, language: Language): string {
  const minorDigits = getMinorDigits(currency);
  const digits = minorDigits === 0 ? '#,##0' : `#,##0.${'0'.repeat(minorDigits)}`;
  const symbol = CURRENCY_SYMBOLS[currency];
  if (language === 'he') return `${digits} "${symbol ?? currency}"`;
  return `"${symbol ?? `${currency} `}"${digits}`;
}

function getValueStyle(value: Value | null, language: Language): CellObject {
  switch (value?.type) {
    case 'number':
      return {};
    case 'duration':
      return { format: '0.00' };
    case 'money':
      return { format: getCurrencyFormat(value.currency, language) };
    case 'date':
      return { format: DATE_FORMATS[language] };
    case 'instant':
      return { format: `${DATE_FORMATS[language]} hh:mm` };
    default:
      // Without an alignment, Excel aligns each cell by the script of its own text.
      return { align: language === 'he' ? 'right' : 'left', wrap: value?.type !== 'link' };
  }
}

/** Cells with equal keys have equal styles. */
export function getStyleKey(value: Value | null, rowKind: GridRow['kind']): string {
  return `${rowKind}/${value?.type === 'money' ? value.currency : value?.type}`;
}

export function getCellStyle(
  value: Value | null,
  rowKind: GridRow['kind'],
  language: Language,
): CellObject {
  return { alignVertical: 'center', ...getValueStyle(value, language), ...ROW_STYLES[rowKind] };
}
