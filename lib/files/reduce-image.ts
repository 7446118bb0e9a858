import { REDUCED_EDGES_PX, type ReducedVariant } from '@traklin/domain/files/images';
import { SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import type { LocalFile } from './local-file';
import { resizeImage } from './resize-image';

const JPEG_QUALITY = 0.72;

// A decoded photo takes tens of megabytes, so only one is in memory at a time.
const runInDecodeQueue = pLimit(1);

/** Returns a data URI of the image at the size of the server's `variant`. */
export async function reduceImage(
  { uri, mime }: Pick<LocalFile, 'uri' | 'mime'>,
  variant: ReducedVariant,
): Promise<string> {
  // JPEG would turn the transparent pixels of a logo black.
  const format = mime === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
  const { base64 } = await runInDecodeQueue(() =>
    resizeImage(uri, REDUCED_EDGES_PX[variant], { format, compress: JPEG_QUALITY, base64: true }),
  );
  return `data:image/${format};base64,${base64}`;
}
