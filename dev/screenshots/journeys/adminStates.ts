import type { Journey } from '../Journey';

const RATE_LIMIT_ERROR = { error: { code: 'rate_limited', message: '' } };

/** The loading, error and read-only states of the administration screens. */
const captureAdminStates: Journey = async (device, captureScreen) => {
  const { page } = device;

  await device.signInAs('manager');
  await device.openTab('More');
  await device.pressRow('Templates');
  await device.waitForText('Closing clean');
  await captureScreen('read-only-templates');
  await device.pressRow('Closing clean');
  await device.waitForText('Only an admin');
  await captureScreen('read-only-template');

  await device.signInAs('admin');
  await device.openTab('More');
  // A route handler that does nothing leaves the request pending.
  await page.route('**/api/templates*', () => undefined);
  await device.pressRow('Templates');
  await captureScreen('loading');
  await device.pressButton('Back');

  await page.route('**/api/users*', route =>
    route.fulfill({ status: 429, json: RATE_LIMIT_ERROR }),
  );
  await device.pressRow('Users & sites');
  await page.getByRole('button', { name: /Retry|Try again/ }).waitFor();
  await captureScreen('error');
  await device.pressButton('Back');

  await device.setOnline(false);
  await device.pressRow('Organisation settings');
  await device.waitForText('No connection');
  await captureScreen('offline');
};

export default captureAdminStates;
