import { IMAGE_DATA_URI_PREFIX } from '@traklin/domain/share-import/imported-item';
import { toByteArray } from 'base64-js';
import { useEffect, useState } from 'react';

import { useCreateId } from '@/hooks/use-create-id';
import { useDevice } from '@/hooks/use-device';
import type { LocalFiles, LocalPath } from '@/lib/device/local-files';
import type { PictureValue } from '@/lib/files/local-file';

async function writePicture(files: LocalFiles, path: LocalPath, dataUri: string) {
  await files.writeBytes(path, toByteArray(dataUri.slice(IMAGE_DATA_URI_PREFIX.length)));
  const uri = await files.getUri(path);
  return uri ? { local: { uri, name: 'product.jpg', mime: 'image/jpeg' } } : null;
}

/**
 * Keeps `dataUri` in a temporary file, from which the Item Editor uploads it on save. Returns
 * undefined while the file is being written, and null when there is no picture or writing failed.
 */
export function useImportedPicture(dataUri: string | null): PictureValue | undefined {
  const { files } = useDevice();
  const createId = useCreateId();
  const [picture, setPicture] = useState<PictureValue>();

  useEffect(() => {
    if (dataUri === null) return;
    const path: LocalPath = `cache/downloads/${createId()}.jpg`;
    const writing = writePicture(files, path, dataUri).then(setPicture, () => setPicture(null));
    return () => void writing.then(() => files.remove(path));
  }, [createId, dataUri, files]);

  return dataUri === null ? null : picture;
}
