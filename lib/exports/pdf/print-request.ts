import type { PrintRequest } from '@/lib/device/printer';

import type { ExportDocument, Pictures } from '../model';
import type { PaperSize } from '../options';
import { layoutPages } from './layout-pages';
import { getPageGeometry, PAGE_MARGINS } from './page-geometry';
import { renderPrintHtml } from './render-html';
import type { DocumentFonts } from './stylesheet';

export function buildPrintRequest(
  document: ExportDocument,
  { paper, pictures, fonts }: { paper: PaperSize; pictures: Pictures; fonts: DocumentFonts },
): Omit<PrintRequest, 'outputPath'> {
  const geometry = getPageGeometry(paper, document.orientation);
  const pages = layoutPages(document, pictures, geometry);
  return {
    html: renderPrintHtml({ document, pages, geometry, fonts }),
    pageSize: geometry.pageSize,
    margins: PAGE_MARGINS,
  };
}
