import { useEffect, useRef } from 'react';

import type { CallMedia, VideoViewProps } from '@/lib/device/call-media';

function VideoView({ stream, isLocal, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      muted={isLocal}
      aria-hidden
      data-testid={isLocal ? 'local-video' : 'remote-video'}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const callMedia: CallMedia = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream(stream) {
    for (const track of stream.getTracks()) track.stop();
  },
  async setCameraFacing(stream, facing) {
    await stream.getVideoTracks()[0]?.applyConstraints({ facingMode: facing });
  },
  // A browser chooses the audio route itself, and stays awake while a video plays.
  startSession() {},
  stopSession() {},
  setSpeakerEnabled() {},
  VideoView,
};
