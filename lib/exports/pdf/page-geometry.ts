import type { ExportDocument } from '../model';
import type { PaperSize } from '../options';

/** Every length in this directory is in points. */
const PAPER_DIMENSIONS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

export const PAGE_MARGINS = { top: 38, right: 42, bottom: 26, left: 42 };

/** WebKit prints CSS lengths about 6.7% larger than Chromium. */
export const MAX_ENGINE_SCALE = 1.07;
const USABLE_HEIGHT_RATIO = 0.9;

export interface PageGeometry {
  pageSize: { width: number; height: number };
  /** The page without its margins. */
  printableSize: { width: number; height: number };
  /** The area that pagination fills, which fits the printable area in either engine. */
  layoutSize: { width: number; height: number };
}

export function getPageGeometry(
  paper: PaperSize,
  orientation: ExportDocument['orientation'],
): PageGeometry {
  const { width, height } = PAPER_DIMENSIONS[paper];
  const pageSize =
    orientation === 'portrait' ? { width, height } : { width: height, height: width };
  const printableSize = {
    width: pageSize.width - PAGE_MARGINS.left - PAGE_MARGINS.right,
    height: pageSize.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
  const layoutSize = {
    width: printableSize.width / MAX_ENGINE_SCALE,
    height: printableSize.height * USABLE_HEIGHT_RATIO,
  };
  return { pageSize, printableSize, layoutSize };
}
