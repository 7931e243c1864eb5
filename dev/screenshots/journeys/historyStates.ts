import { sumTotals } from '@trivet/domain';
import type { Journey } from '../Journey';

const LONG_SITE_NAME =
  'Our Lady and St Bartholomew’s Church of England Voluntary Aided Primary School and Nursery';

const captureHistoryStates: Journey = async (device, captureScreen) => {
  const { database } = device.deployment.server.dependencies;
  async function chooseOption(chip: RegExp, option: RegExp) {
    await device.pressButton(chip);
    await device.pressControl('radio', option);
  }

  await database
    .updateTable('sites')
    .set({ name: LONG_SITE_NAME })
    .where('name', '=', 'Oakfield School')
    .execute();
  // A device does not cache a deactivated site.
  await database
    .updateTable('sites')
    .set({ active: false })
    .where('name', '=', 'Mill Lane Infants')
    .execute();

  await device.signInAs('admin');
  await device.openTab('Alerts');
  await chooseOption(/^Kitchen, /, /^Our Lady/);
  await device.waitForText('Dairy fridge');
  await captureScreen('long-name-alerts');
  await device.openTab('Overview');
  await device.waitForText('attention');
  await captureScreen('long-name-overview');
  await device.pressButton(/^Our Lady.*Last sync/);
  await device.waitForText('completed on time');
  await captureScreen('long-name');

  const error = { code: 'unexpected', message: 'Injected failure' };
  await device.page.route('**/history?*', route =>
    route.fulfill({ status: 400, json: { error } }),
  );
  await chooseOption(/^Kitchen, /, /^Mill Lane/);
  await device.waitForText('Retry');
  await captureScreen('error');
  await device.page.unrouteAll();
  await device.pressButton('Retry');
  await device.pressButton(/^Completed, /);
  await device.waitForText('Closing clean');

  await device.setOnline(false);
  await device.pressRow('Closing clean');
  await device.waitForText('This record isn’t saved');
  await captureScreen('uncached-record');
  if (device.size !== 'tablet') {
    await device.pressButton('Back');
  }
  await device.pressButton(/^Completed, /);
  await chooseOption(/^Dates/, /^Last week/);
  await device.waitForText('This kitchen isn’t saved');
  await captureScreen('uncached-site');

  await device.page.route('**/history?*', route =>
    route.fulfill({
      json: {
        totals: sumTotals([]),
        dailyTotals: [],
        items: [],
        nextCursor: null,
      },
    }),
  );
  await device.setOnline(true);
  await device.waitForText('No checks on these dates');
  await captureScreen('empty');
};

export default captureHistoryStates;
