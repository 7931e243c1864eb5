import type { Journey } from '../Journey';

const captureOverview: Journey = async (device, captureScreen) => {
  const searchField = device.page.getByRole('searchbox', {
    name: 'Find a kitchen',
  });
  await device.signInAs('admin');
  await device.openTab('Overview');
  await device.waitForText('need attention');
  await captureScreen('overview');

  await device.pressControl('radio', 'Today');
  await device.waitForText('need attention');
  await captureScreen('overview-today');

  await searchField.last().fill('Westfield');
  await captureScreen('overview-no-results');
  await device.pressButton('Clear search');

  await device.setOnline(false);
  await device.waitForText('may be out of date');
  await captureScreen('overview-outdated');

  await device.pressControl('radio', '28 days');
  await device.waitForText('No connection');
  await captureScreen('overview-offline');
};

export default captureOverview;
