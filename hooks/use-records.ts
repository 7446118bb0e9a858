import type { RecordFilter } from '@traklin/domain/core/record-reader';
import type { RecordKind, RecordOf } from '@traklin/domain/records';

import { selectAreRecordsLoaded, selectRecord, selectRecords } from '@/store/records/selectors';

import { useStoreSelector } from './use-store-selector';

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordOf<Kind> | undefined {
  return useStoreSelector((state) => selectRecord(state, kind, id));
}

/** Returns the same array, in unspecified order, until a record that matches `filter` changes. */
export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  filter?: RecordFilter<Kind>,
): readonly RecordOf<Kind>[] {
  return useStoreSelector((state) => selectRecords(state, kind, filter));
}

export function useAreRecordsLoaded(): boolean {
  return useStoreSelector(selectAreRecordsLoaded);
}
