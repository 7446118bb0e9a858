import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useDevice } from '@/hooks/use-device';
import { useAppStore } from '@/hooks/use-store-selector';
import type { ExportSource } from '@/lib/exports/documents/context';
import { selectLastSyncedAt, selectRecordReader } from '@/store/records/selectors';

/** Returns a function that takes a snapshot of the records, unsent edits included. */
export function useExportSource(): () => ExportSource {
  const { system } = useDevice();
  const store = useAppStore();
  const user = useCurrentUser();
  const studio = useStudio();

  return () => ({
    records: selectRecordReader(store.getState()),
    lastSyncedAt: selectLastSyncedAt(store.getState()),
    now: new Date().toISOString(),
    languageTags: system.getLanguageTags(),
    user,
    studio,
  });
}
