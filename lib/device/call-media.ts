import type { ComponentType } from 'react';

/** The part of the W3C interface that react-native-webrtc also implements. */
export type PeerConnection = Pick<
  RTCPeerConnection,
  | 'addEventListener'
  | 'addIceCandidate'
  | 'addTrack'
  | 'addTransceiver'
  | 'close'
  | 'connectionState'
  | 'createAnswer'
  | 'createOffer'
  | 'getSenders'
  | 'getStats'
  | 'getTransceivers'
  | 'iceConnectionState'
  | 'localDescription'
  | 'remoteDescription'
  | 'removeEventListener'
  | 'restartIce'
  | 'setLocalDescription'
  | 'setRemoteDescription'
  | 'signalingState'
>;

export type CameraFacing = 'user' | 'environment';

export interface VideoViewProps {
  stream: MediaStream;
  /** The local preview, whose audio must not be played back. */
  isLocal: boolean;
  isMirrored: boolean;
}

export interface CallMedia {
  createPeerConnection(configuration: RTCConfiguration): PeerConnection;
  /**
   * When one of two requested permissions is denied, a browser rejects and a phone resolves with
   * the other track, so the caller handles both.
   */
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Stops the tracks of a stream from `getUserMedia` and frees the camera and microphone. */
  releaseStream(stream: MediaStream): void;
  setCameraFacing(stream: MediaStream, facing: CameraFacing): Promise<void>;
  /** Takes audio focus, routes audio to the speaker and keeps the screen awake. */
  startSession(): void;
  stopSession(): void;
  /** Enabled means a connected headset or else the speaker. Disabled means the earpiece. */
  setSpeakerEnabled(isEnabled: boolean): void;
  /** Covers its parent. Keep it mounted for a remote stream without video: it plays the audio. */
  VideoView: ComponentType<VideoViewProps>;
}
