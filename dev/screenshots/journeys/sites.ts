import type { Journey } from '../Journey';

const LONG_NAME =
  'Blessed Mary and All Saints Church of England Voluntary Aided Primary School and Nursery';

const captureSites: Journey = async (device, captureScreen) => {
  await device.signInAs('admin');
  await device.openTab('More');
  await device.pressRow('Service times');
  await captureScreen('service-times');
  await device.pressRow('Oakfield');
  await device.pressButton('Add Breakfast');
  await captureScreen('service-times-editor');
  await device.pressButton('Save changes');
  await device.waitForText('Breakfast 08:00');
  await device.pressButton('Back');

  await device.pressRow('Users & sites');
  await device.openTab('Sites');
  await device.pressRow('Oakfield');
  await captureScreen('editor');
  await device.pressButton('Back');

  await device.pressButton('Add a site');
  await device.pressButton('Add site');
  await captureScreen('invalid');
  await device.fillField('Site name', LONG_NAME);
  await device.pressButton('Add site');
  await device.pressRow('Blessed Mary');
  await device.pressButton('Deactivate site');
  await captureScreen('deactivate');
  await device.pressButton('Deactivate');
  await device.waitForText('Reactivate site');
  await captureScreen('deactivated');
  await device.pressButton('Back');
  await device.waitForText(/Deactivated$/);
  await captureScreen('list');
};

export default captureSites;
