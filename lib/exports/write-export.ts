import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { LocalFiles, LocalPath } from '@/lib/device/local-files';
import type { Printer } from '@/lib/device/printer';
import type { ShareRequest } from '@/lib/device/sharing';

import { buildFileName, EXPORTS_DIRECTORY, MIME_TYPES } from './file-name';
import type { ExportDocument, Pictures } from './model';
import type { ExportFormat, PaperSize } from './options';
import { buildPrintRequest } from './pdf/print-request';
import type { DocumentFonts } from './pdf/stylesheet';
import { loadPictures, planPictures, type PictureReader } from './pictures';
import { renderCsv } from './spreadsheet/render-csv';
import { renderXlsx } from './spreadsheet/render-xlsx';

/** The app that receives a file can read it after the share sheet has closed. */
const RETAINED_EXPORT_COUNT = 3;
const PRINT_TIMEOUT_MS = 120_000;
/** The share of the progress bar that reading pictures fills. Printing reports no progress. */
const PICTURE_PROGRESS_RATIO = 0.7;

export interface ExportServices {
  files: Pick<LocalFiles, 'writeBytes' | 'remove'>;
  printer: Printer;
  readFonts(): Promise<DocumentFonts>;
  readPicture: PictureReader;
}

export interface ExportProgress {
  step: 'pictures' | 'rendering';
  fraction: number;
}

interface ExportRequest {
  document: ExportDocument;
  format: ExportFormat;
  paper: PaperSize;
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

// The native printers do not support concurrent jobs.
const runInPrintQueue = pLimit(1);
let exportCount = 0;

async function writeFile(
  { document, format, paper, signal, onProgress }: ExportRequest,
  { pictures, fonts }: { pictures: Pictures; fonts: DocumentFonts },
  path: LocalPath,
  { files, printer }: ExportServices,
): Promise<void> {
  const startFraction = format === 'pdf' || pictures.size > 0 ? PICTURE_PROGRESS_RATIO : 0;
  const reportProgress = (fraction: number) =>
    onProgress?.({ step: 'rendering', fraction: startFraction + fraction * (1 - startFraction) });
  reportProgress(0);

  if (format === 'csv') return files.writeBytes(path, renderCsv(document));
  if (format === 'xlsx') {
    const bytes = await renderXlsx(document, pictures, { signal, onProgress: reportProgress });
    if (bytes) await files.writeBytes(path, bytes);
    return;
  }

  await runInPrintQueue(async () => {
    if (signal?.aborted) return;
    const request = {
      ...buildPrintRequest(document, { paper, pictures, fonts }),
      outputPath: path,
    };
    await pTimeout(printer.printToFile(request), { milliseconds: PRINT_TIMEOUT_MS });
  });
}

/** Writes a temporary file for the share sheet. Resolves to null when `signal` was aborted. */
export async function writeExport(
  request: ExportRequest,
  services: ExportServices,
): Promise<ShareRequest | null> {
  const { document, format, signal, onProgress } = request;
  exportCount += 1;
  const directory = `${EXPORTS_DIRECTORY}/${exportCount}` as const;
  const path = `${directory}/${buildFileName(document.fileNameParts, format)}` as const;

  const [pictures, fonts] = await Promise.all([
    loadPictures(planPictures(document, format), services.readPicture, {
      signal,
      onProgress: (fraction) =>
        onProgress?.({ step: 'pictures', fraction: fraction * PICTURE_PROGRESS_RATIO }),
    }),
    services.readFonts(),
    services.files.remove(`${EXPORTS_DIRECTORY}/${exportCount - RETAINED_EXPORT_COUNT}`),
  ]);
  if (signal?.aborted) return null;

  await writeFile(request, { pictures, fonts }, path, services);
  if (signal?.aborted) {
    await services.files.remove(directory);
    return null;
  }
  return { path, mimeType: MIME_TYPES[format], title: document.title };
}
