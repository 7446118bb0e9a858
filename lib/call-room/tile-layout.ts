export const TILE_GAP = 8;
const MAX_PEER_COUNT_WITH_INSET = 2;
const INSET_SIZE = { width: 96, height: 132 };
const INSET_MARGIN = 10;

export interface Size {
  width: number;
  height: number;
}

interface TileFrame extends Size {
  top: number;
  start: number;
}

interface TileLayout {
  peerFrames: TileFrame[];
  ownFrame: TileFrame;
  /** True when the user's own tile is a small inset above the others. */
  isOwnTileInset: boolean;
}

/** The tiles of an incomplete last row share its whole width. */
function getGridFrame(index: number, tileCount: number, stage: Size): TileFrame {
  const shortSideCount = tileCount <= 2 ? 1 : 2;
  const columnCount =
    stage.width > stage.height ? Math.ceil(tileCount / shortSideCount) : shortSideCount;
  const rowCount = Math.ceil(tileCount / columnCount);
  const rowIndex = Math.floor(index / columnCount);
  const rowTileCount = Math.min(columnCount, tileCount - rowIndex * columnCount);
  const width = (stage.width - TILE_GAP * (rowTileCount - 1)) / rowTileCount;
  const height = (stage.height - TILE_GAP * (rowCount - 1)) / rowCount;
  return {
    width,
    height,
    top: rowIndex * (height + TILE_GAP),
    start: (index % columnCount) * (width + TILE_GAP),
  };
}

/** Frames are absolute, so that a change of layout never remounts a video view. */
export function getTileLayout(peerCount: number, stage: Size): TileLayout {
  const isOwnTileInset = peerCount > 0 && peerCount <= MAX_PEER_COUNT_WITH_INSET;
  const gridTileCount = isOwnTileInset ? peerCount : peerCount + 1;
  return {
    peerFrames: Array.from({ length: peerCount }, (_, index) =>
      getGridFrame(index, gridTileCount, stage),
    ),
    ownFrame: isOwnTileInset
      ? { ...INSET_SIZE, top: INSET_MARGIN, start: stage.width - INSET_SIZE.width - INSET_MARGIN }
      : getGridFrame(peerCount, gridTileCount, stage),
    isOwnTileInset,
  };
}
