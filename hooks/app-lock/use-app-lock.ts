import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDevice } from '@/hooks/use-device';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { createAppLock } from '@/lib/app-lock/app-lock';
import { selectIsSignedIn } from '@/store/session/selectors';

/** Runs the app lock. Mount it once, after the session and preferences have loaded. */
export function useAppLock() {
  const { t } = useTranslation();
  const { screenLock, system, crashReporter } = useDevice();
  const isEnabled = useStoreSelector(
    (state) => state.preferences.isAppLockEnabled && selectIsSignedIn(state),
  );
  const [appLock] = useState(() => createAppLock({ screenLock, isEnabled }));
  const status = useSyncExternalStore(appLock.subscribe, appLock.getStatus);

  function requestUnlock() {
    void appLock.requestUnlock({ message: t('appLock.prompt'), cancelLabel: t('common.cancel') });
  }

  useEffect(() => system.onAppStateChange(appLock.handleAppStateChange), [system, appLock]);

  useEffect(() => {
    appLock.setEnabled(isEnabled);
    screenLock.setAppSwitcherPrivacy(isEnabled).catch(crashReporter.captureError);
  }, [appLock, screenLock, crashReporter, isEnabled]);

  const handleLock = useEffectEvent(() => {
    Keyboard.dismiss();
    requestUnlock();
  });

  useEffect(() => {
    if (status === 'locked') handleLock();
  }, [status]);

  return { status, requestUnlock };
}
