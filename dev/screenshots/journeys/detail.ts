import type { Journey } from '../Journey';

const captureRecordDetail: Journey = async (device, captureScreen) => {
  async function scrollToText(text: string) {
    await device.page.getByText(text).last().scrollIntoViewIfNeeded();
  }

  /** A tablet shows the list beside the record. */
  async function returnToList() {
    if (device.size !== 'tablet') {
      await device.pressButton('Back');
    }
  }

  async function chooseTemplate(name: string) {
    await returnToList();
    await device.pressButton(/^Check, /);
    await device.pressControl('radio', name);
  }

  await device.signInAs('admin');
  await device.pressRow('Oakfield School');
  await device.waitForText('Dairy fridge');
  await device.openTab('History');
  await device.pressButton(/^Fails, /);
  await device.pressRow('Dairy fridge');
  await device.waitForText('Record received');
  await captureScreen('fail');

  await device.pressButton('Record options');
  await captureScreen('options');
  await device.pressRow('Add a corrective action');
  await captureScreen('further-action');
  await device.pressButton('Back');

  await device.pressButton('Record options');
  await device.pressRow('Edit details');
  await device.fillField('Note', 'Door left ajar after delivery');
  await captureScreen('edit');
  await device.pressButton('Save changes');
  await device.waitForText('After: Door left ajar');
  await scrollToText('Record received');
  await captureScreen('audit-trail');

  await device.pressButton('Record options');
  await device.pressRow('Void this record');
  await device.fillField('Why is it wrong?', 'Read from the wrong fridge');
  await captureScreen('void');
  await device.pressButton('Void record');
  await scrollToText('Voided, and not counted.');
  await captureScreen('voided');

  await chooseTemplate('Fridge temperature');
  await device.pressButton(/^Fails, /);
  await device.pressButton(/Recorded twice$/);
  await captureScreen('conflict');

  await chooseTemplate('Cooling cooked food');
  await device.pressButton(/^Dates/);
  await device.pressControl('radio', /^Last 28 days/);
  await device.pressButton(/^Cooling cooked food.*Pass$/);
  await captureScreen('cooling');

  await device.setOnline(false);
  await chooseTemplate('Closing clean');
  await device.pressButton(/Late$/);
  await captureScreen('late-checklist-offline');

  await returnToList();
  await device.openTab('Today');
  await device.pressRow('Chest freezer');
  await device.pressButton('Priya Shah');
  await device.typeOnKeypad('-19.5');
  await device.pressButton('Photo');
  await device.waitForText('Photo added');
  await device.pressButton('Save check');
  await device.pressButton(/Unsynced$/);
  await captureScreen('unsynced');

  await device.setOnline(true);
  await device.waitForText('Photo received');
  await device.pressButton('View the photo at full size');
  await captureScreen('photo');
  await device.page.getByLabel('The photo for this check').first().dblclick();
  await captureScreen('photo-zoomed');
};

export default captureRecordDetail;
