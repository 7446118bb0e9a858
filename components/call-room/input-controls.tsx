import { useTranslation } from 'react-i18next';

import { useMissingInput } from '@/hooks/call-room/use-missing-input';
import { useObservable } from '@/hooks/call-room/use-observable';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import type { LocalMedia } from '@/lib/call-room/local-media';

import { ControlButton } from './control-button';

/** The microphone and camera buttons, which the lobby and the call share. */
export function InputControls({ localMedia }: { localMedia: LocalMedia }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { runAction, isPending: isFlipping } = useAction();
  const { isStarting, hasMicrophone, hasCamera, isMicrophoneOn, isCameraOn } =
    useObservable(localMedia);
  const missingInput = useMissingInput(localMedia);
  const isMuted = !isMicrophoneOn && !isStarting;
  const isCameraOff = !isCameraOn && !isStarting;

  async function explainMissingInput() {
    if (!missingInput) return;
    const { title, message, action } = missingInput;
    if (await confirm({ title, message, confirmLabel: action.label })) await action.onPress();
  }

  return (
    <>
      <ControlButton
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t(isMuted ? 'callRoom.controls.unmute' : 'callRoom.controls.mute')}
        variant={isMuted ? 'selected' : 'neutral'}
        disabled={isStarting}
        onPress={hasMicrophone ? () => localMedia.toggleInput('microphone') : explainMissingInput}
      />
      <ControlButton
        icon={isCameraOff ? 'videocam-off' : 'videocam'}
        label={t('callRoom.controls.camera')}
        accessibilityLabel={t(
          isCameraOff ? 'callRoom.controls.turnCameraOn' : 'callRoom.controls.turnCameraOff',
        )}
        variant={isCameraOff ? 'selected' : 'neutral'}
        disabled={isStarting}
        onPress={hasCamera ? () => localMedia.toggleInput('camera') : explainMissingInput}
      />
      <ControlButton
        icon="camera-reverse"
        label={t('callRoom.controls.flip')}
        accessibilityLabel={t('callRoom.controls.flipCamera')}
        disabled={!isCameraOn || isFlipping}
        onPress={() => runAction(localMedia.flipCamera)}
      />
    </>
  );
}
