import { useTranslation } from 'react-i18next';

import { useParticipantName } from '@/hooks/call-room/use-participants';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Peer } from '@/lib/call-room/peer-mesh';

import { VideoTile } from './video-tile';

interface PeerTileProps {
  peer: Peer;
  isSpeaking: boolean;
  isCompact: boolean;
}

export function PeerTile({ peer, isSpeaking, isCompact }: PeerTileProps) {
  const { t } = useTranslation();
  const name = useParticipantName(peer.userId);
  const status = peer.failure && peer.isConnected ? 'failed' : peer.status;
  useAnnouncement(t('callRoom.memberInCall', { name }));

  return (
    <VideoTile
      name={name}
      stream={peer.stream}
      isMicrophoneOn={peer.isMicrophoneOn}
      isCameraOn={peer.isCameraOn}
      statusText={status === 'connected' ? undefined : t(`callRoom.statuses.${status}`)}
      isSpeaking={isSpeaking}
      isCompact={isCompact}
    />
  );
}
