import { isRoomRefusal, type RoomRefusal } from '@traklin/domain/call-room/errors';
import type { Ejection, MediaState, Roster } from '@traklin/domain/call-room/protocol';
import { DomainError } from '@traklin/domain/core/domain-error';

import type { EmitEvent } from '@/lib/api/socket';

import { createObservable } from './observable';
import { createRoomAccess, type RoomGrant } from './room-access';

const REJOIN_DELAY_MS = 3_000;

export interface MembershipState {
  status: 'lobby' | 'joining' | 'joined' | 'rejoining' | 'closed';
  peerId: string | null;
  roster: Roster | null;
  /** Why the lobby could not load or the user could not join. A retry may succeed. */
  error: unknown;
  /** Why the status is `closed`, unless the user left. */
  refusal: RoomRefusal | null;
}

interface RoomMembershipOptions {
  emitEvent: EmitEvent;
  requestGrant(): Promise<RoomGrant>;
  getMediaState(): MediaState;
}

/** Tracks the user's membership of one room, and restores it after a lost connection. */
export function createRoomMembership({
  emitEvent,
  requestGrant,
  getMediaState,
}: RoomMembershipOptions) {
  const { getState, updateState, subscribe } = createObservable<MembershipState>({
    status: 'lobby',
    peerId: null,
    roster: null,
    error: null,
    refusal: null,
  });
  const access = createRoomAccess(requestGrant);
  let rejoinTimer: ReturnType<typeof setTimeout> | undefined;
  let isEntering = false;

  const hasStatus = (status: MembershipState['status']) => getState().status === status;

  function getLatestRoster(roster: Roster): Roster {
    const currentRoster = getState().roster;
    return currentRoster && currentRoster.version > roster.version ? currentRoster : roster;
  }

  /** The membership has expired or been revoked. Entering again restores it or tells why not. */
  function isMembershipLost(roster: Roster | null): boolean {
    return (
      hasStatus('joined') && !roster?.members.some(({ peerId }) => peerId === getState().peerId)
    );
  }

  function sendLeave(peerId: string): void {
    // When this fails, the membership expires on the server.
    emitEvent('call-room:leave', { peerId }).catch(() => {});
  }

  function closeMembership(refusal: RoomRefusal | null): void {
    clearTimeout(rejoinTimer);
    updateState({ status: 'closed', peerId: null, refusal });
  }

  function handleError(error: unknown): void {
    if (hasStatus('closed')) return;
    if (error instanceof DomainError && isRoomRefusal(error.code)) closeMembership(error.code);
    else if (hasStatus('rejoining')) rejoinTimer = setTimeout(enterRoom, REJOIN_DELAY_MS);
    else updateState({ status: 'lobby', error });
  }

  async function loadLobby(): Promise<void> {
    try {
      const { roster } = await access.fetchGrant();
      if (hasStatus('lobby')) updateState({ roster: getLatestRoster(roster), error: null });
    } catch (error) {
      if (hasStatus('lobby')) handleError(error);
    }
  }

  async function enterRoom(): Promise<void> {
    if (isEntering) return;
    isEntering = true;
    clearTimeout(rejoinTimer);
    const previousPeerId = getState().peerId;
    updateState({ status: previousPeerId ? 'rejoining' : 'joining', error: null });
    try {
      const { roomId } =
        (previousPeerId && access.getCachedGrant()) || (await access.getFreshGrant());
      const { peerId, roster } = await emitEvent('call-room:enter', {
        roomId,
        previousPeerId,
        ...getMediaState(),
      });
      if (hasStatus('closed')) sendLeave(peerId);
      else updateState({ status: 'joined', peerId, roster: getLatestRoster(roster) });
    } catch (error) {
      handleError(error);
    }
    isEntering = false;
    if (isMembershipLost(getState().roster)) await enterRoom();
  }

  return {
    getState,
    subscribe,
    loadLobby,
    enterRoom,
    getIceServers: () => access.getCachedGrant()?.iceServers ?? [],
    leaveRoom(): void {
      const { peerId } = getState();
      if (peerId) sendLeave(peerId);
      closeMembership(null);
    },
    handleConnect(): void {
      if (hasStatus('lobby')) void loadLobby();
      if (hasStatus('rejoining')) void enterRoom();
    },
    handleDisconnect(): void {
      if (hasStatus('joined')) updateState({ status: 'rejoining' });
    },
    handleRoster(receivedRoster: Roster): void {
      const roster = getLatestRoster(receivedRoster);
      if (isMembershipLost(roster)) void enterRoom();
      updateState({ roster });
      // A roster comes with every heartbeat, which also repeats a refresh that failed.
      if (hasStatus('joined')) access.getFreshGrant().catch(() => {});
    },
    handleEjection({ peerId, refusal }: Ejection): void {
      if (peerId === getState().peerId) closeMembership(refusal);
    },
  };
}
