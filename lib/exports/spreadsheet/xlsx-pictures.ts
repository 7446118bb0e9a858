import { toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Image } from 'write-excel-file/universal-single-thread';

import type { Pictures } from '../model';

const PICTURE_PIXELS = 72;
const PICTURE_MARGIN_PIXELS = 4;
/** In points: the picture and its margins at 96 DPI. */
export const PICTURE_ROW_HEIGHT = 60;

function decodePicture(fileId: string, pictures: Pictures): Uint8Array {
  const dataUri = pictures.get(fileId);
  if (dataUri === undefined) throw new Error(`pictures has no entry for fileId ${fileId}`);
  return toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
}

/** The image's content is `fileId`, which `resolveImageContent` replaces with the picture. */
export function createXlsxImage(
  fileId: string,
  pictures: Pictures,
  anchor: Image['anchor'],
): Image | null {
  if (!pictures.has(fileId)) return null;
  const dimensions = imageDimensionsFromData(decodePicture(fileId, pictures));
  if (!dimensions) return null;

  const scale = PICTURE_PIXELS / Math.max(dimensions.width, dimensions.height);
  const width = Math.ceil(dimensions.width * scale);
  const height = Math.ceil(dimensions.height * scale);
  return {
    content: new Uint8Array(strToU8(fileId)).buffer,
    contentType: `image/${dimensions.type}`,
    width,
    height,
    dpi: 96,
    anchor,
    offsetX: PICTURE_MARGIN_PIXELS + Math.floor((PICTURE_PIXELS - width) / 2),
    offsetY: PICTURE_MARGIN_PIXELS + Math.floor((PICTURE_PIXELS - height) / 2),
  };
}

export function resolveImageContent(content: Uint8Array, pictures: Pictures): Uint8Array {
  return decodePicture(strFromU8(content), pictures);
}
