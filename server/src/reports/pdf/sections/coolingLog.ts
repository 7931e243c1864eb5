import { getRecorderName } from '@trivet/domain';
import {
  describeCoolingReadings,
  describeFindings,
  describeRecordLimits,
  describeResult,
} from '../../describeRecord';
import { formatInstant } from '../../formatPeriod';
import { listRecords } from '../../loadChecks';
import type { Report } from '../../loadReport';
import type { Canvas } from '../canvas';
import { styleText } from '../text';
import { buildTableSection, getResultEmphasis } from './tableSection';

export function buildCoolingLog(canvas: Canvas, { checks, period }: Report) {
  return buildTableSection(canvas, {
    title: 'Cooling log',
    columns: [
      { title: 'When', weight: 20 },
      { title: 'Food', weight: 19 },
      { title: 'Readings', weight: 25 },
      { title: 'Limits', weight: 19 },
      { title: 'Result', weight: 21 },
    ],
    items: listRecords(checks).filter(
      ({ coolingReadings }) => coolingReadings.length > 0,
    ),
    buildRow: record => ({
      cells: [
        [
          formatInstant(record.deviceTime, period),
          styleText('muted', getRecorderName(record)),
        ],
        [record.dishOrSupplier ?? record.checkName],
        describeCoolingReadings(record.coolingReadings, period),
        [describeRecordLimits(record)],
        [
          styleText(getResultEmphasis(record), describeResult(record)),
          ...describeFindings(record).map(finding =>
            styleText('muted', finding),
          ),
        ],
      ],
    }),
  });
}
