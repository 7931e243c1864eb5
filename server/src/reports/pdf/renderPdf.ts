import type { UserContext } from '../../context';
import { formatShortRange } from '../formatPeriod';
import { iterateInTimeSlices } from '../iterateInTimeSlices';
import type { Report } from '../loadReport';
import type { Block } from './blocks';
import { type Canvas, createCanvas } from './canvas';
import { paginateBlocks, type PositionedBlock } from './paginateBlocks';
import { buildChanges } from './sections/changes';
import { buildClosures } from './sections/closures';
import { buildCompletionChart } from './sections/completionChart';
import { buildCoolingLog } from './sections/coolingLog';
import { buildFails } from './sections/fails';
import { buildFooter } from './sections/footer';
import { buildMissedChecks } from './sections/missedChecks';
import { buildPhotos } from './sections/photos';
import { buildRecordLog } from './sections/recordLog';
import { buildTemperatureLogs } from './sections/temperatureLogs';
import { buildTemplateList } from './sections/templateList';
import { buildTitle } from './sections/title';
import { buildEmptyNotice, buildTotals } from './sections/totals';

type PdfFormat = 'pdf' | 'summary';

function* buildBlocks(
  context: UserContext,
  canvas: Canvas,
  report: Report,
  format: PdfFormat,
): Generator<Block> {
  yield buildTitle(canvas, report);
  yield* buildTotals(canvas, report);
  if (report.checks.length === 0) {
    yield* buildEmptyNotice(canvas);
    yield* buildClosures(canvas, report);
    return;
  }
  yield* buildCompletionChart(canvas, report);
  yield* buildFails(canvas, report);
  yield* buildMissedChecks(canvas, report);
  yield* buildClosures(canvas, report);
  yield* buildChanges(canvas, report);
  if (format === 'pdf') {
    yield* buildTemperatureLogs(canvas, report);
    yield* buildCoolingLog(canvas, report);
    yield* buildRecordLog(canvas, report);
    yield* buildTemplateList(canvas, report);
    yield* buildPhotos(context, canvas, report);
  }
}

async function* drawPages(
  { pdf }: Canvas,
  pages: PositionedBlock[][],
  footer: ReturnType<typeof buildFooter>,
): AsyncGenerator<string | Buffer> {
  for (const [pageIndex, page] of pages.entries()) {
    pdf.addPage();
    for await (const { block, top } of iterateInTimeSlices(page)) {
      await block.draw(top);
    }
    footer.draw(pageIndex + 1, pages.length);
    pdf.flushPages();
    yield pdf.read();
  }
  pdf.end();
  yield* pdf;
}

/**
 * Returns the file a page at a time. Pagination comes first, so that each
 * footer knows the page count without every page being held in memory.
 */
export async function renderPdf(
  context: UserContext,
  report: Report,
  format: PdfFormat,
): Promise<AsyncIterable<string | Buffer>> {
  const canvas = await createCanvas({
    Title: `Food safety records: ${report.site.name}, ${formatShortRange(report.period)}`,
    Author: report.organisationName,
    Creator: 'Trivet',
    CreationDate: new Date(report.createdAt),
  });
  const footer = buildFooter(canvas, report);
  const pages = await paginateBlocks(
    buildBlocks(context, canvas, report, format),
    footer.contentBottom,
  );

  return drawPages(canvas, pages, footer);
}
