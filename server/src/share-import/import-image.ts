import { MAX_PHOTO_EDGE_PX } from '@traklin/domain/files/images';
import { IMAGE_DATA_URI_PREFIX } from '@traklin/domain/share-import/imported-item';
import { fileTypeFromBuffer } from 'file-type';

import { encodeReducedJpeg } from '../files/image-variants';
import type { Services } from '../services';
import { downloadPublicUrl } from './download';
import { IMAGE_TIMEOUT_MS, MAX_IMAGE_BYTES } from './limits';

/** SVG is left out because its rendering time has no bound. */
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/avif', 'image/gif'];

async function downloadJpeg(url: string, signal: AbortSignal, services: Services): Promise<Buffer> {
  const { bytes } = await downloadPublicUrl(url, {
    accept: 'image/jpeg,image/png,image/webp,image/*;q=0.5',
    maxBytes: MAX_IMAGE_BYTES,
    signal,
    isTrustedUrl: services.isTrustedImportUrl,
  });
  const mime = (await fileTypeFromBuffer(bytes))?.mime ?? 'unknown';
  if (!IMAGE_TYPES.includes(mime)) throw new Error(`File type ${mime} is not a raster image`);
  return encodeReducedJpeg(Buffer.from(bytes), MAX_PHOTO_EDGE_PX);
}

/** Returns the first usable image of `urls` as a data URI, or null when there is none. */
export async function importImage(urls: string[], services: Services): Promise<string | null> {
  const signal = AbortSignal.timeout(IMAGE_TIMEOUT_MS);
  for (const url of urls) {
    try {
      return IMAGE_DATA_URI_PREFIX + (await downloadJpeg(url, signal, services)).toString('base64');
    } catch (error) {
      services.logger.info({ error }, 'Importing a product image failed');
    }
  }
  return null;
}
