import type { RecordFilter, RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordKind, RecordOf } from '@traklin/domain/records';

import type { RootState } from '@/store/root-reducer';

/** The reader's reference changes whenever any record does. */
export function selectRecordReader(state: RootState): RecordReader {
  return state.overlay.reader;
}

export function selectRecord<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string | null | undefined,
): RecordOf<Kind> | undefined {
  return id ? state.overlay.reader.get(kind, id) : undefined;
}

/** Returns the same array, in unspecified order, until a record that matches `filter` changes. */
export function selectRecords<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  filter?: RecordFilter<Kind>,
): readonly RecordOf<Kind>[] {
  return state.overlay.reader.list(kind, filter);
}

/** False while a large replica is read at launch. Only studios, users and projects are present. */
export function selectAreRecordsLoaded(state: RootState): boolean {
  return state.replica.snapshot.unloadedKinds.length === 0;
}

export function selectHasSynced(state: RootState): boolean {
  return state.replica.snapshot.cursor !== null;
}

/** The instant of the last successful pull. */
export function selectLastSyncedAt(state: RootState): string | null {
  return state.replica.snapshot.syncedAt;
}
