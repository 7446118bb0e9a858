import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';

/** Asks before Android's back button or iOS's swipe ends the call. */
export function useConfirmBeforeLeaving(leaveCall: () => void): void {
  const { t } = useTranslation();
  const confirm = useConfirm();

  usePreventRemove(true, async () => {
    const isConfirmed = await confirm({
      title: t('callRoom.leaveQuestion'),
      confirmLabel: t('callRoom.controls.leaveCall'),
      cancelLabel: t('callRoom.stay'),
      isDestructive: true,
    });
    if (isConfirmed) leaveCall();
  });
}

/** A banner or a link can open a screen above the call, which keeps running. */
export function useCoveredCallReminder(callId: string): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isFocused = useIsFocused();

  const showReminder = useEffectEvent(() =>
    showToast({
      message: t('callRoom.stillInCall'),
      action: {
        label: t('callRoom.returnToCall'),
        onPress: () => router.dismissTo(`/calls/${callId}/room`),
      },
    }),
  );

  useEffect(() => {
    if (!isFocused) showReminder();
  }, [isFocused]);
}
