import { escape } from 'html-escaper';

import type { Pictures } from '../model';
import type { Fragment } from './fragment';

export const THUMBNAIL_SIZE = 52;

/** An arched doorway, for an item whose picture is absent. */
const PLACEHOLDER_SVG =
  '<svg viewBox="0 0 24 24"><path d="M6.5 20v-9.5a5.5 5.5 0 0 1 11 0V20M4 20h16"/></svg>';

export function layoutPicture(
  fileId: string | null,
  pictures: Pictures,
  frame: { variant: 'thumbnail' | 'large'; height: number },
): Fragment {
  const dataUri = fileId === null ? undefined : pictures.get(fileId);
  const className = `picture-${frame.variant}${dataUri ? '' : ' picture-placeholder'}`;
  const content = dataUri ? `<img alt="" src="${escape(dataUri)}">` : PLACEHOLDER_SVG;
  return {
    html: `<div class="${className}" style="min-height:${frame.height}pt">${content}</div>`,
    height: frame.height,
  };
}
