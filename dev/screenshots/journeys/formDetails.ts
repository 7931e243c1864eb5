import type { Journey } from '../Journey';

const captureFormDetails: Journey = async (device, captureScreen) => {
  await device.signInAs('cook');
  await device.pressRow('Hot counter');
  await captureScreen('who-is-recording');
  await device.pressButton('Priya Shah');
  await captureScreen('early');
  await device.pressButton('Not needed today');
  await captureScreen('not-needed');
  await device.pressButton('Close');

  await device.typeOnKeypad('71.5');
  await device.pressButton('Probe');
  await captureScreen('probe');
  await device.pressButton('Blue probe');
  await device.pressButton('Note');
  await device.fillField('Anything worth recording', 'Left well topped up.');
  await captureScreen('note');
  await device.pressButton('Done');
  await device.pressButton('Photo');
  await device.pressButton('Photo added');
  await captureScreen('photo');
  await device.pressButton('Done');
  await device.pressButton('Save check');
  await captureScreen('early-confirmation');

  await device.openApp();
  await device.pressButton('Priya Shah');
  await captureScreen('restored');
  await device.setTime('2027-01-12T10:40:00Z');
  await device.pressButton('Priya Shah');
  await captureScreen('expired');

  await device.pressButton('Back');
  await device.pressButton('Discard');
  await device.setTime('2027-01-12T13:00:00Z');
  await device.pressRow('Chest freezer');
  await device.pressButton('Priya Shah');
  await captureScreen('late');
};

export default captureFormDetails;
