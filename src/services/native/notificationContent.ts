import notifee, {
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification } from '../Notifications';

const CHANNEL_NAMES = { reminders: 'Check reminders', alerts: 'Alerts' };

type ChannelId = keyof typeof CHANNEL_NAMES;

/** Android fixes a channel's importance and sound when it is first created. */
export async function createChannel(channelId: ChannelId): Promise<void> {
  await notifee.createChannel({
    id: channelId,
    name: CHANNEL_NAMES[channelId],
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
      // Without a press action, tapping the notification does nothing.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}
