import { buildJobDocument } from '@/lib/exports/export-job';
import { layoutPages } from '@/lib/exports/pdf/layout-pages';
import { getPageGeometry } from '@/lib/exports/pdf/page-geometry';
import { renderCsv } from '@/lib/exports/spreadsheet/render-csv';
import { renderXlsx } from '@/lib/exports/spreadsheet/render-xlsx';

import { readCsv, readWorkbook } from './read-files';

/** Returns the markup of each planned page, without starting Chromium. */
export function planPages(job) {
  const { document } = buildJobDocument(job);
  return layoutPages(document, new Map(), getPageGeometry(job.options.paper, document.orientation));
}

/** Returns the text of the planned pages, with paragraphs separated by ` | `. */
export function getPlannedText(job) {
  return planPages(job)
    .join('')
    .replaceAll('</p>', ' | ')
    .replace(/<[^>]*>/g, '');
}

export function exportCsv(job) {
  return readCsv(renderCsv(buildJobDocument(job).document));
}

export async function exportWorkbook(job) {
  return readWorkbook(await renderXlsx(buildJobDocument(job).document, new Map()));
}
