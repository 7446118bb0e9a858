/** A peer connection without a network: it connects once it has both descriptions. */
class FakePeerConnection extends EventTarget {
  connectionState = 'new';
  candidates = [];
  localDescription = null;
  remoteDescription = null;

  addTrack() {}
  addTransceiver() {}
  getSenders = () => [];
  createOffer = async () => ({ type: 'offer', sdp: 'offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'answer' });

  async setLocalDescription(description) {
    this.localDescription = description;
    if (this.remoteDescription) this.setConnectionState('connected');
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    if (this.localDescription) this.setConnectionState('connected');
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('remoteDescription is null');
    this.candidates.push(candidate);
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.dispatchEvent(new Event('connectionstatechange'));
  }

  close() {
    this.connectionState = 'closed';
  }
}

export function createFakeStream(kinds = ['audio', 'video']) {
  const tracks = kinds.map((kind) => ({ kind, enabled: true }));
  return {
    isReleased: false,
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
  };
}

export function createFakeCallMedia() {
  return {
    connections: [],
    isSessionActive: false,
    createPeerConnection() {
      this.connections.push(new FakePeerConnection());
      return this.connections.at(-1);
    },
    getUserMedia: async () => createFakeStream(),
    releaseStream(stream) {
      stream.isReleased = true;
    },
    startSession() {
      this.isSessionActive = true;
    },
    stopSession() {
      this.isSessionActive = false;
    },
  };
}
