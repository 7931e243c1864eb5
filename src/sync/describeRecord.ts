import {
  type CheckRecord,
  formatTemperature,
  getLocalTime,
  type TemplateVersion,
} from '@trivet/domain';
import { t } from 'i18next';
import { buildCheck, type Check } from '../checks/Check';
import { getEntryRows, type QueueEntry } from './queue/queueEntry';

/** Returns "3.0 °C", a cooling check's timed readings, or "" for a record with no temperature. */
export function describeReadings(
  { valueC, coolingReadings }: Pick<CheckRecord, 'valueC' | 'coolingReadings'>,
  timezone: string,
): string {
  if (valueC !== null) {
    return formatTemperature(valueC);
  }
  return coolingReadings
    .map(reading =>
      t('sync.evidence.timedReading', {
        temperature: formatTemperature(reading.valueC),
        time: getLocalTime(reading.at, timezone),
      }),
    )
    .join(', ');
}

/** An entry can outlive its template, and with it the check's name. */
export function buildEntryCheck(
  entry: QueueEntry,
  versions: TemplateVersion[],
): Check {
  const check = buildCheck(entry.upload.instance, versions, [
    getEntryRows(entry).record,
  ]);
  return { ...check, name: check.name || t('sync.unnamedCheck') };
}
