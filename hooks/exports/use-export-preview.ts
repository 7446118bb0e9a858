import { useEffect, useRef, useState } from 'react';

import { useDevice } from '@/hooks/use-device';
import type { ExportJob } from '@/lib/exports/export-job';
import { preparePreview, type ExportPreview } from '@/lib/exports/prepare-preview';
import type { ExportServices } from '@/lib/exports/write-export';

/** Lets the sheet or the pressed control render first, and skips previews that a later tap replaces. */
const PREVIEW_DEBOUNCE_MS = 50;
/** Lets the share sheet open before a preview that an export interrupted is prepared again. */
const RESUME_DELAY_MS = 500;

export interface PreviewState {
  /** Null until the first preview is ready, and after a failure. */
  preview: ExportPreview | null;
  hasFailed: boolean;
}

/**
 * Keeps the previous preview on screen while the next one is prepared. `isPaused` defers that work,
 * so that it does not compete with an export.
 */
export function useExportPreview(
  { source, ...choices }: ExportJob,
  services: ExportServices,
  isPaused: boolean,
): PreviewState {
  const { crashReporter } = useDevice();
  const [state, setState] = useState<PreviewState>({ preview: null, hasFailed: false });
  // The choices are new objects on each render, so the effect depends on their JSON.
  const choicesJson = JSON.stringify(choices);
  const preparedJsonRef = useRef<string | null>(null);
  const wasPausedRef = useRef(false);

  useEffect(() => {
    const delayMs = wasPausedRef.current ? RESUME_DELAY_MS : PREVIEW_DEBOUNCE_MS;
    wasPausedRef.current = isPaused;
    if (isPaused || preparedJsonRef.current === choicesJson) return;
    preparedJsonRef.current = null;
    const job: ExportJob = { ...JSON.parse(choicesJson), source };
    const controller = new AbortController();
    const { signal } = controller;

    function handleSummary(summary: ExportPreview) {
      setState((previous) => ({ preview: { ...previous.preview, ...summary }, hasFailed: false }));
    }

    async function updatePreview() {
      const preview = await preparePreview(job, services, { signal, onSummary: handleSummary });
      if (signal.aborted) return;
      preparedJsonRef.current = choicesJson;
      setState({ preview, hasFailed: false });
    }

    function handleError(error: unknown) {
      crashReporter.captureError(error);
      if (!signal.aborted) setState({ preview: null, hasFailed: true });
    }

    const timer = setTimeout(() => updatePreview().catch(handleError), delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [choicesJson, isPaused, source, services, crashReporter]);

  return state;
}
