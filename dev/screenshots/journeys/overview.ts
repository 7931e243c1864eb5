import type { Journey } from '../Journey';

const captureOverview: Journey = async (device, captureScreen) => {
  const searchField = device.page.getByRole('searchbox', {
    name: 'Find a kitchen',
  });
  await device.signInAs('admin');
  await device.openTab('Overview');
  await device.waitForText('need attention');
  await captureScreen('7-days');

  await device.pressControl('radio', 'Today');
  await device.waitForText('need attention');
  await captureScreen('today');

  await searchField.last().fill('Westfield');
  await captureScreen('no-results');
  await device.pressButton('Clear search');

  await device.page.route('**/overview?dayCount=28', () => {});
  await device.pressControl('radio', '28 days');
  await captureScreen('loading');
  await device.pressControl('radio', 'Today');

  await device.setOnline(false);
  await device.waitForText('may be out of date');
  await captureScreen('outdated');

  await device.openApp({ offline: '' });
  await device.openTab('Overview');
  await device.waitForText('so it needs a connection');
  await captureScreen('offline');

  await device.page.route('**/overview?dayCount=7', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await device.setOnline(true);
  await device.waitForText('No kitchens to compare');
  await captureScreen('empty');
};

export default captureOverview;
