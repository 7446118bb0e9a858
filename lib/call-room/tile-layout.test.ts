import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTileLayout } from './tile-layout';

const PEER_COUNTS = [0, 1, 2, 3, 4, 5];

function countTilesByRow(peerCount, stage) {
  const { peerFrames, ownFrame, isOwnTileInset } = getTileLayout(peerCount, stage);
  const tops = (isOwnTileInset ? peerFrames : [...peerFrames, ownFrame]).map(({ top }) => top);
  return [...new Set(tops)].map((rowTop) => tops.filter((top) => top === rowTop).length);
}

test('a portrait stage has at most two columns', () => {
  const rows = PEER_COUNTS.map((count) => countTilesByRow(count, { width: 374, height: 640 }));
  assert.deepEqual(rows, [[1], [1], [1, 1], [2, 2], [2, 2, 1], [2, 2, 2]]);
});

test('a landscape stage has at most two rows', () => {
  const rows = PEER_COUNTS.map((count) => countTilesByRow(count, { width: 1000, height: 600 }));
  assert.deepEqual(rows, [[1], [1], [2], [2, 2], [3, 2], [3, 3]]);
});

test('a tile alone in its row takes the whole width', () => {
  const { ownFrame } = getTileLayout(4, { width: 374, height: 616 });
  assert.deepEqual(ownFrame, { width: 374, height: 200, top: 416, start: 0 });
});
