import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '@/components/ui/inert-view';
import { useAppLock } from '@/hooks/app-lock/use-app-lock';
import { AnnouncementsEnabledContext } from '@/hooks/use-announcement';

import { LockScreen } from './lock-screen';

/** Hides `children` without unmounting them, so that a half-filled form or a call survives. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { status, requestUnlock } = useAppLock();
  const isHidden = status !== 'unlocked';

  return (
    <>
      <InertView isInert={isHidden} style={[styles.content, isHidden && styles.hidden]}>
        <AnnouncementsEnabledContext value={!isHidden}>{children}</AnnouncementsEnabledContext>
      </InertView>
      {isHidden && <LockScreen onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
