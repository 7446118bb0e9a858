export const CAPTURE_CONSTRAINTS = { width: 960, height: 540, frameRate: 24 };

/** A member encodes and uploads their video once for each peer, so each copy shrinks as they join. */
export function getVideoEncoding(peerCount: number) {
  if (peerCount <= 1) return { maxBitrate: 1_200_000, scaleResolutionDownBy: 1 };
  if (peerCount <= 3) return { maxBitrate: 500_000, scaleResolutionDownBy: 1.5 };
  return { maxBitrate: 300_000, scaleResolutionDownBy: 2 };
}
