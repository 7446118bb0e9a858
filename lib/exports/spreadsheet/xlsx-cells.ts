import { getMinorDigits, toMajorUnits } from '@traklin/domain/money/currencies';
import type { Cell, CellObject } from 'write-excel-file/universal-single-thread';

import type { Language } from '@/lib/i18n/languages';

import type { Value } from '../model';

const DATE_FORMATS = { en: 'd mmm yyyy', he: 'dd/mm/yyyy' };
/** Only symbols that name one currency. The others are shown by their code. */
const CURRENCY_SYMBOLS: Record<string, string> = { ILS: '₪', USD: '$', EUR: '€', GBP: '£' };

function getCurrencyFormat(currency: string, language: Language): string {
  const minorDigits = getMinorDigits(currency);
  const digits = minorDigits === 0 ? '#,##0' : `#,##0.${'0'.repeat(minorDigits)}`;
  const symbol = CURRENCY_SYMBOLS[currency];
  if (language === 'he') return `${digits} "${symbol ?? currency}"`;
  return `"${symbol ?? `${currency} `}"${digits}`;
}

export function createXlsxCell(value: Value | null, language: Language): CellObject {
  if (value === null) return {};
  switch (value.type) {
    case 'picture':
      return {};
    case 'number':
      return { type: Number, value: value.number };
    case 'duration':
      return { type: Number, value: value.minutes / 60, format: '0.00' };
    case 'money':
      return {
        type: Number,
        value: toMajorUnits(value.amountMinor, value.currency),
        format: getCurrencyFormat(value.currency, language),
      };
    case 'date':
      return { type: Date, value: new Date(value.date), format: DATE_FORMATS[language] };
    case 'instant':
      return {
        type: Date,
        value: new Date(value.instant),
        format: `${DATE_FORMATS[language]} hh:mm`,
      };
    default:
      return {
        type: String,
        value: value.type === 'link' ? value.url : value.text,
        // Without an alignment, Excel aligns each cell by the script of its own text.
        align: language === 'he' ? 'right' : 'left',
        wrap: value.type !== 'link',
      };
  }
}

/** Keeps only number and date formats. The writer is several times slower for a styled cell. */
export function createUnstyledXlsxCell(value: Value | null, language: Language): Cell {
  if (value === null) return null;
  return value.type === 'text' ? value.text : createXlsxCell(value, language);
}
