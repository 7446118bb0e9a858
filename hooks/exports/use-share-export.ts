import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';
import { buildJobDocument, type ExportJob } from '@/lib/exports/export-job';
import { yieldToEventLoop } from '@/lib/exports/run-in-slices';
import { MAX_WORKBOOK_ROWS, WorkbookSizeError } from '@/lib/exports/spreadsheet/render-xlsx';
import { writeExport, type ExportProgress, type ExportServices } from '@/lib/exports/write-export';

/** `progress` is null when idle. It never waits for the share sheet, which iOS may not resolve. */
export function useShareExport(services: ExportServices) {
  const { t } = useTranslation();
  const { shareSheet, crashReporter } = useDevice();
  const { formatNumber } = useFormat();
  const { showToast } = useToast();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportFailure(step: 'export' | 'share', error: unknown) {
    crashReporter.captureError(error);
    const message =
      error instanceof WorkbookSizeError
        ? t('exports.failures.tooLarge', { maxCount: formatNumber(MAX_WORKBOOK_ROWS) })
        : t(`exports.failures.${step}`);
    showToast({ message, isError: true });
  }

  async function runExport(job: ExportJob, signal: AbortSignal) {
    // Building a large document blocks the thread, so the progress state must render first.
    await yieldToEventLoop();
    if (signal.aborted) return;
    const { document } = buildJobDocument(job);
    const onProgress = (nextProgress: ExportProgress) => {
      if (!signal.aborted) setProgress(nextProgress);
    };
    const { format, paper } = job.options;
    const file = await writeExport({ document, format, paper, signal, onProgress }, services);
    if (!file) return;
    setProgress(null);
    shareSheet.shareFile(file).catch((error: unknown) => reportFailure('share', error));
  }

  function startExport(job: ExportJob) {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress({ step: 'rendering', fraction: 0 });
    runExport(job, controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      setProgress(null);
      reportFailure('export', error);
    });
  }

  function cancelExport() {
    controllerRef.current?.abort();
    setProgress(null);
  }

  return { progress, startExport, cancelExport };
}
