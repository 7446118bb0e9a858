import type { IceServer, Signal } from '@traklin/domain/call-room/protocol';

import type { CallMedia } from '@/lib/device/call-media';

import { startConnectionAttempt, type ConnectionAttempt } from './connection-attempt';
import { createObservable } from './observable';

export const ATTEMPT_TIMEOUT_MS = 10_000;
/** ICE often recovers from `disconnected` by itself within this time. */
export const RECOVERY_TIMEOUT_MS = 3_000;
export const FAILURE_TIMEOUT_MS = 18_000;
const MAX_PENDING_CANDIDATE_COUNT = 100;

export type LinkFailure = 'no_relay' | 'relay_unreachable' | 'peer_unreachable';

export interface LinkState {
  status: 'connecting' | 'connected' | 'reconnecting';
  /** Set after FAILURE_TIMEOUT_MS without a connection. The link keeps retrying. */
  failure: LinkFailure | null;
  stream: MediaStream | null;
}

interface PeerLinkOptions {
  callMedia: Pick<CallMedia, 'createPeerConnection'>;
  /** Only one side of a link sends offers, so offers never collide. */
  isOfferer: boolean;
  getIceServers(): IceServer[];
  getLocalStream(): MediaStream | null;
  sendSignal(signal: Signal): void;
  onError(error: unknown): void;
}

export type PeerLink = ReturnType<typeof openPeerLink>;

/** Keeps media flowing to and from one member, by replacing a peer connection that has stopped. */
export function openPeerLink(options: PeerLinkOptions) {
  const { callMedia, isOfferer, sendSignal, onError } = options;
  const { getState, updateState, subscribe } = createObservable<LinkState>({
    status: 'connecting',
    failure: null,
    stream: null,
  });
  let connection: ConnectionAttempt | null = null;
  let attempt = 0;
  let hasRemoteDescription = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let failureTimer: ReturnType<typeof setTimeout> | undefined;
  // Between server processes, a candidate can overtake the larger description that it follows.
  let pendingCandidates: Extract<Signal, { type: 'candidate' }>[] = [];

  function getFailure(): LinkFailure {
    if (options.getIceServers().length === 0) return 'no_relay';
    return connection && !connection.hasRelayCandidate() ? 'relay_unreachable' : 'peer_unreachable';
  }

  function scheduleFailure(): void {
    clearTimeout(failureTimer);
    failureTimer = setTimeout(() => updateState({ failure: getFailure() }), FAILURE_TIMEOUT_MS);
  }

  function scheduleRestart(timeoutMs: number): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartLink, timeoutMs);
    if (getState().status !== 'connected') return;
    scheduleFailure();
    updateState({ status: 'reconnecting' });
  }

  function clearTimers(): void {
    clearTimeout(restartTimer);
    clearTimeout(failureTimer);
  }

  function handleStateChange(connectionState: RTCPeerConnectionState): void {
    if (connectionState === 'connected') {
      clearTimers();
      updateState({ status: 'connected', failure: null });
    } else if (getState().status === 'connected') {
      scheduleRestart(RECOVERY_TIMEOUT_MS);
    } else if (connectionState === 'connecting') {
      // On a slow network, signalling may have used up most of the attempt's time.
      scheduleRestart(ATTEMPT_TIMEOUT_MS);
    }
  }

  function replaceConnection(nextAttempt: number): ConnectionAttempt {
    connection?.closeConnection();
    attempt = nextAttempt;
    hasRemoteDescription = false;
    scheduleRestart(ATTEMPT_TIMEOUT_MS);
    connection = startConnectionAttempt({
      callMedia,
      attempt,
      iceServers: options.getIceServers(),
      localStream: options.getLocalStream(),
      sendSignal,
      onRemoteStream: (stream) => updateState({ stream }),
      onStateChange: handleStateChange,
      onError,
    });
    return connection;
  }

  function restartLink(): void {
    if (isOfferer) return replaceConnection(attempt + 1).sendOffer();
    scheduleRestart(ATTEMPT_TIMEOUT_MS);
    sendSignal({ type: 'restart', attempt });
  }

  function addPendingCandidates(): void {
    if (!hasRemoteDescription) return;
    for (const signal of pendingCandidates) {
      if (signal.attempt === attempt) connection?.addCandidate(signal.candidate);
    }
    pendingCandidates = pendingCandidates.filter((signal) => signal.attempt > attempt);
  }

  function handleDescription(signal: Extract<Signal, { sdp: string }>): void {
    if (signal.type !== (isOfferer ? 'answer' : 'offer')) return;
    if (signal.type === 'offer' && signal.attempt > attempt) replaceConnection(signal.attempt);
    if (signal.attempt !== attempt || hasRemoteDescription) return;
    hasRemoteDescription = true;
    connection?.acceptDescription(signal.type, signal.sdp);
  }

  function handleSignal(signal: Signal): void {
    if (signal.type === 'candidate') {
      pendingCandidates = [...pendingCandidates, signal].slice(-MAX_PENDING_CANDIDATE_COUNT);
    } else if (signal.type === 'restart') {
      if (isOfferer && signal.attempt === attempt) restartLink();
    } else {
      handleDescription(signal);
    }
    addPendingCandidates();
  }

  scheduleFailure();
  if (isOfferer) restartLink();
  else scheduleRestart(ATTEMPT_TIMEOUT_MS);

  return {
    getState,
    subscribe,
    handleSignal,
    restartLink,
    /** Retries at once when signalling is back, since signals sent meanwhile have been lost. */
    resumeLink(): void {
      if (getState().status === 'connected') return;
      updateState({ failure: null });
      scheduleFailure();
      restartLink();
    },
    getLiveConnection: () => (getState().status === 'connected' ? connection : null),
    closeLink(): void {
      clearTimers();
      connection?.closeConnection();
    },
  };
}
