import { getRecorderName, type InstanceCategory } from '@trivet/domain';
import { describeFindings, describeResult } from '../../describeRecord';
import { formatInstant } from '../../formatPeriod';
import { isVoided, type ReportCheck } from '../../loadChecks';
import type { Report, ReportPeriod } from '../../loadReport';
import type { Block } from '../blocks';
import type { Canvas } from '../canvas';
import { styleText } from '../text';
import { buildTableSection } from './tableSection';

const SECTIONS: {
  title: string;
  categories: InstanceCategory[];
  emptyText?: string;
}[] = [
  {
    title: 'Missed checks',
    categories: ['missed', 'late'],
    emptyText: 'No check was missed in this period.',
  },
  { title: 'Overdue checks', categories: ['overdue'] },
  { title: 'Checks marked as not needed', categories: ['skipped'] },
];

function describeEvents(
  { instance, category, records }: ReportCheck,
  period: ReportPeriod,
): string[] {
  const formatTime = (instant: string) =>
    formatInstant(instant, period, instance.localDate);
  const validRecords = records.filter(record => !isVoided(record));
  if (validRecords.length > 0) {
    return validRecords.map(record => {
      const attribution = `at ${formatTime(record.deviceTime)} by ${getRecorderName(record)}`;
      const findings = describeFindings(record).join(', ');
      return record.outcome === 'skipped'
        ? `Marked as not needed ${attribution}: ${findings}`
        : `Recorded late ${attribution}: ${findings}, ${describeResult(record).toLowerCase()}`;
    });
  }
  if (records.length > 0) {
    return ['Its record was voided, and it was not recorded again'];
  }
  if (category === 'overdue') {
    return [
      `Not recorded yet. It counts as missed after ${formatTime(instance.missedAfter)}`,
    ];
  }
  return instance.startedAt === null
    ? ['Not recorded']
    : [
        `Cooling started at ${formatTime(instance.startedAt)} and was not finished`,
      ];
}

export function* buildMissedChecks(
  canvas: Canvas,
  { checks, period }: Report,
): Generator<Block> {
  for (const { categories, ...section } of SECTIONS) {
    yield* buildTableSection(canvas, {
      ...section,
      columns: [
        { title: 'Due', weight: 20 },
        { title: 'Check', weight: 24 },
        { title: 'What happened', weight: 60 },
      ],
      items: checks.filter(
        ({ category }) => category && categories.includes(category),
      ),
      buildRow: check => ({
        cells: [
          [formatInstant(check.instance.dueAt, period)],
          [
            check.name,
            styleText('muted', check.instance.recheckOfRecordId && 'Re-check'),
          ],
          describeEvents(check, period),
        ],
      }),
    });
  }
}
