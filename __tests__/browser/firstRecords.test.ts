import type { Device } from '../../dev/browser/openDevice';
import { enterSignInCode, signUpWithSite } from '../../dev/browser/signUp';
import { setUpBrowserTest } from '../support/setUpBrowserTest';

const EMAIL = 'alex@northshire.example';
const ACTION = 'Moved food to another fridge';

// One test covers about fifty interactions on two devices.
jest.setTimeout(300_000);

const { deployment, openDevice } = setUpBrowserTest();

async function publishFridgeTemplate(device: Device) {
  await device.pressRow('Create a template');
  await device.fillField('Template name', 'Fridge temperature');
  await device.fillField('Lowest', '0');
  await device.fillField('Highest', '5');
  await device.pressButton('Add an action');
  await device.fillField('What staff did', ACTION);
  await device.pressButton('Done');
  await device.pressButton('Publish');
  await device.pressButton('Publish to all kitchens');
}

async function submitSchedule(device: Device, unitLabel: string) {
  await device.pressRow('Template');
  await device.pressControl('radio', /^Fridge temperature/);
  await device.fillField('Unit name (optional)', unitLabel);
  await device.pressButton('Add a time');
  await device.fillField('Time (HH:mm)', '08:05');
  await device.pressButton('Confirm');
  await device.pressButton('Save schedule');
  await device.waitForText(unitLabel);
}

async function scheduleTwoFridges(device: Device) {
  await device.pressRow('Schedule a check');
  await submitSchedule(device, 'Dairy fridge');
  await device.openTab('More');
  await device.pressRow('Schedules');
  await device.pressButton('Schedule a check');
  await submitSchedule(device, 'Meat fridge');
  await device.pressButton('Back');
  await device.openTab('Today');
  await device.waitForText('Meat fridge');
}

async function recordPassAndFail(device: Device) {
  await device.pressRow('Dairy fridge');
  await device.typeOnKeypad('3.0');
  await device.pressButton('Save and next');
  await device.waitForText('Dairy fridge saved');
  await device.typeOnKeypad('7.2');
  await device.pressButton('Record corrective action');
  await device.pressControl('radio', ACTION);
  await device.pressControl('radio', 'In 30 minutes');
  await device.pressButton('Save check');
  await device.waitForText('Meat fridge saved');
}

it("delivers a new organisation's offline records to a second device after a restart", async () => {
  const phone = await openDevice('phone');
  await signUpWithSite(phone, EMAIL);
  await publishFridgeTemplate(phone);
  await scheduleTwoFridges(phone);
  await phone.setOnline(false);
  await recordPassAndFail(phone);

  await phone.openApp({ offline: 'true' });
  await phone.waitForText('2 unsynced');
  await phone.setOnline(true);
  await phone.page.getByText(/\d unsynced/).waitFor({ state: 'hidden' });

  const tablet = await openDevice('tablet');
  await enterSignInCode(tablet, EMAIL);
  await tablet.page
    .getByRole('heading', { name: 'Done', exact: true })
    .waitFor();
  const doneRows = tablet.page.getByRole('button', { name: /°C/ });
  const { database } = deployment.server.dependencies;

  expect((await doneRows.allTextContents()).sort()).toEqual([
    expect.stringMatching(/Dairy fridge\s*3\.0\s°C.*Pass/),
    expect.stringMatching(/Meat fridge\s*7\.2\s°C.*Fail/),
  ]);
  expect(await database.selectFrom('alerts').select('kind').execute()).toEqual([
    { kind: 'fail' },
  ]);
  expect([...phone.consoleErrors, ...tablet.consoleErrors]).toEqual([]);
});
