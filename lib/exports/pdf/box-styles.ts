import { DOCUMENT_COLORS } from '../colors';

/** Whatever adds to a box's height is a field here, so that the CSS and the estimate agree. */
export interface BoxStyle {
  isRow?: boolean;
  gap?: number;
  marginTop?: number;
  marginBottom?: number;
  paddingTop?: number;
  paddingBottom?: number;
  paddingInline?: number;
  borderTop?: string;
  borderBottom?: string;
  /** Declarations that leave the height unchanged. */
  css?: string;
}

export const BORDER_WIDTH = 0.75;
export const COLUMN_GAP = 10;

const { text, border, background, accentTint } = DOCUMENT_COLORS;
const TABLE_ROW = { isRow: true, gap: COLUMN_GAP };

export const BOX_STYLES = {
  stack: {},
  cell: { gap: 1 },
  letterhead: {
    isRow: true,
    gap: 16,
    paddingBottom: 14,
    borderBottom: text,
    css: 'align-items:center',
  },
  runningHeader: {
    isRow: true,
    gap: 12,
    paddingBottom: 8,
    borderBottom: border,
    css: 'align-items:center',
  },
  footer: { isRow: true, gap: 16, marginTop: 8, paddingTop: 6, borderTop: border },
  titleRow: { isRow: true, gap: 16, marginTop: 26, css: 'align-items:center' },
  notes: { marginTop: 10 },
  facts: { isRow: true, gap: 16, marginTop: 18 },
  fact: { gap: 1.5 },
  panel: {
    isRow: true,
    gap: 16,
    marginTop: 8,
    paddingTop: 12,
    paddingBottom: 13,
    paddingInline: 14,
    css: `background:${background};border-radius:4pt`,
  },
  sectionHeading: { isRow: true, gap: 16, marginTop: 24, css: 'align-items:flex-end' },
  spacer: { marginTop: 14 },
  columnHeadings: {
    ...TABLE_ROW,
    marginTop: 6,
    paddingBottom: 5,
    borderBottom: text,
    css: 'align-items:flex-end',
  },
  groupHeading: { paddingTop: 13, paddingBottom: 5, borderBottom: border },
  row: { gap: 4, paddingTop: 6, paddingBottom: 6, borderBottom: border },
  cells: TABLE_ROW,
  rowNote: { paddingInline: 8, css: `border-inline-start:1.5pt solid ${accentTint}` },
  total: { ...TABLE_ROW, paddingTop: 6 },
  primaryTotal: { ...TABLE_ROW, marginTop: 10, paddingTop: 8, borderTop: text },
  specSheet: { gap: 3, marginTop: 18, marginBottom: 6, css: 'flex:1 0 auto' },
  specHeading: { isRow: true, gap: 16, css: 'align-items:center' },
  specPicture: { paddingTop: 10, paddingBottom: 14 },
  specFacts: { isRow: true, gap: 16, paddingTop: 6, paddingBottom: 4, borderTop: border },
} satisfies Record<string, BoxStyle>;

export type BoxStyleName = keyof typeof BOX_STYLES;
