import { MAX_PHOTO_EDGE_PX } from '@traklin/domain/files/images';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { splitFileName } from './file-name';
import type { LocalFile } from './local-file';

const JPEG_QUALITY = 0.82;

const OUTPUTS = {
  jpeg: { format: SaveFormat.JPEG, extension: '.jpg', mime: 'image/jpeg' },
  png: { format: SaveFormat.PNG, extension: '.png', mime: 'image/png' },
};

export type PhotoFormat = keyof typeof OUTPUTS;

/**
 * Limits the long edge to MAX_PHOTO_EDGE_PX. A smaller photo is re-encoded too, because that
 * applies its EXIF orientation, drops its location and converts HEIC.
 */
export async function compressPhoto(
  source: Pick<LocalFile, 'uri' | 'name'>,
  photoFormat: PhotoFormat = 'jpeg',
): Promise<LocalFile> {
  const { format, extension, mime } = OUTPUTS[photoFormat];
  const context = ImageManipulator.manipulate(source.uri);
  // The upright size is known only after decoding.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });

  // Native bitmaps take tens of megabytes each, so they must not wait for garbage collection.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri, mime, name: splitFileName(source.name).stem + extension };
}
