import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservable } from '@/hooks/call-room/use-observable';
import { useSpeakingPeerId } from '@/hooks/call-room/use-speaking-peer';
import type { CallSession } from '@/lib/call-room/call-session';
import { getTileLayout, type Size } from '@/lib/call-room/tile-layout';

import { OwnTile } from './own-tile';
import { PeerTile } from './peer-tile';

export function TileGrid({ session }: { session: CallSession }) {
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const { peers } = useObservable(session.mesh);
  const speakingPeerId = useSpeakingPeerId(session.mesh, peers.length > 1);
  const layout = stageSize && getTileLayout(peers.length, stageSize);

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
      {layout && (
        <>
          {peers.map((peer, index) => (
            <PeerTile
              key={peer.peerId}
              peer={peer}
              isSpeaking={peer.peerId === speakingPeerId}
              style={[styles.tile, layout.peerFrames[index]]}
            />
          ))}
          <OwnTile
            localMedia={session.localMedia}
            isCompact={layout.isOwnTileInset}
            style={[styles.tile, layout.ownFrame]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 }, tile: { position: 'absolute' } });
