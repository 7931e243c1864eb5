import { type GenerationSource, isGenerating } from '../instances/generation';
import type { CheckInstance } from '../instances/instance';
import { addDays } from '../time/dates';
import { type Instant, isAfter } from '../time/instants';
import { getLocalDate, toInstant } from '../time/timezones';
import { getScheduleTimes } from './occurrences';

/** One schedule before and after a write to it, or to its site, template or closures. */
export type ScheduleChange<Instance = CheckInstance> = {
  previousSource: GenerationSource;
  source: GenerationSource;
  /** The schedule's instances from today, and any earlier ones that a closure affects. */
  instances: Instance[];
  now: string;
};

export function isRecordedOrStarted(instance: CheckInstance): boolean {
  return instance.outcome !== null || instance.startedAt !== null;
}

/** True when changed times must start tomorrow, because today they could repeat one of the schedule's `instances`. */
function shouldDeferNewTimes(
  instances: CheckInstance[],
  now: Instant,
  timezone: string,
): boolean {
  const today = getLocalDate(now, timezone);
  return instances.some(
    instance =>
      instance.localDate === today &&
      instance.cancelledAt === null &&
      (isRecordedOrStarted(instance) || isAfter(now, instance.dueAt)),
  );
}

/** Devices generate from `effectiveFrom`, so it excludes whatever the change must not create retrospectively. */
export function getEffectiveFrom({
  previousSource,
  source,
  instances,
  now,
}: ScheduleChange): string {
  const { schedule, site } = source;
  const { schedule: previousSchedule, site: previousSite } = previousSource;
  const hasNewTimes =
    getScheduleTimes(schedule, site).join() !==
    getScheduleTimes(previousSchedule, previousSite).join();
  const isAlreadyDeferred =
    getLocalDate(previousSchedule.effectiveFrom, previousSite.timezone) >
    getLocalDate(now, previousSite.timezone);

  if (
    isAlreadyDeferred ||
    (hasNewTimes && shouldDeferNewTimes(instances, now, site.timezone))
  ) {
    const tomorrow = addDays(getLocalDate(now, site.timezone), 1);
    return toInstant(tomorrow, '00:00', site.timezone);
  }
  const hasResumed = isGenerating(source) && !isGenerating(previousSource);
  return hasNewTimes || hasResumed || site.timezone !== previousSite.timezone
    ? now
    : schedule.effectiveFrom;
}
