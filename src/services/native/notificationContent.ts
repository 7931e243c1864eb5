import notifee, {
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { colors } from '../../theme';
import type { LocalNotification } from '../Notifications';

type ChannelId = 'reminders' | 'alerts';

/** Android fixes a channel's importance and sound when it is first created. */
export async function createChannel(channelId: ChannelId): Promise<void> {
  await notifee.createChannel({
    id: channelId,
    name: t(`notificationChannels.${channelId}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** notifee parses the title and the body as HTML on Android. */
function escapeForAndroid(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export function buildNotification(
  { id, title, body, data }: LocalNotification,
  channelId: ChannelId,
): Notification {
  return {
    id,
    title: escapeForAndroid(title),
    body: escapeForAndroid(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.accent,
      // Without a press action, tapping the notification does nothing.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}
