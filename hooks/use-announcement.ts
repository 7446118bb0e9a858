import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsAppLocked } from './app-lock/use-is-app-locked';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  const isLocked = useIsAppLocked();

  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
