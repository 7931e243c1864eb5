import { getRecorderName, splitIntoBatches } from '@trivet/domain';
import type { UserContext } from '../../../context';
import { getPhoto } from '../../../records/photos';
import { REPORT_COLORS } from '../../colors';
import { describeResult } from '../../describeRecord';
import { formatInstant } from '../../formatPeriod';
import { isFail, listRecords } from '../../loadChecks';
import type { Report } from '../../loadReport';
import { type Block, buildHeading } from '../blocks';
import type { Canvas } from '../canvas';
import { drawLines, styleText, measureHeight, wrapParagraphs } from '../text';
import { CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from '../theme';

const PHOTOS_PER_ROW = 2;
const GAP = 14;
const CAPTION_GAP = 5;
const FRAME_WIDTH = (CONTENT_WIDTH + GAP) / PHOTOS_PER_ROW - GAP;
const FRAME_HEIGHT = FRAME_WIDTH * 0.75;
/** About 250 dots per inch in the frame. */
const PRINT_SIZE_PIXELS = { width: 880, height: 660 };
/** A 2 MB file can declare dimensions that would take gigabytes to decode. */
const MAX_INPUT_PIXELS = 50_000_000;

/** Decodes off the main thread and returns a small JPEG, so pdfkit never parses an upload. Null for a corrupt photo. */
async function loadPrintablePhoto(
  context: UserContext,
  recordId: string,
): Promise<Buffer | null> {
  const { default: sharp } = await import('sharp');
  // Each photo is decoded once, so a cache would only hold memory.
  sharp.cache(false);
  const { content } = await getPhoto(context, recordId);
  try {
    return await sharp(content, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize({ ...PRINT_SIZE_PIXELS, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: REPORT_COLORS.surface })
      .jpeg({ quality: 70 })
      .toBuffer();
  } catch (error) {
    context.logger.warn({ error, recordId }, 'Photo cannot be decoded');
    return null;
  }
}

function drawPhoto(
  canvas: Canvas,
  photo: Buffer | null,
  x: number,
  top: number,
): void {
  const { pdf } = canvas;
  pdf.rect(x, top, FRAME_WIDTH, FRAME_HEIGHT).fill(REPORT_COLORS.panel);
  if (photo) {
    pdf.image(photo, x, top, {
      fit: [FRAME_WIDTH, FRAME_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  } else {
    const notice = {
      text: 'This photo is damaged and cannot be shown.',
      style: TEXT_STYLES.caption,
    };
    drawLines(
      canvas,
      [notice],
      x + FRAME_WIDTH / 2,
      top + FRAME_HEIGHT / 2,
      'center',
    );
  }
}

/** Each photo is loaded only when it is drawn. A stored photo never changes, so it needs no snapshot. */
export function* buildPhotos(
  context: UserContext,
  canvas: Canvas,
  { checks, period }: Report,
): Generator<Block> {
  const records = listRecords(checks).filter(
    record => isFail(record) && record.photoUri !== null,
  );
  if (records.length > 0) {
    yield buildHeading(canvas, 'Photos of fails');
  }

  for (const rowRecords of splitIntoBatches(records, PHOTOS_PER_ROW)) {
    const frames = rowRecords.map((record, index) => {
      const details = [
        describeResult(record),
        formatInstant(record.deviceTime, period),
        getRecorderName(record),
      ];
      const paragraphs = [
        styleText('strong', record.checkName),
        styleText('muted', details.join(' · ')),
      ];
      return {
        recordId: record.id,
        x: PAGE_MARGIN + index * (FRAME_WIDTH + GAP),
        caption: wrapParagraphs(
          canvas,
          paragraphs,
          TEXT_STYLES.body,
          FRAME_WIDTH,
        ),
      };
    });
    const captionHeight = Math.max(
      ...frames.map(({ caption }) => measureHeight(caption)),
    );
    yield {
      height: FRAME_HEIGHT + CAPTION_GAP + captionHeight + GAP,
      async draw(top) {
        for (const { recordId, x, caption } of frames) {
          drawPhoto(
            canvas,
            await loadPrintablePhoto(context, recordId),
            x,
            top,
          );
          drawLines(canvas, caption, x, top + FRAME_HEIGHT + CAPTION_GAP);
        }
      },
    };
  }
}
