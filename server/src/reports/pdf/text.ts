import type { Canvas } from './canvas';
import { type Emphasis, EMPHASIS_STYLES, type TextStyle } from './theme';

const LINE_SPACING = 1.3;
const REPLACEMENT_CHARACTER = '□';
/** After a word's hyphen or a space, except the space between a number and its unit. */
const WORD_BOUNDARY = /(?<= |\p{L}-)(?!°C|min\b)/u;

/** Starts on a new line. An empty or absent one takes no space. */
export type Paragraph =
  string | { text: string; emphasis: Emphasis } | null | undefined | false;

export type Line = { text: string; style: TextStyle };

export function styleText(
  emphasis: Emphasis | undefined,
  text: string | null | undefined | false,
): Paragraph {
  return emphasis && text ? { text, emphasis } : text;
}

export function getLineHeight({ size }: TextStyle): number {
  return size * LINE_SPACING;
}

export function measureHeight(lines: Line[]): number {
  return lines.reduce((height, { style }) => height + getLineHeight(style), 0);
}

function measureWidth({ pdf }: Canvas, { text, style }: Line): number {
  return pdf.font(style.font, style.size).widthOfString(text);
}

function replaceMissingGlyphs({ hasGlyph }: Canvas, text: string): string {
  return text.normalize().replace(/[^\n -~]/gu, character => {
    if (/\s/.test(character)) {
      return ' ';
    }
    if (/\p{Default_Ignorable_Code_Point}/u.test(character)) {
      return '';
    }
    return hasGlyph(character) ? character : REPLACEMENT_CHARACTER;
  });
}

/** pdfkit wraps only while it draws, but pagination needs the lines beforehand. */
function wrapLine(
  canvas: Canvas,
  { text, style }: Line,
  maxWidth: number,
): Line[] {
  const measurePart = (part: string) =>
    measureWidth(canvas, { text: part, style });
  if (measurePart(text) <= maxWidth) {
    return [{ text, style }];
  }

  const parts = text
    .split(WORD_BOUNDARY)
    .flatMap(word =>
      measurePart(word.trimEnd()) > maxWidth ? [...word] : word,
    );
  const lines: Line[] = [];
  let lineText = '';
  let lineWidth = 0;
  for (const part of parts) {
    if (lineText && lineWidth + measurePart(part.trimEnd()) > maxWidth) {
      lines.push({ text: lineText.trimEnd(), style });
      lineText = '';
      lineWidth = 0;
    }
    lineText += part;
    lineWidth += measurePart(part);
  }
  return [...lines, { text: lineText, style }];
}

export function wrapParagraphs(
  canvas: Canvas,
  paragraphs: Paragraph[],
  baseStyle: TextStyle,
  maxWidth: number,
): Line[] {
  return paragraphs.flatMap(paragraph => {
    if (!paragraph) {
      return [];
    }
    const isPlain = typeof paragraph === 'string';
    const style = isPlain
      ? baseStyle
      : { ...baseStyle, ...EMPHASIS_STYLES[paragraph.emphasis] };
    return replaceMissingGlyphs(canvas, isPlain ? paragraph : paragraph.text)
      .split('\n')
      .flatMap(text => wrapLine(canvas, { text, style }, maxWidth));
  });
}

/** `x` is the left edge, the centre or the right edge of the lines, according to `align`. */
export function drawLines(
  canvas: Canvas,
  lines: Line[],
  x: number,
  top: number,
  align: 'left' | 'center' | 'right' = 'left',
): void {
  let y = top;
  for (const line of lines) {
    const { text, style } = line;
    const width = align === 'left' ? 0 : measureWidth(canvas, line);
    canvas.pdf
      .font(style.font, style.size)
      .fillColor(style.color)
      .text(text, x - (align === 'center' ? width / 2 : width), y, {
        lineBreak: false,
      });
    y += getLineHeight(style);
  }
}
