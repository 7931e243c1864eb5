import type { SyncResponse } from '@trivet/domain';
import type { Route } from 'playwright-core';
import type { Journey } from '../Journey';

const SYNC_URL = '**/api/sync?*';
const LONG_NAME =
  'Blessed Mary and All Saints Church of England Voluntary Aided Primary School and Nursery';

async function respondWithLongNames(route: Route): Promise<void> {
  const page: SyncResponse = await (await route.fetch()).json();
  const sites = page.sites.map(site => ({ ...site, name: LONG_NAME }));
  const instances = page.instances.map(instance => ({
    ...instance,
    unitLabel:
      instance.unitLabel &&
      `${instance.unitLabel} in the store room behind the servery`,
  }));
  await route.fulfill({ json: { ...page, sites, instances } });
}

const captureToday: Journey = async (device, captureScreen) => {
  const { page } = device;
  const heldRoutes: Route[] = [];
  await page.route(SYNC_URL, route => heldRoutes.push(route));
  await device.signInAs('cook');
  await device.openTab('Today');
  await captureScreen('loading');

  await device.setOnline(false);
  await heldRoutes[0]?.fulfill({ contentType: 'text/html', body: 'Log in' });
  await device.waitForText('Retry');
  await captureScreen('first-sync-offline');

  await page.route(SYNC_URL, respondWithLongNames);
  await device.setOnline(true);
  await device.waitForText('Chest freezer');
  await captureScreen('long-names');
  await device.pressRow('Chest freezer');
  await device.pressButton('Priya Shah');
  await captureScreen('long-name-form');

  await page.unrouteAll({ behavior: 'wait' });
  await device.openApp();
  await device.waitForText('Chest freezer');
  await device.setOnline(false);
  await page.evaluate(() => window.device.clock.advanceMinutes(-40));
  await device.setOnline(true);
  await device.waitForText('clock is wrong');
  await captureScreen('wrong-clock');
};

export default captureToday;
