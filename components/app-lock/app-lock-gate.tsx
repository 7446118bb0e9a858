import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '@/components/ui/inert-view';
import { useAppLock } from '@/hooks/app-lock/use-app-lock';
import { AppLockedContext } from '@/hooks/app-lock/use-is-app-locked';

import { LockScreen } from './lock-screen';

/** Hides `children` without unmounting them, so that a half-filled form or a call survives. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { status, requestUnlock } = useAppLock();
  const isHidden = status !== 'unlocked';

  return (
    <>
      <InertView isInert={isHidden} style={[styles.content, isHidden && styles.hidden]}>
        <AppLockedContext value={isHidden}>{children}</AppLockedContext>
      </InertView>
      {/* Android also reports `background` under a picker or a permission prompt. */}
      {status === 'locked' && <LockScreen onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
