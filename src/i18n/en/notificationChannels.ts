/** Shown in Android's notification settings for the app. */
export const notificationChannels = {
  reminders: 'Check reminders',
  alerts: 'Alerts',
} as const;
