import { deriveId } from '../ids';
import { listOccurrences, type Occurrence } from '../schedules/occurrences';
import type { Schedule } from '../schedules/schedule';
import type { Site } from '../sites/site';
import { findClosure, type SiteClosure } from '../sites/siteClosure';
import type { Template } from '../templates/template';
import type { DateRange } from '../time/dates';
import { getLocalDate, getLocalTime } from '../time/timezones';
import { getDeadline } from './deadlines';
import type { CheckInstance } from './instance';

export const RECHECK_DELAY_MINS = 30;
const RECHECK_GRACE_MINS = 30;

const UNRECORDED_STATE = {
  startedAt: null,
  cancelledAt: null,
  completedRecordId: null,
  outcome: null,
  isLate: false,
} as const;

export type GenerationSource = {
  schedule: Schedule;
  site: Site;
  template: Pick<Template, 'status' | 'version'>;
  closures: SiteClosure[];
};

export type AdhocDetails = Pick<
  CheckInstance,
  | 'id'
  | 'siteId'
  | 'templateId'
  | 'templateVersion'
  | 'name'
  | 'unitLabel'
  | 'adhocReason'
  | 'location'
  | 'dueAt'
>;

export function getScheduledInstanceId(
  scheduleId: string,
  localDate: string,
  localTime: string,
): string {
  return deriveId(scheduleId, localDate, localTime);
}

export function getRecheckInstanceId(recordId: string): string {
  return deriveId('recheck', recordId);
}

export function buildScheduledInstance(
  schedule: Pick<
    Schedule,
    'id' | 'siteId' | 'templateId' | 'unitLabel' | 'graceMins'
  >,
  occurrence: Occurrence,
  templateVersion: number,
): CheckInstance {
  const { localDate, localTime, dueAt } = occurrence;
  const { graceMins } = schedule;
  return {
    id: getScheduledInstanceId(schedule.id, localDate, localTime),
    siteId: schedule.siteId,
    templateId: schedule.templateId,
    templateVersion,
    scheduleId: schedule.id,
    recheckOfRecordId: null,
    adhocReason: null,
    name: null,
    unitLabel: schedule.unitLabel,
    location: null,
    localDate,
    localTime,
    dueAt,
    graceMins,
    missedAfter: getDeadline({ dueAt, graceMins }),
    ...UNRECORDED_STATE,
  };
}

export function isGenerating({
  schedule,
  site,
  template,
}: GenerationSource): boolean {
  return schedule.active && site.active && template.status === 'published';
}

/**
 * Generates one schedule's instances for `range`. Instances on closed dates
 * are generated as cancelled, so that deleting the closure can restore them.
 */
export function generateInstances(
  source: GenerationSource,
  range: DateRange,
): CheckInstance[] {
  const { schedule, site, template, closures } = source;
  if (!isGenerating(source)) {
    return [];
  }
  return listOccurrences(schedule, site, range).map(occurrence => {
    const closure = schedule.runsWhenClosed
      ? undefined
      : findClosure(closures, site.id, occurrence.localDate);
    return {
      ...buildScheduledInstance(schedule, occurrence, template.version),
      cancelledAt: closure?.createdAt ?? null,
    };
  });
}

export function buildAdhocInstance(
  details: AdhocDetails,
  timezone: string,
): CheckInstance {
  const { dueAt } = details;
  return {
    id: details.id,
    siteId: details.siteId,
    templateId: details.templateId,
    templateVersion: details.templateVersion,
    scheduleId: null,
    recheckOfRecordId: null,
    adhocReason: details.adhocReason,
    name: details.name,
    unitLabel: details.unitLabel,
    location: details.location,
    localDate: getLocalDate(dueAt, timezone),
    localTime: getLocalTime(dueAt, timezone),
    dueAt,
    graceMins: 0,
    missedAfter: dueAt,
    ...UNRECORDED_STATE,
  };
}

/** Builds the follow-up to the failed record `recordId`, for the same unit as `failedInstance`. */
export function buildRecheckInstance(
  failedInstance: AdhocDetails,
  { recordId, dueAt }: { recordId: string; dueAt: string },
  timezone: string,
): CheckInstance {
  const id = getRecheckInstanceId(recordId);
  return {
    ...buildAdhocInstance(
      { ...failedInstance, id, dueAt, adhocReason: null },
      timezone,
    ),
    recheckOfRecordId: recordId,
    graceMins: RECHECK_GRACE_MINS,
    missedAfter: getDeadline({ dueAt, graceMins: RECHECK_GRACE_MINS }),
  };
}
