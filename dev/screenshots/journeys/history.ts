import type { Journey } from '../Journey';

const captureHistory: Journey = async (device, captureScreen) => {
  async function chooseDates(preset: string) {
    await device.pressButton(/^Dates/);
    await device.pressControl('radio', new RegExp(`^${preset}`));
  }

  await device.signInAs('manager');
  await device.pressRow('Oakfield School');
  await device.waitForText('Dairy fridge');
  await device.openTab('History');
  await device.waitForText('completed on time');
  await captureScreen('week');

  await device.pressButton(/^Missed, /);
  await captureScreen('missed');
  await device.pressButton(/^Status/);
  await captureScreen('status-filter');
  await device.pressControl('radio', 'Overdue');
  await chooseDates('Last week');
  await device.waitForText('No checks match');
  await captureScreen('no-matches');
  await device.pressButton('Clear filters');

  await device.pressButton(/^Dates/);
  await captureScreen('date-filter');
  await device.pressControl('radio', 'Choose dates…');
  await captureScreen('custom-dates');
  await device.pressButton('Use these dates');

  await device.pressButton(/^Kitchen, /);
  await device.pressControl('radio', 'All kitchens');
  await chooseDates('Last 90 days');
  await device.waitForText('by week');
  await captureScreen('all-kitchens');

  await device.setOnline(false);
  await device.pressButton(/^Kitchen, /);
  await device.pressControl('radio', /^Riverside Academy/);
  await device.waitForText('Earlier dates need a connection');
  await captureScreen('offline-uncached');
  await device.pressButton('Show the last 28 days');
  await captureScreen('offline');
  await chooseDates('Last 7 days');
  await captureScreen('closed-days');

  await device.setOnline(true);
  await device.page.evaluate(() =>
    window.device.network.setFault(() => new Promise(() => {})),
  );
  await chooseDates('Last 90 days');
  await captureScreen('loading');
};

export default captureHistory;
