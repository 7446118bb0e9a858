import { escape } from 'html-escaper';

import type { Value } from '../model';
import { layoutBox, type Fragment } from './fragment';
import { estimateLineCount, estimateTextWidth } from './text-metrics';
import { TEXT_STYLES, type TextStyleName } from './text-styles';

/** Later line breaks print as spaces, which bounds a row's height without dropping any text. */
const MAX_PARAGRAPH_LINES = 24;
export const STATUS_INDENT = 9;

/** A plain `<bdi>` takes its direction from its content, so `120 × 60` survives on a Hebrew page. */
function isolateText(text: string): string {
  return `<bdi>${escape(text)}</bdi>`;
}

function layoutLine(
  line: { html: string; text: string; className?: string },
  styleName: TextStyleName,
  width: number,
): Fragment {
  const style = TEXT_STYLES[styleName];
  const lineCount = estimateLineCount(line.text.replace(/[ \t\r\n]+/g, ' '), style, width);
  const className = line.className ? ` ${line.className}` : '';
  return {
    html: `<p class="text-${styleName}${className}">${line.html}</p>`,
    height: lineCount * style.size * style.lineHeight,
  };
}

/** Sets `parts` as one wrapping line in which each part keeps its own direction. */
export function layoutParts(
  parts: string[],
  separator: string,
  styleName: TextStyleName,
  width: number,
): Fragment {
  const html = parts.map(isolateText).join(separator);
  return layoutLine({ html, text: parts.join(separator) }, styleName, width);
}

export function layoutText(text: string, styleName: TextStyleName, width: number): Fragment {
  return layoutLine({ html: isolateText(text), text }, styleName, width);
}

/** `suffix` follows the heading in small type. */
export function layoutHeading(
  text: string,
  styleName: TextStyleName,
  width: number,
  suffix?: string,
): Fragment {
  if (suffix === undefined) return layoutText(text, styleName, width);
  const html = `${isolateText(text)} <span class="text-detail">(${escape(suffix)})</span>`;
  return layoutLine({ html, text: `${text} (${suffix})` }, styleName, width);
}

export function splitLines(text: string): string[] {
  const lines = text.split(/\s*[\r\n]\s*/);
  if (lines.length <= MAX_PARAGRAPH_LINES) return lines;
  return [...lines.slice(0, MAX_PARAGRAPH_LINES), lines.slice(MAX_PARAGRAPH_LINES).join(' ')];
}

export function layoutValue(value: Value, styleName: TextStyleName, width: number): Fragment {
  const { text } = value;
  const html = isolateText(text);
  switch (value.type) {
    case 'paragraph':
      return layoutBox(
        'stack',
        splitLines(text).map((line) => layoutText(line, styleName, width)),
      );
    case 'status': {
      const className = `status tone-${value.tone}`;
      return layoutLine({ html, text, className }, styleName, width - STATUS_INDENT);
    }
    case 'number': {
      const className = value.tone && `tone-${value.tone}`;
      return layoutLine({ html, text, className }, styleName, width);
    }
    case 'link':
      return layoutLine(
        { html: `<a href="${escape(value.url)}">${html}</a>`, text },
        styleName,
        width,
      );
    default:
      return layoutLine({ html, text }, styleName, width);
  }
}

export function estimateValueWidth(value: Value, styleName: TextStyleName): number {
  const indent = value.type === 'status' ? STATUS_INDENT : 0;
  return indent + estimateTextWidth(value.text, TEXT_STYLES[styleName]);
}
