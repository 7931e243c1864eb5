import { loadNativeNotifications } from '../../../__tests__/support/loadNativeNotifications';

const NOW_MS = Date.parse('2027-01-12T09:00Z');

function buildReminder(id: string, leadTimeMs = 60_000) {
  return {
    id,
    title: 'Dairy fridge',
    body: 'Due at 10:00',
    data: {},
    fireAt: new Date(NOW_MS + leadTimeMs),
  };
}

let device: ReturnType<typeof loadNativeNotifications>;

function replaceReminders(...reminders) {
  return device.notifications.replaceReminders(reminders);
}

function listTriggerIds() {
  return [...device.triggers.keys()];
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  device = loadNativeNotifications('android');
});

it.each([
  ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 1],
  ['SET_AND_ALLOW_WHILE_IDLE', 0],
])('uses %s when the alarm permission is %i', async (alarmTypeName, alarm) => {
  device.settings.android.alarm = alarm;

  await replaceReminders(buildReminder('a'));

  expect(device.triggers.get('a')).toMatchObject({
    timestamp: NOW_MS + 60_000,
    alarmManager: {
      type: require('@notifee/react-native').AlarmType[alarmTypeName],
    },
  });
});

it('schedules the earliest 48 reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder(`${index}`, (index + 1) * 60_000),
  );

  await replaceReminders(...[...reminders].reverse());

  expect(listTriggerIds()).toEqual(reminders.slice(0, 48).map(({ id }) => id));
});

it('cancels only the stale ids', async () => {
  await replaceReminders(buildReminder('a'), buildReminder('b'));

  await replaceReminders(buildReminder('b'), buildReminder('c'));

  const { calls } = device.nativeModule.cancelAllNotificationsWithIds.mock;
  expect(calls.map(([ids]) => ids)).toEqual([['a']]);
});

it.each([-1000, 0, 4999])('skips a reminder %i ms away', async leadTimeMs => {
  await replaceReminders(buildReminder('a', leadTimeMs));

  expect(listTriggerIds()).toEqual([]);
  expect(device.onError).not.toHaveBeenCalled();
});

it('keeps a scheduled reminder that is about to fire', async () => {
  await replaceReminders(buildReminder('a', 60_000));
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS + 58_000);

  await replaceReminders(buildReminder('a', 60_000));

  expect(listTriggerIds()).toEqual(['a']);
});

it('does not create an unchanged reminder twice', async () => {
  await replaceReminders(buildReminder('a'));

  await replaceReminders(buildReminder('a'));

  expect(device.nativeModule.createTriggerNotification).toHaveBeenCalledTimes(
    1,
  );
});

it('reschedules a reminder whose time changed', async () => {
  await replaceReminders(buildReminder('a', 60_000));

  await replaceReminders(buildReminder('a', 120_000));

  expect(device.triggers.get('a').timestamp).toBe(NOW_MS + 120_000);
});

it('recreates a trigger left by the previous launch', async () => {
  device.triggers.set('a', {});

  await replaceReminders(buildReminder('a'));

  expect(device.triggers.get('a').timestamp).toBe(NOW_MS + 60_000);
});

it('schedules the remaining reminders when one fails', async () => {
  device.nativeModule.createTriggerNotification.mockRejectedValueOnce(
    new Error('failed'),
  );

  await replaceReminders(buildReminder('a'), buildReminder('b'));

  expect(listTriggerIds()).toEqual(['b']);
});

it('ends with the reminders of the last concurrent call', async () => {
  await Promise.all([
    replaceReminders(buildReminder('a')),
    replaceReminders(buildReminder('b')),
  ]);

  expect(listTriggerIds()).toEqual(['b']);
});

it('schedules a reminder on iOS', async () => {
  device = loadNativeNotifications('ios');

  await replaceReminders(buildReminder('a'));

  expect(listTriggerIds()).toEqual(['a']);
});
