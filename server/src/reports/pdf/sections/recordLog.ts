import { formatDate, getRecorderName, isScheduled } from '@trivet/domain';
import { listRecordChanges } from '../../describeChanges';
import {
  CATEGORY_LABELS,
  describeActions,
  describeFindings,
  describeLimits,
  describeRechecks,
  describeRecordLimits,
  describeResult,
} from '../../describeRecord';
import { formatInstant } from '../../formatPeriod';
import type { ReportCheck, ReportRecord } from '../../loadChecks';
import type { Report } from '../../loadReport';
import type { Canvas } from '../canvas';
import type { Row } from '../table';
import { styleText, type Paragraph } from '../text';
import { TEXT_STYLES } from '../theme';
import { buildTableSection, getResultEmphasis } from './tableSection';

type LogEntry = { check: ReportCheck; record?: ReportRecord };

/** A missed or overdue check has an entry too, so that the log has no unexplained gap. */
function listEntries(check: ReportCheck): LogEntry[] {
  const entries = check.records.map(record => ({ check, record }));
  const isPastDue = check.category === 'missed' || check.category === 'overdue';
  return isPastDue && check.instance.outcome === null
    ? [...entries, { check }]
    : entries;
}

function listNotes(
  { instance }: ReportCheck,
  record: ReportRecord,
  report: Report,
): Paragraph[] {
  const listItems = (expectedResult: string) =>
    record.itemResults
      .filter(({ result }) => result === expectedResult)
      .map(({ item }) => item)
      .join('; ');
  const valuesByLabel = {
    'Ad-hoc reason': instance.adhocReason,
    Location: instance.location,
    // A template's items are listed once, after the log.
    Passed: !record.template && listItems('pass'),
    'Not applicable': listItems('na'),
    Note: record.note,
    Action: describeActions(record).join('; '),
    'Re-check': describeRechecks(record, report.period).join('; '),
    'Uploaded by': record.uploadedBy !== record.userId && record.uploadedByName,
  };
  return [
    ...Object.entries(valuesByLabel).map(([label, value]) =>
      styleText('muted', value && `${label}: ${value}`),
    ),
    ...listRecordChanges(record, report).map(({ description }) =>
      styleText('muted', description),
    ),
  ];
}

function buildLogRow({ check, record }: LogEntry, report: Report): Row {
  const { instance, category } = check;
  const groupTitle = formatDate(instance.localDate, 'longWithYear');
  const checkCells = [
    [isScheduled(instance) ? instance.localTime : 'Ad-hoc'],
    [
      check.name,
      styleText('muted', instance.recheckOfRecordId && 'Re-check'),
      styleText('muted', record?.dishOrSupplier),
    ],
  ];
  if (!record) {
    const status = styleText('late', category && CATEGORY_LABELS[category]);
    return {
      groupTitle,
      cells: [
        ...checkCells,
        ['Not recorded'],
        [describeLimits(check.template)],
        [status],
      ],
    };
  }

  const emphasis = getResultEmphasis(record);
  const formatTime = (instant: string | null) =>
    instant && formatInstant(instant, report.period, instance.localDate);
  return {
    groupTitle,
    cells: [
      ...checkCells,
      [
        ...describeFindings(record).map(finding =>
          styleText(emphasis, finding),
        ),
        styleText('muted', record.probe),
      ],
      [describeRecordLimits(record)],
      [
        styleText(emphasis, describeResult(record)),
        styleText('late', record.flags.includes('late') && 'Late'),
      ],
      [getRecorderName(record)],
      [formatTime(record.deviceTime)],
      [formatTime(record.serverTime)],
    ],
    notes: listNotes(check, record, report),
  };
}

export function buildRecordLog(canvas: Canvas, report: Report) {
  return buildTableSection(canvas, {
    title: 'Full record log',
    startsPage: true,
    style: TEXT_STYLES.log,
    columns: [
      { title: 'Due', weight: 38 },
      { title: 'Check', weight: 98 },
      { title: 'Found', weight: 78 },
      { title: 'Limits', weight: 76 },
      { title: 'Result', weight: 52 },
      { title: 'Recorded by', weight: 77 },
      { title: 'Device time', weight: 47 },
      { title: 'Server time', weight: 47 },
    ],
    items: report.checks.flatMap(listEntries),
    buildRow: entry => buildLogRow(entry, report),
  });
}
