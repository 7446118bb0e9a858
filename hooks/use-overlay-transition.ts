import { createContext, use, useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useBackButton } from './use-back-button';

export const OVERLAY_DURATION_MS = 240;

export const OverlayStateContext = createContext({ isClosing: false, isTopmost: false });

/**
 * Returns the enclosing overlay's progress, from 0 (closed) to 1 (open). Android's back button
 * calls `onDismiss` while the overlay is topmost.
 */
export function useOverlayTransition(onDismiss: () => void) {
  const { isClosing, isTopmost } = use(OverlayStateContext);
  const progress = useSharedValue(0);
  useBackButton(isTopmost, onDismiss);

  useEffect(() => {
    const timing = { duration: OVERLAY_DURATION_MS, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(isClosing ? 0 : 1, timing));
  }, [isClosing, progress]);

  return progress;
}
