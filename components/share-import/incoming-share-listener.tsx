import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePendingSharedText } from '@/hooks/share-import/use-shared-text';

/** Opens share import for a pending share. It mounts at sign-in, which resumes an earlier share. */
export function IncomingShareListener() {
  const sharedText = usePendingSharedText();

  useEffect(() => {
    if (sharedText !== null) router.push('/share-import');
  }, [sharedText]);

  return null;
}
