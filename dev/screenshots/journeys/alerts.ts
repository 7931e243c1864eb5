import { addMinutes } from '@trivet/domain';
import type { Route } from 'playwright-core';
import { raiseAlerts } from '../../../server/src/alerts/raiseAlerts';
import { DEMO_TIME } from '../../browser/startDemoEnvironment';
import type { Journey } from '../Journey';

const captureAlerts: Journey = async (device, captureScreen) => {
  const { page, deployment } = device;
  await device.signInAs('admin');
  await device.openTab('Alerts');
  await device.waitForText('Acknowledge');
  await captureScreen('open');

  await device.setOnline(false);
  await device.waitForText('Showing the alerts saved');
  await captureScreen('offline');
  await device.setOnline(true);

  const showAllButton = page.getByRole('button', { name: /^Show all/ }).first();
  await showAllButton.scrollIntoViewIfNeeded();
  await captureScreen('backlog');
  await showAllButton.click();
  await device.waitForText('Not recorded yet');
  await captureScreen('one-kitchen');

  await device.pressButton(/^Acknowledge \d+/);
  await captureScreen('acknowledge-all');
  await device.pressButton('Acknowledge all');
  await device.waitForText('alerts acknowledged');
  await device.pressButton(/^Kitchen,/);
  await device.pressControl('radio', /^St Bride/);
  await device.waitForText('All clear');
  await captureScreen('empty');

  await device.pressButton(/^Kitchen,/);
  await device.pressControl('radio', 'All kitchens');
  await device.waitForText('Fail');
  const closedListUrl = '**/alerts?status=closed*';
  const closedListRoute = new Promise<Route>(resolve =>
    page.route(closedListUrl, resolve, { times: 1 }),
  );
  await device.pressControl('tab', 'Closed');
  await captureScreen('loading');
  const error = { code: 'unexpected', message: 'Injected failure' };
  await (await closedListRoute).fulfill({ status: 400, json: { error } });
  await device.waitForText('didn’t load');
  await captureScreen('error');
  await device.pressButton(/Tap to retry/);
  await device.waitForText('Acknowledged by');
  await captureScreen('closed');

  // This notification can arrive only through the real WebSocket.
  await device.setTime(addMinutes(DEMO_TIME, 109));
  await raiseAlerts(deployment.server.dependencies);
  await page.waitForFunction(
    () => window.device.notifications.shownNotifications.length > 0,
  );

  const email = deployment.server.inbox.messages.find(({ subject }) =>
    /failed check/i.test(subject),
  );
  await page.goto(`data:text/html,${encodeURIComponent(email?.html ?? '')}`);
  await device.waitForText('Action taken');
  await captureScreen('email');
};

export default captureAlerts;
