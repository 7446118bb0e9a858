import { buildJobDocument, type ExportJob, type PictureOverflow } from './export-job';
import { buildFileName } from './file-name';
import type { Omission } from './model';
import { layoutPages } from './pdf/layout-pages';
import { getPageGeometry } from './pdf/page-geometry';
import type { PagedDocument } from './pdf/render-html';
import { countMissingPictures, loadPictures, planPictures } from './pictures';
import type { ExportServices } from './write-export';

/** What the export sheet shows about the file before it is made. */
export interface ExportPreview {
  fileName: string;
  omissions: Omission[];
  missingPictureCount: number;
  /** Set when there are too many pictures. The preview then shows the document without them. */
  pictureOverflow: PictureOverflow | null;
  /** Null for a spreadsheet. */
  pagedDocument: PagedDocument | null;
}

export async function preparePreview(
  job: ExportJob,
  { readFonts, readPicture }: Pick<ExportServices, 'readFonts' | 'readPicture'>,
  signal?: AbortSignal,
): Promise<ExportPreview> {
  const { options } = job;
  const { document, pictureOverflow } = buildJobDocument(job);
  // Thumbnails are enough for a preview, and large pictures would be downloaded on every open.
  const plan = { ...planPictures(document, options.format), variant: 'thumbnail' as const };
  const pictures = await loadPictures(plan, readPicture, { signal });
  const geometry = getPageGeometry(options.paper, document.orientation);
  const hasPages = options.format === 'pdf' && !signal?.aborted;

  return {
    fileName: buildFileName(document.fileNameParts, options.format),
    omissions: document.omissions,
    missingPictureCount: countMissingPictures(plan, pictures),
    pictureOverflow,
    pagedDocument: hasPages
      ? {
          document,
          geometry,
          pages: layoutPages(document, pictures, geometry),
          fonts: await readFonts(),
        }
      : null,
  };
}
