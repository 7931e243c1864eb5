import { getRecorderName } from '@trivet/domain';
import {
  describeFindings,
  describeRechecks,
  describeRecordLimits,
  describeResult,
} from '../../describeRecord';
import { formatInstant } from '../../formatPeriod';
import {
  failsOnlyNewerLimits,
  isFail,
  isVoided,
  listRecords,
  type ReportRecord,
} from '../../loadChecks';
import type { Report, ReportPeriod } from '../../loadReport';
import type { Canvas } from '../canvas';
import type { Row } from '../table';
import { styleText } from '../text';
import { buildTableSection, getResultEmphasis } from './tableSection';

function buildFailRow(record: ReportRecord, period: ReportPeriod): Row {
  const { correctiveActions, note, voidReason } = record;
  const emphasis = getResultEmphasis(record);
  const needsResult = isVoided(record) || failsOnlyNewerLimits(record);
  const findings = [
    ...describeFindings(record),
    needsResult && describeResult(record),
  ];
  const actions = correctiveActions.flatMap(
    ({ action, responsible, createdAt }, index) => {
      const isAddedLater = index > 0 || record.outcome !== 'fail';
      return [
        action,
        styleText(
          'muted',
          isAddedLater
            ? `${responsible}, ${formatInstant(createdAt, period)}`
            : responsible,
        ),
      ];
    },
  );
  const hasAction = actions.length > 0;
  const rechecks = describeRechecks(record, period);
  // Only a failed temperature asks its recorder whether a re-check is needed.
  const isRecheckDeclined = hasAction && record.valueC !== null;

  return {
    cells: [
      [
        formatInstant(record.deviceTime, period),
        styleText('muted', getRecorderName(record)),
      ],
      [
        record.checkName,
        record.dishOrSupplier,
        styleText('muted', describeRecordLimits(record)),
      ],
      findings.map(finding => styleText(emphasis, finding)),
      hasAction ? actions : [styleText(emphasis, 'No action recorded')],
      rechecks.length > 0 ? rechecks : [isRecheckDeclined ? 'Not needed' : '–'],
    ],
    notes: [
      styleText('muted', note && `Note: ${note}`),
      styleText('muted', voidReason && `Reason for voiding: ${voidReason}`),
    ],
  };
}

export function buildFails(canvas: Canvas, { checks, period }: Report) {
  return buildTableSection(canvas, {
    title: 'Fails and what was done',
    emptyText: 'No check failed in this period.',
    columns: [
      { title: 'When', weight: 20 },
      { title: 'Check', weight: 21 },
      { title: 'Found', weight: 18 },
      { title: 'Action', weight: 24 },
      { title: 'Re-check', weight: 20 },
    ],
    items: listRecords(checks).filter(isFail),
    buildRow: record => buildFailRow(record, period),
  });
}
