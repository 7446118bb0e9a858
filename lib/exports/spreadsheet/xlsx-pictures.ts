import { toByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Image } from 'write-excel-file/universal-single-thread';

import type { Pictures } from '../model';
import type { Grid } from './grid';

const PICTURE_PIXELS = 72;
const PICTURE_MARGIN_PIXELS = 4;
/** In points: the picture and its margins at 96 DPI. */
export const PICTURE_ROW_HEIGHT = 60;
/** Anchors count from 1, and the first row holds the headings. */
const FIRST_DATA_ROW = 2;

function createImage(dataUri: string, anchor: Image['anchor']): Image | null {
  const bytes = new Uint8Array(toByteArray(dataUri.slice(dataUri.indexOf(',') + 1)));
  const dimensions = imageDimensionsFromData(bytes);
  if (!dimensions) return null;

  const scale = PICTURE_PIXELS / Math.max(dimensions.width, dimensions.height);
  const width = Math.ceil(dimensions.width * scale);
  const height = Math.ceil(dimensions.height * scale);
  return {
    content: bytes.buffer,
    contentType: `image/${dimensions.type}`,
    width,
    height,
    dpi: 96,
    anchor,
    offsetX: PICTURE_MARGIN_PIXELS + Math.floor((PICTURE_PIXELS - width) / 2),
    offsetY: PICTURE_MARGIN_PIXELS + Math.floor((PICTURE_PIXELS - height) / 2),
  };
}

export function listXlsxImages(grid: Grid, pictures: Pictures): Image[] {
  const columnIndex = grid.rows[0]?.findIndex((value) => value?.type === 'picture') ?? -1;
  if (columnIndex < 0) return [];
  return grid.rows.flatMap((row, rowIndex) => {
    const value = row[columnIndex];
    const dataUri = value?.type === 'picture' && value.fileId && pictures.get(value.fileId);
    if (!dataUri) return [];
    return createImage(dataUri, { row: FIRST_DATA_ROW + rowIndex, column: columnIndex + 1 }) ?? [];
  });
}
