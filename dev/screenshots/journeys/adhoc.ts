import type { Journey } from '../Journey';

const captureAdhocCheck: Journey = async (device, captureScreen) => {
  await device.signInAs('cook');
  await device.pressButton('Add check');
  await captureScreen('choice');

  await device.pressRow('Custom pass/fail');
  await device.pressButton('Start check');
  await captureScreen('errors');

  await device.fillField('What are you checking?', 'Milk delivery');
  await device.fillField('Item 1', 'Cartons are sealed');
  await device.pressButton('Add another item');
  await device.fillField('Item 2', 'Within its use-by date');
  await device.pressControl('radio', 'Delivery refused');
  await device.pressControl('radio', 'Back door');
  await captureScreen('details');

  await device.pressButton('Start check');
  await device.pressButton('Priya Shah');
  await device.pressControl('radio', 'Cartons are sealed, Pass');
  await device.pressControl('radio', 'Within its use-by date, Fail');
  await captureScreen('form');
};

export default captureAdhocCheck;
