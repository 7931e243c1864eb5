import { signUpWithSite } from '../../browser/signUp';
import type { Journey } from '../Journey';

const captureKitchenSetup: Journey = async (device, captureScreen) => {
  device.deployment.clock.setTime('2027-01-15T07:55:00.000Z');
  await signUpWithSite(device, 'alex@northshire.example');
  await captureScreen('guide');

  await device.openTab('More');
  await device.pressRow('Templates');
  await device.waitForText('No templates yet');
  await captureScreen('no-templates');
  await device.pressButton('Back');
  await device.pressRow('Schedules');
  await captureScreen('no-schedules');
  await device.pressButton('Back');
  await device.openTab('Today');

  await device.pressButton('Set up this kitchen');
  await device.pressButton('One more, Fridges');
  await captureScreen('questions');

  await device.pressButton('See the proposed checks');
  await captureScreen('proposals');

  await device.pressButton('Create 8 schedules');
  await device.waitForText('Due now');
  await captureScreen('today');

  await device.setTime('2027-01-16T09:00:00.000Z');
  await device.waitForText('Nothing due today');
  await captureScreen('weekend');
};

export default captureKitchenSetup;
