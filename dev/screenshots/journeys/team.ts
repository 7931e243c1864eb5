import type { Journey } from '../Journey';

const captureTeam: Journey = async (device, captureScreen) => {
  await device.signInAs('manager');
  await device.pressRow('Oakfield School');
  await device.pressButton(/^Recording as/);
  await device.waitForText('Dee Campbell');
  await captureScreen('switch');
  await device.pressButton('Close');

  await device.openTab('More');
  await device.pressRow('Kitchen team');
  await captureScreen('list');
  await device.pressButton('Priya Shah');
  await captureScreen('editor');
  await device.pressButton('Back');
  await device.setOnline(false);
  await captureScreen('offline');
};

export default captureTeam;
