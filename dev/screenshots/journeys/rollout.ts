import { signUpWithSite } from '../../browser/signUp';
import type { Journey } from '../Journey';

const LONG_NAME =
  'Blessed Mary and All Saints Church of England Voluntary Aided Primary School and Nursery';

const SITE_ROWS = Array.from({ length: 300 }, (_, index) =>
  [index === 0 ? LONG_NAME : `School ${index}`, 900000 + index].join(),
);
const USER_ROWS = Array.from({ length: 900 }, (_, index) =>
  [
    `Cook ${index}`,
    `cook${index}@northshire.example`,
    'staff',
    900000 + (index % 300),
  ].join(),
);

/** Takes a new organisation to 300 scheduled sites and 900 users. */
const captureRollout: Journey = async (device, captureScreen) => {
  const importFile = async (kind: string, lines: string[]) => {
    await device.pressButton(`Import ${kind}`);
    await device.chooseFile('Choose a file', `${kind}.csv`, lines.join('\n'));
    await device.waitForText('Nothing changes until');
    await captureScreen(`${kind}-preview`);
    await device.pressButton('Import');
    await device.pressButton('Done');
  };

  await signUpWithSite(device, 'alex@northshire.example');
  await device.pressButton('Set up this kitchen');
  await device.pressButton('See the proposed checks');
  await device.pressButton(/^Create \d+ schedules/);

  await device.openTab('More');
  await device.pressRow('Users & sites');
  await device.openTab('Sites');
  await importFile('sites', ['name,reference', ...SITE_ROWS]);
  await device.openTab('Users');
  await importFile('people', ['name,email,role,sites', ...USER_ROWS]);
  await device.waitForText('cook0@');
  await captureScreen('users');
  await device.pressButton('Back');

  await device.pressRow('Schedules');
  await device.pressButton('Copy to other kitchens');
  await device.pressRow('Copy to');
  await device.pressButton('Select all 300');
  await captureScreen('chooser');
  await device.pressButton('Done');
  await device.pressButton('Copy to 300 kitchens');
  await device.waitForText('schedules added');
  await captureScreen('copied');
  await device.pressButton('Done');
  await device.pressButton('Back');

  await device.openTab('Today');
  await device.pressButton(/Oakfield Primary/);
  await device.waitForText('On track');
  await captureScreen('picker');
};

export default captureRollout;
