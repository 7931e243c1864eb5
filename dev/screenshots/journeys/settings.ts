import type { Journey } from '../Journey';

const captureSettings: Journey = async (device, captureScreen) => {
  await device.signInAs('admin');
  await device.waitForText('1 overdue');
  await captureScreen('site-picker');

  await device.page.getByRole('searchbox').fill('Westfield');
  await captureScreen('site-picker-no-results');

  await device.openTab('More');
  await captureScreen('more');
  await device.pressRow('Settings');
  await captureScreen('settings');
  await device.pressRow('Sign out');
  await captureScreen('sign-out');
  await device.pressButton('Sign out');
  await device.waitForText('Work email');
};

export default captureSettings;
