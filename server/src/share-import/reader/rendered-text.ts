import { isTag, isText, type AnyNode, type Element } from 'domhandler';

import { getIdentifiers } from './page';
import type { TextRange } from './price-text';
import { collapseWhitespace } from './text';

/** One text node's position in the rendered text, and its parent. */
export interface TextSegment extends TextRange {
  element: Element;
}

export interface RenderedText {
  /** Blocks are separated by one line feed, and words by one space. */
  text: string;
  segments: TextSegment[];
}

const UNRENDERED_TAG = /^(head|title|script|style|noscript|template|svg|iframe|select|textarea)$/;
const INLINE_TAG =
  /^(a|abbr|b|bdi|bdo|big|data|del|em|font|i|ins|mark|meta|s|small|span|strike|strong|sub|sup|u)$/;
const FRACTION_IDENTIFIER = /cent|decimal|fraction|pence|penny|sup/;
const TAIL_LENGTH = 8;

/** Rejoins an amount that markup splits, as in `12<sup>99</sup>`, and keeps two amounts apart. */
function getSeparator(tail: string, gap: string, content: string, element: Element): string {
  const endsWithInteger = /\d$/.test(tail) && !/[.,]\d\d?$/.test(tail);
  const isFraction = /^\d\d ?\p{Sc}?\*?$/u.test(content);
  if (endsWithInteger && /^[.,](\d\d(?!\d)|$)/.test(content)) return '';
  if (isFraction && /\d[.,]$/.test(tail)) return '';
  if (isFraction && endsWithInteger) {
    const isMarked = element.name === 'sup' || FRACTION_IDENTIFIER.test(getIdentifiers(element));
    if (isMarked || gap === '') return '.';
  }
  if (/\d$/.test(tail) && /^\d/.test(content)) return '\n';
  // Adjacent inline elements are usually spaced by CSS.
  return gap === '' && /\p{L}$/u.test(tail) && /^\p{Lu}/u.test(content) ? ' ' : gap;
}

/** Approximates the text that a browser shows for `root`. */
export function renderText(root: Element): RenderedText {
  const segments: TextSegment[] = [];
  const stack: (AnyNode | 'blockEnd')[] = [root];
  let text = '';
  let tail = '';
  let gap = '';

  function appendText(data: string, element: Element) {
    const content = data.trim();
    if (data.startsWith(' ')) gap ||= ' ';
    if (!content) return;
    const addition = (tail && getSeparator(tail, gap, content, element)) + content;
    text += addition;
    tail = (tail + addition).slice(-TAIL_LENGTH);
    segments.push({ element, start: text.length - content.length, end: text.length });
    gap = data.endsWith(' ') ? ' ' : '';
  }

  for (let node = stack.pop(); node; node = stack.pop()) {
    if (node === 'blockEnd') {
      gap = '\n';
    } else if (isText(node)) {
      appendText(collapseWhitespace(node.data), node.parent as Element);
    } else if (isTag(node) && !UNRENDERED_TAG.test(node.name)) {
      if (!INLINE_TAG.test(node.name)) {
        gap = '\n';
        stack.push('blockEnd');
      }
      for (const child of node.children.toReversed()) stack.push(child);
    }
  }
  return { text, segments };
}
