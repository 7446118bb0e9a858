import type { Studio, User } from '@traklin/domain/account/records';
import { getDateInZone } from '@traklin/domain/core/dates';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import { isStaff } from '@traklin/domain/core/roles';

import { getFormats } from '@/lib/format/formats';
import { getTranslator } from '@/lib/i18n/instances';
import { resolveLocale } from '@/lib/i18n/languages';
import type { exportsTexts } from '@/locales/en/exports';

import type { ExportDocument, Field } from '../model';
import type { ExportOptions } from '../options';
import { createLocalizedValues } from './values';

/** The exporter's own copy of the studio's data. */
export interface ExportSource {
  records: RecordReader;
  user: User;
  studio: Studio;
  now: string;
  lastSyncedAt: string | null;
  /** The phone's, which select the regional format of dates and amounts. */
  languageTags?: string[];
}

export type FieldKey = keyof typeof exportsTexts.fields;

export function createDocumentContext(source: ExportSource, options: ExportOptions) {
  const t = getTranslator(options.language);
  const formats = getFormats(
    options.language,
    resolveLocale(options.language, source.languageTags ?? []),
  );
  return {
    ...source,
    ...createLocalizedValues(t, formats),
    t,
    formats,
    today: getDateInZone(source.now, source.studio.timeZone),
    options: isStaff(source.user) ? options : { ...options, audience: 'client' as const },
    createField: (key: FieldKey, style?: Omit<Field, 'key' | 'label'>): Field => ({
      key,
      label: t(`exports.fields.${key}`),
      ...style,
    }),
  };
}

export type DocumentContext = ReturnType<typeof createDocumentContext>;

/** What a builder returns; `buildDocument` fills in the rest. */
export type DocumentContent = Pick<ExportDocument, 'subject' | 'blocks'> &
  Partial<Omit<ExportDocument, 'language' | 'syncNote' | 'continuedLabel' | 'formatPageLabel'>>;

export function formatTaxNumber({ t }: DocumentContext, taxNumber: string): string {
  return taxNumber && t('exports.taxNumber', { taxNumber });
}

export function buildLetterhead(
  context: DocumentContext,
  { name, address, taxNumber }: Pick<Studio, 'name' | 'address' | 'taxNumber'>,
): ExportDocument['letterhead'] {
  const { phone, logoFileId } = context.studio;
  const details = [phone, formatTaxNumber(context, taxNumber)].filter(Boolean);
  return { name, address, details, logoFileId };
}
