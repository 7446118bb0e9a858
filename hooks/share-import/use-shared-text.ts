import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDevice } from '@/hooks/use-device';

/** Returns the text that another app has shared and that no screen has consumed yet. */
export function usePendingSharedText(): string | null {
  const { incomingShares } = useDevice();
  return useSyncExternalStore(incomingShares.onChange, incomingShares.getSharedText);
}

/** Consumes the text that was pending at mount, so that a later share opens a screen of its own. */
export function useConsumedSharedText(): string | null {
  const { incomingShares } = useDevice();
  const [sharedText] = useState(incomingShares.getSharedText);

  useEffect(() => {
    if (sharedText !== null) incomingShares.clearSharedText();
  }, [incomingShares, sharedText]);

  return sharedText;
}
