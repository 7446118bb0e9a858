import { DOCUMENT_COLORS } from '../colors';

export interface TextStyle {
  font: 'regular' | 'semibold' | 'serif';
  size: number;
  /** A multiple of `size`. */
  lineHeight: number;
  color: string;
}

const { text, muted, accent } = DOCUMENT_COLORS;

export const TEXT_STYLES = {
  title: { font: 'serif', size: 30, lineHeight: 1.12, color: text },
  itemTitle: { font: 'serif', size: 24, lineHeight: 1.15, color: text },
  subject: { font: 'serif', size: 15, lineHeight: 1.3, color: accent },
  studioName: { font: 'serif', size: 15, lineHeight: 1.3, color: text },
  runningName: { font: 'serif', size: 11, lineHeight: 1.3, color: text },
  heading: { font: 'serif', size: 15, lineHeight: 1.25, color: text },
  groupTitle: { font: 'serif', size: 12.5, lineHeight: 1.25, color: accent },
  figure: { font: 'serif', size: 17, lineHeight: 1.25, color: text },
  primaryTotal: { font: 'semibold', size: 12, lineHeight: 1.3, color: accent },
  strong: { font: 'semibold', size: 9.5, lineHeight: 1.35, color: text },
  body: { font: 'regular', size: 9.5, lineHeight: 1.35, color: text },
  mutedBody: { font: 'regular', size: 9.5, lineHeight: 1.35, color: muted },
  // The line is as tall as the body's, so that a status shares its row's baseline.
  status: { font: 'semibold', size: 8.5, lineHeight: 1.55, color: muted },
  detail: { font: 'regular', size: 8.5, lineHeight: 1.32, color: muted },
  label: { font: 'semibold', size: 8, lineHeight: 1.35, color: muted },
  footnote: { font: 'regular', size: 7.5, lineHeight: 1.35, color: muted },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
