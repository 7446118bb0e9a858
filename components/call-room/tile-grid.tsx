import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useObservable } from '@/hooks/call-room/use-observable';
import { useSpeakingPeerId } from '@/hooks/call-room/use-speaking-peer';
import type { CallSession } from '@/lib/call-room/call-session';
import { getTileLayout } from '@/lib/call-room/tile-layout';

import { OwnTile } from './own-tile';
import { PeerTile } from './peer-tile';

const MAX_PEER_COUNT_AT_FULL_SIZE = 3;

export function TileGrid({ session }: { session: CallSession }) {
  const { width, height } = useWindowDimensions();
  const { peers } = useObservable(session.mesh);
  const speakingPeerId = useSpeakingPeerId(session.mesh, peers.length > 1);
  const layout = getTileLayout(peers.length, width > height ? 'landscape' : 'portrait');
  const isCompact = peers.length > MAX_PEER_COUNT_AT_FULL_SIZE;

  return (
    <View style={styles.grid}>
      {peers.map((peer, index) => (
        <View key={peer.peerId} style={[styles.frame, layout.peerFrames[index]]}>
          <PeerTile peer={peer} isSpeaking={peer.peerId === speakingPeerId} isCompact={isCompact} />
        </View>
      ))}
      <View style={[styles.frame, layout.ownFrame]}>
        <OwnTile localMedia={session.localMedia} isCompact={isCompact || layout.isOwnTileInset} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -SPACING.xs },
  frame: { position: 'absolute', padding: SPACING.xs },
});
