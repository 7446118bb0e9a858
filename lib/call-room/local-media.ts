import type { MediaState } from '@traklin/domain/call-room/protocol';

import type { CameraFacing } from '@/lib/device/call-media';
import type { Device } from '@/lib/device/device';
import type { AppState, Unsubscribe } from '@/lib/device/system';

import { captureMedia, type Capture } from './capture-media';
import { createObservable } from './observable';

export interface LocalMediaState extends MediaState, Capture {
  /** True until the first permission prompts have been answered. */
  isStarting: boolean;
  hasMicrophone: boolean;
  hasCamera: boolean;
  facing: CameraFacing;
  isSpeakerOn: boolean;
}

export type LocalMedia = ReturnType<typeof createLocalMedia>;

/** Owns the microphone, the camera and the audio route, from the lobby to the end of the call. */
export function createLocalMedia({ callMedia, system }: Pick<Device, 'callMedia' | 'system'>) {
  const { getState, updateState, subscribe } = createObservable<LocalMediaState>({
    stream: null,
    missingTrackReason: 'denied',
    isStarting: true,
    hasMicrophone: false,
    hasCamera: false,
    isMicrophoneOn: false,
    isCameraOn: false,
    facing: 'user',
    isSpeakerOn: true,
  });
  const isEnabledByUser = { microphone: true, camera: true };
  let latestCaptureId = 0;
  let hasOpenedSettings = false;
  let isScreenFocused = true;

  function updateTracks(changes: Partial<LocalMediaState> = {}): void {
    const { stream } = { ...getState(), ...changes };
    const audioTrack = stream?.getAudioTracks()[0];
    const videoTrack = stream?.getVideoTracks()[0];
    if (audioTrack) audioTrack.enabled = isEnabledByUser.microphone;
    // A phone stops the camera in the background, which would freeze the picture for the others.
    const isVisible = isScreenFocused && system.getAppState() !== 'background';
    if (videoTrack) videoTrack.enabled = isEnabledByUser.camera && isVisible;
    updateState({
      ...changes,
      hasMicrophone: audioTrack !== undefined,
      hasCamera: videoTrack !== undefined,
      isMicrophoneOn: audioTrack?.enabled ?? false,
      isCameraOn: videoTrack?.enabled ?? false,
    });
  }

  function replaceStream(changes: Pick<Capture, 'stream'> & Partial<LocalMediaState>): void {
    const previousStream = getState().stream;
    updateTracks(changes);
    if (previousStream) callMedia.releaseStream(previousStream);
  }

  async function acquireStream(): Promise<void> {
    latestCaptureId += 1;
    const captureId = latestCaptureId;
    const capture = await captureMedia(callMedia);
    if (captureId === latestCaptureId)
      replaceStream({ ...capture, isStarting: false, facing: 'user' });
    else if (capture.stream) callMedia.releaseStream(capture.stream);
  }

  function handleAppStateChange(appState: AppState): void {
    updateTracks();
    // Android's permission prompt also changes the app state, so asking on every return would loop.
    if (appState !== 'active' || !hasOpenedSettings) return;
    hasOpenedSettings = false;
    void acquireStream();
  }

  return {
    getState,
    subscribe,
    startCapture(): Unsubscribe {
      void acquireStream();
      const unsubscribe = system.onAppStateChange(handleAppStateChange);
      return () => {
        unsubscribe();
        latestCaptureId += 1;
        replaceStream({ stream: null });
      };
    },
    toggleInput(input: keyof typeof isEnabledByUser): void {
      isEnabledByUser[input] = !isEnabledByUser[input];
      updateTracks();
    },
    /** A screen above the call may need the camera, and it hides the user's own picture. */
    setScreenFocused(isFocused: boolean): void {
      isScreenFocused = isFocused;
      updateTracks();
    },
    async flipCamera(): Promise<void> {
      const { stream, facing } = getState();
      if (!stream) return;
      const nextFacing = facing === 'user' ? 'environment' : 'user';
      await callMedia.setCameraFacing(stream, nextFacing);
      updateState({ facing: nextFacing });
    },
    toggleSpeaker(): void {
      const isSpeakerOn = !getState().isSpeakerOn;
      callMedia.setSpeakerEnabled(isSpeakerOn);
      updateState({ isSpeakerOn });
    },
    /** Opens the system settings, and captures again when the user comes back. */
    openSettings(): Promise<void> {
      hasOpenedSettings = true;
      return system.openSettings();
    },
    retryCapture: acquireStream,
  };
}
