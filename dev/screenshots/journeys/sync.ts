import { randomUUID } from 'node:crypto';
import type { Device } from '../../browser/openDevice';
import type { Journey } from '../Journey';

/** Alters the next upload, so that the server rejects two records and finds a conflict in a third. */
async function tamperWithNextUpload({ page }: Device): Promise<void> {
  await page.route(
    '**/api/records',
    route => {
      const body = route.request().postDataJSON();
      const [first, second, third] = body.records;
      const records = [
        { ...first, teamMemberId: randomUUID() },
        { ...second, valueC: 400 },
        { ...third, id: randomUUID(), teamMemberId: null, valueC: 3.6 },
        third,
      ];
      return route.continue({ postData: { ...body, records } });
    },
    { times: 1 },
  );
}

function deletePhotoFiles({ page }: Device): Promise<void> {
  return page.evaluate(async () => {
    const { photos } = window.device;
    await Promise.all((await photos.listPhotoNames()).map(photos.deletePhoto));
  });
}

const captureSync: Journey = async (device, captureScreen) => {
  await device.signInAs('cook');
  await device.waitForText('Dairy fridge');
  await device.setOnline(false);
  await device.pressButton(/^Offline/);
  await captureScreen('offline-empty');
  await device.pressButton('Close');

  await device.pressRow('Chest freezer');
  await device.pressButton('Priya Shah');
  await device.typeOnKeypad('-19.5');
  await device.pressButton('Save and next');
  await device.waitForText('Chest freezer saved');
  await device.typeOnKeypad('3.0');
  await device.pressButton('Save and next');
  await device.waitForText('Dairy fridge saved');
  await device.typeOnKeypad('4.1');
  await device.pressButton('Photo');
  await device.waitForText('Photo added');
  await device.pressButton(/^Save( check)?$/);
  await device.pressButton(/3 unsynced/);
  await captureScreen('waiting');

  await deletePhotoFiles(device);
  await tamperWithNextUpload(device);
  await device.setOnline(true);
  await device.waitForText('its photo is no longer');
  await captureScreen('rejected');
  await device.pressButton('Close');
  await captureScreen('banner');
  await device.page
    .getByRole('button', { name: /^Dairy fridge.*Needs attention$/ })
    .scrollIntoViewIfNeeded();
  await captureScreen('rows');

  await device.pressButton(/3 checks need attention/);
  await device.pressButton('Put it right');
  await captureScreen('correct-photo');
  await device.pressButton('Save and send');

  await device.pressButton(/2 checks need attention/);
  await device.pressButton('Put it right');
  await device.fillField('Temperature', '7.2');
  await device.pressButton('Save and send');
  await captureScreen('correct-details');
  await device.fillField('What did you do?', 'Moved the food');
  await device.pressButton('Save and send');

  await device.pressButton(/1 check needs attention/);
  await device.pressButton('Put it right');
  await captureScreen('correct-team-member');
  await device.pressButton('Save and send');
  await device.pressButton(/recorded twice\./);
  await device.waitForText('Everything is sent.');
  await captureScreen('conflict');

  await device.page.evaluate(() =>
    window.device.storage.setMany({ 'queue/damaged': '{' }),
  );
  await device.openApp();
  await device.pressButton(/1 check needs attention/);
  await captureScreen('unreadable');
  // The preview's crash reporter is expected to log the damaged entry.
  const unexpectedErrors = device.consoleErrors.filter(
    text => !text.includes('queue/damaged'),
  );
  device.consoleErrors.splice(0, Infinity, ...unexpectedErrors);
};

export default captureSync;
