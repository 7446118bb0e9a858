import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTileLayout } from './tile-layout';

const PEER_COUNTS = [0, 1, 2, 3, 4, 5];

function countTilesByRow(peerCount, orientation) {
  const { peerFrames, ownFrame, isOwnTileInset } = getTileLayout(peerCount, orientation);
  const tops = (isOwnTileInset ? peerFrames : [...peerFrames, ownFrame]).map(({ top }) => top);
  return [...new Set(tops)].map((rowTop) => tops.filter((top) => top === rowTop).length);
}

test('portrait has at most two columns', () => {
  const rows = PEER_COUNTS.map((count) => countTilesByRow(count, 'portrait'));
  assert.deepEqual(rows, [[1], [1], [1, 1], [2, 2], [2, 2, 1], [2, 2, 2]]);
});

test('landscape has at most two rows', () => {
  const rows = PEER_COUNTS.map((count) => countTilesByRow(count, 'landscape'));
  assert.deepEqual(rows, [[1], [1], [2], [2, 2], [3, 2], [3, 3]]);
});

test('a tile alone in its row takes the whole width', () => {
  assert.equal(getTileLayout(4, 'portrait').ownFrame.width, '100%');
});
