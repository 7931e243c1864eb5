import {
  getScheduleTimes,
  groupBy,
  type Schedule,
  type Site,
  type Template,
} from '@trivet/domain';
import { t } from 'i18next';
import { compareNames, joinDetails } from '../i18n/formatters';

/** A schedule joined with what a list shows of it. */
export type ScheduleEntry = {
  schedule: Schedule;
  template: Template | null;
  name: string;
  /** Null while the schedule generates checks. */
  stopReason: 'paused' | 'retired' | null;
};

function getStopReason(
  schedule: Schedule,
  template: Template | null,
): ScheduleEntry['stopReason'] {
  if (template?.status === 'retired') {
    return 'retired';
  }
  return schedule.active ? null : 'paused';
}

/** Sorted by name. */
export function buildScheduleEntries(
  schedules: Schedule[],
  templatesById: Record<string, Template>,
): ScheduleEntry[] {
  return schedules
    .map(schedule => {
      const template = templatesById[schedule.templateId] ?? null;
      return {
        schedule,
        template,
        name: schedule.unitLabel ?? template?.name ?? '',
        stopReason: getStopReason(schedule, template),
      };
    })
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Returns a section for each time of day, then one for the stopped schedules. An entry appears under each of its times. */
export function groupEntriesByTime(entries: ScheduleEntry[], site: Site) {
  const timedEntries = entries
    .filter(entry => entry.stopReason === null)
    .flatMap(entry =>
      getScheduleTimes(entry.schedule, site).map(time => ({ time, entry })),
    );
  const timeSections = [...groupBy(timedEntries, ({ time }) => time)]
    .sort(([firstTime], [secondTime]) => compareNames(firstTime, secondTime))
    .map(([time, group]) => ({
      key: time,
      title: joinDetails(
        time,
        site.mealServices.find(service => service.time === time)?.name,
      ),
      data: group.map(({ entry }) => entry),
    }));
  const stoppedSection = {
    key: 'stopped',
    title: t('schedules.notRunning'),
    data: entries.filter(entry => entry.stopReason !== null),
  };
  return [...timeSections, stoppedSection].filter(
    ({ data }) => data.length > 0,
  );
}
