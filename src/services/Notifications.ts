/** Android holds 50 pending triggers and iOS 64. */
export const MAX_REMINDER_COUNT = 48;

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Reminder extends LocalNotification {
  fireAt: Date;
}

export interface NotificationPermission {
  isGranted: boolean;
  /** When false, Android may deliver a reminder an hour late. Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface Notifications {
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  /** A permission that was never requested reads as not granted. */
  getPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Schedules the earliest `MAX_REMINDER_COUNT` of `reminders` and cancels each
   * pending reminder whose id is not among them.
   */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * Reports presses in the foreground and the background. A press that started
   * the app, or came while nothing was subscribed, goes to the next subscriber.
   * Returns the function that unsubscribes.
   */
  onPress(listener: (data: NotificationData) => void): () => void;
}

export function selectEarliestReminders(reminders: Reminder[]): Reminder[] {
  return [...reminders]
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
