import {
  type AuditEntry,
  listFieldChanges,
  type RecordFlag,
} from '@trivet/domain';
import { describeCoolingReadings } from './describeRecord';
import { formatInstant } from './formatPeriod';
import type { ReportRecord } from './loadChecks';
import type { Report, ReportPeriod } from './loadReport';

export type RecordChange = { at: string; description: string };

const EDITABLE_FIELD_LABELS = {
  note: 'note',
  probe: 'probe',
  dishOrSupplier: 'dish or supplier',
};

function quoteValue(value: string | null): string {
  return value ? `“${value}”` : 'blank';
}

function describeAuditEntry(
  entry: AuditEntry,
  { voidReason }: ReportRecord,
): string[] {
  const { action, userName } = entry;
  if (action === 'void') {
    return [`${userName} voided the record: ${quoteValue(voidReason)}`];
  }
  return listFieldChanges(entry).map(
    ({ field, before, after }) =>
      `${userName} changed the ${EDITABLE_FIELD_LABELS[field]} from ${quoteValue(before)} to ${quoteValue(after)}`,
  );
}

function describeFlag(
  flag: Exclude<RecordFlag, 'late'>,
  record: ReportRecord,
  period: ReportPeriod,
): string {
  switch (flag) {
    case 'early':
      return 'Recorded early: more than an hour before it was due';
    case 'conflict':
      return 'Recorded twice: this check has another record, and both are kept';
    case 'clock_mismatch':
      return `Clock mismatch: the device gave the time as ${formatInstant(record.deviceTime, period)}, but its clock disagreed with the server’s`;
    case 'backdated':
      return `Backdated: ${describeCoolingReadings(record.coolingReadings, period).join('; ')}`;
    case 'limits_changed':
      return `Limits changed: the device showed version ${record.templateVersion} of this check when a newer one was in force`;
  }
}

/** Returns the record's flags, edits and void, oldest first. Lateness is reported as a status instead. */
export function listRecordChanges(
  record: ReportRecord,
  { period, auditEntriesByRecordId }: Report,
): RecordChange[] {
  const flagChanges = record.flags
    .filter(flag => flag !== 'late')
    .map(flag => ({
      at: record.serverTime ?? record.deviceTime,
      description: describeFlag(flag, record, period),
    }));
  const auditChanges = (auditEntriesByRecordId.get(record.id) ?? []).flatMap(
    entry =>
      describeAuditEntry(entry, record).map(description => ({
        at: entry.at,
        description,
      })),
  );
  return [...flagChanges, ...auditChanges];
}
