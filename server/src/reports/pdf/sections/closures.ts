import { getLocalDate } from '@trivet/domain';
import { formatInstant, formatShortRange } from '../../formatPeriod';
import type { Report } from '../../loadReport';
import type { Canvas } from '../canvas';
import { styleText } from '../text';
import { buildTableSection } from './tableSection';

export function buildClosures(canvas: Canvas, { closures, period }: Report) {
  return buildTableSection(canvas, {
    title: 'Closed days',
    columns: [
      { title: 'Dates', weight: 30 },
      { title: 'Reason', weight: 32 },
      { title: 'Entered by', weight: 40 },
    ],
    items: closures,
    buildRow({ name, startDate, endDate, createdAt, createdByName }) {
      const isRetrospective =
        getLocalDate(createdAt, period.timezone) >= startDate;
      return {
        cells: [
          [formatShortRange({ from: startDate, to: endDate })],
          [name],
          [
            `${createdByName}, ${formatInstant(createdAt, period)}`,
            styleText(
              'late',
              isRetrospective && 'Entered after the closure began',
            ),
          ],
        ],
      };
    },
  });
}
