import { escape } from 'html-escaper';

import { removeIsolates } from '@/lib/i18n/bidi';
import { LANGUAGES } from '@/lib/i18n/languages';

import { DOCUMENT_COLORS } from '../colors';
import type { ExportDocument } from '../model';
import { PAGE_MARGINS, type PageGeometry } from './page-geometry';
import { renderStylesheet, type DocumentFonts } from './stylesheet';

/** A section is slightly shorter than the printable area, so that rounding cannot add a page. */
const SECTION_HEIGHT_RATIO = 0.99;
/** Chromium clips a fraction of a point at the edge of the printable area. */
const SECTION_INSET = 0.75;
const PREVIEW_GUTTER = 20;
const PIXELS_PER_POINT = 96 / 72;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

const { top, right, bottom, left } = PAGE_MARGINS;
const MARGINS_CSS = `${top}pt ${right}pt ${bottom}pt ${left}pt`;

export interface PagedDocument {
  document: ExportDocument;
  /** From `layoutPages`. */
  pages: string[];
  geometry: PageGeometry;
  fonts: DocumentFonts;
}

function renderHtml({ document, pages, fonts }: PagedDocument, pageCss: string): string {
  const { direction } = LANGUAGES[document.language];
  const title = [document.subject, document.title].filter(Boolean).join(' - ');
  const head = `<!DOCTYPE html>
<html lang="${document.language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escape(removeIsolates(title))}</title>
<style>${renderStylesheet(fonts)}${pageCss}</style>
</head>`;
  // One join makes one copy of the pages, whose inlined pictures can take tens of megabytes.
  return [head, '<body>', ...pages, '</body>', '</html>'].join('\n');
}

/** A section's height follows from its width, the one length on which print engines agree. */
export function renderPrintHtml(pagedDocument: PagedDocument): string {
  const { pageSize, printableSize } = pagedDocument.geometry;
  const sectionHeight = Math.floor(printableSize.height * SECTION_HEIGHT_RATIO);
  return renderHtml(
    pagedDocument,
    `
@page{size:${pageSize.width}pt ${pageSize.height}pt;margin:${MARGINS_CSS}}
section{aspect-ratio:${printableSize.width}/${sectionHeight};padding:0 ${SECTION_INSET}pt}
section+section{break-before:page}`,
  );
}

/** Returns the layout width of the preview in CSS pixels. */
export function getPreviewWidth({ pageSize }: PageGeometry): number {
  return Math.ceil((pageSize.width + 2 * PREVIEW_GUTTER) * PIXELS_PER_POINT);
}

export function renderPreviewHtml(pagedDocument: PagedDocument, backgroundColor: string): string {
  const { pageSize } = pagedDocument.geometry;
  return renderHtml(
    pagedDocument,
    `
html{background:${backgroundColor}}
section{width:${pageSize.width}pt;height:${pageSize.height}pt;margin:${PREVIEW_GUTTER}pt auto;
  padding:${MARGINS_CSS};background:${DOCUMENT_COLORS.page};box-shadow:0 2pt 10pt #0003}`,
  );
}
