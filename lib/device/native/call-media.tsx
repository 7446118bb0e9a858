import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as WebRTC from 'react-native-webrtc';

import type { CallMedia, PeerConnection, VideoViewProps } from '../call-media';

// react-native-webrtc follows the W3C API but declares its own types, hence this file's casts.
type NativeConfiguration = ConstructorParameters<typeof WebRTC.RTCPeerConnection>[0];
type NativeConstraints = Parameters<typeof WebRTC.mediaDevices.getUserMedia>[0];

const ANDROID_12_API_LEVEL = 31;

/** From Android 12, InCallManager ignores Bluetooth headsets unless this permission is granted. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
}

function getNativeStream(stream: MediaStream): WebRTC.MediaStream {
  return stream as unknown as WebRTC.MediaStream;
}

function VideoView({ stream, isLocal, isMirrored }: VideoViewProps) {
  return (
    <WebRTC.RTCView
      streamURL={getNativeStream(stream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      // Android stacks video surfaces by `zOrder`, not by their order in the view tree.
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const callMedia: CallMedia = {
  createPeerConnection: (configuration) =>
    new WebRTC.RTCPeerConnection(configuration as NativeConfiguration) as unknown as PeerConnection,

  async getUserMedia(constraints) {
    const stream = await WebRTC.mediaDevices.getUserMedia(constraints as NativeConstraints);
    await requestBluetoothPermission();
    return stream as unknown as MediaStream;
  },

  releaseStream(stream) {
    for (const track of stream.getTracks()) track.stop();
    getNativeStream(stream).release();
  },

  async setCameraFacing(stream, facing) {
    const [track] = stream.getVideoTracks();
    // A constraint that is left out returns to the library's default, 1280 × 720.
    await track?.applyConstraints({ ...track.getConstraints(), facingMode: facing });
  },

  startSession() {
    InCallManager.start({ media: 'video' });
    InCallManager.setKeepScreenOn(true);
  },

  stopSession() {
    InCallManager.setKeepScreenOn(false);
    InCallManager.stop();
  },

  setSpeakerEnabled(isEnabled) {
    // `true` would override a headset. Null, which the typings omit, restores the default route.
    InCallManager.setForceSpeakerphoneOn((isEnabled ? null : false) as boolean);
  },

  VideoView,
};
