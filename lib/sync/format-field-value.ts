import type { User, WorkingInterval } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';
import type { Call } from '@traklin/domain/calls/records';
import { addDays } from '@traklin/domain/core/dates';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { InvoiceLine } from '@traklin/domain/invoices/records';
import type { ItemStatus } from '@traklin/domain/items/records';
import { PROJECT_STATUSES } from '@traklin/domain/projects/records';
import type { TFunction } from 'i18next';

import { getCountryName } from '@/lib/format/countries';
import type { Formats } from '@/lib/format/formats';
import { getZoneCity } from '@/lib/format/time-zones';

import { FIELD_TYPES, type FieldName } from './entry-fields';
import { getRecordLabel } from './record-label';

const REFERENCE_SUNDAY = '2023-01-01';

interface ValueContext {
  t: TFunction;
  language: Language;
  formats: Formats;
  records: RecordReader;
  currency: string;
}

function formatStatus(status: unknown, t: TFunction): string {
  const projectStatus = PROJECT_STATUSES.find((candidate) => candidate === status);
  // A time-off decision is `approved` or `rejected`, which are also item statuses.
  return projectStatus
    ? t(`projects.statuses.${projectStatus}`)
    : t(`items.statuses.${status as ItemStatus}`);
}

function formatLanguage(locale: User['locale'], t: TFunction): string {
  return locale === 'system' ? t('sync.values.systemLanguage') : t(`common.languages.${locale}`);
}

function formatWorkingInterval(interval: WorkingInterval, formats: Formats): string {
  const { weekday, startMinute, endMinute } = interval;
  return formats.joinParts(
    formats.formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekdayShort'),
    `${formats.formatMinuteOfDay(startMinute)}–${formats.formatMinuteOfDay(endMinute)}`,
  );
}

function formatPresentValue(field: FieldName, value: unknown, context: ValueContext): string {
  const { t, language, formats, records, currency } = context;
  switch (FIELD_TYPES[field]) {
    case 'integer':
      return formats.formatNumber(Number(value));
    case 'count':
      return formats.formatNumber((value as unknown[]).length);
    case 'amount':
      return formats.formatMoney(Number(value), currency);
    case 'basisPoints':
      return formats.formatBasisPoints(Number(value));
    case 'date':
      return formats.formatDate(String(value));
    case 'instant':
      return formats.formatDateTime(String(value));
    case 'boolean':
      return t(value ? 'sync.values.yes' : 'sync.values.no');
    case 'project':
    case 'room':
    case 'assignee':
    case 'reference':
      return getRecordLabel(records, value) || t('sync.values.deleted');
    case 'people':
      return formats.joinParts(...(value as string[]).map((id) => getRecordLabel(records, id)));
    case 'timeZone':
      return getZoneCity(String(value), language);
    case 'country':
      return getCountryName(String(value), language);
    case 'weekStart':
      return t(
        value === 'sun' ? 'account.studio.sundayToThursday' : 'account.studio.mondayToFriday',
      );
    case 'callMedium':
      return t(`calls.media.${value as Call['medium']}`);
    case 'status':
      return formatStatus(value, t);
    case 'language':
      return formatLanguage(value as User['locale'], t);
    case 'invoiceLines':
      return (value as InvoiceLine[])
        .map((line) =>
          formats.joinParts(line.description, formats.formatMoney(line.amountMinor, currency)),
        )
        .join('\n');
    case 'workingHours':
      return (value as WorkingInterval[])
        .map((interval) => formatWorkingInterval(interval, formats))
        .join('\n');
    default:
      return String(value);
  }
}

export function formatFieldValue(field: FieldName, value: unknown, context: ValueContext): string {
  const isAbsent = value === null || value === undefined;
  return (!isAbsent && formatPresentValue(field, value, context)) || context.t('sync.values.empty');
}
