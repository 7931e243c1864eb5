import type { Journey } from '../Journey';

const captureRecovery: Journey = async (device, captureScreen) => {
  await device.signInAs('cook');
  await device.waitForText('Dairy fridge');

  // An invalid time makes Today throw while it renders.
  await device.page.evaluate(() => window.device.clock.setTime('invalid'));
  await device.waitForText('Restart Trivet');
  await captureScreen('screen');

  // React logs each error that a boundary catches.
  device.consoleErrors.length = 0;
};

export default captureRecovery;
