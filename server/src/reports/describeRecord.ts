import {
  type CoolingReading,
  type CoolingStage,
  countWholeMinutes,
  evaluateTemperature,
  findCoolingFailure,
  formatLimit,
  formatTemperature,
  getCoolingLimits,
  getLocalDate,
  type InstanceCategory,
  isBackdated,
  listCoolingStages,
  type TemplateContent,
} from '@trivet/domain';
import { formatInstant } from './formatPeriod';
import {
  failsOnlyNewerLimits,
  getEffectiveTemplate,
  isVoided,
  type ReportRecord,
} from './loadChecks';
import type { ReportPeriod } from './loadReport';

// The wording that the PDF, the CSV file and the emails share.

export const CATEGORY_LABELS: Record<InstanceCategory, string> = {
  completed: 'Completed',
  late: 'Late',
  missed: 'Missed',
  overdue: 'Overdue',
  open: 'Open',
  skipped: 'Not needed',
  adhoc: 'Ad-hoc',
};

export const RESULT_LABELS = {
  pass: 'Pass',
  fail: 'Fail',
  skipped: 'Not needed',
  na: 'N/A',
};

/** Returns "1 fail" or "2 fails". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function describeCoolingStage({ limitC, durationMins }: CoolingStage): string {
  return `${formatLimit(limitC)} °C within ${durationMins} min`;
}

/** Returns an empty string for a pass/fail check. */
export function describeLimits(template: TemplateContent | undefined): string {
  if (template?.type === 'cooling') {
    return listCoolingStages(getCoolingLimits(template))
      .map(describeCoolingStage)
      .join(', ');
  }
  const { minC = null, maxC = null } = template ?? {};
  if (maxC === null) {
    return minC === null ? '' : `${formatLimit(minC)} °C or above`;
  }
  return minC === null
    ? `${formatLimit(maxC)} °C or below`
    : `${formatLimit(minC)} to ${formatLimit(maxC)} °C`;
}

/** Gives both sets of limits where the device showed outdated ones. */
export function describeRecordLimits(record: ReportRecord): string {
  const seenLimits = describeLimits(record.template);
  const newerLimits = describeLimits(record.newerTemplate);
  return newerLimits && newerLimits !== seenLimits
    ? `${newerLimits} (device showed ${seenLimits})`
    : seenLimits;
}

export function describeResult(record: ReportRecord): string {
  const result = failsOnlyNewerLimits(record)
    ? 'Fails newer limits'
    : RESULT_LABELS[record.outcome];
  return isVoided(record) ? `Voided (${result.toLowerCase()})` : result;
}

function describeCooling({
  coolingReadings,
  template,
}: ReportRecord): string[] {
  const failure = findCoolingFailure(
    coolingReadings,
    getCoolingLimits(template ?? {}),
  );
  if (!failure) {
    return ['Cooled in time'];
  }
  const { hasRewarmed, limitC, reading } = failure;
  return [
    hasRewarmed
      ? `Warmed up again above ${formatLimit(limitC)} °C`
      : `Did not reach ${describeCoolingStage(failure)}`,
    reading
      ? `${formatTemperature(reading.valueC)} after ${reading.elapsedMins} min`
      : 'No reading after the start',
  ];
}

/** Returns what the check found: the reading, the cooling result, each failed item or the reason for a skip. */
export function describeFindings(record: ReportRecord): string[] {
  const { valueC, skipReason, coolingReadings, itemResults } = record;
  if (skipReason !== null) {
    return [skipReason];
  }
  if (valueC !== null) {
    return [formatTemperature(valueC)];
  }
  if (coolingReadings.length > 0) {
    return describeCooling(record);
  }
  const failedItems = itemResults.filter(({ result }) => result === 'fail');
  const passedItems = itemResults.filter(({ result }) => result === 'pass');
  return failedItems.length > 0
    ? failedItems.map(({ item }) => `Failed: ${item}`)
    : [`${formatCount(passedItems.length, 'item')} passed`];
}

/** Returns lines such as "13:15 (90 min): 18.0 °C". A backdated reading also gives when it was entered. */
export function describeCoolingReadings(
  readings: CoolingReading[],
  period: ReportPeriod,
): string[] {
  const [start] = readings;
  if (!start) {
    return [];
  }
  const startDate = getLocalDate(start.at, period.timezone);
  return readings.map(reading => {
    const { at, valueC, enteredAt } = reading;
    const elapsed =
      reading === start ? 'start' : `${countWholeMinutes(start.at, at)} min`;
    const line = `${formatInstant(at, period, startDate)} (${elapsed}): ${formatTemperature(valueC)}`;
    return enteredAt !== null && isBackdated(reading)
      ? `${line}, entered ${formatInstant(enteredAt, period, startDate)}`
      : line;
  });
}

/** Returns lines such as "Threw the food away (Sam Carter)". */
export function describeActions({ correctiveActions }: ReportRecord): string[] {
  return correctiveActions.map(
    ({ action, responsible }) => `${action} (${responsible})`,
  );
}

/** Returns a line for each re-check that followed `record`, or that was asked for and has no record. */
export function describeRechecks(
  record: ReportRecord,
  period: ReportPeriod,
): string[] {
  const { correctiveActions, recheck, deviceTime } = record;
  const limits = getEffectiveTemplate(record);
  const formatTime = (instant: string) =>
    formatInstant(instant, period, getLocalDate(deviceTime, period.timezone));

  const immediateLines = correctiveActions.flatMap(
    ({ recheckValueC, createdAt }) => {
      if (recheckValueC === null) {
        return [];
      }
      const line = `${formatTemperature(recheckValueC)} at ${formatTime(createdAt)}`;
      return limits?.type === 'temperature'
        ? `${line}, ${evaluateTemperature(recheckValueC, limits)}`
        : line;
    },
  );

  const linkedRecords = recheck?.records ?? [];
  const linkedLines = linkedRecords.map(
    linkedRecord =>
      `${describeFindings(linkedRecord).join(', ')} at ${formatTime(linkedRecord.deviceTime)}, ${describeResult(linkedRecord).toLowerCase()}`,
  );
  if (recheck && linkedRecords.every(isVoided)) {
    const status =
      recheck.category === 'missed' ? 'missed' : 'not recorded yet';
    linkedLines.push(`Due ${formatTime(recheck.instance.dueAt)}, ${status}`);
  }
  return [...immediateLines, ...linkedLines];
}
