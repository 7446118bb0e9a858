import { reloadAppAsync } from 'expo';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Overlay } from '@/components/ui/overlay';
import { useDevice } from '@/hooks/use-device';

/**
 * Hermes keeps the UTC offset that it read at launch, so after travel only a reload corrects local
 * times. A reload discards unsaved forms, which is why the user decides.
 */
export function TimeZoneChangePrompt() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const timeZone = useSyncExternalStore(system.onAppStateChange, system.getTimeZone);
  const [acknowledgedTimeZone, setAcknowledgedTimeZone] = useState(timeZone);
  if (timeZone === acknowledgedTimeZone) return null;

  function handleAnswer(isConfirmed: boolean) {
    setAcknowledgedTimeZone(timeZone);
    if (isConfirmed) void reloadAppAsync('The time zone changed');
  }

  return (
    <Overlay>
      <ConfirmDialog
        title={t('navigation.timeZoneChange.title')}
        message={t('navigation.timeZoneChange.message')}
        confirmLabel={t('navigation.timeZoneChange.restart')}
        cancelLabel={t('navigation.timeZoneChange.later')}
        onAnswer={handleAnswer}
      />
    </Overlay>
  );
}
