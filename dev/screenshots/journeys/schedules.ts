import type { Journey } from '../Journey';

const captureSchedules: Journey = async (device, captureScreen) => {
  await device.signInAs('manager');
  await device.openTab('More');
  await device.pressRow('Schedules');
  await device.waitForText('Dairy fridge');
  await captureScreen('list');

  await device.pressButton('Schedule a check');
  await device.pressButton('Save schedule');
  await captureScreen('invalid');

  await device.pressRow('Template');
  await device.pressControl('radio', /^Dishwasher rinse/);
  await device.pressControl('radio', 'Each service');
  await captureScreen('per-service');

  await device.pressControl('radio', 'Weekly');
  await device.pressButton(/^One more/);
  await device.pressButton('Add a time');
  await device.pressButton('Confirm');
  await captureScreen('weekly');

  await device.pressControl('switch', /^Also when closed/);
  await captureScreen('options');
  await device.pressButton('Save schedule');
  await device.waitForText('Schedule saved');

  await device.pressButton('Copy to other kitchens');
  await device.pressRow('Copy to');
  await device.pressButton(/^Select all/);
  await device.pressButton('Done');
  await captureScreen('copy');
  await device.pressButton(/^Copy to \d/);
  await device.waitForText('Already there');
  await captureScreen('copied');
  await device.pressButton('Done');

  await device.pressRow('Dairy fridge');
  await device.pressButton('Change 14:00');
  await device.fillField('Time (HH:mm)', '15:00');
  await device.pressButton('Confirm');
  await device.waitForText('The new times start tomorrow');
  await captureScreen('starts-tomorrow');
  await device.setOnline(false);
  await device.pressButton('Save schedule');
  await device.waitForText('We can’t reach Trivet');
  await captureScreen('offline');
};

export default captureSchedules;
