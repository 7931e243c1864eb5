import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import type { NotificationPermission } from '../Notifications';

export async function getPermission(): Promise<NotificationPermission> {
  const settings = await notifee.getNotificationSettings();
  return {
    isGranted: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactAlarms:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  return getPermission();
}
