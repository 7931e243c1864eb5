import { readFile } from 'node:fs/promises';

export type Canvas = {
  pdf: PDFKit.PDFDocument;
  hasGlyph(character: string): boolean;
};

const FONT_PATHS = {
  regular:
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

/** Returns a document that has no page yet. */
export async function createCanvas(info: PDFKit.DocumentInfo): Promise<Canvas> {
  // Imported on first use, so that a process that makes no PDF does not hold them in memory.
  const { default: PDFDocument } = await import('pdfkit');
  const { create: parseFont } = await import('fontkit');

  const font = parseFont(await readFile(FONT_PATHS.regular));
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    lang: 'en-GB',
    displayTitle: true,
    info,
  });
  pdf.registerFont('regular', FONT_PATHS.regular);
  pdf.registerFont('bold', FONT_PATHS.bold);

  return {
    pdf,
    hasGlyph: character =>
      'hasGlyphForCodePoint' in font &&
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  };
}
