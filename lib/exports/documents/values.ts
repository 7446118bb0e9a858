import { weakMapMemoize } from '@reduxjs/toolkit';
import type { InvoiceStatus } from '@traklin/domain/invoices/records';
import type { ItemStatus } from '@traklin/domain/items/records';
import type { Money } from '@traklin/domain/money/totals';
import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/colors';
import { INVOICE_STATUS_TONES, ITEM_STATUS_TONES } from '@/constants/status-tones';
import type { Formats } from '@/lib/format/formats';

import type { Fact, Value } from '../model';

const MINUS_SIGN = '\u2212';

export function createText(text: string | null | undefined): Value | null {
  return text ? { type: 'text', text } : null;
}

/** Unlike plain text, a paragraph keeps its line breaks on a page. */
export function createParagraph(text: string | null | undefined): Value | null {
  return text ? { type: 'paragraph', text } : null;
}

/** A page shows only the host of `url`. */
export function createLink(url: string | null): Value | null {
  const host = url && /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1];
  return host ? { type: 'link', text: host, url } : null;
}

export function createDuration(minutes: number): Value {
  const text = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  return { type: 'duration', text, minutes };
}

/** Returns a list of one fact, or an empty list when no value is present. */
export function createFact(label: string, optionalValues: (Value | null)[], grow?: number): Fact[] {
  const values = optionalValues.filter((value) => value !== null);
  return values.length > 0 ? [{ label, values, grow }] : [];
}

/**
 * Returns the constructors of values whose text depends on the document's language. Those whose
 * arguments repeat from row to row are memoized, because translation and Intl are slow on a phone.
 */
export function createLocalizedValues(t: TFunction, formats: Formats) {
  return {
    createNumber: weakMapMemoize((number: number, tone?: Tone): Value => ({
      type: 'number',
      text: formats.formatNumber(number),
      number,
      tone,
    })),
    createDayCount: weakMapMemoize((count: number | null): Value | null =>
      count === null
        ? null
        : { type: 'number', text: t('common.dayCount', { count }), number: count },
    ),
    createMoney: (money: Money | null): Value | null =>
      money && {
        type: 'money',
        text: formats.formatMoney(money.amountMinor, money.currency).replace('-', MINUS_SIGN),
        ...money,
      },
    createDate: weakMapMemoize((date: string | null): Value | null =>
      date === null ? null : { type: 'date', text: formats.formatDate(date), date },
    ),
    createItemStatus: weakMapMemoize((status: ItemStatus): Value => ({
      type: 'status',
      text: t(`items.statuses.${status}`),
      tone: ITEM_STATUS_TONES[status],
    })),
    createInvoiceStatus: weakMapMemoize((status: InvoiceStatus): Value => ({
      type: 'status',
      text: t(`invoices.status.${status}`),
      tone: INVOICE_STATUS_TONES[status],
    })),
  };
}
