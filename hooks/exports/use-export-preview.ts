import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/hooks/use-device';
import type { ExportJob } from '@/lib/exports/export-job';
import { preparePreview, type ExportPreview } from '@/lib/exports/prepare-preview';
import type { ExportServices } from '@/lib/exports/write-export';

/** Lets the sheet or the pressed control render first, and skips previews that a later tap replaces. */
const PREVIEW_DEBOUNCE_MS = 50;

export interface PreviewState {
  /** Null until the first preview is ready, and after a failure. */
  preview: ExportPreview | null;
  hasFailed: boolean;
}

/** Keeps the previous preview on screen while the next one is prepared. */
export function useExportPreview(job: ExportJob, services: ExportServices): PreviewState {
  const { crashReporter } = useDevice();
  const [state, setState] = useState<PreviewState>({ preview: null, hasFailed: false });
  const jobKey = JSON.stringify([job.target, job.options]);

  const updatePreview = useEffectEvent(async (signal: AbortSignal) => {
    const preview = await preparePreview(job, services, {
      signal,
      onSummary: (summary) =>
        setState((previous) => ({
          preview: { ...previous.preview, ...summary },
          hasFailed: false,
        })),
    }).catch((error: unknown) => {
      crashReporter.captureError(error);
      return null;
    });
    if (!signal.aborted) setState({ preview, hasFailed: preview === null });
  });

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => void updatePreview(controller.signal), PREVIEW_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [jobKey]);

  return state;
}
