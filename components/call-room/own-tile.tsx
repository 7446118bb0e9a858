import { useObservable } from '@/hooks/call-room/use-observable';
import { useCurrentUser } from '@/hooks/use-account';
import type { LocalMedia } from '@/lib/call-room/local-media';

import { VideoTile } from './video-tile';

interface OwnTileProps {
  localMedia: LocalMedia;
  isCompact?: boolean;
}

export function OwnTile({ localMedia, isCompact }: OwnTileProps) {
  const { displayName } = useCurrentUser();
  const { stream, isMicrophoneOn, isCameraOn, facing } = useObservable(localMedia);

  return (
    <VideoTile
      name={displayName}
      stream={stream}
      isMicrophoneOn={isMicrophoneOn}
      isCameraOn={isCameraOn}
      isLocal
      isMirrored={facing === 'user'}
      isCompact={isCompact}
    />
  );
}
