import type { IceServer, Signal } from '@traklin/domain/call-room/protocol';

import { createSerialQueue } from '@/lib/async/serial-queue';
import type { CallMedia } from '@/lib/device/call-media';

interface ConnectionAttemptOptions {
  callMedia: Pick<CallMedia, 'createPeerConnection'>;
  attempt: number;
  iceServers: IceServer[];
  localStream: MediaStream | null;
  sendSignal(signal: Signal): void;
  onRemoteStream(stream: MediaStream): void;
  onStateChange(state: RTCPeerConnectionState): void;
  onError(error: unknown): void;
}

export type ConnectionAttempt = ReturnType<typeof startConnectionAttempt>;

/** Wraps one peer connection, which is negotiated once and never renegotiated. */
export function startConnectionAttempt(options: ConnectionAttemptOptions) {
  const { callMedia, attempt, iceServers, localStream } = options;
  const connection = callMedia.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  const enqueueTask = createSerialQueue();
  let isClosed = false;
  let hasRelayCandidate = false;

  /** react-native-webrtc does not chain operations as a browser does. */
  function enqueueOperation(operation: () => Promise<void>): void {
    enqueueTask(async () => {
      if (!isClosed) await operation();
    }).catch((error: unknown) => {
      if (!isClosed) options.onError(error);
    });
  }

  async function sendDescription(type: 'offer' | 'answer'): Promise<void> {
    const description = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    if (isClosed || !description.sdp) return;
    options.sendSignal({ type, attempt, sdp: description.sdp });
    await connection.setLocalDescription(description);
  }

  localStream?.getTracks().forEach((track) => connection.addTrack(track, localStream));

  connection.addEventListener('icecandidate', (event) => {
    if (isClosed || !event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    hasRelayCandidate ||= candidate.includes(' typ relay');
    options.sendSignal({
      type: 'candidate',
      attempt,
      candidate: { candidate, sdpMid, sdpMLineIndex },
    });
  });
  connection.addEventListener('track', ({ streams: [stream] }) => {
    if (!isClosed && stream) options.onRemoteStream(stream);
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) options.onStateChange(connection.connectionState);
  });

  return {
    hasRelayCandidate: () => hasRelayCandidate,
    sendOffer(): void {
      // A member without a camera or microphone still receives that kind of media.
      for (const kind of ['audio', 'video']) {
        const hasTrack = localStream?.getTracks().some((track) => track.kind === kind);
        if (!hasTrack) connection.addTransceiver(kind, { direction: 'recvonly' });
      }
      enqueueOperation(() => sendDescription('offer'));
    },
    acceptDescription(type: 'offer' | 'answer', sdp: string): void {
      enqueueOperation(() => connection.setRemoteDescription({ type, sdp }));
      if (type === 'offer') enqueueOperation(() => sendDescription('answer'));
    },
    addCandidate(candidate: RTCIceCandidateInit): void {
      enqueueOperation(() => connection.addIceCandidate(candidate));
    },
    setVideoEncoding(encoding: RTCRtpEncodingParameters): void {
      enqueueOperation(async () => {
        const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
        if (!sender) return;
        const parameters = sender.getParameters();
        for (const currentEncoding of parameters.encodings)
          Object.assign(currentEncoding, encoding);
        await sender.setParameters(parameters);
      });
    },
    /** Resolves with the level of the received audio, from 0 to 1. */
    async readAudioLevel(): Promise<number> {
      const transceiver = connection
        .getTransceivers()
        .find(({ receiver }) => receiver.track.kind === 'audio');
      let audioLevel = 0;
      (await transceiver?.receiver.getStats())?.forEach((report) => {
        if (report.type === 'inbound-rtp') audioLevel = report.audioLevel ?? 0;
      });
      return audioLevel;
    },
    closeConnection(): void {
      isClosed = true;
      connection.close();
    },
  };
}
