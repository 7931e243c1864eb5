import { DEMO_ACCOUNTS } from '../../demo/accounts';
import type { Journey } from '../Journey';

const captureUsers: Journey = async (device, captureScreen) => {
  await device.signInAs('admin');
  await device.openTab('More');
  await device.pressRow('Users & sites');
  await device.waitForText(DEMO_ACCOUNTS.cook.email);
  await captureScreen('list');

  await device.pressControl('checkbox', 'Invited');
  await device.waitForText('Nobody here');
  await captureScreen('no-matches');

  await device.pressButton('Invite someone');
  await captureScreen('invite');
  await device.fillField('Full name', 'Alexandra Featherstonehaugh-Nowak');
  await device.fillField('Work email', DEMO_ACCOUNTS.cook.email);
  await device.pressButton(/^Sites/);
  await device.pressControl('checkbox', /^Oakfield/);
  await captureScreen('choose-sites');
  await device.pressButton('Done');
  await device.pressButton('Send invitation');
  await device.waitForText('That’s already in use');
  await captureScreen('duplicate-email');

  await device.fillField('Work email', 'alexandra@hartwell.example');
  await device.pressButton('Send invitation');
  await device.waitForText('Kitchen staff · Oakfield');
  await captureScreen('invited');

  await device.pressRow('Alexandra');
  await captureScreen('pending');
  await device.pressButton('Deactivate user');
  await captureScreen('deactivate');
  await device.pressButton('Deactivate');
  await device.waitForText('Reactivate user');
  await captureScreen('deactivated');

  await device.pressButton('Back');
  await device.pressControl('checkbox', 'Active');
  await device.pressRow(DEMO_ACCOUNTS.admin.displayName);
  await device.pressControl('radio', /^Manager/);
  await device.pressButton('Save changes');
  await device.waitForText('You’re the only admin');
  await captureScreen('last-admin');

  await device.pressButton('Back');
  await device.pressButton('Discard');
  await device.setOnline(false);
  await device.pressControl('checkbox', 'Invited');
  await device.waitForText('No connection');
  await captureScreen('offline');
};

export default captureUsers;
