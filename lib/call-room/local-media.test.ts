import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeCallMedia, createFakeStream } from '@/test/support/fake-call-media';

import { createLocalMedia } from './local-media';

function startLocalMedia(captureStream = async () => createFakeStream()) {
  const getUserMedia = mock.fn(captureStream);
  let appState = 'active';
  let appStateListener;
  const localMedia = createLocalMedia({
    callMedia: { ...createFakeCallMedia(), getUserMedia },
    system: {
      getAppState: () => appState,
      onAppStateChange(listener) {
        appStateListener = listener;
        return () => {};
      },
      async openSettings() {},
    },
  });

  async function setAppState(nextAppState) {
    appState = nextAppState;
    appStateListener(appState);
    await flushPromises();
  }

  return { localMedia, getUserMedia, setAppState, stopCapture: localMedia.startCapture() };
}

test('the background pauses the camera and keeps the microphone', async () => {
  const { localMedia, setAppState } = startLocalMedia();
  await setAppState('background');
  const { isMicrophoneOn, isCameraOn } = localMedia.getState();
  assert.deepEqual({ isMicrophoneOn, isCameraOn }, { isMicrophoneOn: true, isCameraOn: false });
});

test('a screen that covers the call pauses the camera', async () => {
  const { localMedia } = startLocalMedia();
  await flushPromises();
  localMedia.setScreenFocused(false);
  assert.equal(localMedia.getState().stream.getVideoTracks()[0].enabled, false);
});

test('a camera that the user turned off stays off after the background', async () => {
  const { localMedia, setAppState } = startLocalMedia();
  localMedia.toggleInput('camera');
  await setAppState('background');
  await setAppState('active');
  assert.equal(localMedia.getState().stream.getVideoTracks()[0].enabled, false);
});

test('a phone on which both permissions are denied is asked only once', async () => {
  const { getUserMedia, setAppState } = startLocalMedia(() =>
    Promise.reject({ name: 'SecurityError' }),
  );
  await setAppState('background');
  await setAppState('active');
  assert.equal(getUserMedia.mock.callCount(), 1);
});

test('a permission granted in the system settings applies on return', async () => {
  const streams = [createFakeStream(['audio']), createFakeStream()];
  const { localMedia, setAppState } = startLocalMedia(async () => streams.shift());
  await localMedia.openSettings();
  await setAppState('background');
  await setAppState('active');
  assert.equal(localMedia.getState().isCameraOn, true);
});

test('a stream granted after the lobby has closed is released', async () => {
  const stream = createFakeStream();
  startLocalMedia(async () => stream).stopCapture();
  await flushPromises();
  assert.equal(stream.isReleased, true);
});
