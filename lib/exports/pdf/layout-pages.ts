import type { Block, ExportDocument, Pictures } from '../model';
import type { FlowFragment, Fragment } from './fragment';
import { layoutFactList, layoutProgress } from './layout-facts';
import {
  layoutFooter,
  layoutLetterhead,
  layoutRunningHeader,
  layoutTitle,
  renderLogoStyle,
} from './layout-page-frame';
import { layoutSpecSheet } from './layout-spec-sheet';
import { layoutTable } from './layout-table';
import type { PageGeometry } from './page-geometry';
import { paginateFragments } from './paginate';

function layoutBlock(
  block: Block,
  document: ExportDocument,
  pictures: Pictures,
  width: number,
): FlowFragment[] {
  switch (block.type) {
    case 'table':
      return layoutTable(block, { width, pictures, continuedLabel: document.continuedLabel });
    case 'facts':
      return [layoutFactList(block, width)];
    case 'progress':
      return [layoutProgress(block, width)];
    case 'specSheet':
      return [layoutSpecSheet(block, pictures, width)];
    case 'dataSheet':
      return [];
  }
}

/** A fragment that is taller than a page is set in smaller type rather than split or cut. */
function renderBody(body: Fragment, capacity: number): string {
  if (body.height <= capacity) return `<main>${body.html}</main>`;
  const textScale = Math.floor((capacity / body.height) * 100) / 100;
  return `<main style="--text-scale:${textScale}">${body.html}</main>`;
}

/**
 * Returns one `<section>` per page. Pagination is done here because WebKit neither repeats table
 * headers nor prints page counters, and splits table rows.
 */
export function layoutPages(
  document: ExportDocument,
  pictures: Pictures,
  { layoutSize: { width, height } }: PageGeometry,
): string[] {
  const hasTitlePage = document.blocks[0]?.type !== 'specSheet';
  const runningHeader = layoutRunningHeader(document, pictures, width);
  const firstHeader = hasTitlePage ? layoutLetterhead(document, pictures, width) : runningHeader;
  const footerHeight = layoutFooter(document, '', width).height;
  const getHeader = (pageIndex: number) => (pageIndex === 0 ? firstHeader : runningHeader);
  const getCapacity = (pageIndex: number) => height - getHeader(pageIndex).height - footerHeight;

  const fragments = [
    ...(hasTitlePage ? [layoutTitle(document, width)] : []),
    ...document.blocks.flatMap((block) => layoutBlock(block, document, pictures, width)),
  ];
  return paginateFragments(fragments, getCapacity).map((body, pageIndex, bodies) => {
    const pageLabel = document.formatPageLabel(pageIndex + 1, bodies.length);
    const footer = layoutFooter(document, pageLabel, width);
    const main = renderBody(body, getCapacity(pageIndex));
    const logoStyle = pageIndex === 0 ? renderLogoStyle(document, pictures) : '';
    return `<section>${logoStyle}${getHeader(pageIndex).html}${main}${footer.html}</section>`;
  });
}
