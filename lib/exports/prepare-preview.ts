import { buildJobDocument, type ExportJob, type PictureOverflow } from './export-job';
import type { ExportDocument } from './model';
import { layoutPages } from './pdf/layout-pages';
import { getPageGeometry } from './pdf/page-geometry';
import type { PagedDocument } from './pdf/render-html';
import { countMissingPictures, loadPictures, planPictures } from './pictures';
import type { ExportServices } from './write-export';

/** What is known about the file before any picture is read. */
interface ExportSummary extends Pick<ExportDocument, 'title' | 'subject' | 'omissions'> {
  /** Set when there are too many pictures. The preview then shows the document without them. */
  pictureOverflow: PictureOverflow | null;
}

export interface ExportPreview extends ExportSummary {
  missingPictureCount?: number;
  /** Absent for a spreadsheet. */
  pagedDocument?: PagedDocument;
}

/** Calls `onSummary` first, because pictures may have to be downloaded. */
export async function preparePreview(
  job: ExportJob,
  { readFonts, readPicture }: Pick<ExportServices, 'readFonts' | 'readPicture'>,
  {
    signal,
    onSummary,
  }: { signal?: AbortSignal; onSummary?: (summary: ExportSummary) => void } = {},
): Promise<ExportPreview> {
  const { format, paper } = job.options;
  const { document, pictureOverflow } = buildJobDocument(job);
  const { title, subject, omissions } = document;
  const summary = { title, subject, omissions, pictureOverflow };
  onSummary?.(summary);

  // Thumbnails are enough for a preview, and large pictures would be downloaded on every open.
  const plan = { ...planPictures(document, format), variant: 'thumbnail' as const };
  const pictures = await loadPictures(plan, readPicture, { signal });
  const preview = { ...summary, missingPictureCount: countMissingPictures(plan, pictures) };
  if (format !== 'pdf' || signal?.aborted) return preview;

  const geometry = getPageGeometry(paper, document.orientation);
  const pages = layoutPages(document, pictures, geometry);
  return { ...preview, pagedDocument: { document, geometry, pages, fonts: await readFonts() } };
}
