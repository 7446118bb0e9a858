import { useEffect, useState } from 'react';

import type { PeerMesh } from '@/lib/call-room/peer-mesh';

const POLL_INTERVAL_MS = 600;

/** Returns the id of the loudest peer while `isEnabled`, or null. */
export function useSpeakingPeerId(mesh: PeerMesh, isEnabled: boolean): string | null {
  const [peerId, setPeerId] = useState<string | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => mesh.findSpeakingPeerId().then(setPeerId), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [mesh, isEnabled]);

  return isEnabled ? peerId : null;
}
