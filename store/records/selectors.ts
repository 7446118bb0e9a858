import type { RecordFilter, RecordReader } from '@traklin/domain/core/record-reader';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '@traklin/domain/records';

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

/** False during a launch while one of `kinds` is still being read from storage and looks empty. */
export function selectAreRecordsLoaded(
  state: RootState,
  kinds: readonly RecordKind[] = RECORD_KINDS,
): boolean {
  return !state.replica.snapshot.unloadedKinds.some((kind) => kinds.includes(kind));
}

export function selectHasSynced(state: RootState): boolean {
  return state.replica.snapshot.cursor !== null;
}

/** The instant of the last successful pull. */
export function selectLastSyncedAt(state: RootState): string | null {
  return state.replica.snapshot.syncedAt;
}
