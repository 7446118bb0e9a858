import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsAppLocked } from '@/hooks/app-lock/use-is-app-locked';
import { useCurrentUser } from '@/hooks/use-account';
import { useDevice } from '@/hooks/use-device';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { selectUnreadMessages } from '@/store/messages/selectors';

/** Moves the user's read marker to the newest message while the thread is on screen. */
export function useMarkRead(threadId: string): void {
  const { system } = useDevice();
  const userId = useCurrentUser().id;
  const submitWrite = useWrite();
  const isFocused = useIsFocused();
  const isLocked = useIsAppLocked();
  const appState = useSyncExternalStore(system.onAppStateChange, system.getAppState);
  const readUpTo = useStoreSelector(
    (state) => selectUnreadMessages(state, threadId, userId).at(-1)?.sentAt,
  );
  const isOnScreen = isFocused && appState === 'active' && !isLocked;

  useEffect(() => {
    if (!isOnScreen || !readUpTo) return;
    // After a failure the messages stay unread, and the next visit tries again.
    submitWrite('markThreadRead', { id: threadId, readUpTo }).catch(() => undefined);
  }, [isOnScreen, readUpTo, submitWrite, threadId]);
}
