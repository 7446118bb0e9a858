import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { REDUCED_EDGES_PX } from '@traklin/domain/files/images';
import sharp from 'sharp';

const JPEG_QUALITY = 72;
const MAX_IMAGE_PIXELS = 120_000_000;

// Each upload is decoded once, so libvips' cache would only hold memory and file handles.
sharp.cache(false);

export function encodeReducedJpeg(source: string | Buffer, edgePx: number): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * Writes the `print` and `thumbnail` variants beside the image. Returns false, and writes nothing,
 * for an image that is corrupt or exceeds MAX_IMAGE_PIXELS.
 */
export async function writeImageVariants(imagePath: string): Promise<boolean> {
  const printJpeg = await encodeReducedJpeg(imagePath, REDUCED_EDGES_PX.print).catch(() => null);
  if (!printJpeg) return false;
  const thumbnailJpeg = await encodeReducedJpeg(printJpeg, REDUCED_EDGES_PX.thumbnail);
  await writeFile(join(dirname(imagePath), 'print'), printJpeg);
  await writeFile(join(dirname(imagePath), 'thumbnail'), thumbnailJpeg);
  return true;
}
