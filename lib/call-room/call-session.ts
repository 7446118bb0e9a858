import type { MediaState, Roster } from '@traklin/domain/call-room/protocol';
import type { Call } from '@traklin/domain/calls/records';

import { hasErrorCode } from '@/lib/api/errors';
import type { AppSocket, EmitEvent } from '@/lib/api/socket';
import type { Device } from '@/lib/device/device';
import type { Unsubscribe } from '@/lib/device/system';

import { createLocalMedia } from './local-media';
import { createPeerMesh } from './peer-mesh';
import type { RoomGrant } from './room-access';
import { createRoomMembership } from './room-membership';

interface CallSessionOptions {
  device: Pick<Device, 'callMedia' | 'system' | 'crashReporter'>;
  socket: AppSocket;
  emitEvent: EmitEvent;
  roomId: string;
  requestGrant(): Promise<RoomGrant>;
}

export type CallSession = ReturnType<typeof createCallSession>;

/** A link's timeout repeats a lost signal, and the next roster reveals a lost media state. */
function ignoreLostEvent(): void {}

/** Connects the local media, the room membership and the peer mesh of one call. */
export function createCallSession(options: CallSessionOptions) {
  const { device, socket, roomId, requestGrant } = options;
  const { callMedia, crashReporter } = device;

  /** After a change of network, a socket looks connected until its heartbeat times out. */
  const emitEvent: EmitEvent = (event, payload) =>
    options.emitEvent(event, payload).catch((error: unknown) => {
      if (hasErrorCode(error, 'request_timeout')) socket.disconnect().connect();
      throw error;
    });

  const localMedia = createLocalMedia(device);
  const membership = createRoomMembership({ emitEvent, requestGrant, getMediaState });
  const mesh = createPeerMesh({
    callMedia,
    getIceServers: membership.getIceServers,
    getLocalStream: () => localMedia.getState().stream,
    sendSignal: (toPeerId, signal) =>
      emitEvent('call-room:signal', { toPeerId, signal }).catch(ignoreLostEvent),
    onError: (error) => crashReporter.captureError(error),
  });
  let previousMembership = membership.getState();
  let previousStream: MediaStream | null = null;
  let stopCapture: Unsubscribe | undefined;

  function getMediaState(): MediaState {
    const { isMicrophoneOn, isCameraOn } = localMedia.getState();
    return { isMicrophoneOn, isCameraOn };
  }

  function sendMediaState(): void {
    const { status, peerId } = membership.getState();
    if (status !== 'joined' || !peerId) return;
    emitEvent('call-room:media', { peerId, ...getMediaState() }).catch(ignoreLostEvent);
  }

  function handleLocalMediaChange(): void {
    const { stream } = localMedia.getState();
    if (stream !== previousStream) mesh.restartAllLinks();
    previousStream = stream;
    sendMediaState();
  }

  function applyRoster(ownPeerId: string, { members }: Roster): void {
    mesh.setMembers(ownPeerId, members);
    const ownMember = members.find(({ peerId }) => peerId === ownPeerId);
    const { isMicrophoneOn, isCameraOn } = getMediaState();
    if (ownMember?.isMicrophoneOn !== isMicrophoneOn || ownMember.isCameraOn !== isCameraOn)
      sendMediaState();
  }

  function handleMembershipChange(): void {
    const { status: previousStatus, peerId: previousPeerId } = previousMembership;
    previousMembership = membership.getState();
    const { status, peerId, roster } = membership.getState();

    // The others know a new peer id as a new member, so no link carries over to it.
    if (peerId !== previousPeerId) mesh.closeAllLinks();
    if (peerId && !previousPeerId) callMedia.startSession();
    if (!peerId && previousPeerId) callMedia.stopSession();
    if (status === 'closed') stopCapture?.();
    if (status !== 'joined' || !peerId || !roster) return;

    if (previousStatus === 'rejoining') mesh.resumeAllLinks();
    applyRoster(peerId, roster);
  }

  function handleRoster(roster: Roster): void {
    if (roster.roomId === roomId) membership.handleRoster(roster);
  }

  function handleCallUpdate(call: Call): void {
    const isInLobby = membership.getState().status === 'lobby';
    if (isInLobby && call.roomId === roomId) void membership.loadLobby();
  }

  /** Starts the preview and loads the lobby. The returned function leaves and frees everything. */
  function openSession(): Unsubscribe {
    const unsubscribeFromMedia = localMedia.subscribe(handleLocalMediaChange);
    const unsubscribeFromMembership = membership.subscribe(handleMembershipChange);
    socket
      .on('connect', membership.handleConnect)
      .on('disconnect', membership.handleDisconnect)
      .on('call:updated', handleCallUpdate)
      .on('call-room:roster', handleRoster)
      .on('call-room:signal', mesh.handleSignal)
      .on('call-room:ejected', membership.handleEjection);
    stopCapture = localMedia.startCapture();
    void membership.loadLobby();

    return () => {
      if (membership.getState().status !== 'lobby') membership.leaveRoom();
      stopCapture?.();
      unsubscribeFromMedia();
      unsubscribeFromMembership();
      socket
        .off('connect', membership.handleConnect)
        .off('disconnect', membership.handleDisconnect)
        .off('call:updated', handleCallUpdate)
        .off('call-room:roster', handleRoster)
        .off('call-room:signal', mesh.handleSignal)
        .off('call-room:ejected', membership.handleEjection);
    };
  }

  return { localMedia, membership, mesh, openSession };
}
