import { MAX_PHOTO_EDGE_PX } from '@traklin/domain/files/images';
import { SaveFormat } from 'expo-image-manipulator';

import { splitFileName } from './file-name';
import type { LocalFile } from './local-file';
import { resizeImage } from './resize-image';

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
  const saveOptions = { format, compress: JPEG_QUALITY };
  const { uri } = await resizeImage(source.uri, MAX_PHOTO_EDGE_PX, saveOptions);
  return { uri, mime, name: splitFileName(source.name).stem + extension };
}
