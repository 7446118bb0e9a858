import type { Tone } from '@/constants/colors';

import { DOCUMENT_COLORS } from '../colors';
import { BORDER_WIDTH, BOX_STYLES, type BoxStyle } from './box-styles';
import { PROGRESS_BAR } from './layout-facts';
import { STATUS_INDENT } from './layout-text';
import { TEXT_STYLES, type TextStyle } from './text-styles';

/** TrueType files as base64. */
export type DocumentFonts = Record<TextStyle['font'], string>;

const FONT_FACES = {
  regular: { family: 'Assistant', weight: 400, fallback: 'sans-serif' },
  semibold: { family: 'Assistant', weight: 600, fallback: 'sans-serif' },
  serif: { family: 'Frank Ruhl Libre', weight: 500, fallback: 'serif' },
};
const TONES: Tone[] = ['neutral', 'accent', 'success', 'warning', 'danger', 'info'];
const { accent, accentTint, border, background } = DOCUMENT_COLORS;

function renderTextRule([name, { font, size, lineHeight, color }]: [string, TextStyle]): string {
  const { family, weight, fallback } = FONT_FACES[font];
  const fontSize = `calc(${size}pt * var(--text-scale, 1))`;
  return `.text-${name}{font:${weight} ${fontSize}/${lineHeight} "${family}",${fallback};color:${color}}`;
}

function renderBoxRule([name, style]: [string, BoxStyle]): string {
  const declarations = [
    `display:flex;flex-direction:${style.isRow ? 'row' : 'column'};gap:${style.gap ?? 0}pt`,
    `margin:${style.marginTop ?? 0}pt 0 ${style.marginBottom ?? 0}pt`,
    `padding:${style.paddingTop ?? 0}pt ${style.paddingInline ?? 0}pt ${style.paddingBottom ?? 0}pt`,
    style.borderTop && `border-top:${BORDER_WIDTH}pt solid ${style.borderTop}`,
    style.borderBottom && `border-bottom:${BORDER_WIDTH}pt solid ${style.borderBottom}`,
    style.css,
  ];
  return `.box-${name}{${declarations.filter(Boolean).join(';')}}`;
}

// Ligatures are off so that text copied from the PDF, or searched in it, has its original letters.
const CONTENT_RULES = `
*{box-sizing:border-box;margin:0;min-width:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:100%}
body{text-rendering:geometricPrecision}
section,main{display:flex;flex-direction:column}
main{flex:1 0 auto}
${Object.entries(TEXT_STYLES).map(renderTextRule).join('\n')}
${Object.entries(BOX_STYLES).map(renderBoxRule).join('\n')}
${TONES.map((tone) => `.tone-${tone}{color:${DOCUMENT_COLORS[tone]}}`).join('\n')}
section p{overflow-wrap:break-word;font-variant-ligatures:none;font-variant-numeric:lining-nums}
a{color:${accent};text-decoration-color:${border};text-underline-offset:2pt}
.status{padding-inline-start:${STATUS_INDENT}pt}
.status::before{content:"";display:inline-block;width:5pt;height:5pt;border-radius:50%;
  margin-inline:-${STATUS_INDENT}pt ${STATUS_INDENT - 5}pt;background:currentColor}
.mark-stamp,.mark-badge{flex:none;white-space:nowrap;border:solid currentColor;border-radius:3pt}
.mark-stamp{font:600 12pt/1.3 Assistant,sans-serif;padding:4pt 12pt;border-width:1.5pt}
.mark-badge{font:600 8pt/1.3 Assistant,sans-serif;padding:2pt 7pt;border-width:${BORDER_WIDTH}pt}
.picture-thumbnail,.picture-large{position:relative;overflow:hidden;border-radius:3pt}
.picture-large{flex:1 0 auto;border:${BORDER_WIDTH}pt solid ${border}}
.picture-thumbnail img,.picture-large img{position:absolute;width:100%;height:100%;object-fit:contain}
.picture-large img{padding:14pt}
.picture-placeholder{display:flex;align-items:center;justify-content:center;background:${background}}
.picture-placeholder svg{width:36%;max-width:56pt;fill:none;stroke:#BDB8AB;stroke-linecap:round}
.progress{height:${PROGRESS_BAR.height}pt;margin-top:${PROGRESS_BAR.marginTop}pt;
  border-radius:${PROGRESS_BAR.height}pt;background:${accentTint}}
.progress div{height:100%;border-radius:inherit;background:${accent}}`;

function renderFontFace(font: TextStyle['font'], fonts: DocumentFonts): string {
  const { family, weight } = FONT_FACES[font];
  const source = `url(data:font/ttf;base64,${fonts[font]})`;
  return `@font-face{font-family:"${family}";font-weight:${weight};src:${source}}`;
}

export function renderStylesheet(fonts: DocumentFonts): string {
  const fontFaces = (['regular', 'semibold', 'serif'] as const).map((font) =>
    renderFontFace(font, fonts),
  );
  return fontFaces.join('\n') + CONTENT_RULES;
}
