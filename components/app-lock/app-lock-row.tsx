import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/hooks/use-device';
import { usePreferences } from '@/hooks/use-preferences';
import { useWrite } from '@/hooks/use-write';

/** Checks again on each return to the app, since the user may have come from system settings. */
function useIsScreenLockSetUp(): boolean | undefined {
  const { screenLock, system } = useDevice();
  const [isSetUp, setIsSetUp] = useState<boolean>();

  useEffect(() => {
    const checkScreenLock = () => void screenLock.isSetUp().then(setIsSetUp);
    checkScreenLock();
    return system.onAppStateChange(checkScreenLock);
  }, [screenLock, system]);

  return isSetUp;
}

export function AppLockRow() {
  const { t } = useTranslation();
  const { screenLock } = useDevice();
  const { preferences, updatePreferences } = usePreferences();
  const { runAction, isPending } = useAction();
  const submitWrite = useWrite();
  const isSetUp = useIsScreenLockSetUp();

  async function setLockEnabled(isEnabled: boolean) {
    if (!isEnabled) {
      const prompt = { message: t('appLock.turnOffPrompt'), cancelLabel: t('common.cancel') };
      if ((await screenLock.requestUnlock(prompt)) === 'failed') return;
    }
    updatePreferences({ isAppLockEnabled: isEnabled });
    await submitWrite('updateMe', { appLock: isEnabled });
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('appLock.title')}
      hint={t(isSetUp === false ? 'appLock.notSetUp' : 'appLock.hint')}
      value={preferences.isAppLockEnabled && isSetUp !== false}
      disabled={!isSetUp || isPending}
      onChange={(isEnabled) => runAction(() => setLockEnabled(isEnabled))}
    />
  );
}
