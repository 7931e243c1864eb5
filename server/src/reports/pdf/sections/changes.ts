import { compareInstants } from '@trivet/domain';
import { listRecordChanges } from '../../describeChanges';
import { formatInstant } from '../../formatPeriod';
import { listRecords } from '../../loadChecks';
import type { Report } from '../../loadReport';
import type { Canvas } from '../canvas';
import { styleText } from '../text';
import { buildTableSection } from './tableSection';

export function buildChanges(canvas: Canvas, report: Report) {
  const { checks, period } = report;
  const changes = listRecords(checks)
    .flatMap(record =>
      listRecordChanges(record, report).map(change => ({ ...change, record })),
    )
    .sort((first, second) => compareInstants(first.at, second.at));

  return buildTableSection(canvas, {
    title: 'Edits, voids and flags',
    emptyText: 'No record from this period was edited, voided or flagged.',
    columns: [
      { title: 'When', weight: 20 },
      { title: 'Record', weight: 24 },
      { title: 'Change', weight: 60 },
    ],
    items: changes,
    buildRow: ({ at, record, description }) => ({
      cells: [
        [formatInstant(at, period)],
        [
          record.checkName,
          styleText('muted', formatInstant(record.deviceTime, period)),
        ],
        [description],
      ],
    }),
  });
}
