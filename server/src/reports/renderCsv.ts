import {
  type CheckInstance,
  getLocalDateTime,
  getRecorderName,
  splitIntoBatches,
} from '@trivet/domain';
import { type Options, stringify } from 'csv-stringify/sync';
import { listRecordChanges } from './describeChanges';
import {
  CATEGORY_LABELS,
  describeCoolingReadings,
  describeLimits,
  describeRechecks,
  describeRecordLimits,
  describeResult,
  RESULT_LABELS,
} from './describeRecord';
import { iterateInTimeSlices } from './iterateInTimeSlices';
import type { ReportCheck, ReportRecord } from './loadChecks';
import type { Report } from './loadReport';

type CsvValue = string | number | null | undefined;
type CsvRow = { report: Report; check: ReportCheck; record?: ReportRecord };

const CHECKS_PER_CHUNK = 100;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
};

function describeKind({ scheduleId, recheckOfRecordId }: CheckInstance) {
  if (recheckOfRecordId !== null) {
    return 'Re-check';
  }
  return scheduleId === null ? 'Ad-hoc' : 'Scheduled';
}

const COLUMNS: Record<string, (row: CsvRow) => CsvValue> = {
  Site: ({ report }) => report.site.name,
  Date: ({ check }) => check.instance.localDate,
  Due: ({ check }) => check.instance.localTime,
  Check: ({ check }) => check.name,
  Kind: ({ check }) => describeKind(check.instance),
  Status: ({ check }) => check.category && CATEGORY_LABELS[check.category],
  Result: ({ record }) => record && describeResult(record),
  'Temperature (°C)': ({ record }) => record?.valueC,
  Limits: ({ check, record }) =>
    record ? describeRecordLimits(record) : describeLimits(check.template),
  Items: ({ record }) =>
    record?.itemResults
      .map(({ item, result }) => `${RESULT_LABELS[result]}: ${item}`)
      .join('; '),
  'Cooling readings': ({ record, report }) =>
    record &&
    describeCoolingReadings(record.coolingReadings, report.period).join('; '),
  'Corrective action': ({ record }) =>
    record?.correctiveActions.map(({ action }) => action).join('; '),
  Responsible: ({ record }) =>
    record?.correctiveActions.map(({ responsible }) => responsible).join('; '),
  'Re-check': ({ record, report }) =>
    record && describeRechecks(record, report.period).join('; '),
  'Dish or supplier': ({ record }) => record?.dishOrSupplier,
  Probe: ({ record }) => record?.probe,
  Note: ({ record }) => record?.note,
  'Reason not needed': ({ record }) => record?.skipReason,
  'Ad-hoc reason': ({ check }) => check.instance.adhocReason,
  Location: ({ check }) => check.instance.location,
  'Recorded by': ({ record }) => record && getRecorderName(record),
  Account: ({ record }) => record?.userName,
  'Uploaded by': ({ record }) => record?.uploadedByName,
  'Device time': ({ record, report }) =>
    record && getLocalDateTime(record.deviceTime, report.site.timezone),
  'Server time': ({ record, report }) =>
    record?.serverTime &&
    getLocalDateTime(record.serverTime, report.site.timezone),
  'Time zone': ({ report }) => report.site.timezone,
  'Edits, voids and flags': ({ record, report }) =>
    record &&
    listRecordChanges(record, report)
      .map(
        ({ at, description }) =>
          `${getLocalDateTime(at, report.site.timezone)} ${description}`,
      )
      .join('; '),
  Photo: ({ record }) => record?.photoUri && 'Yes',
  Template: ({ check }) => check.template?.name,
  'Template version': ({ check, record }) =>
    (record ?? check.instance).templateVersion,
  'Check ID': ({ check }) => check.instance.id,
  'Record ID': ({ record }) => record?.id,
};

function listRows(report: Report, check: ReportCheck): CsvRow[] {
  return check.records.length === 0
    ? [{ report, check }]
    : check.records.map(record => ({ report, check, record }));
}

/** Yields a row for each record or unrecorded check. The byte order mark makes Excel read UTF-8. */
export async function* renderCsv(report: Report): AsyncGenerator<string> {
  yield stringify([Object.keys(COLUMNS)], { ...CSV_OPTIONS, bom: true });

  const valueGetters = Object.values(COLUMNS);
  const batches = splitIntoBatches(report.checks, CHECKS_PER_CHUNK);
  for await (const checks of iterateInTimeSlices(batches)) {
    const values = checks
      .flatMap(check => listRows(report, check))
      .map(row => valueGetters.map(getValue => getValue(row)));
    yield stringify(values, CSV_OPTIONS);
  }
}
