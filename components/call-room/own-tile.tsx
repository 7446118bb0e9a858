import type { StyleProp, ViewStyle } from 'react-native';

import { useObservable } from '@/hooks/call-room/use-observable';
import { useCurrentUser } from '@/hooks/use-account';
import type { LocalMedia } from '@/lib/call-room/local-media';

import { VideoTile } from './video-tile';

interface OwnTileProps {
  localMedia: LocalMedia;
  isCompact?: boolean;
  style: StyleProp<ViewStyle>;
}

export function OwnTile({ localMedia, isCompact, style }: OwnTileProps) {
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
      style={style}
    />
  );
}
