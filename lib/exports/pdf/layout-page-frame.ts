import { escape } from 'html-escaper';

import type { ExportDocument, Pictures } from '../model';
import { joinFragments, layoutBox, type Fragment } from './fragment';
import { layoutFacts } from './layout-facts';
import { layoutParts, layoutText, splitLines } from './layout-text';

const LETTERHEAD_LOGO = { width: 130, height: 44 };
const RUNNING_LOGO = { width: 80, height: 24 };
/** Upper bounds, gaps included, of elements whose text is the app's own. */
const STAMP = { width: 130, height: 28 };
const BADGE = { width: 100, height: 17 };
const PAGE_LABEL_WIDTH = 100;
const LOGO_GAP = 16;
const SEPARATOR = ' · ';

/** A logo that is not available keeps its space, so that the page count does not depend on it. */
function layoutLogo(
  { letterhead }: ExportDocument,
  pictures: Pictures,
  { width, height }: typeof LETTERHEAD_LOGO,
): Fragment | null {
  if (letterhead.logoFileId === null) return null;
  const css = `max-width:${width}pt;max-height:${height}pt`;
  const html = pictures.has(letterhead.logoFileId) ? `<div class="logo" style="${css}"></div>` : '';
  return { html, height };
}

/** Inlines the logo once, however many pages show it. */
export function renderLogoStyle({ letterhead }: ExportDocument, pictures: Pictures): string {
  const dataUri = letterhead.logoFileId && pictures.get(letterhead.logoFileId);
  return dataUri ? `<style>.logo{content:url("${escape(dataUri)}")}</style>` : '';
}

function layoutMark({ mark }: ExportDocument, variant: 'stamp' | 'badge'): Fragment | null {
  if (!mark) return null;
  return {
    html: `<p class="mark-${variant} tone-${mark.tone}">${escape(mark.text)}</p>`,
    height: variant === 'stamp' ? STAMP.height : BADGE.height,
  };
}

/** Returns the parts of each line below the studio's name. */
function listDetailLines({ letterhead: { address, details } }: ExportDocument): string[][] {
  return [splitLines(address).filter(Boolean), details].filter((parts) => parts.length > 0);
}

export function layoutLetterhead(document: ExportDocument, pictures: Pictures, width: number) {
  const { name } = document.letterhead;
  const textWidth = width - LETTERHEAD_LOGO.width - LOGO_GAP;
  const lines = [
    layoutText(name, 'studioName', textWidth),
    ...listDetailLines(document).map((parts) => layoutParts(parts, SEPARATOR, 'detail', textWidth)),
  ];
  return layoutBox('letterhead', [
    layoutBox('cell', lines, 'flex:1'),
    layoutLogo(document, pictures, LETTERHEAD_LOGO),
  ]);
}

export function layoutRunningHeader(document: ExportDocument, pictures: Pictures, width: number) {
  const { name } = document.letterhead;
  const textWidth = width - RUNNING_LOGO.width - LOGO_GAP - (document.mark ? BADGE.width : 0);
  const lines = [
    layoutText(name, 'runningName', textWidth),
    layoutParts(listDetailLines(document).flat(), SEPARATOR, 'footnote', textWidth),
  ];
  return layoutBox('runningHeader', [
    layoutBox('stack', lines, 'flex:1'),
    layoutMark(document, 'badge'),
    layoutLogo(document, pictures, RUNNING_LOGO),
  ]);
}

export function layoutTitle(document: ExportDocument, width: number): Fragment {
  const { title, subject, facts, notes, mark } = document;
  const textWidth = width - (mark ? STAMP.width : 0);
  const lines = [layoutText(title, 'title', textWidth), layoutText(subject, 'subject', textWidth)];
  const fragments = [
    layoutBox('titleRow', [layoutBox('fact', lines, 'flex:1'), layoutMark(document, 'stamp')]),
  ];
  if (facts.length > 0) fragments.push(layoutFacts(facts, 'plain', width));
  if (notes.length > 0)
    fragments.push(layoutBox('notes', [layoutParts(notes, ' ', 'detail', width)]));
  return joinFragments(fragments);
}

export function layoutFooter(document: ExportDocument, pageLabel: string, width: number) {
  const parts = [document.title, document.subject, document.syncNote].filter(Boolean);
  const description = layoutParts(parts, SEPARATOR, 'footnote', width - PAGE_LABEL_WIDTH);
  return layoutBox('footer', [
    layoutBox('stack', [description], 'flex:1'),
    layoutText(pageLabel, 'footnote', PAGE_LABEL_WIDTH),
  ]);
}
