import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/flex';
import { useObservable } from '@/hooks/call-room/use-observable';
import type { CallSession } from '@/lib/call-room/call-session';

import { ControlButton } from './control-button';
import { InputControls } from './input-controls';

export function CallControls({ session }: { session: CallSession }) {
  const { t } = useTranslation();
  const { localMedia, membership } = session;
  const { isSpeakerOn } = useObservable(localMedia);

  return (
    <Row gap="none" justify="center" align="flex-start" padding="xs">
      <InputControls localMedia={localMedia} />
      <ControlButton
        icon={isSpeakerOn ? 'volume-high' : 'ear'}
        label={t(isSpeakerOn ? 'callRoom.controls.speaker' : 'callRoom.controls.earpiece')}
        accessibilityLabel={t(
          isSpeakerOn ? 'callRoom.controls.useEarpiece' : 'callRoom.controls.useSpeaker',
        )}
        variant={isSpeakerOn ? 'neutral' : 'selected'}
        onPress={localMedia.toggleSpeaker}
      />
      <ControlButton
        icon="call"
        label={t('callRoom.controls.leave')}
        accessibilityLabel={t('callRoom.controls.leaveCall')}
        variant="leave"
        onPress={membership.leaveRoom}
      />
    </Row>
  );
}
