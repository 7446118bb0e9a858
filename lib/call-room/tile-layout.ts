const MAX_PEER_COUNT_WITH_INSET = 2;
const INSET_FRAME = { top: 8, end: 8, width: 104, height: 140 };

type Orientation = 'portrait' | 'landscape';

const formatPercentage = (fraction: number) => `${fraction * 100}%` as const;

/** The tiles of an incomplete last row share its whole width. */
function getGridFrame(index: number, tileCount: number, orientation: Orientation) {
  const shortSideCount = tileCount <= 2 ? 1 : 2;
  const columnCount =
    orientation === 'portrait' ? shortSideCount : Math.ceil(tileCount / shortSideCount);
  const rowCount = Math.ceil(tileCount / columnCount);
  const rowIndex = Math.floor(index / columnCount);
  const rowTileCount = Math.min(columnCount, tileCount - rowIndex * columnCount);
  return {
    top: formatPercentage(rowIndex / rowCount),
    start: formatPercentage((index % columnCount) / rowTileCount),
    width: formatPercentage(1 / rowTileCount),
    height: formatPercentage(1 / rowCount),
  };
}

/** Frames are absolute positions, so that a change of layout never remounts a video view. */
export function getTileLayout(peerCount: number, orientation: Orientation) {
  const isOwnTileInset = peerCount > 0 && peerCount <= MAX_PEER_COUNT_WITH_INSET;
  const gridTileCount = isOwnTileInset ? peerCount : peerCount + 1;
  return {
    peerFrames: Array.from({ length: peerCount }, (_, index) =>
      getGridFrame(index, gridTileCount, orientation),
    ),
    ownFrame: isOwnTileInset ? INSET_FRAME : getGridFrame(peerCount, gridTileCount, orientation),
    isOwnTileInset,
  };
}
