import { useTranslation } from 'react-i18next';

import type { LocalMedia, LocalMediaState } from '@/lib/call-room/local-media';

import { useObservable } from './use-observable';

function getMissingInput({ isStarting, hasCamera, hasMicrophone }: LocalMediaState) {
  if (isStarting || (hasCamera && hasMicrophone)) return null;
  if (hasCamera) return 'microphone';
  return hasMicrophone ? 'camera' : 'both';
}

/** Explains a missing camera or microphone and offers its remedy. Null when both work. */
export function useMissingInput(localMedia: LocalMedia) {
  const { t } = useTranslation();
  const state = useObservable(localMedia);
  const input = getMissingInput(state);
  if (!input) return null;

  return {
    title: t(`callRoom.inputs.${state.missingTrackReason}.${input}`),
    message: t(`callRoom.inputs.consequences.${input}`),
    action:
      state.missingTrackReason === 'denied'
        ? { label: t('common.openSettings'), onPress: localMedia.openSettings }
        : { label: t('common.retry'), onPress: localMedia.retryCapture },
  };
}
