import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createPressEmitter } from '../createPressEmitter';
import type { NotificationData, Notifications } from '../Notifications';
import { createReminderScheduler } from './createReminderScheduler';
import { buildNotification, createChannel } from './notificationContent';
import { getPermission, requestPermission } from './notificationPermission';

/**
 * Registers notifee's only background handler, so it must be called once, while
 * index.js is evaluated: Android runs that handler without rendering the app.
 */
export function createNativeNotifications(
  onError: (error: unknown) => void,
): Notifications {
  const pressEmitter = createPressEmitter();
  let hasEmittedPress = false;

  function emitPress(notification: Notification): void {
    hasEmittedPress = true;
    pressEmitter.emitPress((notification.data ?? {}) as NotificationData);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      emitPress(detail.notification);
    }
  }

  async function emitLaunchPress(): Promise<void> {
    const launchPress = await notifee.getInitialNotification();
    if (launchPress && !hasEmittedPress) {
      emitPress(launchPress.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createReminderScheduler(onError),
    requestPermission,
    getPermission,
    // notifee's own method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async showNotification(notification) {
      await createChannel('alerts');
      await notifee.displayNotification(
        buildNotification(notification, 'alerts'),
      );
    },
    onPress(listener) {
      // iOS reports the press that launched the app as a foreground event.
      if (Platform.OS === 'android') {
        emitLaunchPress().catch(onError);
      }
      return pressEmitter.onPress(listener);
    },
  };
}
