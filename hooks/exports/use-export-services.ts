import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { FrankRuhlLibre_500Medium } from '@expo-google-fonts/frank-ruhl-libre/500Medium';
import { useState } from 'react';

import { useFileCache } from '@/hooks/files/use-file-cache';
import { useDevice } from '@/hooks/use-device';
import type { LocalFiles } from '@/lib/device/local-files';
import type { DocumentFonts } from '@/lib/exports/pdf/stylesheet';
import { createCachedPictureReader } from '@/lib/exports/pictures';
import type { ExportServices } from '@/lib/exports/write-export';
import { reduceImage } from '@/lib/files/reduce-image';

async function readFonts(files: LocalFiles): Promise<DocumentFonts> {
  const [regular, semibold, serif] = await Promise.all([
    files.readAssetBase64(Assistant_400Regular),
    files.readAssetBase64(Assistant_600SemiBold),
    files.readAssetBase64(FrankRuhlLibre_500Medium),
  ]);
  return { regular, semibold, serif };
}

/** Pictures stay in memory while the calling component is mounted, so a preview warms the export. */
export function useExportServices(): ExportServices {
  const { files, printer } = useDevice();
  const { readImageDataUri } = useFileCache();
  const [services] = useState(() => ({
    files,
    printer,
    readFonts: () => readFonts(files),
    readPicture: createCachedPictureReader((fileId, variant) =>
      readImageDataUri(fileId, variant, reduceImage),
    ),
  }));
  return services;
}
