/**
 * Loads the notifications adapter over notifee's real JavaScript, including its
 * validators, and a mock of its native module.
 */
export function loadNativeNotifications(os: 'android' | 'ios') {
  jest.resetModules();
  const reactNative = require('react-native');
  require('../../src/i18n');
  const triggers = new Map<string, any>();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(),
    getInitialNotification: jest.fn(),
    requestPermission: jest.fn(async () => settings),
    getNotificationSettings: async () => settings,
    getTriggerNotificationIds: async () => [...triggers.keys()],
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, trigger);
    }),
    cancelAllNotificationsWithIds: jest.fn(async ids =>
      ids.forEach(id => triggers.delete(id)),
    ),
  };
  reactNative.Platform.OS = os;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const registerHeadlessTask = jest.spyOn(
    reactNative.AppRegistry,
    'registerHeadlessTask',
  );

  const {
    createNativeNotifications,
  } = require('../../src/services/native/createNativeNotifications');
  const onError = jest.fn();
  const notifications = createNativeNotifications(onError);

  const eventName = 'app.notifee.notification-event';
  return {
    notifications,
    nativeModule,
    triggers,
    settings,
    onError,
    reactNative,
    emitForegroundEvent: event =>
      reactNative.DeviceEventEmitter.emit(eventName, event),
    emitBackgroundEvent(event) {
      const getTask = new Map(registerHeadlessTask.mock.calls).get(eventName);
      return getTask()(event);
    },
  };
}
