import { render } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { RTCView } from 'react-native-webrtc';

import { callMedia } from '@/lib/device/native/call-media';

const videoTrack = {
  stop: jest.fn(),
  applyConstraints: jest.fn(),
  getConstraints: () => ({ width: 640, facingMode: 'user' }),
};
const stream = {
  getTracks: () => [videoTrack],
  getVideoTracks: () => [videoTrack],
  release: jest.fn(),
  toURL: () => 'stream-1',
};

test('releasing a stream frees its native resources', () => {
  callMedia.releaseStream(stream);

  expect(videoTrack.stop).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});

test('switching the camera keeps the resolution', async () => {
  await callMedia.setCameraFacing(stream, 'environment');

  expect(videoTrack.applyConstraints).toHaveBeenCalledWith({
    width: 640,
    facingMode: 'environment',
  });
});

test('the screen stays awake only during a session', () => {
  callMedia.startSession();
  callMedia.stopSession();

  expect(InCallManager.setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});

test('turning the speaker back on restores the default route, which prefers a headset', () => {
  callMedia.setSpeakerEnabled(false);
  callMedia.setSpeakerEnabled(true);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[false], [null]]);
});

test('the local preview is drawn above remote video', () => {
  render(<callMedia.VideoView stream={stream} isLocal isMirrored />);

  expect(RTCView.mock.lastCall[0]).toMatchObject({ streamURL: 'stream-1', zOrder: 1 });
});
