import type { Journey } from '../Journey';

const captureCooling: Journey = async (device, captureScreen) => {
  /** Each step is longer than the idle timeout, so the app asks who is recording. */
  async function advanceClockTo(localTime: string) {
    await device.setTime(`2027-01-12T${localTime}:00.000Z`);
    await device.pressButton('Priya Shah');
  }

  async function enterReading(valueText: string) {
    await device.pressButton(/^(Take|Add) a reading$/);
    await device.typeOnKeypad(valueText);
  }

  async function showToday() {
    if (device.size !== 'tablet') {
      await device.pressButton('Back');
    }
  }

  await device.signInAs('cook');
  await device.pressRow('Cooling cooked food');
  await advanceClockTo('11:40');
  await device.fillField('What’s cooling?', 'Beef chilli');
  await captureScreen('dish');
  await device.pressButton('Take the temperature');
  await device.typeOnKeypad('74.5');
  await captureScreen('start-temperature');
  await device.pressButton('Start cooling');

  await advanceClockTo('12:25');
  await enterReading('38.2');
  await captureScreen('still-cooling');
  await device.pressButton('Save reading');
  await device.pressButton('Another batch');
  await device.fillField('What’s cooling?', 'Rice');
  await device.pressButton('Take the temperature');
  await device.typeOnKeypad('81');
  await device.pressButton('Start cooling');

  await advanceClockTo('13:02');
  await showToday();
  await device.page.getByText('Cooling now').scrollIntoViewIfNeeded();
  await captureScreen('today');
  await device.pressRow('Beef chilli');
  await captureScreen('timer');

  await advanceClockTo('13:25');
  await captureScreen('overdue');
  await enterReading('24');
  await device.pressButton(/^Taken now/);
  await device.fillField('Time (HH:mm)', '13:10');
  await device.pressButton('Confirm');
  await captureScreen('backdated-fail');
  await device.pressButton('Save reading');
  await captureScreen('confirm-reading');
  await device.pressButton('Yes, save it');
  await captureScreen('corrective-action');
  await device.pressButton('Back');
  await captureScreen('failed');

  await showToday();
  await device.pressRow('Rice');
  await enterReading('18.5');
  await device.pressButton('Save reading');
  await device.pressButton('Yes, save it');
  await captureScreen('final-stage');
  await device.pressButton('End early');
  await captureScreen('end-early');

  // Without its drafts, the device shows what any other device in the kitchen does.
  await device.page.evaluate(async () => {
    const { storage } = window.device;
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.startsWith('cooling/')));
  });
  await device.openApp();
  await device.pressRow('Cooling cooked food');
  await device.pressButton('Priya Shah');
  await captureScreen('started-elsewhere');
};

export default captureCooling;
