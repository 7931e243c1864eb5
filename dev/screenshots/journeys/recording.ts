import type { Journey } from '../Journey';

const captureRecording: Journey = async (device, captureScreen) => {
  await device.signInAs('cook');
  await device.waitForText('Dairy fridge');
  await captureScreen('today');

  await device.setOnline(false);
  await device.pressRow('Chest freezer');
  await device.pressButton('Priya Shah');
  await captureScreen('temperature-empty');
  await device.typeOnKeypad('19.5');
  await captureScreen('missing-minus');

  await device.pressButton(/^Did you mean/);
  await device.pressButton('Save and next');
  await captureScreen('next-check');
  await device.typeOnKeypad('3.0');
  await captureScreen('temperature-pass');
  await device.typeOnKeypad('4');
  await captureScreen('temperature-invalid');

  await device.pressButton('Delete');
  await device.pressButton('Save and next');
  await device.waitForText('Dairy fridge saved');
  await device.typeOnKeypad('7.2');
  await captureScreen('temperature-fail');

  await device.pressButton('Record corrective action');
  await device.pressButton('Save check');
  await captureScreen('action-required');
  await device.page.getByRole('radio').first().click();
  await device.pressControl('radio', 'In 30 minutes');
  await captureScreen('corrective-action');
  await device.pressControl('radio', 'Now');
  await device.page.getByText('7.2 °C is too warm').scrollIntoViewIfNeeded();
  await device.pressButton('Save check');
  await captureScreen('recheck-required');
  await device.fillField('Re-check temperature', '6.8');
  await captureScreen('recheck-failing');

  await device.pressButton('Save check');
  await device.waitForText('3 unsynced');
  await captureScreen('today-offline');
};

export default captureRecording;
