import type {
  IceServer,
  ReceivedSignal,
  RoomMember,
  Signal,
} from '@traklin/domain/call-room/protocol';

import type { CallMedia } from '@/lib/device/call-media';

import { createObservable } from './observable';
import { openPeerLink, type LinkState, type PeerLink } from './peer-link';
import { getVideoEncoding } from './video-quality';

const MIN_SPEECH_LEVEL = 0.02;
const MAX_EARLY_SIGNAL_COUNT = 200;

export type Peer = RoomMember & LinkState;

interface PeerMeshOptions {
  callMedia: Pick<CallMedia, 'createPeerConnection'>;
  getIceServers(): IceServer[];
  getLocalStream(): MediaStream | null;
  sendSignal(toPeerId: string, signal: Signal): void;
  onError(error: unknown): void;
}

export type PeerMesh = ReturnType<typeof createPeerMesh>;

/** Keeps one link to every other member of the room. */
export function createPeerMesh(options: PeerMeshOptions) {
  const { getState, updateState, subscribe } = createObservable<{ peers: Peer[] }>({ peers: [] });
  const entries = new Map<string, { member: RoomMember; link: PeerLink }>();
  // When two people enter together, an offer can arrive before the roster that lists its sender.
  const earlySignals: ReceivedSignal[] = [];

  function publishPeers(): void {
    const encoding = getVideoEncoding(entries.size);
    for (const { link } of entries.values()) link.getLiveConnection()?.setVideoEncoding(encoding);
    updateState({
      peers: [...entries.values()].map(({ member, link }) => ({ ...member, ...link.getState() })),
    });
  }

  function addMember(member: RoomMember, isOfferer: boolean): void {
    const sendSignal = (signal: Signal) => options.sendSignal(member.peerId, signal);
    const link = openPeerLink({ ...options, isOfferer, sendSignal });
    link.subscribe(publishPeers);
    entries.set(member.peerId, { member, link });
  }

  function closeLinksExcept(members: RoomMember[]): void {
    for (const [peerId, { link }] of entries) {
      if (members.some((member) => member.peerId === peerId)) continue;
      link.closeLink();
      entries.delete(peerId);
    }
  }

  return {
    getState,
    subscribe,
    /** Opens and closes links to match `members`, which includes `ownPeerId`. */
    setMembers(ownPeerId: string, members: RoomMember[]): void {
      closeLinksExcept(members);
      const ownIndex = members.findIndex(({ peerId }) => peerId === ownPeerId);
      members.forEach((member, index) => {
        const entry = entries.get(member.peerId);
        if (entry) {
          if (member.isConnected && !entry.member.isConnected) entry.link.resumeLink();
          entry.member = member;
        } else if (index !== ownIndex) {
          addMember(member, index < ownIndex);
        }
      });
      for (const { fromPeerId, signal } of earlySignals.splice(0)) {
        entries.get(fromPeerId)?.link.handleSignal(signal);
      }
      publishPeers();
    },
    handleSignal(event: ReceivedSignal): void {
      const entry = entries.get(event.fromPeerId);
      if (entry) entry.link.handleSignal(event.signal);
      else if (earlySignals.length < MAX_EARLY_SIGNAL_COUNT) earlySignals.push(event);
    },
    restartAllLinks: () => entries.forEach(({ link }) => link.restartLink()),
    resumeAllLinks: () => entries.forEach(({ link }) => link.resumeLink()),
    closeAllLinks(): void {
      closeLinksExcept([]);
      publishPeers();
    },
    /** Resolves with the id of the loudest peer, or null when nobody is speaking. */
    async findSpeakingPeerId(): Promise<string | null> {
      let speakingPeerId = null;
      let maxLevel = MIN_SPEECH_LEVEL;
      for (const [peerId, { link }] of entries) {
        // The read rejects when the connection closes meanwhile.
        const level = await link
          .getLiveConnection()
          ?.readAudioLevel()
          .catch(() => 0);
        if (level === undefined || level <= maxLevel) continue;
        speakingPeerId = peerId;
        maxLevel = level;
      }
      return speakingPeerId;
    },
  };
}
