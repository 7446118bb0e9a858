import { useEffect } from 'react';

import { useDevice } from '@/hooks/use-device';
import { EXPORTS_DIRECTORY } from '@/lib/exports/file-name';

/** Removes the temporary files that an earlier launch left for the share sheet. */
export function ExportCleanup() {
  const { files, crashReporter } = useDevice();

  useEffect(() => {
    files.remove(EXPORTS_DIRECTORY).catch(crashReporter.captureError);
  }, [files, crashReporter]);

  return null;
}
