import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import type { RecordKind, RecordOf } from '@traklin/domain/records';
import type { ParseKeys } from 'i18next';

import type { exportDataTexts } from '@/locales/en/export-data';

import type { DataSheet, Value } from '../../model';
import type { DocumentContext, FieldKey } from '../context';
import { createText } from '../values';

/** The getter of each column's value, by the key of its heading, in column order. */
type Columns<Entry> = { [Key in FieldKey]?: (entry: Entry) => Value | null };

/**
 * Adds the constructors of the studio data's sheets and cells. No page shows these cells, so the
 * `text` of a typed one only sizes its column and is not localized, which would be slow.
 */
export function createDataContext(context: DocumentContext) {
  const { records, studio, t } = context;
  const createLabel = weakMapMemoize((key: ParseKeys) => createText(t(key)));
  const getUserName = (userId: string) => records.get('users', userId)?.displayName ?? userId;

  function buildSheet<Entry>(
    nameKey: keyof typeof exportDataTexts.recordKinds,
    entries: readonly Entry[],
    columns: Columns<Entry>,
  ): DataSheet {
    const getters = Object.values(columns);
    return {
      type: 'dataSheet',
      name: t(`exports.recordKinds.${nameKey}`),
      headings: (Object.keys(columns) as FieldKey[]).map((key) => t(`exports.fields.${key}`)),
      rowCount: entries.length,
      *iterateRows() {
        for (const entry of entries) yield getters.map((getValue) => getValue(entry));
      },
    };
  }

  /** The last column is the record's id. */
  function buildRecordSheet<Kind extends RecordKind>(
    kind: Kind,
    getSortKey: (record: RecordOf<Kind>) => string,
    columns: Columns<RecordOf<Kind>>,
  ): DataSheet {
    const sortedRecords = [...records.list(kind)].sort((first, second) =>
      compareStrings(getSortKey(first), getSortKey(second)),
    );
    return buildSheet(kind, sortedRecords, { ...columns, id: ({ id }) => createText(id) });
  }

  return {
    ...context,
    buildSheet,
    buildRecordSheet,
    createLabel,
    createBoolean: (isTrue: boolean) => createLabel(isTrue ? 'exports.yes' : 'exports.no'),
    createNumber: (number: number | null): Value | null =>
      number === null ? null : { type: 'number', text: String(number), number },
    createAmount: (amountMinor: number | null | undefined, currency?: string): Value | null =>
      typeof amountMinor === 'number' && currency
        ? { type: 'money', text: `${currency} ${amountMinor}`, amountMinor, currency }
        : null,
    createDate: (date: string | null): Value | null =>
      date ? { type: 'date', text: date, date } : null,
    createInstant: (instant: string | null): Value | null =>
      instant
        ? { type: 'instant', text: 'YYYY-MM-DD HH:mm', instant, timeZone: studio.timeZone }
        : null,
    createName: (kind: 'projects' | 'rooms' | 'items' | 'files', id: string | null) =>
      createText(id && records.get(kind, id)?.name),
    createUserName: (userId: string | null) => createText(userId && getUserName(userId)),
    createUserNames: (userIds: string[]) => createText(userIds.map(getUserName).join(', ')),
  };
}

export type DataContext = ReturnType<typeof createDataContext>;
