import { REPORT_COLORS } from '../colors';

// Lengths are in points, on an A4 page.

export const PAGE_MARGIN = 38;
export const CONTENT_WIDTH = 595.28 - 2 * PAGE_MARGIN;
export const CONTENT_RIGHT = PAGE_MARGIN + CONTENT_WIDTH;
export const FOOTER_BOTTOM = 841.89 - 24;

export type TextStyle = {
  font: 'regular' | 'bold';
  size: number;
  color: string;
};

const { text, secondaryText, primary, fail, late } = REPORT_COLORS;

export const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: text },
  brand: { font: 'bold', size: 17, color: primary },
  subtitle: { font: 'regular', size: 12.5, color: secondaryText },
  heading: { font: 'bold', size: 13, color: text },
  subheading: { font: 'bold', size: 10, color: text },
  label: { font: 'regular', size: 10.5, color: secondaryText },
  body: { font: 'regular', size: 9, color: text },
  log: { font: 'regular', size: 8, color: text },
  caption: { font: 'regular', size: 8, color: secondaryText },
  columnTitle: { font: 'bold', size: 7, color: secondaryText },
} satisfies Record<string, TextStyle>;

export const EMPHASIS_STYLES = {
  muted: { color: secondaryText },
  strong: { font: 'bold' },
  fail: { font: 'bold', color: fail },
  late: { font: 'bold', color: late },
} satisfies Record<string, Partial<TextStyle>>;

export type Emphasis = keyof typeof EMPHASIS_STYLES;
