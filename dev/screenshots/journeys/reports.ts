import type { Journey } from '../Journey';

const captureReports: Journey = async (device, captureScreen) => {
  const { page } = device;
  await device.signInAs('manager');
  await device.pressRow('Oakfield School');
  await device.openTab('More');
  await device.pressRow('Reports');
  await captureScreen('form');

  // A handler that never responds keeps the download in progress.
  await page.route('**/reports?*', () => {});
  await device.pressButton('Make report');
  await captureScreen('progress');
  await device.pressButton('Cancel');
  await page.unrouteAll();

  await device.pressButton('Make report');
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await captureScreen('viewer');
  await device.pressButton('Back');

  await device.openTab('Emails');
  await device.waitForText('head@oakfield.example');
  await captureScreen('recipients');
  await device.pressRow('manager@hartwell.example');
  await captureScreen('recipient-editor');
  await device.pressButton('Back');
  await device.pressButton('Add a recipient');
  await device.pressButton('Add recipient');
  await captureScreen('recipient-errors');
  await device.pressButton('Back');

  await device.openTab('New report');
  await device.setOnline(false);
  await captureScreen('offline');
  await device.openTab('Emails');
  await device.waitForText('see who gets email reports');
  await captureScreen('recipients-offline');
};

export default captureReports;
