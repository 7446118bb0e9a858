import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False behind the app lock, where an incoming banner must not be read aloud. */
export const AnnouncementsEnabledContext = createContext(true);

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  const isEnabled = use(AnnouncementsEnabledContext);

  useEffect(() => {
    if (message && isEnabled) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isEnabled]);
}
