import type { Journey } from '../Journey';

const captureChecklist: Journey = async (device, captureScreen) => {
  device.deployment.clock.setTime('2027-01-12T14:55:00Z');
  await device.signInAs('cook');
  await device.pressRow('Closing clean');
  await device.pressButton('Priya Shah');
  await device.page.getByRole('radio', { name: /Pass$/ }).first().click();
  await device.page.getByRole('radio', { name: /Fail$/ }).nth(1).click();
  await device.page.getByRole('radio', { name: /N\/A$/ }).nth(2).click();
  await captureScreen('in-progress');
};

export default captureChecklist;
