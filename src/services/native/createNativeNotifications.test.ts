import { loadNativeNotifications } from '../../../__tests__/support/loadNativeNotifications';

const notification = {
  id: 'a',
  title: 'Fish & chips',
  body: 'Keep <b> 5 °C',
  data: { instanceId: 'a' },
};
const pressEvent = { type: 1, detail: { notification } };
const deliveredEvent = { type: 3, detail: { notification } };

describe('permission', () => {
  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'maps authorizationStatus %i to isGranted %p',
    async (authorizationStatus, isGranted) => {
      const { notifications, settings } = loadNativeNotifications('ios');
      settings.authorizationStatus = authorizationStatus;

      expect(await notifications.getPermission()).toEqual({
        isGranted,
        canScheduleExactAlarms: true,
      });
    },
  );

  it('resolves the status that the prompt leaves', async () => {
    const { notifications, nativeModule, settings } =
      loadNativeNotifications('android');
    settings.authorizationStatus = 0;
    nativeModule.requestPermission.mockImplementation(async () =>
      Object.assign(settings, { authorizationStatus: 1 }),
    );

    expect(await notifications.requestPermission()).toMatchObject({
      isGranted: true,
    });
  });

  it("opens the app's settings on iOS", async () => {
    const { notifications, reactNative } = loadNativeNotifications('ios');

    await notifications.openNotificationSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the notification settings on Android', async () => {
    const { notifications, nativeModule } = loadNativeNotifications('android');

    await notifications.openNotificationSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('showNotification', () => {
  it('creates an audible channel of high importance', async () => {
    const { notifications, nativeModule } = loadNativeNotifications('android');

    await notifications.showNotification(notification);

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      { id: 'alerts', importance: 4, sound: 'default' },
    ]);
  });

  it('sets the channel, icon and press action on Android', async () => {
    const { notifications, nativeModule } = loadNativeNotifications('android');

    await notifications.showNotification(notification);

    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      {
        android: {
          channelId: 'alerts',
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      },
    ]);
  });

  it.each([
    ['android', 'Fish &amp; chips', 'Keep &lt;b> 5 °C'],
    ['ios', 'Fish & chips', 'Keep <b> 5 °C'],
  ] as const)('displays markup as text on %s', async (os, title, body) => {
    const { notifications, nativeModule } = loadNativeNotifications(os);

    await notifications.showNotification(notification);

    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      { title, body },
    ]);
  });
});

describe('onPress', () => {
  async function collectPresses(notifications) {
    const presses = [];
    notifications.onPress(data => presses.push(data));
    await new Promise(setImmediate);
    return presses;
  }

  it.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
    'reports a press from %s',
    async emitterName => {
      const device = loadNativeNotifications('android');
      const presses = await collectPresses(device.notifications);

      await device[emitterName](pressEvent);

      expect(presses).toEqual([notification.data]);
    },
  );

  it('ignores a delivery event', async () => {
    const { notifications, emitForegroundEvent } =
      loadNativeNotifications('android');
    const presses = await collectPresses(notifications);

    emitForegroundEvent(deliveredEvent);

    expect(presses).toEqual([]);
  });

  it('gives an earlier press to the first subscriber only', async () => {
    const { notifications, emitForegroundEvent } =
      loadNativeNotifications('ios');

    emitForegroundEvent(pressEvent);

    expect(await collectPresses(notifications)).toEqual([notification.data]);
    expect(await collectPresses(notifications)).toEqual([]);
  });

  it('reports the press that launched the app on Android', async () => {
    const { notifications, nativeModule } = loadNativeNotifications('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    expect(await collectPresses(notifications)).toEqual([notification.data]);
  });

  it('reports a launch press once when it is also a background event', async () => {
    const { notifications, nativeModule, emitBackgroundEvent } =
      loadNativeNotifications('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    await emitBackgroundEvent(pressEvent);

    expect(await collectPresses(notifications)).toEqual([notification.data]);
  });
});
