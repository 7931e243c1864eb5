import type { NotificationPermission } from '../../../src/services/Notifications';
import type { Journey } from '../Journey';

const captureReminders: Journey = async (device, captureScreen) => {
  /** Changes the permission, then signals the return from the system's settings. */
  const setPermission = (permission: NotificationPermission) =>
    device.page.evaluate(value => {
      window.device.notifications.setPermission(value);
      document.dispatchEvent(new Event('visibilitychange'));
    }, permission);

  await device.signInAs('cook');
  await device.waitForText('Dairy fridge');
  await setPermission({ isGranted: false, canScheduleExactAlarms: false });
  await device.waitForText('Notifications are off');
  await captureScreen('permission-denied');

  await setPermission({ isGranted: true, canScheduleExactAlarms: false });
  await device.openTab('More');
  await device.pressRow('Settings');
  await captureScreen('exact-alarms-off');
};

export default captureReminders;
