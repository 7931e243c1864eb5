import { createPressEmitter } from '../../src/services/createPressEmitter';
import {
  selectEarliestReminders,
  type LocalNotification,
  type NotificationData,
  type NotificationPermission,
  type Notifications,
  type Reminder,
} from '../../src/services/Notifications';

export interface FakeNotifications extends Notifications {
  shownNotifications: LocalNotification[];
  openedSettings: ('notifications' | 'exact_alarms')[];
  getReminders(): Reminder[];
  setPermission(changes: Partial<NotificationPermission>): void;
  pressNotification(data: NotificationData): void;
}

export function createFakeNotifications(): FakeNotifications {
  const { emitPress, onPress } = createPressEmitter();
  const shownNotifications: LocalNotification[] = [];
  const openedSettings: FakeNotifications['openedSettings'] = [];
  let permission = { isGranted: true, canScheduleExactAlarms: true };
  let pendingReminders: Reminder[] = [];

  return {
    requestPermission: async () => permission,
    getPermission: async () => permission,
    async openNotificationSettings() {
      openedSettings.push('notifications');
    },
    async openExactAlarmSettings() {
      openedSettings.push('exact_alarms');
    },
    async replaceReminders(reminders) {
      pendingReminders = selectEarliestReminders(reminders);
    },
    async showNotification(notification) {
      shownNotifications.push(notification);
    },
    onPress,
    shownNotifications,
    openedSettings,
    getReminders: () => pendingReminders,
    setPermission(changes) {
      permission = { ...permission, ...changes };
    },
    pressNotification: emitPress,
  };
}
