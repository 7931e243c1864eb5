import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { selectEarliestReminders, type Reminder } from '../Notifications';
import { buildNotification, createChannel } from './notificationContent';
import { getPermission } from './notificationPermission';

/** notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 5000;

/** Without the permission, Android silently skips an exact alarm. */
async function selectAlarmType(): Promise<AlarmType> {
  const { canScheduleExactAlarms } = await getPermission();
  return canScheduleExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createReminderScheduler(onError: (error: unknown) => void) {
  // Empty at launch, so every trigger is created again: a force-stop clears
  // Android's alarms while notifee still lists their ids.
  const signaturesById = new Map<string, string>();
  let previousUpdate: Promise<unknown> = Promise.resolve();

  async function scheduleReminder(reminder: Reminder, alarmType: AlarmType) {
    const signature = JSON.stringify([reminder, alarmType]);
    if (signaturesById.get(reminder.id) === signature) {
      return;
    }
    await notifee.createTriggerNotification(
      buildNotification(reminder, 'reminders'),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.fireAt.getTime(),
        alarmManager: { type: alarmType },
      },
    );
    signaturesById.set(reminder.id, signature);
  }

  /** Cancelling everything first would race with the creations that follow. */
  async function cancelStaleTriggers(currentReminders: Reminder[]) {
    const currentIds = new Set(currentReminders.map(reminder => reminder.id));
    const pendingIds = await notifee.getTriggerNotificationIds();
    for (const id of signaturesById.keys()) {
      if (!currentIds.has(id) || !pendingIds.includes(id)) {
        signaturesById.delete(id);
      }
    }
    const staleIds = pendingIds.filter(id => !currentIds.has(id));
    if (staleIds.length > 0) {
      await notifee.cancelTriggerNotifications(staleIds);
    }
  }

  async function updateTriggers(reminders: Reminder[]): Promise<void> {
    const earliestFireAt = new Date(Date.now() + MIN_LEAD_TIME_MS);
    const imminentReminders = reminders.filter(
      ({ fireAt }) => fireAt < earliestFireAt,
    );
    const futureReminders = selectEarliestReminders(
      reminders.filter(({ fireAt }) => fireAt >= earliestFireAt),
    );
    await cancelStaleTriggers([...imminentReminders, ...futureReminders]);
    await createChannel('reminders');
    const alarmType = await selectAlarmType();
    for (const reminder of futureReminders) {
      await scheduleReminder(reminder, alarmType).catch(onError);
    }
  }

  return {
    /** Calls run one at a time, so the last one's reminders are the ones left. */
    replaceReminders(reminders: Reminder[]): Promise<void> {
      const update = previousUpdate.then(() => updateTriggers(reminders));
      previousUpdate = Promise.allSettled([update]);
      return update;
    },
  };
}
