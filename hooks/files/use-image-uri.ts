import type { FileVariant } from '@traklin/domain/files/inputs';
import { useEffect, useState } from 'react';

import { useStoreSelector } from '@/hooks/use-store-selector';
import { useIsOnline } from '@/hooks/use-sync';
import { selectUploadPath } from '@/store/outbox/selectors';

import { useFileCache } from './use-file-cache';

/** Returns a local URI of the image, or null while there is none. */
export function useImageUri(fileId: string | null, variant: FileVariant): string | null {
  const cache = useFileCache();
  const isOnline = useIsOnline();
  const uploadPath = useStoreSelector((state) => fileId && selectUploadPath(state, fileId));
  const [loadedImage, setLoadedImage] = useState<{ fileId: string; uri: string }>();

  // Runs again when the network returns, and when a finished upload deletes its local copy.
  useEffect(() => {
    if (!fileId) return;
    let isCurrent = true;
    void cache.loadImageUri(fileId, variant).then((uri) => {
      if (isCurrent && uri) setLoadedImage({ fileId, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [cache, fileId, variant, isOnline, uploadPath]);

  // A recycled list row must not show its previous file.
  return loadedImage?.fileId === fileId ? loadedImage.uri : null;
}
