import {
  addMinutes,
  type CheckInstance,
  DEFAULT_REMINDER_LEAD_MINS,
  formatLimit,
  getLocalTime,
  groupBy,
  isAfter,
  isScheduled,
} from '@trivet/domain';
import { t } from 'i18next';
import type { Check } from '../checks/Check';
import {
  COOLING_LEAD_MINS,
  type CoolingDraft,
  getDraftProgress,
} from '../cooling/coolingDraft';
import { joinDetails, summariseNames } from '../i18n/formatters';
import {
  type Reminder,
  selectEarliestReminders,
} from '../services/Notifications';
import type { NotificationTarget } from './notificationTarget';

export type ReminderSource = {
  checks: Check[];
  coolingDrafts: CoolingDraft[];
  siteName: string | undefined;
  /** The corrected time. */
  now: string;
  reminderLeadMins: number;
  clockOffsetMs: number;
};

/**
 * A reminder stays planned after its `fireAt`, until its check is missed:
 * dropping it would cancel an inexact alarm that Android has yet to deliver.
 */
function needsReminder({ instance }: Check, now: string): boolean {
  return (
    isScheduled(instance) &&
    instance.outcome === null &&
    instance.startedAt === null &&
    instance.cancelledAt === null &&
    !isAfter(now, instance.missedAfter)
  );
}

function buildTarget({ id, siteId }: CheckInstance): NotificationTarget {
  return { screen: 'check', siteId, instanceId: id };
}

function getReminderName({ instance, name }: Check): string {
  return instance.recheckOfRecordId === null
    ? name
    : t('reminders.recheckName', { name });
}

/** Checks with the same `dueAt` share a reminder, so that the cap covers more days. */
function planCheckReminders(source: ReminderSource): Reminder[] {
  const { checks, siteName, now, reminderLeadMins } = source;
  const checksByDueAt = groupBy(
    checks.filter(check => needsReminder(check, now)),
    check => check.instance.dueAt,
  );

  return [...checksByDueAt.values()].flatMap(group => {
    const instance = group[0]?.instance;
    if (!instance) {
      return [];
    }
    const names = summariseNames(group.map(getReminderName));
    // The longest lead time has already elapsed when a re-check is created.
    const leadMins =
      instance.recheckOfRecordId === null
        ? reminderLeadMins
        : Math.min(reminderLeadMins, DEFAULT_REMINDER_LEAD_MINS);

    return {
      id: `check/${instance.siteId}/${instance.dueAt}`,
      title: t('reminders.checkTitle', {
        count: group.length,
        name: names,
        time: instance.localTime,
      }),
      body: joinDetails(group.length > 1 && names, siteName),
      data: buildTarget(instance),
      fireAt: new Date(addMinutes(instance.dueAt, -leadMins)),
    };
  });
}

function planBatchReminders(draft: CoolingDraft, now: string): Reminder[] {
  const { status, stages } = getDraftProgress(draft, now);
  if (status !== 'cooling') {
    return [];
  }
  return stages
    .filter(({ metBy }) => !metBy)
    .map(({ limitC, durationMins, deadline }) => ({
      id: `cooling/${draft.recordId}/${durationMins}`,
      title: t('reminders.coolingTitle', {
        dish: draft.dish,
        time: getLocalTime(deadline, draft.timezone),
      }),
      body: t('reminders.coolingBody', { limit: formatLimit(limitC) }),
      data: buildTarget(draft.instance),
      fireAt: new Date(addMinutes(deadline, -COOLING_LEAD_MINS)),
    }));
}

/** Returns the earliest reminders that the platform can hold, with `fireAt` on the device's uncorrected clock. */
export function planReminders(source: ReminderSource): Reminder[] {
  const reminders = [
    ...source.coolingDrafts.flatMap(draft =>
      planBatchReminders(draft, source.now),
    ),
    ...planCheckReminders(source),
  ];
  return selectEarliestReminders(reminders).map(reminder => ({
    ...reminder,
    fireAt: new Date(reminder.fireAt.getTime() - source.clockOffsetMs),
  }));
}
